import type { Transaction } from '../../platform/database/transaction';
import type { EngagementRecord } from './engagement-record';
import { publishChange } from './publish-events';

export interface Refund {
  /** Pass the request's id to tie the refund to it. */
  id?: string;
  amount: number;
  chefShare?: number;
  /** Shown on the receipt. */
  reason: string;
}

export function getAmountDue(engagement: EngagementRecord): number {
  return engagement.total - engagement.refundTotal;
}

/** Lowers the amount due. Settlement moves the money. */
export async function recordRefund(
  tx: Transaction,
  engagement: EngagementRecord,
  refund: Refund,
): Promise<EngagementRecord> {
  const refundTotal = engagement.refundTotal + refund.amount;
  await tx.db
    .insertInto('refunds')
    .values({ ...refund, engagementId: engagement.id, createdAt: tx.now })
    .execute();
  await tx.db
    .updateTable('engagements')
    .set({ refundTotal, updatedAt: tx.now })
    .where('id', '=', engagement.id)
    .execute();
  publishChange(tx, engagement);
  return { ...engagement, refundTotal };
}

/** Records what the provider has done. */
export async function recordSettledMoney(
  tx: Transaction,
  engagement: EngagementRecord,
  columns: Pick<EngagementRecord, 'capturedAt' | 'returnedTotal'>,
): Promise<void> {
  await tx.db.updateTable('engagements').set(columns).where('id', '=', engagement.id).execute();
  publishChange(tx, engagement);
}
