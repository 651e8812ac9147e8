import type { ReactNode } from 'react';
import { useController, type FieldPath, type FieldValues } from 'react-hook-form';
import type { AppForm } from '../forms';
import { PhotoPicker } from './photo-picker';

interface PhotoFieldProps<Values extends FieldValues, Output> {
  form: AppForm<Values, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

/** The form's value is one photo id, or null. */
export function FormPhotoField<Values extends FieldValues, Output>({
  form,
  name,
  ...pickerProps
}: PhotoFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });

  return (
    <PhotoPicker
      {...pickerProps}
      maxCount={1}
      value={typeof field.value === 'string' ? [field.value] : []}
      error={fieldState.error?.message}
      onChange={([photoId]) => field.onChange(photoId ?? null)}
      onUploadingChange={(isUploading) => form.setUploading(name, isUploading)}
    />
  );
}

/** The form's value is an array of photo ids. */
export function FormPhotoListField<Values extends FieldValues, Output>({
  form,
  name,
  ...pickerProps
}: PhotoFieldProps<Values, Output> & { maxCount: number }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });

  return (
    <PhotoPicker
      {...pickerProps}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
      onUploadingChange={(isUploading) => form.setUploading(name, isUploading)}
    />
  );
}
