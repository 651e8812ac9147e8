import type { Transaction } from '../../platform/database/transaction';
import { NotFoundError } from '../../platform/errors';
import { lockChef } from '../chefs';
import { releasePhotos } from '../photos';
import type { Review } from './own-review';
import { refreshSubjectRating } from './ratings';

/** Returns a customer's review, hidden or not. It locks the chef first, as an edit does. */
export async function lockCustomerReview(tx: Transaction, reviewId: string): Promise<Review> {
  const reviewQuery = tx.db
    .selectFrom('reviews')
    .selectAll()
    .where('id', '=', reviewId)
    .where('authorRole', '=', 'customer');
  const { chefId } = await reviewQuery.executeTakeFirstOrThrow(() => new NotFoundError('review'));
  await lockChef(tx, chefId);
  return reviewQuery.forNoKeyUpdate().executeTakeFirstOrThrow();
}

/** Removes a locked review from every list and average. Its photos are deleted, because their addresses are public. */
export async function hideReview(tx: Transaction, review: Review): Promise<void> {
  await tx.db
    .updateTable('reviews')
    .set({ hiddenAt: tx.now, photoIds: [] })
    .where('id', '=', review.id)
    .execute();
  await releasePhotos(tx, review.photoIds);
  await refreshSubjectRating(tx, review);
}
