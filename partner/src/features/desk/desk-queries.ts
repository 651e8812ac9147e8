import { SECOND_MS } from '@chef-hire/core/common/durations';
import type { ErrorBody } from '@chef-hire/core/common/errors';
import type { Page } from '@chef-hire/core/common/pagination';
import type { ChefBalance } from '@chef-hire/core/earnings/earnings';
import type { ActionQuery, OperatorAction } from '@chef-hire/core/operations/actions';
import type { ChefCase, ChefListing } from '@chef-hire/core/operations/chef-cases';
import type {
  EngagementCase,
  EngagementListing,
} from '@chef-hire/core/operations/engagement-cases';
import type { QueueCounts, QueueItem } from '@chef-hire/core/operations/queue';
import type { ReviewCase } from '@chef-hire/core/operations/review-cases';
import { api, PAGING_OPTIONS } from '@chef-hire/kit/data';
import type { InfiniteData, UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>, ErrorBody>;

const POLL_INTERVAL_MS = 10 * SECOND_MS;
const REFUND_POLL_INTERVAL_MS = 2 * SECOND_MS;

/** Reports and other operators' actions arrive as live events. Polling finds the rest, such as an order that became overdue. */
const LIVE_OPTIONS = {
  refetchInterval: POLL_INTERVAL_MS,
  meta: { liveTopics: ['account'] },
} as const;
const LIVE_PAGING_OPTIONS = { ...PAGING_OPTIONS, ...LIVE_OPTIONS };

export function useQueue(): PagedQuery<QueueItem> {
  return api.useInfiniteQuery('get', '/api/operator/queue', {}, LIVE_PAGING_OPTIONS);
}

export function useQueueCounts(): UseQueryResult<QueueCounts, ErrorBody> {
  return api.useQuery('get', '/api/operator/queue/counts', undefined, LIVE_OPTIONS);
}

/** Empty `searchText` gives the verification queue. */
export function useChefSearch(searchText: string): PagedQuery<ChefListing> {
  const params = { query: { q: searchText } };
  return api.useInfiniteQuery('get', '/api/operator/chefs', { params }, LIVE_PAGING_OPTIONS);
}

export function useEngagementSearch(searchText: string): PagedQuery<EngagementListing> {
  const params = { query: { q: searchText } };
  return api.useInfiniteQuery('get', '/api/operator/engagements', { params }, PAGING_OPTIONS);
}

export function useOpenBalances(): PagedQuery<ChefBalance> {
  return api.useInfiniteQuery('get', '/api/operator/balances', {}, PAGING_OPTIONS);
}

export function useActionLog(query: ActionQuery): PagedQuery<OperatorAction> {
  return api.useInfiniteQuery(
    'get',
    '/api/operator/actions',
    { params: { query } },
    LIVE_PAGING_OPTIONS,
  );
}

export function useChefCase(id: string): UseQueryResult<ChefCase, ErrorBody> {
  return api.useQuery(
    'get',
    '/api/operator/chefs/{id}',
    { params: { path: { id } } },
    LIVE_OPTIONS,
  );
}

export function useEngagementCase(id: string): UseQueryResult<EngagementCase, ErrorBody> {
  return api.useQuery(
    'get',
    '/api/operator/engagements/{id}',
    { params: { path: { id } } },
    {
      ...LIVE_OPTIONS,
      refetchInterval: ({ state }) =>
        state.data?.engagement.isRefundPending ? REFUND_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
    },
  );
}

export function useReviewCase(id: string): UseQueryResult<ReviewCase, ErrorBody> {
  return api.useQuery(
    'get',
    '/api/operator/reviews/{id}',
    { params: { path: { id } } },
    LIVE_OPTIONS,
  );
}
