import { QueryView } from '@chef-hire/kit/data';
import { RatingBreakdown, ReviewCard, useChefReviews } from '@chef-hire/kit/reviews';
import { Button, Section, Text } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';

const PREVIEW_COUNT = 3;

export function LatestReviews({ chefId }: { chefId: string }): ReactNode {
  return (
    <Section title="Reviews">
      <RatingBreakdown chefId={chefId} />
      <QueryView query={useChefReviews(chefId)}>
        {({ pages }) => {
          const reviews = pages[0]?.items ?? [];
          if (reviews.length === 0) return <Text color="muted">No reviews yet.</Text>;
          return (
            <>
              {reviews.slice(0, PREVIEW_COUNT).map((review) => (
                <ReviewCard key={review.id} review={review} />
              ))}
              {reviews.length > PREVIEW_COUNT && (
                <Button
                  variant="secondary"
                  label="See all reviews"
                  href={`/chefs/${chefId}/reviews`}
                />
              )}
            </>
          );
        }}
      </QueryView>
    </Section>
  );
}
