import { DISTANCE_UNIT } from '@chef-hire/kit/format';
import { FormNumberField, type ControlProps } from '@chef-hire/kit/forms';
import type { TextFieldProps } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

type DistanceFieldProps<Values extends FieldValues, Output> = ControlProps<Values, Output> &
  Pick<TextFieldProps, 'label' | 'hint' | 'placeholder'>;

function parseMeters(text: string): number | undefined {
  const numberText = text.toLowerCase().replace(DISTANCE_UNIT.symbol, '').trim();
  if (!/^\d*[.,]?\d{0,2}$/.test(numberText)) return undefined;
  return Math.round(Number(numberText.replace(',', '.')) * DISTANCE_UNIT.meters);
}

function formatMeters(meters: number): string {
  return String(Math.round((meters / DISTANCE_UNIT.meters) * 10) / 10);
}

/** The user types miles or kilometres, by the device's region. The form's value is in meters. */
export function DistanceField<Values extends FieldValues, Output>(
  props: DistanceFieldProps<Values, Output>,
): ReactNode {
  return (
    <FormNumberField
      {...props}
      unit={DISTANCE_UNIT.symbol}
      parseNumber={parseMeters}
      formatNumber={formatMeters}
    />
  );
}
