import { getFirstName } from '@chef-hire/core/accounts/names';
import type { AgendaEntry } from '@chef-hire/core/bookings/agenda';
import { addMonths } from '@chef-hire/core/bookings/month-grid';
import { addDays } from '@chef-hire/core/hours/calendar-dates';
import { WINDOW_DURATION_MS } from '@chef-hire/core/orders/delivery-windows';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import type { Viewer } from '../../platform/viewer';
import { IS_ACTIVE_ENGAGEMENT, matchParty } from './filters';

/** How many entries after the month are included, so that the next work shows however far off it is. */
const LATER_ENTRY_COUNT = 10;

interface AgendaParameters {
  userId: string;
  now: Date;
  rangeStart: Date;
  rangeEnd: Date;
}

interface AgendaRow extends Omit<AgendaEntry, 'startAt' | 'endAt' | 'customerFirstName'> {
  startAt: Date;
  endAt: Date;
  customerName: string;
}

const selectAgenda = precompileQuery(
  (_db, { userId, now, rangeStart, rangeEnd }: Placeholders<AgendaParameters>) => sql<AgendaRow>`
    with active as (
      select id, kind from engagements
      where ${matchParty(userId, 'chef')} and ${IS_ACTIVE_ENGAGEMENT}
    ), slots as (
      select engagement_id, week_number, start_at, end_at
      from active join visits on engagement_id = active.id
      where status = 'planned'
      union all
      select engagement_id, null, window_start_at,
        window_start_at + ${sql.lit(WINDOW_DURATION_MS)} * interval '1 millisecond'
      from active join orders on engagement_id = active.id
      where kind = 'order' and window_start_at is not null
    ), listed_slots as (
      select * from slots
      where start_at < ${rangeEnd} and (start_at >= ${rangeStart} or start_at < ${now})
      union all
      (select * from slots where start_at >= ${rangeEnd} order by start_at limit ${sql.lit(LATER_ENTRY_COUNT)})
    )
    select
      engagement_id, kind, short_code, start_at, end_at,
      address ->> 'city' as city,
      deadline_at is not null as is_unanswered,
      (select name from users where id = customer_id) as customer_name,
      (
        select to_json(visit) from (
          select occasion, guests, repeat_weeks, time_zone, week_number
          from bookings where engagement_id = engagements.id
        ) as visit
      ) as visit
    from listed_slots join engagements on engagements.id = engagement_id
    order by start_at, engagement_id
  `,
);

/** A chef's work in `month`, with any unfinished work before it and the next work after it, in time order. */
export async function listAgenda(
  { db, clock }: Context,
  { userId }: Viewer,
  month: string,
): Promise<AgendaEntry[]> {
  const rows = await selectAgenda(db, {
    userId,
    now: clock.now(),
    // A day's margin at each end covers the month in every time zone.
    rangeStart: new Date(addDays(`${month}-01`, -1)),
    rangeEnd: new Date(addDays(`${addMonths(month, 1)}-01`, 1)),
  });
  return rows.map(({ startAt, endAt, customerName, ...entry }) => ({
    ...entry,
    startAt: startAt.toISOString(),
    endAt: endAt.toISOString(),
    customerFirstName: getFirstName(customerName),
  }));
}
