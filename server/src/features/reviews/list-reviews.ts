import { timeSortKeySchema, type Page } from '@chef-hire/core/common/pagination';
import type { PublicReview } from '@chef-hire/core/reviews/schemas';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../platform/database/pagination';
import { presentPublicReview } from './present-public-review';
import { selectPublicReviews } from './ratings';

export async function listReviews(
  db: Database,
  chefId: string,
  cursor: string | undefined,
): Promise<Page<PublicReview>> {
  let query = selectPublicReviews(db, chefId);
  if (cursor) {
    const [createdAt, id] = decodeCursor(cursor, timeSortKeySchema);
    query = query.where(
      sql<boolean>`(reviews.created_at, reviews.id) < (${new Date(createdAt)}, ${id})`,
    );
  }
  const rows = await query
    .innerJoin('users', 'users.id', 'reviews.customerId')
    .select(['reviews.id', 'stars', 'text', 'photoIds', 'reply', 'reviews.createdAt', 'editedAt'])
    .select(['users.name as customerName', 'users.deletedAt as customerDeletedAt'])
    .orderBy('reviews.createdAt', 'desc')
    .orderBy('reviews.id', 'desc')
    .limit(sql.lit(PAGE_QUERY_LIMIT))
    .execute();

  return createPage(rows.map(presentPublicReview), ({ createdAt, id }) => [createdAt, id]);
}
