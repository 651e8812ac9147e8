import type { Action } from '@chef-hire/core/engagements/move-tables';
import { isEarlyEnd } from '@chef-hire/core/engagements/moves';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { VisitStatus } from '../../platform/database/tables.gen';
import type { Transaction } from '../../platform/database/transaction';

export interface VisitRecord {
  weekNumber: number;
  status: VisitStatus;
  startAt: Date;
  timeZone: string;
  visitPrice: number;
}

export function listVisits(db: Database, engagementId: string): Promise<VisitRecord[]> {
  return db
    .selectFrom('visits')
    .innerJoin('bookings', 'bookings.engagementId', 'visits.engagementId')
    .select(['weekNumber', 'status', 'startAt', 'timeZone', 'visitPrice'])
    .where('visits.engagementId', '=', engagementId)
    .orderBy('weekNumber')
    .execute();
}

/** Frees the chef's time. The caller refunds the visits. */
export async function markVisitsSkipped(
  { db }: Transaction,
  engagementId: string,
  weekNumbers: number[],
): Promise<void> {
  await db
    .updateTable('visits')
    .set({ status: 'skipped' })
    .where('engagementId', '=', engagementId)
    .where('weekNumber', '=', sql<number>`any(${weekNumbers})`)
    .execute();
}

/** Keeps the visits in step with a move. */
export async function followBookingMove(
  { db, now }: Transaction,
  engagementId: string,
  action: Action,
): Promise<void> {
  const plannedVisitIds = db
    .selectFrom('visits')
    .select('id')
    .where('engagementId', '=', engagementId)
    .where('status', '=', 'planned')
    .orderBy('weekNumber');
  if (action === 'finish_visit') {
    await db
      .updateTable('visits')
      .set({ status: 'done', doneAt: now })
      .where('id', '=', plannedVisitIds.limit(1))
      .execute();
  } else if (isEarlyEnd(action)) {
    await db
      .updateTable('visits')
      .set({ status: 'skipped' })
      .where('id', 'in', plannedVisitIds)
      .execute();
  }
}
