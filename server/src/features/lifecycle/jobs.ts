import { idSchema } from '@chef-hire/core/common/scalars';
import * as z from 'zod';
import type { Transaction } from '../../platform/database/transaction';
import type { Job } from '../../platform/jobs/job';
import { markUnsettled } from '../payments';

const payloadSchema = z.object({ engagementId: idSchema });
export type EngagementJobPayload = z.infer<typeof payloadSchema>;

// Sweeps repeat the work of these two jobs, so they need few retries of their own.
export const EXPIRE_JOB: Job<EngagementJobPayload> = {
  name: 'expire_request',
  payloadSchema,
  maxAttempts: 3,
};
export const SETTLE_JOB: Job<EngagementJobPayload> = {
  name: 'settle_engagement',
  payloadSchema,
  maxAttempts: 3,
};

export const RECEIPT_JOB: Job<EngagementJobPayload> = {
  name: 'send_receipt',
  payloadSchema,
  maxAttempts: 12,
};

/** Call it in the transaction that changes what an engagement should cost. */
export async function requestSettlement(tx: Transaction, engagementId: string): Promise<void> {
  await markUnsettled(tx, engagementId);
  tx.enqueueJob(SETTLE_JOB, { engagementId });
}
