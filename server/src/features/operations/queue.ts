import { addMilliseconds, HOUR_MS } from '@chef-hire/core/common/durations';
import type { Page } from '@chef-hire/core/common/pagination';
import { idSchema, instantSchema } from '@chef-hire/core/common/scalars';
import type { QueueCounts, QueueItem } from '@chef-hire/core/operations/queue';
import { sql, type AliasedRawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import * as z from 'zod';
import type { Context } from '../../platform/context';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../platform/database/pagination';
import { IS_WAITING_CHEF } from '../chefs';
import { IS_ACTIVE_ENGAGEMENT } from '../engagements';

/** Counted from an order's ETA, or from a visit's planned end. */
const OVERDUE_AFTER_MS = 2 * HOUR_MS;

const SORT_KEY = sql`priority, waiting_since, queue.id`;
const sortKeySchema = z.tuple([z.int32(), instantSchema, idSchema]);

interface QueueRow extends Pick<QueueItem, 'kind' | 'id' | 'detail'> {
  /** 1 is the most urgent. */
  priority: number;
  engagementId: string;
  waitingSince: Date;
}

/**
 * The queue is derived from the records themselves, so an item leaves it as soon as its cause is gone.
 * `limit 1` keeps the planner from scanning every order in a join.
 */
function selectQueue(now: Date): AliasedRawBuilder<QueueRow, 'queue'> {
  const overdueCutoff = addMilliseconds(now, -OVERDUE_AFTER_MS);
  return sql<QueueRow>`(
    select 1 as priority, 'allergic_reaction' as kind, id, engagement_id, text as detail,
      created_at as waiting_since
    from problem_reports where resolved_at is null and category = 'allergic_reaction'

    union all
    select 2, 'problem', id, engagement_id, text, created_at
    from problem_reports where resolved_at is null and category <> 'allergic_reaction'

    union all
    select 3, 'overdue', id, id, description, eta_at
    from engagements, lateral (select eta_at from orders where engagement_id = id limit 1) as active_order
    where kind = 'order' and ${IS_ACTIVE_ENGAGEMENT} and eta_at <= ${overdueCutoff}

    union all
    select 3, 'overdue', engagements.id, engagements.id, description, min(end_at)
    from visits join engagements on engagements.id = engagement_id
    where visits.status = 'planned' and end_at <= ${overdueCutoff} and ${IS_ACTIVE_ENGAGEMENT}
    group by engagements.id

    union all
    select 4, 'failed_payment', id, id, failure_reason, updated_at
    from settlements join engagements on id = engagement_id where failure_count > 0

    union all
    select 5, 'reported_review', reviews.id, engagement_id, reviews.text, min(review_reports.created_at)
    from review_reports join reviews on reviews.id = review_id where resolved_at is null
    group by reviews.id
  )`.as('queue');
}

/** Most urgent first, and then longest waiting first. */
export async function listQueueItems(
  { db, clock }: Context,
  cursor: string | undefined,
): Promise<Page<QueueItem>> {
  let pageQuery = db
    .selectFrom(selectQueue(clock.now()))
    .selectAll()
    .orderBy(SORT_KEY)
    .limit(sql.lit(PAGE_QUERY_LIMIT));
  if (cursor) {
    const sortKey = sql.join(decodeCursor(cursor, sortKeySchema));
    pageQuery = pageQuery.where(sql<boolean>`(${SORT_KEY}) > (${sortKey})`);
  }

  // The page is cut first, so that the joins read only its rows.
  const rows = await db
    .selectFrom(pageQuery.as('queue'))
    .innerJoin('engagements', 'engagements.id', 'queue.engagementId')
    .innerJoin('chefs', 'chefs.id', 'engagements.chefId')
    .select(['priority', 'queue.kind', 'queue.id', 'detail', 'waitingSince'])
    .select((builder) => [
      'chefs.displayName as chefName',
      jsonBuildObject({
        id: builder.ref('engagements.id'),
        kind: builder.ref('engagements.kind'),
        shortCode: builder.ref('engagements.shortCode'),
        status: builder.ref('engagements.status'),
      }).as('engagement'),
    ])
    .orderBy(SORT_KEY)
    .execute();
  const items = rows.map((row) => ({ ...row, waitingSince: row.waitingSince.toISOString() }));
  return createPage(items, ({ priority, waitingSince, id }) => [priority, waitingSince, id]);
}

export function getQueueCounts({ db, clock }: Context): Promise<QueueCounts> {
  return db
    .selectFrom(selectQueue(clock.now()))
    .select([
      sql<number>`count(*)`.as('itemCount'),
      sql<number>`(select count(*) from chefs where ${IS_WAITING_CHEF})`.as('waitingChefCount'),
    ])
    .executeTakeFirstOrThrow();
}
