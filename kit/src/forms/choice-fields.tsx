import type { ComponentType, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import {
  ChipGroup,
  MultiChipGroup,
  StarInput,
  StepperRow,
  SwitchRow,
  type OptionValue,
} from '../ui';
import { useFieldProps, type ControlProps } from './use-field-props';

type FormField<Props> = <Values extends FieldValues, Output>(
  props: ControlProps<Values, Output> & Omit<Props, 'value' | 'onChange' | 'error'>,
) => ReactNode;

/** Returns a version of `Input` that takes `control` and `name` in place of `value`, `onChange` and `error`. */
function createFormField<Props extends object>(Input: ComponentType<Props>): FormField<Props> {
  return function BoundInput({ control, name, ...props }) {
    return <Input {...(props as Props)} {...useFieldProps({ control, name })} />;
  };
}

export const FormChipGroup = createFormField(ChipGroup<OptionValue>);
export const FormMultiChipGroup = createFormField(MultiChipGroup<OptionValue>);
export const FormStarInput = createFormField(StarInput);
export const FormStepper = createFormField(StepperRow);
export const FormSwitch = createFormField(SwitchRow);
