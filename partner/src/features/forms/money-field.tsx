import { formatDecimalAmount, parseMoney } from '@chef-hire/core/money/parse-money';
import { useConfig } from '@chef-hire/kit/data';
import { FormNumberField, type ControlProps } from '@chef-hire/kit/forms';
import type { TextFieldProps } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

type MoneyFieldProps<Values extends FieldValues, Output> = ControlProps<Values, Output> &
  Pick<TextFieldProps, 'label' | 'hint' | 'autoFocus' | 'onSubmitEditing'>;

/** The form's value is in minor units. */
export function MoneyField<Values extends FieldValues, Output>(
  props: MoneyFieldProps<Values, Output>,
): ReactNode {
  const currency = useConfig().data?.currency;
  if (currency === undefined) return null;
  return (
    <FormNumberField
      {...props}
      unit={currency}
      parseNumber={(text) => parseMoney(text, currency).value}
      getParseError={(text) => parseMoney(text, currency).error}
      formatNumber={(amount) => formatDecimalAmount(amount, currency)}
    />
  );
}
