import type { Page } from '@chef-hire/core/common/pagination';
import { idSchema, instantSchema } from '@chef-hire/core/common/scalars';
import type { EngagementListQuery, EngagementSummary } from '@chef-hire/core/engagements/schemas';
import { isServedStatus } from '@chef-hire/core/engagements/statuses';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../platform/database/connection';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../platform/database/pagination';
import type { Viewer } from '../../platform/viewer';
import { matchParty } from './party-filter';

const sortKeySchema = z.tuple([instantSchema, idSchema]);

/** An order's ETA, or a booking's next visit. An ended booking shows its last served visit, or its first. */
const SCHEDULED_AT = sql<Date | null>`case engagements.kind
  when 'order' then (select eta_at from orders where engagement_id = engagements.id)
  else (
    select coalesce(min(start_at) filter (where status = 'planned'), max(start_at) filter (where status = 'done'), min(start_at))
    from visits where engagement_id = engagements.id
  )
end`;

export async function listEngagements(
  db: Database,
  viewer: Viewer,
  { role, state, cursor }: EngagementListQuery,
): Promise<Page<EngagementSummary>> {
  let query = db
    .selectFrom('engagements')
    .innerJoin('chefs', 'chefs.id', 'engagements.chefId')
    .select([
      'engagements.id',
      'engagements.kind',
      'engagements.shortCode',
      'engagements.status',
      'engagements.total',
      'engagements.currency',
      'engagements.description',
      'engagements.paidAt',
      'engagements.chefId',
      'chefs.displayName',
      'chefs.portraitPhotoId',
      SCHEDULED_AT.as('scheduledAt'),
      sql<string | null>`engagements.address ->> 'timeZone'`.as('timeZone'),
      sql<
        number | null
      >`(select stars from reviews where engagement_id = engagements.id and author_role::text = ${role})`.as(
        'reviewStars',
      ),
    ])
    .where(matchParty(viewer, role))
    .where('engagements.paidAt', 'is not', null)
    .where('engagements.endedAt', state === 'active' ? 'is' : 'is not', null)
    .$narrowType<{ paidAt: Date }>()
    .orderBy('engagements.paidAt', 'desc')
    .orderBy('engagements.id', 'desc')
    .limit(sql.lit(PAGE_QUERY_LIMIT));

  if (cursor !== undefined) {
    const [paidAt, id] = decodeCursor(cursor, sortKeySchema);
    query = query.where(sql<boolean>`(engagements.paid_at, engagements.id) < (${paidAt}, ${id})`);
  }

  const summaries = (await query.execute()).map(
    ({ chefId, displayName, portraitPhotoId, paidAt, scheduledAt, ...row }) => ({
      ...row,
      chef: { id: chefId, displayName, portraitPhotoId },
      paidAt: paidAt.toISOString(),
      scheduledAt: scheduledAt?.toISOString() ?? null,
      isReviewable: isServedStatus(row.status),
    }),
  );
  return createPage(summaries, ({ paidAt, id }) => [paidAt, id]);
}
