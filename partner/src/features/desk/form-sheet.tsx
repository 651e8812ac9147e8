import { SubmitButton, useDiscardGuard, type AppForm } from '@chef-hire/kit/forms';
import { Sheet, type ButtonProps } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';

interface FormSheetProps<Values extends FieldValues, Output> {
  form: AppForm<Values, Output>;
  title: string;
  submitButton: Pick<ButtonProps, 'label' | 'variant'>;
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
  const guardDiscard = useDiscardGuard(useFormState({ control: form.control }).isDirty);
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
