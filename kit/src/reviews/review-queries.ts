import type { ErrorBody } from '@chef-hire/core/common/errors';
import type { Page } from '@chef-hire/core/common/pagination';
import type {
  OwnReview,
  PublicReview,
  RatingSummary,
  ReviewInput,
} from '@chef-hire/core/reviews/schemas';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { api, fetchClient, invalidatePaths, PAGING_OPTIONS, queryClient, readData } from '../data';

const OWN_REVIEW_PATH = '/api/engagements/{id}/review';

/** A chef gets an account event when their rating changes. */
const PUBLIC_REVIEW_META = { isPersisted: true, liveTopics: ['account'] } as const;

export function useChefReviews(
  chefId: string,
): UseInfiniteQueryResult<InfiniteData<Page<PublicReview>>, ErrorBody> {
  return api.useInfiniteQuery(
    'get',
    '/api/chefs/{id}/reviews',
    { params: { path: { id: chefId } } },
    { ...PAGING_OPTIONS, meta: PUBLIC_REVIEW_META },
  );
}

export function useChefRating(chefId: string): UseQueryResult<RatingSummary, ErrorBody> {
  return api.useQuery(
    'get',
    '/api/chefs/{id}/rating',
    { params: { path: { id: chefId } } },
    { meta: PUBLIC_REVIEW_META },
  );
}

export function useOwnReview(
  engagementId: string,
): UseQueryResult<{ review: OwnReview | null }, ErrorBody> {
  return api.useQuery(
    'get',
    OWN_REVIEW_PATH,
    { params: { path: { id: engagementId } } },
    { meta: { isPersisted: true } },
  );
}

/** Edits `savedReview`, or submits a first review when it is null. */
export async function saveReview(
  engagementId: string,
  savedReview: OwnReview | null,
  body: ReviewInput,
): Promise<void> {
  const params = { path: { id: engagementId } };
  const review = await readData(
    savedReview
      ? fetchClient.PUT(OWN_REVIEW_PATH, { params, body })
      : fetchClient.POST(OWN_REVIEW_PATH, { params, body }),
  );
  queryClient.setQueryData(api.queryOptions('get', OWN_REVIEW_PATH, { params }).queryKey, {
    review,
  });
  void invalidatePaths('/api/chefs', '/api/engagements');
}

export async function replyToReview(id: string, text: string): Promise<void> {
  await fetchClient.POST('/api/kitchen/reviews/{id}/reply', {
    params: { path: { id } },
    body: { text },
  });
  await invalidatePaths('/api/chefs/{id}/reviews');
}
