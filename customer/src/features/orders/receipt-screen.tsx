import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { isFinalStatus } from '@chef-hire/core/engagements/statuses';
import { BookingSummary } from '@chef-hire/kit/bookings';
import { formatEngagementTitle, RefundNotice, StatusBadge } from '@chef-hire/kit/engagements';
import { formatDateWithYear, formatPrice, joinFacts } from '@chef-hire/kit/format';
import { ChefAvatar } from '@chef-hire/kit/photos';
import { Card, Divider, ListRow, PriceLines, Row, Screen, TitleBlock } from '@chef-hire/kit/ui';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { EngagementDetails, EngagementPrices } from './engagement-sections';
import { OrderAgainButton } from './order-again-button';
import { OrderLines } from './order-lines';
import { PaidEngagementScreen } from './paid-engagement-screen';

const PAYMENT_STATE_LABELS: Record<NonNullable<Engagement['payment']>['state'], string> = {
  pending: 'Being processed',
  held: 'On hold, not charged',
  captured: 'Charged',
  released: 'Not charged',
};

function ReceiptHeader({ engagement }: { engagement: Engagement }): ReactNode {
  const { chef, status, timeline } = engagement;
  const paidAt = timeline[0]?.at;
  return (
    <Row gap={12}>
      <ChefAvatar chef={chef} />
      <TitleBlock
        title={chef.displayName}
        subtitle={joinFacts([
          formatEngagementTitle(engagement),
          paidAt !== undefined && formatDateWithYear(paidAt),
        ])}
      />
      <StatusBadge status={status} />
    </Row>
  );
}

function RefundLines({ engagement }: { engagement: Engagement }): ReactNode {
  const { refunds, refundTotal, total, currency } = engagement;
  if (refunds.length === 0) return null;
  return (
    <>
      <Divider />
      <PriceLines
        lines={refunds.map(({ reason, amount, createdAt }) => ({
          label: joinFacts([`Refund on ${formatDateWithYear(createdAt)}`, reason]),
          value: formatPrice(-amount, currency),
        }))}
        total={{ label: 'After refunds', value: formatPrice(total - refundTotal, currency) }}
      />
    </>
  );
}

function Receipt({ engagement }: { engagement: Engagement }): ReactNode {
  const { id, status, order, payment, currency } = engagement;
  return (
    <Screen
      title="Receipt"
      backHref={`/orders/${id}`}
      footer={order && isFinalStatus(status) && <OrderAgainButton orderId={id} />}
    >
      <ReceiptHeader engagement={engagement} />
      <Card>
        {order ? (
          <OrderLines lines={order.lines} currency={currency} />
        ) : (
          <BookingSummary engagement={engagement} />
        )}
        <Divider />
        <EngagementPrices engagement={engagement} />
        <RefundLines engagement={engagement} />
      </Card>
      <RefundNotice engagement={engagement} />
      <EngagementDetails engagement={engagement}>
        {payment && (
          <ListRow
            icon={CreditCard}
            title={`${payment.cardBrand} ending in ${payment.cardLastDigits}`}
            subtitle={PAYMENT_STATE_LABELS[payment.state]}
          />
        )}
      </EngagementDetails>
    </Screen>
  );
}

export function ReceiptScreen(): ReactNode {
  return (
    <PaidEngagementScreen title="Receipt">
      {(engagement) => <Receipt engagement={engagement} />}
    </PaidEngagementScreen>
  );
}
