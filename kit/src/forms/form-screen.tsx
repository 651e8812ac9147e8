import type { ReactNode } from 'react';
import { FormProvider, type FieldValues } from 'react-hook-form';
import { Screen, type ScreenProps } from '../ui';
import { SubmitButton, type SubmitButtonOptions } from './submit-button';
import type { AppForm } from './use-app-form';
import { useUnsavedChangesGuard } from './use-unsaved-changes-guard';

interface FormScreenProps<Values extends FieldValues, Output>
  extends
    Omit<ScreenProps, 'footer'>,
    Pick<SubmitButtonOptions, 'disabledReason' | 'offlineReason'> {
  form: AppForm<Values, Output>;
  submitLabel?: string;
}

/** A Screen that submits `form`, and asks before it discards what was typed. */
export function FormScreen<Values extends FieldValues, Output>({
  form,
  submitLabel = 'Save',
  disabledReason,
  offlineReason,
  ...screenProps
}: FormScreenProps<Values, Output>): ReactNode {
  useUnsavedChangesGuard(form);

  return (
    <FormProvider {...form}>
      <Screen
        {...screenProps}
        footer={
          <SubmitButton
            form={form}
            label={submitLabel}
            disabledReason={disabledReason}
            offlineReason={offlineReason}
          />
        }
      />
    </FormProvider>
  );
}
