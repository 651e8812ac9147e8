import { HOUR_MS } from '@chef-hire/core/common/durations';
import type { ReviewReportInput } from '@chef-hire/core/operations/reports';
import type { Context } from '../../platform/context';
import { runTransaction } from '../../platform/database/transaction';
import { NotFoundError } from '../../platform/errors';
import type { RateLimit } from '../../platform/rate-limiter';
import { lockUser } from '../accounts';
import { publishDeskChange } from './operator-notices';

const REVIEW_REPORT_LIMIT: RateLimit = {
  name: 'review-reports',
  maxCount: 30,
  windowMs: HOUR_MS,
  message: "You've reported many reviews. Try again in an hour.",
};

/** A person has at most one open report on a review, so a repeated request changes nothing. */
export async function reportReview(
  context: Context,
  reporterId: string,
  reviewId: string,
  { reason }: ReviewReportInput,
): Promise<void> {
  await context.rateLimiter.consumeQuota(REVIEW_REPORT_LIMIT, reporterId);
  await runTransaction(context, async (tx) => {
    await lockUser(tx, reporterId);
    const publicReview = await tx.db
      .selectFrom('reviews')
      .select('id')
      .where('id', '=', reviewId)
      .where('authorRole', '=', 'customer')
      .where('hiddenAt', 'is', null)
      // Waits for a concurrent decision, so that no report stays open on a hidden review.
      .forShare()
      .executeTakeFirst();
    if (!publicReview) throw new NotFoundError('review');

    await tx.db
      .insertInto('reviewReports')
      .values({ reviewId, reporterId, reason, createdAt: tx.now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await publishDeskChange(tx);
  });
}
