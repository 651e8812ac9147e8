import { memoize } from '@chef-hire/core/common/memoize';
import { timeSortKeySchema, type Page } from '@chef-hire/core/common/pagination';
import type { EngagementListQuery, EngagementSummary } from '@chef-hire/core/engagements/schemas';
import { isServedStatus } from '@chef-hire/core/engagements/statuses';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../platform/database/pagination';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import type { Viewer } from '../../platform/viewer';
import { matchParty } from './filters';

const FIRST_PAGE_SORT_KEY = ['infinity', '00000000-0000-0000-0000-000000000000'] as const;

/** An active order's ETA, or a booking's next visit. An ended booking has its last served visit, or its first. */
const SCHEDULED_AT = sql<Date | null>`case
  when engagements.kind = 'booking' then (
    select coalesce(
      min(start_at) filter (where status = 'planned'), max(start_at) filter (where status = 'done'), min(start_at)
    )
    from visits where engagement_id = engagements.id
  )
  when engagements.ended_at is null then (select eta_at from orders where engagement_id = engagements.id)
end`;

/** As `toISOString` writes it. Parsing and formatting a page of dates would take 7% of the request. */
const PAID_AT = sql<string>`to_char(paid_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const getPageQuery = memoize(
  (role: EngagementListQuery['role'], state: EngagementListQuery['state']) =>
    precompileQuery(
      (db, { userId, paidAt, id }: Placeholders<{ userId: string; paidAt: string; id: string }>) =>
        db
          .selectFrom('engagements')
          .innerJoin('chefs', 'chefs.id', 'engagements.chefId')
          .select([
            'engagements.id',
            'kind',
            'shortCode',
            'status',
            'total',
            'currency',
            'description',
            PAID_AT.as('paidAt'),
            'chefId',
            'displayName',
            'portraitPhotoId',
            SCHEDULED_AT.as('scheduledAt'),
            sql<string | null>`address ->> 'timeZone'`.as('timeZone'),
            sql<number | null>`(
          select stars from reviews where engagement_id = engagements.id and author_role::text = ${sql.lit(role)}
        )`.as('reviewStars'),
          ])
          .where(matchParty(userId, role))
          .where('paidAt', 'is not', null)
          .where('endedAt', state === 'active' ? 'is' : 'is not', null)
          .where(sql<boolean>`(paid_at, engagements.id) < (${paidAt}, ${id})`)
          .orderBy('engagements.paidAt', 'desc')
          .orderBy('engagements.id', 'desc')
          .limit(sql.lit(PAGE_QUERY_LIMIT)),
    ),
);

export async function listEngagements(
  db: Database,
  { userId }: Viewer,
  { role, state, cursor }: EngagementListQuery,
): Promise<Page<EngagementSummary>> {
  const [paidAt, id] =
    cursor === undefined ? FIRST_PAGE_SORT_KEY : decodeCursor(cursor, timeSortKeySchema);
  const rows = await getPageQuery(role, state)(db, { userId, paidAt, id });

  const summaries = rows.map((row) => ({
    id: row.id,
    kind: row.kind,
    shortCode: row.shortCode,
    status: row.status,
    total: row.total,
    currency: row.currency,
    description: row.description,
    chef: { id: row.chefId, displayName: row.displayName, portraitPhotoId: row.portraitPhotoId },
    paidAt: row.paidAt,
    scheduledAt: row.scheduledAt?.toISOString() ?? null,
    timeZone: row.timeZone,
    isReviewable: isServedStatus(row.status),
    reviewStars: row.reviewStars,
  }));
  return createPage(summaries, (summary) => [summary.paidAt, summary.id]);
}
