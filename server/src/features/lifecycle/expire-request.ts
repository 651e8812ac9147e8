import { addMilliseconds } from '@chef-hire/core/common/durations';
import type { NotNull } from 'kysely';
import type { Context } from '../../platform/context';
import { runTransaction, type Transaction } from '../../platform/database/transaction';
import { createJobRequest, insertJobs } from '../../platform/jobs/job';
import { processEach, SWEEP_INTERVAL_MS } from '../../platform/jobs/sweeper';
import { lockEngagement, type EngagementRecord } from '../engagements';
import { applyMove } from './apply-move';
import { EXPIRE_JOB, type EngagementJobPayload } from './jobs';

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

async function expireAtDeadline(
  context: Context,
  { engagementId, deadlineAt }: { engagementId: string; deadlineAt: Date },
): Promise<void> {
  const delayMs = deadlineAt.getTime() - context.clock.now().getTime();
  if (delayMs <= 0) await expireRequest(context, { engagementId });
  else await insertJobs(context.db, [createJobRequest(EXPIRE_JOB, { engagementId }, delayMs)]);
}

/**
 * Declines the overdue requests, and schedules a job for each deadline that falls before the next sweep.
 * Most requests are answered well before then, and so never cost a job.
 */
export async function expireOverdueRequests(context: Context): Promise<void> {
  const now = context.clock.now();
  const requests = await context.db
    .selectFrom('engagements')
    .select(['id as engagementId', 'deadlineAt'])
    .where('deadlineAt', '<=', addMilliseconds(now, SWEEP_INTERVAL_MS))
    .$narrowType<{ deadlineAt: NotNull }>()
    .execute();
  await processEach(context, requests, expireAtDeadline);
}
