import type { ReactNode } from 'react';
import { Chip, ChipRow } from './chip';
import { Field, type FieldProps } from './field';
import type { Option, OptionValue, SingleChoiceProps } from './option';

interface ChipFieldProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
}

interface ChipGroupProps<Value extends OptionValue>
  extends ChipFieldProps<Value>, SingleChoiceProps<Value> {
  isScrollable?: boolean;
  hasUniformWidth?: boolean;
}

export function ChipGroup<Value extends OptionValue>({
  options,
  value,
  onChange,
  isScrollable,
  hasUniformWidth,
  ...fieldProps
}: ChipGroupProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <ChipRow role="radiogroup" aria-label={fieldProps.label} isScrollable={isScrollable}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            hasUniformWidth={hasUniformWidth}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

interface MultiChipGroupProps<Value extends OptionValue> extends ChipFieldProps<Value> {
  value: readonly NoInfer<Value>[];
  onChange: (values: NoInfer<Value>[]) => void;
}

export function MultiChipGroup<Value extends OptionValue>({
  options,
  value: values,
  onChange,
  ...fieldProps
}: MultiChipGroupProps<Value>): ReactNode {
  function toggleValue(value: Value): void {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <Field {...fieldProps}>
      <ChipRow role="group" aria-label={fieldProps.label}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="checkbox"
            label={option.label}
            isSelected={values.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
