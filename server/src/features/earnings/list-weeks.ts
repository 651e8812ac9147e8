import type { Page } from '@chef-hire/core/common/pagination';
import { dateSchema } from '@chef-hire/core/common/scalars';
import type { EarningsWeek } from '@chef-hire/core/earnings/earnings';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../platform/database/pagination';
import type { Chef } from '../chefs';
import { selectLedger } from './ledger';

/** Lists the weeks in which money moved, newest first. A week starts on Monday in the chef's zone. */
export async function listWeeks(
  db: Database,
  chef: Chef,
  cursor?: string,
): Promise<Page<EarningsWeek>> {
  const beforeDate = cursor ? decodeCursor(cursor, dateSchema) : 'infinity';
  const { rows } = await sql<EarningsWeek>`
    select date_trunc('week', local_time)::date as start_date,
      count(*) filter (where kind = 'order') as order_count,
      count(*) filter (where kind = 'visit') as visit_count,
      sum(sales) as sales, sum(delivery_fee) as delivery_fees, sum(tip) as tips,
      sum(refund) as refunds, sum(earned) as earned,
      coalesce(
        json_agg(
          json_build_object('id', source_id, 'date', local_time::date, 'amount', paid, 'reference', reference)
          order by at
        ) filter (where kind = 'payout'),
        '[]'
      ) as payouts
    from ${selectLedger(sql.val(chef.id))} as ledger,
      timezone(${chef.timeZone}::text, at) as local_time
    where local_time < ${beforeDate}::date
    group by start_date
    order by start_date desc
    limit ${PAGE_QUERY_LIMIT}
  `.execute(db);
  return createPage(rows, (week) => week.startDate);
}
