import { hasFreeSlot } from '@chef-hire/core/bookings/availability';
import type { Interval } from '@chef-hire/core/hours/intervals';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';

const selectCalendars = precompileQuery(
  (db, { chefIds, date }: Placeholders<{ chefIds: string[]; date: string }>) => {
    // The margin of days covers every zone, and a late visit with its travel buffer.
    const busyIntervals = sql<Interval[]>`array(
    select json_build_object(
      'startMs', extract(epoch from start_at) * 1000, 'endMs', extract(epoch from busy_until) * 1000
    )
    from visits
    where chef_id = chefs.id and status <> 'skipped'
      and tstzrange(start_at, busy_until) && tstzrange(${date}::date - 2, ${date}::date + 3)
  )`;
    return db
      .selectFrom('chefs')
      .select(['id', 'timeZone', 'bookingHours', 'daysOff', 'travelBufferMinutes', 'minHours'])
      .select(busyIntervals.as('busyIntervals'))
      .where('id', '=', sql<string>`any((select ${chefIds}::uuid[])::uuid[])`);
  },
);

/** Keeps the chefs who can start a visit of their minimum length on `date`, in their own zone. */
export async function filterFreeChefs<Row extends { chefId: string }>(
  { db, clock }: Context,
  rows: Row[],
  date: string,
): Promise<Row[]> {
  const calendars = await selectCalendars(db, { chefIds: rows.map(({ chefId }) => chefId), date });
  const now = clock.now();
  const freeChefIds = calendars
    .filter((calendar) =>
      hasFreeSlot(
        calendar,
        { date, timeZone: calendar.timeZone, billedHours: calendar.minHours },
        now,
      ),
    )
    .map(({ id }) => id);
  return rows.filter(({ chefId }) => freeChefIds.includes(chefId));
}
