import type { Courier, CourierInvitation } from '@chef-hire/core/chefs/couriers';
import type { ErrorBody } from '@chef-hire/core/common/errors';
import { api, fetchClient, invalidatePaths } from '@chef-hire/kit/data';
import type { UseQueryResult } from '@tanstack/react-query';

export function useCouriers(): UseQueryResult<{ items: Courier[] }, ErrorBody> {
  return api.useQuery('get', '/api/kitchen/couriers');
}

export async function inviteCourier(body: CourierInvitation): Promise<void> {
  await fetchClient.POST('/api/kitchen/couriers', { body });
  await invalidatePaths('/api/kitchen/couriers');
}

export async function removeCourier(id: string): Promise<void> {
  await fetchClient.DELETE('/api/kitchen/couriers/{id}', { params: { path: { id } } });
  await invalidatePaths('/api/kitchen/couriers', '/api/engagements');
}
