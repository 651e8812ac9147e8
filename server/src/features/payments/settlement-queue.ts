import { randomUUID } from 'node:crypto';
import {
  addMilliseconds,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@chef-hire/core/common/durations';
import type { Selectable } from 'kysely';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import type { Settlements } from '../../platform/database/tables.gen';
import type { Transaction } from '../../platform/database/transaction';
import { findLatestWrite } from './reconcile-payment';

const FIRST_RETRY_DELAY_MS = 15 * SECOND_MS;
const MAX_RETRY_DELAY_MS = HOUR_MS;
const LATE_HOLD_POLL_INTERVAL_MS = 5 * MINUTE_MS;

/** A gateway can reverse a capture or refund that it approved, so the payment is compared once more. */
const AUDIT_DELAY_MS = 7 * DAY_MS;

export type Settlement = Selectable<Settlements>;

export async function markUnsettled(tx: Transaction, engagementId: string): Promise<void> {
  const request = { requestId: randomUUID(), dueAt: tx.now };
  await tx.db
    .insertInto('settlements')
    .values({ engagementId, ...request })
    .onConflict((conflict) => conflict.column('engagementId').doUpdateSet(request))
    .execute();
}

export function findSettlement(
  db: Database,
  engagementId: string,
): Promise<Settlement | undefined> {
  return db
    .selectFrom('settlements')
    .selectAll()
    .where('engagementId', '=', engagementId)
    .executeTakeFirst();
}

export function listDueSettlements(db: Database, now: Date): Promise<Settlement[]> {
  return db
    .selectFrom('settlements')
    .selectAll()
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .execute();
}

async function getNextCheckTime(
  { db, clock }: Context,
  engagementId: string,
  mayHoldLater: boolean,
): Promise<Date | null> {
  if (mayHoldLater) return addMilliseconds(clock.now(), LATE_HOLD_POLL_INTERVAL_MS);
  const latestWrite = await findLatestWrite(db, engagementId);
  const auditAt = latestWrite && addMilliseconds(latestWrite.createdAt, AUDIT_DELAY_MS);
  return auditAt && auditAt > clock.now() ? auditAt : null;
}

/** Has no effect if the engagement was marked unsettled again after `settlement` was read. */
export async function markSettled(
  context: Context,
  { engagementId, requestId }: Settlement,
  { mayHoldLater }: { mayHoldLater: boolean },
): Promise<void> {
  const dueAt = await getNextCheckTime(context, engagementId, mayHoldLater);
  if (dueAt) {
    await context.db
      .updateTable('settlements')
      .set({ dueAt, failureCount: 0, failureReason: '' })
      .where((builder) => builder.and({ engagementId, requestId }))
      .execute();
  } else {
    await context.db
      .deleteFrom('settlements')
      .where((builder) => builder.and({ engagementId, requestId }))
      .execute();
  }
}

/** Schedules a retry. A settlement with failures appears in the operator's queue. */
export async function markSettlementFailed(
  { db, clock }: Context,
  settlement: Settlement,
  failureReason: string,
): Promise<void> {
  const retryDelayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** settlement.failureCount,
    MAX_RETRY_DELAY_MS,
  );
  await db
    .updateTable('settlements')
    .set({
      dueAt: addMilliseconds(clock.now(), retryDelayMs),
      failureCount: settlement.failureCount + 1,
      failureReason,
    })
    .where('engagementId', '=', settlement.engagementId)
    .execute();
}
