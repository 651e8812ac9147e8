import { SECOND_MS } from '@chef-hire/core/common/durations';
import type { ErrorBody } from '@chef-hire/core/common/errors';
import type { UseQueryResult } from '@tanstack/react-query';
import type { MethodResponse } from 'openapi-react-query';
import { api } from './api-client';
import { useIsSignedIn } from './session';

export type Me = MethodResponse<typeof api, 'get', '/api/me'>;

/** The signed-in user. A visitor's query is disabled and has no data. */
export function useMe(): UseQueryResult<Me, ErrorBody> {
  return api.useQuery('get', '/api/me', undefined, {
    enabled: useIsSignedIn(),
    staleTime: 30 * SECOND_MS,
    meta: { isPersisted: true, liveTopics: ['account'] },
  });
}
