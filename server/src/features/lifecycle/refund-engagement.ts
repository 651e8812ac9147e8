import { formatMoney } from '@chef-hire/core/money/format-money';
import type { Transaction } from '../../platform/database/transaction';
import { ConflictError, InvalidFieldError } from '../../platform/errors';
import { getAmountDue, recordRefund, type EngagementRecord, type Refund } from '../engagements';
import { requestSettlement } from './jobs';

/** Refunds something that will not be served. Earlier refunds may have left less than its price. */
export async function refundUnserved(
  tx: Transaction,
  engagement: EngagementRecord,
  price: number,
  reason: string,
): Promise<EngagementRecord> {
  const amount = Math.min(price, getAmountDue(engagement));
  if (amount === 0) return engagement;
  await requestSettlement(tx, engagement.id);
  return recordRefund(tx, engagement, { amount, reason });
}

/** An operator's refund, which can never exceed what was captured. The caller holds the lock. */
export async function refundCaptured(
  tx: Transaction,
  engagement: EngagementRecord,
  refund: Refund,
): Promise<EngagementRecord> {
  if (!engagement.capturedAt)
    throw new ConflictError(
      'not_captured',
      'No money has been taken, so there is nothing to refund.',
    );

  const amountDue = getAmountDue(engagement);
  if (refund.amount <= 0 || refund.amount > amountDue) {
    const message =
      amountDue === 0
        ? 'Everything has been refunded already.'
        : `You can refund up to ${formatMoney(amountDue, engagement.currency)}.`;
    throw new InvalidFieldError('amount', message, 'invalid_refund_amount');
  }
  await requestSettlement(tx, engagement.id);
  return recordRefund(tx, engagement, refund);
}
