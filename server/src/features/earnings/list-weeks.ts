import type { Page } from '@chef-hire/core/common/pagination';
import { dateSchema } from '@chef-hire/core/common/scalars';
import type { EarningsWeek } from '@chef-hire/core/earnings/earnings';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../platform/database/pagination';
import type { Chef } from '../chefs';

/** Lists the weeks in which money moved, newest first. A week starts on Monday in the chef's zone. */
export async function listWeeks(
  db: Database,
  { id: chefId, timeZone }: Chef,
  cursor?: string,
): Promise<Page<EarningsWeek>> {
  const beforeDate = cursor ? decodeCursor(cursor, dateSchema) : 'infinity';
  // Each week is that of the latest entry before the previous week, so a page reads only its own entries.
  const { rows } = await sql<EarningsWeek>`
    with recursive weeks (week_index, start_at, end_at) as (
      select 0, timezone(${timeZone}::text, ${beforeDate}::timestamp), null::timestamptz
      union all
      select week_index + 1, date_trunc('week', latest_entry.at, ${timeZone}), start_at
      from weeks, lateral (
        select at from ledger_entries where chef_id = ${chefId} and at < start_at order by at desc limit 1
      ) as latest_entry
      where week_index < ${PAGE_QUERY_LIMIT}
    )
    select timezone(${timeZone}::text, start_at)::date as start_date, totals.*
    from weeks, lateral (
      select count(*) filter (where kind = 'order') as order_count,
        count(*) filter (where kind = 'visit') as visit_count,
        sum(sales) as sales, sum(delivery_fee) as delivery_fees, sum(tip) as tips,
        sum(refund) as refunds, sum(earned) as earned,
        coalesce(
          json_agg(
            json_build_object(
              'id', source_id, 'date', timezone(${timeZone}::text, at)::date, 'amount', paid, 'reference', reference
            )
            order by at
          ) filter (where kind = 'payout'),
          '[]'
        ) as payouts
      from ledger_entries where chef_id = ${chefId} and at >= start_at and at < end_at
    ) as totals
    where week_index > 0
    order by week_index
  `.execute(db);
  return createPage(rows, (week) => week.startDate);
}
