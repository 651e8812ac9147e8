import { formatVisitStart } from '@chef-hire/core/bookings/series';
import { CONFIRMED_STATUSES } from '@chef-hire/core/bookings/skipping';
import { addMilliseconds, DAY_MS } from '@chef-hire/core/common/durations';
import { isolateText } from '@chef-hire/core/common/isolate-text';
import type { Status } from '@chef-hire/core/engagements/statuses';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { runTransaction, type Transaction } from '../../platform/database/transaction';
import { notifyParty } from '../engagements';

/** The next sweep takes any visits beyond this count. */
const MAX_VISITS_PER_SWEEP = 1000;

interface DueVisit {
  id: string;
  startAt: Date;
  timeZone: string;
  engagementId: string;
  shortCode: string;
  status: Status;
  customerId: string;
  chefUserId: string;
  chefName: string;
}

/** Skips locked rows, so that concurrent sweeps never take the same visit or wait for a move. */
function lockDueVisits({ db, now }: Transaction): Promise<DueVisit[]> {
  return (
    db
      .selectFrom('visits')
      .innerJoin('bookings', 'bookings.engagementId', 'visits.engagementId')
      .innerJoin('engagements', 'engagements.id', 'visits.engagementId')
      .innerJoin('chefs', 'chefs.id', 'visits.chefId')
      .select(['visits.id', 'visits.startAt', 'visits.engagementId', 'bookings.timeZone'])
      .select(['engagements.shortCode', 'engagements.status', 'engagements.customerId'])
      .select(['chefs.userId as chefUserId', 'chefs.displayName as chefName'])
      // A literal, so that the prepared statement can use the partial index visits_to_remind.
      .where('visits.status', '=', sql.lit('planned'))
      .where('visits.remindedAt', 'is', null)
      .where('visits.startAt', '>', now)
      .where('visits.startAt', '<=', addMilliseconds(now, DAY_MS))
      .where('engagements.status', 'in', CONFIRMED_STATUSES)
      .orderBy('visits.startAt')
      .limit(MAX_VISITS_PER_SWEEP)
      .forUpdate('visits')
      .skipLocked()
      .execute()
  );
}

function notifyOfVisit(tx: Transaction, visit: DueVisit): void {
  const start = formatVisitStart(visit.startAt, visit.timeZone);
  const engagement = { ...visit, id: visit.engagementId, kind: 'booking' as const };
  const notice = { title: 'Your visit is coming up', isImportant: true };

  notifyParty(tx, engagement, visit.customerId, {
    ...notice,
    body: `${isolateText(visit.chefName)} cooks for you on ${start}.`,
  });
  notifyParty(tx, engagement, visit.chefUserId, {
    ...notice,
    body: `You cook for booking ${visit.shortCode} on ${start}.`,
  });
}

/** Reminds the customer and the chef of each confirmed visit once, a day before it starts. */
export async function sendVisitReminders(context: Context): Promise<void> {
  await runTransaction(context, async (tx) => {
    const visits = await lockDueVisits(tx);
    for (const visit of visits) notifyOfVisit(tx, visit);
    await tx.db
      .updateTable('visits')
      .set({ remindedAt: tx.now })
      .where('id', '=', sql<string>`any(${visits.map(({ id }) => id)})`)
      .execute();
  });
}
