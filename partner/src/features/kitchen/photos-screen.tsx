import {
  kitchenPhotosSchema,
  MAX_KITCHEN_PHOTO_COUNT,
} from '@chef-hire/core/chefs/kitchen-settings';
import { useAppForm } from '@chef-hire/kit/forms';
import { PhotoPicker } from '@chef-hire/kit/photos';
import { Notice } from '@chef-hire/kit/ui';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { FormScreen } from '../fields/form-screen';
import { PhotoField } from '../fields/photo-field';
import { savePhotos } from './kitchen-queries';
import { KitchenSetting, returnToKitchen, type SettingFormProps } from './kitchen-setting';

function PhotosForm({ kitchen, ...screenProps }: SettingFormProps): ReactNode {
  const [isPortraitUploading, setIsPortraitUploading] = useState(false);
  const [isGalleryUploading, setIsGalleryUploading] = useState(false);
  const form = useAppForm({
    schema: kitchenPhotosSchema,
    defaultValues: {
      portraitPhotoId: kitchen.portraitPhotoId ?? undefined,
      photoIds: kitchen.photoIds,
    },
    onSubmit: (photos) => savePhotos(photos).then(returnToKitchen),
  });
  const gallery = useController({ control: form.control, name: 'photoIds' });

  return (
    <FormScreen
      {...screenProps}
      form={form}
      isUploading={isPortraitUploading || isGalleryUploading}
    >
      <PhotoField
        control={form.control}
        name="portraitPhotoId"
        label="Portrait"
        hint="Your face, clearly. Customers see it, and we compare it with your ID."
        onUploadingChange={setIsPortraitUploading}
      />
      {kitchen.verifiedAt !== null && (
        <Notice
          tone="caution"
          message="A new portrait removes your Verified badge until we have checked it. Most customers only see verified chefs."
        />
      )}
      <PhotoPicker
        label="Food photos"
        hint="The first one is the cover of your page."
        maxCount={MAX_KITCHEN_PHOTO_COUNT}
        value={gallery.field.value}
        error={gallery.fieldState.error?.message}
        onChange={gallery.field.onChange}
        onUploadingChange={setIsGalleryUploading}
      />
    </FormScreen>
  );
}

export function PhotosScreen(): ReactNode {
  return <KitchenSetting title="Photos" form={PhotosForm} />;
}
