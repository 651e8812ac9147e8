import type { EngagementSummary } from '@chef-hire/core/engagements/schemas';
import type { OwnReview } from '@chef-hire/core/reviews/schemas';
import { useEngagement, useEngagementList } from '@chef-hire/kit/engagements';
import { useOwnReview } from '@chef-hire/kit/reviews';
import type { FetchStatus } from '@tanstack/react-query';

export interface ReviewSubject {
  engagement: Pick<EngagementSummary, 'id' | 'kind' | 'status' | 'shortCode' | 'chef'>;
  review: OwnReview | null;
}

interface ReviewSubjectQuery {
  data: ReviewSubject | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

/** Until its own requests answer, it uses the row of the cached Orders list, so that Review opens offline. */
export function useReviewSubject(engagementId: string): ReviewSubjectQuery {
  const engagementQuery = useEngagement(engagementId);
  const reviewQuery = useOwnReview(engagementId);
  const summary = useEngagementList({ state: 'past' })
    .data?.pages.flatMap((page) => page.items)
    .find(({ id }) => id === engagementId);

  const engagement = engagementQuery.data ?? summary;
  const isReviewKnown = reviewQuery.data !== undefined || summary?.reviewStars === null;
  const { error, fetchStatus } = engagement ? reviewQuery : engagementQuery;
  return {
    data:
      engagement && isReviewKnown
        ? { engagement, review: reviewQuery.data?.review ?? null }
        : undefined,
    error,
    fetchStatus,
    refetch: () => Promise.all([engagementQuery.refetch(), reviewQuery.refetch()]),
  };
}
