import type { ReactNode } from 'react';
import { Chip, ChipRow } from './chip';
import { Field, type FieldProps } from './field';
import type { Option, OptionValue, SingleChoiceProps } from './option';

interface ChipFieldProps<Value extends OptionValue> extends FieldProps {
  options: readonly Option<Value>[];
  isScrollable?: boolean;
}

export function ChipGroup<Value extends OptionValue>({
  options,
  value,
  onChange,
  isScrollable,
  ...fieldProps
}: ChipFieldProps<Value> & SingleChoiceProps<Value>): ReactNode {
  return (
    <Field {...fieldProps}>
      <ChipRow role="radiogroup" aria-label={fieldProps.label} isScrollable={isScrollable}>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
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
  isScrollable,
  ...fieldProps
}: MultiChipGroupProps<Value>): ReactNode {
  function toggleValue(value: Value): void {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  return (
    <Field {...fieldProps}>
      <ChipRow role="group" aria-label={fieldProps.label} isScrollable={isScrollable}>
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
