import { findMove } from '@chef-hire/core/engagements/moves';
import type { Context } from '../../platform/context';
import { runTransaction, type Transaction } from '../../platform/database/transaction';
import { processEach } from '../../platform/jobs/sweeper';
import type { Payment } from '../../ports/payment-provider';
import { getAmountDue, getEngagement, lockEngagement, recordSettledMoney } from '../engagements';
import {
  clearAbandonedAttempts,
  DeclinedWriteError,
  findSettlement,
  listAttempts,
  listDueSettlements,
  markSettled,
  markSettlementFailed,
  reconcilePayment,
  UnknownOutcomeError,
} from '../payments';
import { applyMove } from './apply-move';
import { RECEIPT_JOB, requestSettlement, type EngagementJobPayload } from './jobs';

async function recordProviderState(
  tx: Transaction,
  engagementId: string,
  payment: Payment,
): Promise<void> {
  const engagement = await lockEngagement(tx, engagementId);
  const capturedAt = engagement.capturedAt ?? (payment.status === 'captured' ? tx.now : null);
  // A concurrent run may have recorded a later reading.
  const returnedTotal = Math.max(
    engagement.returnedTotal,
    payment.status === 'released' ? payment.amount : payment.refundedAmount,
  );
  if (capturedAt === engagement.capturedAt && returnedTotal === engagement.returnedTotal) return;

  await recordSettledMoney(tx, engagement, { capturedAt, returnedTotal });
  tx.enqueueJob(RECEIPT_JOB, { engagementId });
}

/** Returns false when the chef has already started work, so that an operator has to decide. */
async function cancelAfterFailedCapture(tx: Transaction, engagementId: string): Promise<boolean> {
  const engagement = await lockEngagement(tx, engagementId);
  if (engagement.capturedAt) return false;
  if (findMove(engagement, 'system', 'cancel')) {
    await applyMove(tx, engagement, {
      action: 'cancel',
      actor: 'system',
      reason: "The card couldn't be charged.",
    });
  }
  // The hold still has to be released, also when the engagement ended before the capture failed.
  await requestSettlement(tx, engagementId);
  return true;
}

async function settlePayment(
  context: Context,
  engagementId: string,
  providerPaymentId: string,
): Promise<void> {
  const engagement = await getEngagement(context.db, engagementId);
  const shouldCapture = engagement.acceptedAt !== null && getAmountDue(engagement) > 0;
  try {
    const payment = await reconcilePayment(context, engagementId, providerPaymentId, {
      shouldCapture,
      refundTotal: engagement.refundTotal,
    });
    if (shouldCapture && payment.status !== 'captured') {
      throw new DeclinedWriteError('capture', `The payment is ${payment.status}.`);
    }
    await runTransaction(context, (tx) => recordProviderState(tx, engagementId, payment));
  } catch (error) {
    const isFailedCapture = error instanceof DeclinedWriteError && error.kind === 'capture';
    const isHandled =
      isFailedCapture &&
      (await runTransaction(context, (tx) => cancelAfterFailedCapture(tx, engagementId)));
    if (!isHandled) throw error;
  }
}

/** Compares what an engagement should have cost with what the provider reports, and closes the difference. */
export async function settleEngagement(
  context: Context,
  { engagementId }: EngagementJobPayload,
): Promise<void> {
  const settlement = await findSettlement(context.db, engagementId);
  if (!settlement) return;

  try {
    const attempts = await listAttempts(context.db, engagementId);
    const providerPaymentId = attempts.find(
      ({ state }) => state === 'succeeded',
    )?.providerPaymentId;
    if (providerPaymentId) await settlePayment(context, engagementId, providerPaymentId);
    await markSettled(context, settlement, await clearAbandonedAttempts(context, attempts));
  } catch (error) {
    if (!(error instanceof UnknownOutcomeError || error instanceof DeclinedWriteError)) throw error;
    context.logger.warn({ err: error, engagementId }, 'Settlement failed');
    await markSettlementFailed(context, settlement, error.message);
  }
}

export async function settleDueEngagements(context: Context): Promise<void> {
  await processEach(
    context,
    await listDueSettlements(context.db, context.clock.now()),
    settleEngagement,
  );
}
