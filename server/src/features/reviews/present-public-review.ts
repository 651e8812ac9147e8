import { formatPublicName } from '@chef-hire/core/accounts/names';
import type { PublicReview } from '@chef-hire/core/reviews/schemas';
import type { Review } from './own-review';

interface PublicReviewRow extends Pick<Review, Exclude<keyof PublicReview, 'authorName'>> {
  customerName: string;
  customerDeletedAt: Date | null;
}

export function presentPublicReview(row: PublicReviewRow): PublicReview {
  return {
    ...row,
    authorName: row.customerDeletedAt ? 'Former customer' : formatPublicName(row.customerName),
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
  };
}
