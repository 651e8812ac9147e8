import type { ReviewCase } from '@chef-hire/core/operations/review-cases';
import type { Database } from '../../platform/database/connection';
import { NotFoundError } from '../../platform/errors';
import { presentPublicReview } from '../reviews';

/** A decision closes every open report, also those beyond this count. */
const MAX_SHOWN_REPORT_COUNT = 50;

export async function getReviewCase(db: Database, reviewId: string): Promise<ReviewCase> {
  const review = await db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.customerId')
    .innerJoin('chefs', 'chefs.id', 'reviews.chefId')
    .selectAll('reviews')
    .select(['users.name as customerName', 'users.deletedAt as customerDeletedAt'])
    .select(['displayName as chefName', 'userId as chefUserId'])
    .where('reviews.id', '=', reviewId)
    .where('authorRole', '=', 'customer')
    .executeTakeFirstOrThrow(() => new NotFoundError('review'));
  const openReports = await db
    .selectFrom('reviewReports')
    .select(['id', 'reporterId', 'reason', 'createdAt'])
    .where('reviewId', '=', reviewId)
    .where('resolvedAt', 'is', null)
    .orderBy('createdAt')
    .limit(MAX_SHOWN_REPORT_COUNT)
    .execute();

  return {
    review: presentPublicReview(review),
    isHidden: review.hiddenAt !== null,
    engagementId: review.engagementId,
    chefName: review.chefName,
    openReports: openReports.map(({ id, reporterId, reason, createdAt }) => ({
      id,
      reason,
      isFromChef: reporterId === review.chefUserId,
      createdAt: createdAt.toISOString(),
    })),
  };
}
