import type { ControlProps } from '@chef-hire/kit/forms';
import { PhotoPicker } from '@chef-hire/kit/photos';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

interface PhotoFieldProps<Values extends FieldValues, Output> extends ControlProps<Values, Output> {
  label: string;
  hint?: string;
  onUploadingChange: (isUploading: boolean) => void;
}

/** The form's value is one photo id, or null. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  ...pickerProps
}: PhotoFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <PhotoPicker
      {...pickerProps}
      maxCount={1}
      value={typeof field.value === 'string' ? [field.value] : []}
      error={fieldState.error?.message}
      onChange={([photoId]) => field.onChange(photoId ?? null)}
    />
  );
}
