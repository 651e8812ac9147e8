import type { RatingSummary } from '@chef-hire/core/reviews/schemas';
import { sql, type Selectable, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { DB, Reviews } from '../../platform/database/tables.gen';
import type { Transaction } from '../../platform/database/transaction';
import { setUserRating } from '../accounts';
import { setChefRating } from '../chefs';

/** The subject of a review is the party who is not its author. */
type ReviewParties = Pick<Selectable<Reviews>, 'authorRole' | 'chefId' | 'customerId'>;
type ReviewQuery = SelectQueryBuilder<DB, 'reviews', object>;

function selectVisibleReviews(db: Database, authorRole: ReviewParties['authorRole']): ReviewQuery {
  // The literal lets a prepared statement use the partial index reviews_public.
  return db
    .selectFrom('reviews')
    .where('reviews.authorRole', '=', sql.lit(authorRole))
    .where('reviews.hiddenAt', 'is', null);
}

export function selectPublicReviews(db: Database, chefId: string): ReviewQuery {
  return selectVisibleReviews(db, 'customer').where('reviews.chefId', '=', chefId);
}

export async function summarizeRatings(reviews: ReviewQuery): Promise<RatingSummary> {
  const groups = await reviews
    .select((builder) => ['stars', builder.fn.countAll<number>().as('count')])
    .groupBy('stars')
    .execute();
  const ratingCount = groups.reduce((sum, { count }) => sum + count, 0);
  const starTotal = groups.reduce((sum, { stars, count }) => sum + stars * count, 0);
  return {
    ratingAvg: ratingCount === 0 ? null : starTotal / ratingCount,
    ratingCount,
    breakdown: [5, 4, 3, 2, 1].map(
      (stars) => groups.find((group) => group.stars === stars) ?? { stars, count: 0 },
    ),
  };
}

/** The caller holds the subject's lock, so that simultaneous reviews are all counted. */
export async function refreshSubjectRating(
  tx: Transaction,
  { authorRole, chefId, customerId }: ReviewParties,
): Promise<void> {
  if (authorRole === 'customer') {
    await setChefRating(tx, chefId, await summarizeRatings(selectPublicReviews(tx.db, chefId)));
  } else {
    const ratings = selectVisibleReviews(tx.db, 'chef').where('customerId', '=', customerId);
    await setUserRating(tx, customerId, await summarizeRatings(ratings));
  }
}
