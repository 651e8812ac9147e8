import type { Engagement } from '@chef-hire/core/engagements/schemas';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { formatPrice } from '../format';
import { Notice } from '../ui';

function describeRefund({ payment, isRefundPending }: Engagement): string {
  const card = payment?.cardLastDigits
    ? `the card ending in ${payment.cardLastDigits}`
    : 'the card';
  if (isRefundPending) return `We're returning it to ${card}.`;
  if (payment?.state === 'released') return `No money was taken. The hold on ${card} was released.`;
  return `It went back to ${card}. A bank can take a few days to show it.`;
}

/** Renders nothing for an engagement without a refund. */
export function RefundNotice({ engagement }: { engagement: Engagement }): ReactNode {
  const { refundTotal, currency, isRefundPending } = engagement;
  if (refundTotal === 0) return null;
  return (
    <Notice
      tone={isRefundPending ? 'neutral' : 'good'}
      icon={Undo2}
      title={`${isRefundPending ? 'Refunding' : 'Refunded'} ${formatPrice(refundTotal, currency)}`}
      message={describeRefund(engagement)}
    />
  );
}
