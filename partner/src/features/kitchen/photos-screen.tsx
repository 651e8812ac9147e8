import {
  kitchenPhotosSchema,
  MAX_KITCHEN_PHOTO_COUNT,
} from '@chef-hire/core/chefs/kitchen-settings';
import { FormScreen, useAppForm } from '@chef-hire/kit/forms';
import { FormPhotoField, FormPhotoListField } from '@chef-hire/kit/photos';
import { Notice } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { savePhotos } from './kitchen-queries';
import { KitchenSetting, returnToKitchen, type SettingFormProps } from './kitchen-setting';

function PhotosForm({ kitchen, ...screenProps }: SettingFormProps): ReactNode {
  const form = useAppForm({
    schema: kitchenPhotosSchema,
    defaultValues: {
      portraitPhotoId: kitchen.portraitPhotoId ?? undefined,
      photoIds: kitchen.photoIds,
    },
    onSubmit: (photos) => savePhotos(photos).then(returnToKitchen),
  });

  return (
    <FormScreen {...screenProps} form={form}>
      <FormPhotoField
        form={form}
        name="portraitPhotoId"
        label="Portrait"
        hint="Your face, clearly. Customers see it, and we compare it with your ID."
      />
      {kitchen.verifiedAt !== null && (
        <Notice
          tone="caution"
          message="A new portrait removes your Verified badge until we have checked it. Most customers only see verified chefs."
        />
      )}
      <FormPhotoListField
        form={form}
        name="photoIds"
        label="Food photos"
        hint="The first one is the cover of your page."
        maxCount={MAX_KITCHEN_PHOTO_COUNT}
      />
    </FormScreen>
  );
}

export function PhotosScreen(): ReactNode {
  return <KitchenSetting title="Photos" form={PhotosForm} />;
}
