import type { Transaction } from '../../platform/database/transaction';
import { NotFoundError } from '../../platform/errors';
import { lockChef } from '../chefs';
import { deletePhotos } from '../photos';
import { refreshSubjectRating } from './ratings';

/** Removes a public review from every list and average. Its photos are deleted, because their addresses are public. */
export async function hideReview(tx: Transaction, reviewId: string): Promise<void> {
  const reviewQuery = tx.db
    .selectFrom('reviews')
    .selectAll()
    .where('id', '=', reviewId)
    .where('authorRole', '=', 'customer');
  const { chefId } = await reviewQuery.executeTakeFirstOrThrow(() => new NotFoundError('review'));

  // An edit also holds the chef's lock, so the second read has the final list of photos.
  await lockChef(tx, chefId);
  const review = await reviewQuery.executeTakeFirstOrThrow();
  if (review.hiddenAt) return;

  await tx.db
    .updateTable('reviews')
    .set({ hiddenAt: tx.now, photoIds: [] })
    .where('id', '=', reviewId)
    .execute();
  await deletePhotos(tx, review.photoIds);
  await refreshSubjectRating(tx, review);
}
