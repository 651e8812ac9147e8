import { Chip, RadioRow, Sheet, Stack, type Option, type OptionValue } from '@chef-hire/kit/ui';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';

interface FilterChipProps {
  label: string;
  /** Replaces `label` on the chip while the filter is set. */
  valueLabel: string | undefined;
  children: (closeSheet: () => void) => ReactNode;
}

/** A chip that opens its choices in a sheet. */
export function FilterChip({ label, valueLabel, children }: FilterChipProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <Chip
        label={valueLabel ?? label}
        accessibilityLabel={valueLabel && `${label}: ${valueLabel}`}
        isSelected={valueLabel !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <Sheet title={label} isOpen={isOpen} onClose={closeSheet}>
        {children(closeSheet)}
      </Sheet>
    </>
  );
}

interface ChoiceFilterProps<Value extends OptionValue> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value | null) => void;
}

export function ChoiceFilter<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceFilterProps<Value>): ReactNode {
  const anyOption = { value: null, label: `Any ${label.toLowerCase()}` };
  return (
    <FilterChip label={label} valueLabel={options.find((option) => option.value === value)?.label}>
      {(closeSheet) => (
        <Stack gap={0} role="radiogroup" aria-label={label}>
          {[anyOption, ...options].map((option) => (
            <RadioRow
              key={option.label}
              label={option.label}
              isSelected={option.value === value}
              onPress={() => {
                onChange(option.value);
                closeSheet();
              }}
            />
          ))}
        </Stack>
      )}
    </FilterChip>
  );
}
