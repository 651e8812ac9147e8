import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { OrderLine } from '@chef-hire/core/orders/schemas';
import { BookingPriceLines, BookingSummary } from '@chef-hire/kit/bookings';
import { EngagementPriceLines } from '@chef-hire/kit/engagements';
import { formatDateWithYear, formatPrice, joinFacts } from '@chef-hire/kit/format';
import { Card, Divider, PriceLines } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { OrderLines } from './order-lines';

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

interface BillCardProps {
  engagement: Engagement;
  getLineError?: (line: OrderLine) => string | undefined;
}

/** What is ordered or booked and its price, on Checkout and the receipt. */
export function BillCard({ engagement, getLineError }: BillCardProps): ReactNode {
  const { order, booking, currency } = engagement;
  return (
    <Card>
      {order ? (
        <OrderLines lines={order.lines} currency={currency} getError={getLineError} />
      ) : (
        <BookingSummary engagement={engagement} />
      )}
      <Divider />
      {booking ? (
        <BookingPriceLines booking={booking} />
      ) : (
        <EngagementPriceLines engagement={engagement} />
      )}
      <RefundLines engagement={engagement} />
    </Card>
  );
}
