import type { ReactNode } from 'react';
import { get, useFormState, type FieldErrors, type FieldValues } from 'react-hook-form';
import { OFFLINE_REASON, useIsOnline } from '../data';
import { Button, ErrorNotice, Stack, Text, type ButtonProps } from '../ui';
import type { AppForm } from './use-app-form';

export interface SubmitButtonOptions extends Omit<
  ButtonProps,
  'grow' | 'href' | 'isPending' | 'onPress'
> {
  /** Shown while the button is blocked offline. Pass null for a form that needs no server. */
  offlineReason?: string | null;
}

/** An invalid text field takes the focus. Any other control may be out of view, so its error is repeated. */
function summarizeFieldErrors(errors: FieldErrors): string | undefined {
  const [, error] = Object.entries(errors).find(([name]) => name !== 'root') ?? [];
  if (!error) return undefined;
  const isFocusable = get(error, 'ref.focus') !== undefined;
  return !isFocusable && typeof error.message === 'string'
    ? error.message
    : 'Check the marked fields.';
}

/** Shows the form's pending state and its general error, and blocks submission while offline. */
export function SubmitButton<Values extends FieldValues, Output>({
  form,
  offlineReason = OFFLINE_REASON,
  disabledReason,
  ...buttonProps
}: SubmitButtonOptions & { form: AppForm<Values, Output> }): ReactNode {
  const isOnline = useIsOnline();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const summary = summarizeFieldErrors(errors);

  function getDisabledReason(): string | undefined {
    if (!isOnline && offlineReason !== null) return offlineReason;
    return form.isUploading ? 'A photo is still uploading.' : disabledReason;
  }

  return (
    <Stack gap={8}>
      <ErrorNotice message={errors.root?.message} />
      {summary !== undefined && (
        <Text size="small" color="danger" align="center">
          {summary}
        </Text>
      )}
      <Button
        {...buttonProps}
        isPending={isSubmitting}
        disabledReason={getDisabledReason()}
        onPress={form.submit}
      />
    </Stack>
  );
}
