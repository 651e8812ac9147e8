import type { CardForm } from '@chef-hire/core/payments/card';
import { formatCardExpiryInput, formatCardNumberInput } from '@chef-hire/core/payments/format-card';
import { FormTextField, type AppForm } from '@chef-hire/kit/forms';
import { MAX_FONT_SCALE, Row, Section, Stack } from '@chef-hire/kit/ui';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** Fits the longer label on one line. With large text, the two short fields take a row each. */
const SHORT_FIELD_MIN_WIDTH = 110;

interface CardFieldsProps {
  form: AppForm<CardForm>;
  /** Undefined while something blocks the payment. */
  onSubmit: (() => void) | undefined;
}

export function CardFields({ form, onSubmit }: CardFieldsProps): ReactNode {
  const fieldProps = { control: form.control, inputMode: 'numeric', autoCorrect: false } as const;
  const minWidth =
    SHORT_FIELD_MIN_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <Section title="Pay by card" description="You're charged only if the chef accepts.">
      <FormTextField
        {...fieldProps}
        name="card.number"
        label="Card number"
        icon={CreditCard}
        autoComplete="cc-number"
        formatText={formatCardNumberInput}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('card.expiry')}
      />
      <Row wrap gap={12} align="flex-start">
        <Stack grow style={{ minWidth }}>
          <FormTextField
            {...fieldProps}
            name="card.expiry"
            label="Expiry date"
            placeholder="MM/YY"
            autoComplete="cc-exp"
            formatText={formatCardExpiryInput}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('card.cvc')}
          />
        </Stack>
        <Stack grow style={{ minWidth }}>
          <FormTextField
            {...fieldProps}
            name="card.cvc"
            label="Security code"
            placeholder="CVC"
            autoComplete="cc-csc"
            enterKeyHint="go"
            onSubmitEditing={onSubmit}
          />
        </Stack>
      </Row>
    </Section>
  );
}
