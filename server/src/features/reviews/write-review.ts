import { isDeepStrictEqual } from 'node:util';
import { isServedStatus } from '@chef-hire/core/engagements/statuses';
import {
  NOT_REVIEWABLE_MESSAGE,
  REVIEW_EDIT_DAYS,
  type OwnReview,
  type ReviewInput,
} from '@chef-hire/core/reviews/schemas';
import type { Transaction } from '../../platform/database/transaction';
import { ConflictError, InvalidFieldError, NotFoundError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import { lockUser } from '../accounts';
import { lockChef } from '../chefs';
import { getEngagementForViewer, lockParties, publishChange } from '../engagements';
import { attachPhotos, releasePhotos } from '../photos';
import { getAuthorship, presentOwnReview, type Authorship, type Review } from './own-review';
import { refreshSubjectRating } from './ratings';

/** Keeps out the other reviews of both parties, their account deletions, and an operator's decision. */
async function lockAuthorship(
  tx: Transaction,
  viewer: Viewer,
  engagementId: string,
): Promise<Authorship> {
  const { engagement } = await getEngagementForViewer(tx.db, engagementId, viewer);
  await lockParties(tx, engagement);
  // Throws if the author's account was deleted during the wait.
  await lockUser(tx, viewer.userId);
  await lockChef(tx, engagement.chefId);
  return getAuthorship(tx.db, viewer, engagementId);
}

function hasSameContent({ stars, text, photoIds }: Review, input: ReviewInput): boolean {
  return isDeepStrictEqual({ stars, text, photoIds }, input);
}

/** Nobody can read a chef's review of a customer, so it stores nothing but its stars. */
function assertAllowedContent({ authorRole }: Authorship, input: ReviewInput): void {
  if (authorRole === 'customer') return;
  const message = 'A rating of a customer takes stars only.';
  if (input.text !== '') throw new InvalidFieldError('text', message);
  if (input.photoIds.length > 0) throw new InvalidFieldError('photoIds', message);
}

/** A repeated request returns the saved review. A different second review is refused. */
export async function submitReview(
  tx: Transaction,
  viewer: Viewer,
  engagementId: string,
  input: ReviewInput,
): Promise<OwnReview> {
  const authorship = await lockAuthorship(tx, viewer, engagementId);
  const { engagement, authorRole, review: savedReview } = authorship;
  const { chefId, customerId, kind } = engagement;
  assertAllowedContent(authorship, input);
  if (!isServedStatus(engagement.status)) {
    throw new ConflictError('not_reviewable', NOT_REVIEWABLE_MESSAGE);
  }
  if (savedReview) {
    if (hasSameContent(savedReview, input)) return presentOwnReview(savedReview, tx.now);
    throw new ConflictError('already_reviewed', `You have already reviewed this ${kind}.`);
  }

  await attachPhotos(tx, viewer.userId, input.photoIds, 'public', 'photoIds');
  const review = await tx.db
    .insertInto('reviews')
    .values({ ...input, engagementId, authorRole, chefId, customerId, createdAt: tx.now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await refreshSubjectRating(tx, review);
  // Only the author is told, so that a customer cannot tie a rating to its chef.
  publishChange(tx, engagement, [viewer.userId]);
  return presentOwnReview(review, tx.now);
}

export async function editReview(
  tx: Transaction,
  viewer: Viewer,
  engagementId: string,
  input: ReviewInput,
): Promise<OwnReview> {
  const authorship = await lockAuthorship(tx, viewer, engagementId);
  if (!authorship.review) throw new NotFoundError('review');
  assertAllowedContent(authorship, input);

  const savedReview = presentOwnReview(authorship.review, tx.now);
  if (hasSameContent(authorship.review, input)) return savedReview;
  if (savedReview.isHidden) {
    throw new ConflictError('review_hidden', 'This review was hidden and cannot be edited.');
  }
  if (!savedReview.isEditable) {
    throw new ConflictError(
      'edit_period_over',
      `A review can be edited for ${REVIEW_EDIT_DAYS} days.`,
    );
  }

  const review = await tx.db
    .updateTable('reviews')
    .set({ ...input, editedAt: tx.now })
    .where('id', '=', savedReview.id)
    .returningAll()
    .executeTakeFirstOrThrow();

  const removedPhotoIds = savedReview.photoIds.filter((id) => !input.photoIds.includes(id));
  await attachPhotos(tx, viewer.userId, input.photoIds, 'public', 'photoIds');
  await releasePhotos(tx, removedPhotoIds);
  await refreshSubjectRating(tx, review);
  return presentOwnReview(review, tx.now);
}
