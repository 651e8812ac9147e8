import { addMilliseconds, DAY_MS } from '@chef-hire/core/common/durations';
import type { EngagementKind, Status } from '@chef-hire/core/engagements/statuses';
import { REVIEW_EDIT_DAYS, type OwnReview } from '@chef-hire/core/reviews/schemas';
import type { Selectable } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { Reviews } from '../../platform/database/tables.gen';
import { NotFoundError } from '../../platform/errors';
import type { ReviewParties } from './ratings';

export type Review = Selectable<Reviews>;

/** An engagement as one of its two parties sees it, with that party's review. */
export interface Authorship extends ReviewParties {
  engagementId: string;
  kind: EngagementKind;
  status: Status;
  review: Review | undefined;
}

export async function getAuthorship(
  db: Database,
  userId: string,
  engagementId: string,
): Promise<Authorship> {
  const engagement = await db
    .selectFrom('engagements')
    .innerJoin('chefs', 'chefs.id', 'engagements.chefId')
    .select(['kind', 'engagements.status', 'customerId', 'chefId'])
    .where('engagements.id', '=', engagementId)
    .where((builder) => builder.or({ customerId: userId, 'chefs.userId': userId }))
    .where('engagements.status', '<>', 'draft')
    .executeTakeFirst();
  if (!engagement) throw new NotFoundError('order');

  const authorRole = engagement.customerId === userId ? 'customer' : 'chef';
  const review = await db
    .selectFrom('reviews')
    .selectAll()
    .where('engagementId', '=', engagementId)
    .where('authorRole', '=', authorRole)
    .executeTakeFirst();
  return { ...engagement, engagementId, authorRole, review };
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
