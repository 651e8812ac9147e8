import type { ClientConfig } from '@chef-hire/core/common/client-config';
import { MINUTE_MS } from '@chef-hire/core/common/durations';
import type { ErrorBody } from '@chef-hire/core/common/errors';
import type { UseQueryResult } from '@tanstack/react-query';
import { formatPrice } from '../format';
import { api } from './api-client';

export function useConfig(): UseQueryResult<ClientConfig, ErrorBody> {
  return api.useQuery('get', '/api/config', undefined, {
    staleTime: MINUTE_MS,
    meta: { isPersisted: true },
  });
}

/** Formats minor units in the deployment's currency, or as a dash until that is known. */
export function useMoneyFormatter(): (amount: number) => string {
  const currency = useConfig().data?.currency;
  return (amount) => (currency === undefined ? '–' : formatPrice(amount, currency));
}
