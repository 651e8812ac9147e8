import type { BookingCalendar } from '@chef-hire/core/bookings/schemas';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { ChefTerms } from '../chefs';

export async function getBookingCalendar(
  db: Database,
  chef: ChefTerms,
  now: Date,
): Promise<BookingCalendar> {
  const visits = await db
    .selectFrom('visits')
    .select(['startAt', 'busyUntil'])
    .where('chefId', '=', chef.id)
    // Written as in the visits_no_overlap constraint, so that its index is used.
    .where(
      sql<boolean>`status <> 'skipped' and tstzrange(start_at, busy_until) && tstzrange(${now}, null)`,
    )
    .orderBy('startAt')
    .execute();

  const { timeZone, bookingHours, daysOff, travelBufferMinutes } = chef;
  const busyIntervals = visits.map(({ startAt, busyUntil }) => ({
    startMs: startAt.getTime(),
    endMs: busyUntil.getTime(),
  }));
  return { timeZone, bookingHours, daysOff, travelBufferMinutes, busyIntervals };
}
