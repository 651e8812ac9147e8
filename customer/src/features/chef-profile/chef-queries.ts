import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import type { ErrorBody } from '@chef-hire/core/common/errors';
import type { Menu } from '@chef-hire/core/menus/menu';
import { api } from '@chef-hire/kit/data';
import type { UseQueryResult } from '@tanstack/react-query';

const QUERY_OPTIONS = { meta: { isPersisted: true } };

export function useChef(id: string): UseQueryResult<ChefProfile, ErrorBody> {
  return api.useQuery('get', '/api/chefs/{id}', { params: { path: { id } } }, QUERY_OPTIONS);
}

export function useMenu(
  id: string,
  { refetchOnMount = true } = {},
): UseQueryResult<Menu, ErrorBody> {
  return api.useQuery(
    'get',
    '/api/chefs/{id}/menu',
    { params: { path: { id } } },
    { ...QUERY_OPTIONS, refetchOnMount },
  );
}
