import type { ErrorBody } from '@chef-hire/core/common/errors';
import type { StatusEvent } from '@chef-hire/core/common/live-events';
import type { Page } from '@chef-hire/core/common/pagination';
import type { MoveRequest } from '@chef-hire/core/engagements/moves';
import type {
  Engagement,
  EngagementListQuery,
  EngagementSummary,
} from '@chef-hire/core/engagements/schemas';
import type {
  InfiniteData,
  QueryKey,
  UseInfiniteQueryResult,
  UseQueryResult,
} from '@tanstack/react-query';
import {
  api,
  fetchClient,
  invalidatePaths,
  PAGING_OPTIONS,
  queryClient,
  readData,
  useLiveEvents,
} from '../data';

const meta = { isPersisted: true, liveTopics: ['engagements'] } as const;

function getEngagementKey(id: string): QueryKey {
  return api.queryOptions('get', '/api/engagements/{id}', { params: { path: { id } } }).queryKey;
}

/** Positions arrive every few seconds, so they are written to the cache instead of causing a refetch. */
function cacheCourierPosition({
  parentId,
  sequence,
  courierLat,
  courierLng,
  etaAt,
}: StatusEvent): void {
  if (courierLat === undefined || courierLng === undefined) return;
  queryClient.setQueryData<Engagement>(getEngagementKey(parentId), (engagement) => {
    if (!engagement?.order || engagement.sequence !== sequence) return undefined;
    const order = {
      ...engagement.order,
      courierPosition: { lat: courierLat, lng: courierLng },
      etaAt: etaAt ?? engagement.order.etaAt,
    };
    return { ...engagement, order };
  });
}

export function useEngagement(id: string): UseQueryResult<Engagement, ErrorBody> {
  useLiveEvents((event) => {
    if (event.type === 'status' && event.parentId === id) cacheCourierPosition(event);
  });
  return api.useQuery('get', '/api/engagements/{id}', { params: { path: { id } } }, { meta });
}

export function useEngagementList({
  role = 'customer',
  state,
}: Partial<EngagementListQuery> & Pick<EngagementListQuery, 'state'>): UseInfiniteQueryResult<
  InfiniteData<Page<EngagementSummary>>,
  ErrorBody
> {
  return api.useInfiniteQuery(
    'get',
    '/api/engagements',
    { params: { query: { role, state } } },
    { ...PAGING_OPTIONS, meta },
  );
}

/** Shows a mutation's response at once. It also refetches, because a job may already have changed the engagement again. */
export function cacheEngagement(engagement: Engagement): Promise<void> {
  queryClient.setQueryData(getEngagementKey(engagement.id), engagement);
  return invalidatePaths('/api/engagements');
}

export async function moveEngagement(id: string, request: MoveRequest): Promise<void> {
  const engagement = await readData(
    fetchClient.POST('/api/engagements/{id}/moves', { params: { path: { id } }, body: request }),
  );
  await cacheEngagement(engagement);
}
