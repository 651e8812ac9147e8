import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { EngagementCase } from '@chef-hire/core/operations/engagement-cases';
import { EngagementPriceLines } from '@chef-hire/kit/engagements';
import { formatPrice } from '@chef-hire/kit/format';
import { Button, Card, Divider, PriceLines, Section, Text } from '@chef-hire/kit/ui';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { RefundSheet } from './refund-sheet';

type Payment = NonNullable<Engagement['payment']>;

const PAYMENT_STATE_LABELS: Record<Payment['state'], string> = {
  pending: 'Being authorized on',
  held: 'Held, and not yet taken, on',
  captured: 'Charged to',
  released: 'No money was taken from',
};

function describePayment({ state, cardLastDigits }: Payment): string {
  return `${PAYMENT_STATE_LABELS[state]} the card ending in ${cardLastDigits}.`;
}

export function MoneySection({
  engagement,
  refundBasis,
}: Pick<EngagementCase, 'engagement' | 'refundBasis'>): ReactNode {
  const { currency, payment, refunds, isRefundPending } = engagement;
  const [isRefunding, setIsRefunding] = useState(false);
  const isRefundable = payment?.state === 'captured' && refundBasis.keptAmount > 0;

  return (
    <Section title="Money">
      <Card>
        <EngagementPriceLines engagement={engagement} />
        {refunds.length > 0 && (
          <>
            <Divider />
            <PriceLines
              lines={refunds.map(({ reason, amount }) => ({
                label: reason ? `Refund: ${reason}` : 'Refund',
                value: formatPrice(-amount, currency),
              }))}
              total={{ label: 'Kept', value: formatPrice(refundBasis.keptAmount, currency) }}
            />
          </>
        )}
        {payment && (
          <Text size="small" color="muted">
            {describePayment(payment)}
            {isRefundPending && ' A refund is still on its way.'}
          </Text>
        )}
        {isRefundable && (
          <Button
            label="Refund"
            icon={Undo2}
            variant="secondary"
            size="small"
            onPress={() => setIsRefunding(true)}
          />
        )}
      </Card>
      {isRefundable && isRefunding && (
        <RefundSheet
          engagement={engagement}
          refundBasis={refundBasis}
          onClose={() => setIsRefunding(false)}
        />
      )}
    </Section>
  );
}
