import type { RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { exportObject, exportRows } from '../accounts';
import { selectOwnChefId } from '../chefs';

const NO_REPLY = { reply: null, repliedAt: null };
const RATING_COLUMNS = ['engagementId', 'stars', 'createdAt', 'editedAt'] as const;

/** The stars stay, anonymous. A reply to an erased review goes too, since it can name the customer. */
export async function eraseReviewData({ db }: Transaction, userId: string): Promise<void> {
  await db
    .updateTable('reviews')
    .set({ text: '', photoIds: [], ...NO_REPLY })
    .where('customerId', '=', userId)
    .execute();
  await db
    .updateTable('reviews')
    .set(NO_REPLY)
    .where('chefId', '=', selectOwnChefId(db, userId))
    .where('reply', 'is not', null)
    .execute();
}

/** What the user wrote. The single ratings that chefs gave them stay private. */
export function exportReviewData(db: Database, userId: string): RawBuilder<unknown> {
  const reviews = db.selectFrom('reviews').orderBy('createdAt');
  const kitchenReviews = reviews.where('chefId', '=', selectOwnChefId(db, userId));
  const reviewsOfChefs = reviews
    .where('authorRole', '=', 'customer')
    .where('customerId', '=', userId);
  const repliedReviews = kitchenReviews.where('reply', 'is not', null);
  return exportObject({
    reviewsOfChefs: exportRows(reviewsOfChefs, [...RATING_COLUMNS, 'text', 'photoIds']),
    ratingsOfCustomers: exportRows(kitchenReviews.where('authorRole', '=', 'chef'), RATING_COLUMNS),
    replies: exportRows(repliedReviews, ['engagementId', 'reply', 'repliedAt']),
  });
}
