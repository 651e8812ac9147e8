import type { Context } from '../../platform/context';
import { runTransaction, type Transaction } from '../../platform/database/transaction';
import { processEach } from '../../platform/jobs/sweeper';
import { lockEngagement, type EngagementRecord } from '../engagements';
import { applyMove } from './apply-move';
import type { EngagementJobPayload } from './jobs';

/** Declines a request whose deadline has passed, and returns whether it did. The caller holds the lock. */
export async function declineIfOverdue(
  tx: Transaction,
  engagement: EngagementRecord,
): Promise<boolean> {
  if (!engagement.deadlineAt || tx.now < engagement.deadlineAt) return false;
  await applyMove(tx, engagement, {
    action: 'decline',
    actor: 'system',
    reason: "The chef didn't answer in time.",
  });
  return true;
}

export async function expireRequest(
  context: Context,
  { engagementId }: EngagementJobPayload,
): Promise<void> {
  await runTransaction(context, async (tx) =>
    declineIfOverdue(tx, await lockEngagement(tx, engagementId)),
  );
}

export async function expireOverdueRequests(context: Context): Promise<void> {
  const overdueRequests = await context.db
    .selectFrom('engagements')
    .select('id as engagementId')
    .where('deadlineAt', '<=', context.clock.now())
    .execute();
  await processEach(context, overdueRequests, expireRequest);
}
