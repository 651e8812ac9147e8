import { kitchenAddressSchema } from '@chef-hire/core/chefs/kitchen-settings';
import { FormScreen, useAppForm } from '@chef-hire/kit/forms';
import { EMPTY_ADDRESS } from '@chef-hire/kit/places';
import type { ReactNode } from 'react';
import { KitchenAddressFields } from './kitchen-address-fields';
import { saveAddress } from './kitchen-queries';
import { KitchenSetting, returnToKitchen, type SettingFormProps } from './kitchen-setting';

function AddressForm({ kitchen, ...screenProps }: SettingFormProps): ReactNode {
  const form = useAppForm({
    schema: kitchenAddressSchema,
    defaultValues: { address: kitchen.address ?? EMPTY_ADDRESS },
    onSubmit: (values) => saveAddress(values).then(returnToKitchen),
  });
  return (
    <FormScreen {...screenProps} form={form}>
      <KitchenAddressFields />
    </FormScreen>
  );
}

export function AddressScreen(): ReactNode {
  return <KitchenSetting title="Kitchen address" form={AddressForm} />;
}
