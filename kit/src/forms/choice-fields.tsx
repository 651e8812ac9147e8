import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import {
  ChipGroup,
  FieldError,
  MultiChipGroup,
  Row,
  Stack,
  StarInput,
  Stepper,
  SwitchRow,
  TitleBlock,
  type ChipFieldProps,
  type FieldProps,
  type OptionValue,
  type StepperProps,
  type ToggleProps,
} from '../ui';
import type { ControlProps } from './control-props';

type BoundProps<Props, Values extends FieldValues, Output> = ControlProps<Values, Output> &
  Omit<Props, 'value' | 'onChange' | 'error'>;

export function FormChipGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ChipFieldProps<OptionValue>, Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChipGroup
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormMultiChipGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ChipFieldProps<OptionValue>, Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <MultiChipGroup
      {...props}
      values={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormSwitch<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<ToggleProps, Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <SwitchRow
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function FormStarInput<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: BoundProps<FieldProps, Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <StarInput
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

/** A row with the label and hint, and the stepper at its trailing edge. */
export function FormStepper<Values extends FieldValues, Output>({
  control,
  name,
  hint,
  ...props
}: BoundProps<StepperProps & { hint?: string }, Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Stack gap={4}>
      <Row>
        <TitleBlock title={props.label} subtitle={hint} />
        <Stepper {...props} value={field.value} onChange={field.onChange} />
      </Row>
      <FieldError message={fieldState.error?.message} />
    </Stack>
  );
}
