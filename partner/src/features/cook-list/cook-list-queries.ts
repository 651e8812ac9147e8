import type { ErrorBody } from '@chef-hire/core/common/errors';
import type { CookList } from '@chef-hire/core/orders/cook-list';
import { api } from '@chef-hire/kit/data';
import type { UseQueryResult } from '@tanstack/react-query';

export function useCookList(): UseQueryResult<CookList, ErrorBody> {
  return api.useQuery('get', '/api/kitchen/cook-list', undefined, {
    meta: { isPersisted: true, liveTopics: ['engagements'] },
  });
}
