import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Sheet } from '../ui';
import { SubmitButton, type SubmitButtonOptions } from './submit-button';
import type { AppForm } from './use-app-form';
import { useDiscardGuard } from './use-unsaved-changes-guard';

interface FormSheetProps<Values extends FieldValues, Output> {
  form: AppForm<Values, Output>;
  title: string;
  submitButton: SubmitButtonOptions;
  onClose: () => void;
  children: ReactNode;
}

/** An open Sheet that submits `form`, and asks before it discards what was typed. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  title,
  submitButton,
  onClose,
  children,
}: FormSheetProps<Values, Output>): ReactNode {
  const { isDirty } = useFormState({ control: form.control });
  const guardDiscard = useDiscardGuard(isDirty);

  return (
    <Sheet
      isOpen
      title={title}
      onClose={() => guardDiscard(onClose)}
      footer={<SubmitButton form={form} {...submitButton} />}
    >
      {children}
    </Sheet>
  );
}
