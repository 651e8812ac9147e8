import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from '../ui';
import type { ControlProps } from './use-field-props';

type FormTextFieldProps<Values extends FieldValues, Output> = ControlProps<Values, Output> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

interface TextConversionProps {
  /** Rewrites the text as it is typed, such as grouping a card number. */
  formatText?: (text: string) => string;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  formatText,
  ...textFieldProps
}: FormTextFieldProps<Values, Output> & TextConversionProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={typeof value === 'string' ? value : ''}
      error={fieldState.error?.message}
      onChangeText={(text) => onChange(formatText ? formatText(text) : text)}
      onBlur={onBlur}
    />
  );
}

/** Accepts a decimal comma, which many keypads have. "1,000" is ambiguous, so it is NaN. */
function parseDecimal(text: string): number {
  return /^-?\d*(\.\d*|,\d{0,2})?$/.test(text) ? Number(text.replace(',', '.')) : NaN;
}

interface NumberConversionProps {
  /** Receives trimmed, non-empty text. Returns NaN or undefined if it is not a number. */
  parseNumber?: (text: string) => number | undefined;
  formatNumber?: (value: number) => string;
  /** Explains why non-empty text cannot be parsed. It replaces the schema's message. */
  getParseError?: (text: string) => string | undefined;
}

/** The form's value is null for empty text and NaN for invalid text, which the schema then reports. */
export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  parseNumber = parseDecimal,
  formatNumber = String,
  getParseError,
  ...textFieldProps
}: FormTextFieldProps<Values, Output> & NumberConversionProps): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [typedText, setTypedText] = useState('');

  function parseText(text: string): number | null {
    return text.trim() === '' ? null : (parseNumber(text.trim()) ?? NaN);
  }

  // The typed text, such as "1.", is shown for as long as it stands for the form's value.
  const isTypedTextCurrent = Object.is(parseText(typedText), value);
  const formattedValue = Number.isFinite(value) ? formatNumber(value) : '';
  const parseError = Number.isNaN(value) ? getParseError?.(typedText.trim()) : undefined;

  return (
    <TextField
      inputMode="decimal"
      {...textFieldProps}
      ref={ref}
      value={isTypedTextCurrent ? typedText : formattedValue}
      error={fieldState.error && (parseError ?? fieldState.error.message)}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(parseText(text));
      }}
      onBlur={onBlur}
    />
  );
}
