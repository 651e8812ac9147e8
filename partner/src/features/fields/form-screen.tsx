import { SubmitButton, useUnsavedChangesGuard, type AppForm } from '@chef-hire/kit/forms';
import { Screen, type ScreenProps } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';

interface FormScreenProps<Values extends FieldValues, Output> extends Omit<ScreenProps, 'footer'> {
  form: AppForm<Values, Output>;
  submitLabel?: string;
  isUploading?: boolean;
}

/** A screen that is one form: it has the submit button, and asks before discarding changes. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  submitLabel = 'Save',
  isUploading = false,
  ...screenProps
}: FormScreenProps<Values, Output>): ReactNode {
  useUnsavedChangesGuard(form);
  const disabledReason = isUploading ? 'A photo is still uploading.' : undefined;
  return (
    <FormProvider {...form}>
      <Screen
        {...screenProps}
        footer={<SubmitButton form={form} label={submitLabel} disabledReason={disabledReason} />}
      />
    </FormProvider>
  );
}
