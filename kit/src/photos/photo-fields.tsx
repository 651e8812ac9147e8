import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import { useFieldProps, type AppForm } from '../forms';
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
  const { value, error, onChange } = useFieldProps({ control: form.control, name });

  return (
    <PhotoPicker
      {...pickerProps}
      maxCount={1}
      value={typeof value === 'string' ? [value] : []}
      error={error}
      onChange={([photoId]) => onChange(photoId ?? null)}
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
  return (
    <PhotoPicker
      {...pickerProps}
      {...useFieldProps({ control: form.control, name })}
      onUploadingChange={(isUploading) => form.setUploading(name, isUploading)}
    />
  );
}
