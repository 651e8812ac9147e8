import type { PublicReview } from '@chef-hire/core/reviews/schemas';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { PagedList } from '../data';
import { EmptyState } from '../ui';
import { RatingBreakdown } from './rating-breakdown';
import { ReviewCard } from './review-card';
import { useChefReviews } from './review-queries';

interface ReviewListProps {
  chefId: string;
  renderControls?: (review: PublicReview) => ReactNode;
}

/** A chef's rating breakdown and reviews, for a Screen with `isScrollable={false}`. */
export function ReviewList({ chefId, renderControls }: ReviewListProps): ReactNode {
  return (
    <PagedList
      query={useChefReviews(chefId)}
      getKey={(review) => review.id}
      renderItem={(review) => <ReviewCard review={review}>{renderControls?.(review)}</ReviewCard>}
      header={<RatingBreakdown chefId={chefId} />}
      empty={
        <EmptyState
          icon={Star}
          title="No reviews yet"
          message="Customers can write one after a delivery or a visit."
        />
      }
    />
  );
}
