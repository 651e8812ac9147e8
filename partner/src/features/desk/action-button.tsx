import { actionInputSchema, type ActionInput } from '@chef-hire/core/operations/actions';
import { FormSheet, FormTextField, useAppForm } from '@chef-hire/kit/forms';
import { Button, Text, type ButtonProps } from '@chef-hire/kit/ui';
import { useState, type ReactNode } from 'react';

export interface ActionDescription extends Pick<ButtonProps, 'label' | 'variant'> {
  /** What the action does, shown before the operator confirms it. */
  consequence: string;
  /** Who reads the reason, besides other operators. */
  reasonHint?: string;
  defaultReason?: string;
}

interface ActionButtonProps
  extends ActionDescription, Pick<ButtonProps, 'accessibilityLabel' | 'size' | 'grow'> {
  onOpen?: () => void;
  onSubmit: (input: ActionInput) => Promise<void>;
}

function ReasonSheet({
  label,
  variant,
  consequence,
  reasonHint = 'Only operators see it, in the log.',
  defaultReason = '',
  onSubmit,
  onClose,
}: ActionButtonProps & { onClose: () => void }): ReactNode {
  const form = useAppForm({
    schema: actionInputSchema,
    defaultValues: { reason: defaultReason },
    onSubmit: (input) => onSubmit(input).then(onClose),
  });

  return (
    <FormSheet
      form={form}
      title={label}
      submitButton={{ label, variant: variant === 'danger' ? 'danger' : 'primary' }}
      onClose={onClose}
    >
      <Text color="muted">{consequence}</Text>
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        hint={reasonHint}
        multiline
      />
    </FormSheet>
  );
}

/** A button for an operator action. It asks for the reason that the log records. */
export function ActionButton(props: ActionButtonProps): ReactNode {
  const { label, accessibilityLabel, variant, size, grow, onOpen } = props;
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    onOpen?.();
    setIsOpen(true);
  }

  return (
    <>
      <Button
        label={label}
        accessibilityLabel={accessibilityLabel}
        variant={variant}
        size={size}
        grow={grow}
        onPress={openSheet}
      />
      {isOpen && <ReasonSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
