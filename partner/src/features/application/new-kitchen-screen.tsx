import { newKitchenSchema } from '@chef-hire/core/chefs/kitchen-settings';
import { FormScreen, FormTextField, useAppForm } from '@chef-hire/kit/forms';
import { EMPTY_ADDRESS } from '@chef-hire/kit/places';
import { Section } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { KitchenAddressFields } from '../kitchen/kitchen-address-fields';
import { createKitchen } from '../kitchen/kitchen-queries';
import { returnToKitchen } from '../kitchen/kitchen-setting';

export function NewKitchenScreen(): ReactNode {
  const form = useAppForm({
    schema: newKitchenSchema,
    defaultValues: { displayName: '', address: EMPTY_ADDRESS },
    onSubmit: (kitchen) => createKitchen(kitchen).then(returnToKitchen),
  });
  return (
    <FormScreen title="Your kitchen" backHref="/kitchen" form={form} submitLabel="Continue">
      <FormTextField
        control={form.control}
        name="displayName"
        label="Kitchen name"
        hint="What customers will know you by. You can change it later."
        autoCapitalize="words"
      />
      <Section title="Where you cook">
        <KitchenAddressFields />
      </Section>
    </FormScreen>
  );
}
