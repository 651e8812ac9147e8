import type { Transaction } from '../../platform/database/transaction';
import { ConflictError, NotFoundError } from '../../platform/errors';
import { lockUser } from '../accounts';
import { getOwnChef } from '../chefs';
import { selectPublicReviews } from './ratings';

/** A repeated request succeeds. A different second reply is refused. */
export async function replyToReview(
  tx: Transaction,
  userId: string,
  reviewId: string,
  text: string,
): Promise<void> {
  await lockUser(tx, userId);
  const chef = await getOwnChef(tx.db, userId);
  const review = await selectPublicReviews(tx.db, chef.id)
    .select('reply')
    .where('id', '=', reviewId)
    .executeTakeFirstOrThrow(() => new NotFoundError('review'));
  if (review.reply === text) return;
  if (review.reply !== null) {
    throw new ConflictError('already_replied', 'You have already replied to this review.');
  }
  await tx.db
    .updateTable('reviews')
    .set({ reply: text, repliedAt: tx.now })
    .where('id', '=', reviewId)
    .execute();
}
