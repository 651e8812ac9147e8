import type { ReviewReportInput } from '@chef-hire/core/operations/reports';
import type { Transaction } from '../../platform/database/transaction';
import { NotFoundError } from '../../platform/errors';
import { lockUser } from '../accounts';
import { publishDeskChange } from './operator-notices';

/** A person has at most one open report on a review, so a repeated request changes nothing. */
export async function reportReview(
  tx: Transaction,
  reporterId: string,
  reviewId: string,
  { reason }: ReviewReportInput,
): Promise<void> {
  await lockUser(tx, reporterId);
  await tx.db
    .selectFrom('reviews')
    .select('id')
    .where('id', '=', reviewId)
    .where('authorRole', '=', 'customer')
    .where('hiddenAt', 'is', null)
    // Waits for a concurrent decision, so that no report stays open on a hidden review.
    .forShare()
    .executeTakeFirstOrThrow(() => new NotFoundError('review'));

  await tx.db
    .insertInto('reviewReports')
    .values({ reviewId, reporterId, reason, createdAt: tx.now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await publishDeskChange(tx);
}
