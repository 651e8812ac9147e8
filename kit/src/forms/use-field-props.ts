import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';

export interface ControlProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

interface ValueProps<Values extends FieldValues> {
  value: FieldPathValue<Values, FieldPath<Values>>;
  error: string | undefined;
  onChange: (value: unknown) => void;
}

/** The props that bind a control to a form's field. */
export function useFieldProps<Values extends FieldValues, Output>(
  controlProps: ControlProps<Values, Output>,
): ValueProps<Values> {
  const { field, fieldState } = useController(controlProps);
  return { value: field.value, error: fieldState.error?.message, onChange: field.onChange };
}
