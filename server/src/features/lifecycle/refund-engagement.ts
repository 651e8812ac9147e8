import type { Transaction } from '../../platform/database/transaction';
import { ConflictError } from '../../platform/errors';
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

/** An operator's refund. The caller holds the lock, and a constraint keeps refunds within the total. */
export async function refundCaptured(
  tx: Transaction,
  engagement: EngagementRecord,
  refund: Refund,
): Promise<EngagementRecord> {
  if (!engagement.capturedAt) {
    throw new ConflictError(
      'not_captured',
      'No money has been taken, so there is nothing to refund.',
    );
  }

  await requestSettlement(tx, engagement.id);
  return recordRefund(tx, engagement, refund);
}
