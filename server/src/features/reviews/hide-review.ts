import type { Transaction } from '../../platform/database/transaction';
import { NotFoundError } from '../../platform/errors';
import { deletePhotos } from '../photos';
import { refreshSubjectRating } from './ratings';

/** Removes the review from every list and average. Its photos are deleted, because their addresses are public. */
export async function hideReview(tx: Transaction, reviewId: string): Promise<void> {
  const review = await tx.db
    .selectFrom('reviews')
    .selectAll()
    .where('id', '=', reviewId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!review) throw new NotFoundError('review');
  if (review.hiddenAt) return;

  await tx.db
    .updateTable('reviews')
    .set({ hiddenAt: tx.now, photoIds: [] })
    .where('id', '=', reviewId)
    .execute();
  await deletePhotos(tx, review.photoIds);
  await refreshSubjectRating(tx, review);
}
