import type { ErrorBody } from '@chef-hire/core/common/errors';
import type { Point } from '@chef-hire/core/places/geometry';
import type { Place } from '@chef-hire/core/places/place';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { api, fetchClient, readData } from '../../data';

export function usePlaceSuggestions(text: string): UseQueryResult<{ items: Place[] }, ErrorBody> {
  return api.useQuery(
    'get',
    '/api/places',
    { params: { query: { q: text } } },
    { enabled: text !== '', placeholderData: text === '' ? undefined : keepPreviousData },
  );
}

export function fetchNearestPlace(point: Point): Promise<Place> {
  return readData(fetchClient.GET('/api/places/nearest', { params: { query: point } }));
}
