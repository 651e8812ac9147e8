import type { ReviewDecisionInput } from '@chef-hire/core/operations/review-cases';
import type { Transaction } from '../../platform/database/transaction';
import { ConflictError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { notifyParty } from '../engagements';
import { hideReview, lockCustomerReview } from '../reviews';
import { logEngagementAction } from './action-log';
import { getEngagementForOperator } from './conflict-of-interest';

/** Hides or keeps a review. Either decision closes its open reports. */
export async function decideReview(
  tx: Transaction,
  operator: Viewer,
  reviewId: string,
  { decision, reason }: ReviewDecisionInput,
): Promise<void> {
  const review = await lockCustomerReview(tx, reviewId);
  if (review.hiddenAt) throw new ConflictError('review_hidden', 'This review is already hidden.');
  const engagement = await getEngagementForOperator(tx, review.engagementId, operator);

  await tx.db
    .updateTable('reviewReports')
    .set({ resolvedAt: tx.now })
    .where('reviewId', '=', reviewId)
    .where('resolvedAt', 'is', null)
    .execute();
  await logEngagementAction(tx, operator, engagement, { kind: `${decision}_review`, reason });
  if (decision === 'keep') return;

  await hideReview(tx, review);
  notifyParty(tx, engagement, engagement.customerId, {
    title: 'Your review was hidden',
    body: `We checked your review of ${engagement.chefName}, and it is no longer public.`,
    isImportant: true,
    screen: 'review',
  });
}
