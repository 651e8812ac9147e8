import { RadioRow, showErrorToast, Stack, type Option, type OptionValue } from '@chef-hire/kit/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

interface OptionListProps<Value extends OptionValue> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onSave: (value: Value) => Promise<void>;
}

/** Saves an option as soon as it is pressed. */
export function OptionList<Value extends OptionValue>({
  label,
  options,
  value,
  onSave,
}: OptionListProps<Value>): ReactNode {
  const mutation = useMutation({ mutationFn: onSave, onError: showErrorToast });
  const selectedValue = mutation.isPending ? mutation.variables : value;
  return (
    <Stack gap={4} role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <RadioRow
          key={String(option.value)}
          label={option.label}
          isSelected={option.value === selectedValue}
          onPress={() => mutation.mutate(option.value)}
        />
      ))}
    </Stack>
  );
}
