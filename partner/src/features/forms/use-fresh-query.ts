import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

type FreshQuery<Data, Failure> = Pick<
  UseQueryResult<Data, Failure>,
  'data' | 'error' | 'fetchStatus' | 'refetch'
>;

/**
 * Withholds cached data until the refetch on mount has settled. A form reads its default values
 * once, so stale ones would overwrite an edit from another device, such as a new allergen.
 */
export function useFreshQuery<Data, Failure>(
  query: UseQueryResult<Data, Failure>,
): FreshQuery<Data, Failure> {
  const { data, error, fetchStatus, refetch } = query;
  const [isSettled, setIsSettled] = useState(false);
  if (!isSettled && fetchStatus !== 'fetching') setIsSettled(true);
  return { data: isSettled ? data : undefined, error, fetchStatus, refetch };
}
