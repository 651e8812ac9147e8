import { formatPublicName } from '@chef-hire/core/accounts/names';
import type { Page } from '@chef-hire/core/common/pagination';
import { idSchema, instantSchema } from '@chef-hire/core/common/scalars';
import type { PublicReview } from '@chef-hire/core/reviews/schemas';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../platform/database/connection';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../platform/database/pagination';
import { selectPublicReviews } from './ratings';

const sortKeySchema = z.tuple([instantSchema, idSchema]);

export async function listReviews(
  db: Database,
  chefId: string,
  cursor: string | undefined,
): Promise<Page<PublicReview>> {
  let query = selectPublicReviews(db, chefId);
  if (cursor) {
    const [createdAt, id] = decodeCursor(cursor, sortKeySchema);
    query = query.where(
      sql<boolean>`(reviews.created_at, reviews.id) < (${new Date(createdAt)}, ${id})`,
    );
  }
  const rows = await query
    .innerJoin('users', 'users.id', 'reviews.customerId')
    .select(['reviews.id', 'stars', 'text', 'photoIds', 'reply', 'reviews.createdAt', 'editedAt'])
    .select(['users.name', 'users.deletedAt'])
    .orderBy('reviews.createdAt', 'desc')
    .orderBy('reviews.id', 'desc')
    .limit(sql.lit(PAGE_QUERY_LIMIT))
    .execute();

  const reviews = rows.map(({ name, deletedAt, ...review }) => ({
    ...review,
    authorName: deletedAt ? 'Former customer' : formatPublicName(name),
    createdAt: review.createdAt.toISOString(),
    editedAt: review.editedAt?.toISOString() ?? null,
  }));
  return createPage(reviews, ({ createdAt, id }) => [createdAt, id]);
}
