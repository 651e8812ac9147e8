import type { ErrorBody } from '@chef-hire/core/common/errors';
import type { Page } from '@chef-hire/core/common/pagination';
import type { ChefCard } from '@chef-hire/core/discovery/schemas';
import type { Region } from '@chef-hire/core/places/place';
import { api, PAGING_OPTIONS, useIsOnline } from '@chef-hire/kit/data';
import {
  keepPreviousData,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Area } from './area-store';
import type { SearchFilters } from './search-filters';

export function useServedRegions(): UseQueryResult<{ items: Region[] }, ErrorBody> {
  return api.useQuery('get', '/api/regions', undefined, { meta: { isPersisted: true } });
}

export function useChefSearch(
  area: Area | null | undefined,
  text: string,
  filters: SearchFilters,
): UseInfiniteQueryResult<InfiniteData<Page<ChefCard>>, ErrorBody> {
  const query = {
    ...area?.point,
    region: area?.region,
    q: text || undefined,
    mode: filters.mode,
    verifiedOnly: String(filters.verifiedOnly),
    diet: filters.diet ?? undefined,
    minRating: filters.minRating ?? undefined,
    freeOn: filters.freeOn ?? undefined,
  };
  // The list keeps its cards until the new ones arrive. Offline, they never would.
  const placeholderData = useIsOnline() ? keepPreviousData : undefined;
  const search = api.useInfiniteQuery(
    'get',
    '/api/chefs',
    { params: { query } },
    { ...PAGING_OPTIONS, enabled: Boolean(area), placeholderData, meta: { isPersisted: true } },
  );

  // The date filter can empty a page. The list then does not grow, so it never asks for the next.
  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } = search;
  const lastPage = data?.pages.at(-1);
  const canFetchNextPage = hasNextPage && fetchStatus === 'idle' && !isError;
  useEffect(() => {
    if (canFetchNextPage && lastPage?.items.length === 0) void fetchNextPage();
  }, [canFetchNextPage, lastPage, fetchNextPage]);

  return search;
}
