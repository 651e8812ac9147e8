import { addMilliseconds, DAY_MS } from '@chef-hire/core/common/durations';
import { REVIEW_EDIT_DAYS, type OwnReview } from '@chef-hire/core/reviews/schemas';
import type { Selectable } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { Reviews } from '../../platform/database/tables.gen';
import type { Viewer } from '../../platform/viewer';
import {
  createEngagementNotFoundError,
  getEngagementForViewer,
  type EngagementRecord,
} from '../engagements';

export type Review = Selectable<Reviews>;

/** An engagement as its customer or its chef sees it, with that party's review. */
export interface Authorship {
  engagement: EngagementRecord;
  authorRole: Review['authorRole'];
  review: Review | undefined;
}

export async function getAuthorship(
  db: Database,
  viewer: Viewer,
  engagementId: string,
): Promise<Authorship> {
  const { engagement, role } = await getEngagementForViewer(db, engagementId, viewer);
  if (role !== 'customer' && role !== 'chef') throw createEngagementNotFoundError();

  const review = await db
    .selectFrom('reviews')
    .selectAll()
    .where('engagementId', '=', engagementId)
    .where('authorRole', '=', role)
    .executeTakeFirst();
  return { engagement, authorRole: role, review };
}

export function presentOwnReview(review: Review, now: Date): OwnReview {
  const editableUntil = addMilliseconds(review.createdAt, REVIEW_EDIT_DAYS * DAY_MS);
  return {
    id: review.id,
    stars: review.stars,
    text: review.text,
    photoIds: review.photoIds,
    createdAt: review.createdAt.toISOString(),
    editedAt: review.editedAt?.toISOString() ?? null,
    editableUntil: editableUntil.toISOString(),
    isEditable: now < editableUntil && review.hiddenAt === null,
    isHidden: review.hiddenAt !== null,
  };
}
