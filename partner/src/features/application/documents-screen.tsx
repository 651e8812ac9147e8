import { kitchenDocumentsSchema } from '@chef-hire/core/chefs/kitchen-settings';
import { FormScreen, FormTextField, useAppForm } from '@chef-hire/kit/forms';
import { FormPhotoField } from '@chef-hire/kit/photos';
import { Notice } from '@chef-hire/kit/ui';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { saveDocuments } from '../kitchen/kitchen-queries';
import { KitchenSetting, returnToKitchen, type SettingFormProps } from '../kitchen/kitchen-setting';

/** A stored image cannot be shown, because only operators can read it. */
const STORED_PHOTO_HINT = 'We have one already. Add another only to replace it.';

function DocumentsForm({ kitchen, ...screenProps }: SettingFormProps): ReactNode {
  const form = useAppForm({
    schema: kitchenDocumentsSchema,
    defaultValues: { permitNumber: kitchen.permitNumber, idPhotoId: null, selfiePhotoId: null },
    onSubmit: (documents) => saveDocuments(documents).then(returnToKitchen),
  });
  return (
    <FormScreen {...screenProps} form={form}>
      <FormTextField
        control={form.control}
        name="permitNumber"
        label="Permit number"
        hint="From your home kitchen or food permit. Customers don't see it."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Notice
        icon={Lock}
        message="Only our team sees your ID and selfie. We erase them 30 days after our decision."
      />
      <FormPhotoField
        form={form}
        name="idPhotoId"
        label="Photo ID"
        hint={kitchen.hasIdPhoto ? STORED_PHOTO_HINT : "A passport, ID card or driver's license."}
      />
      <FormPhotoField
        form={form}
        name="selfiePhotoId"
        label="Selfie"
        hint={kitchen.hasSelfiePhoto ? STORED_PHOTO_HINT : 'Face the camera, in good light.'}
      />
    </FormScreen>
  );
}

export function DocumentsScreen(): ReactNode {
  return <KitchenSetting title="Permit and ID" form={DocumentsForm} />;
}
