import type { Page } from '@chef-hire/core/common/pagination';
import type { PublicReview } from '@chef-hire/core/reviews/schemas';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { paginateByTime } from '../../platform/database/paginate-by-time';
import { createPage } from '../../platform/database/pagination';
import { presentPublicReview } from './present-public-review';
import { selectPublicReviews } from './ratings';

const NEWEST_FIRST = {
  time: sql`reviews.created_at`,
  id: sql`reviews.id`,
  direction: 'desc',
} as const;

export async function listReviews(
  db: Database,
  chefId: string,
  cursor: string | undefined,
): Promise<Page<PublicReview>> {
  const query = selectPublicReviews(db, chefId)
    .innerJoin('users', 'users.id', 'reviews.customerId')
    .select(['reviews.id', 'stars', 'text', 'photoIds', 'reply', 'reviews.createdAt', 'editedAt'])
    .select(['users.name as customerName', 'users.deletedAt as customerDeletedAt']);
  const rows = await paginateByTime(query, NEWEST_FIRST, cursor).execute();

  return createPage(rows.map(presentPublicReview), ({ createdAt, id }) => [createdAt, id]);
}
