import type { SavedAddress, SavedAddressInput } from '@chef-hire/core/accounts/saved-address';
import type { ErrorBody } from '@chef-hire/core/common/errors';
import { api, fetchClient, invalidatePaths, readData, useIsSignedIn } from '@chef-hire/kit/data';
import type { UseQueryResult } from '@tanstack/react-query';

/** The default address comes first. A visitor's query is disabled and has no data. */
export function useAddresses(): UseQueryResult<{ items: SavedAddress[] }, ErrorBody> {
  return api.useQuery('get', '/api/me/addresses', undefined, {
    enabled: useIsSignedIn(),
    meta: { isPersisted: true },
  });
}

/** Replaces the address `id`, or adds one if `id` is undefined. */
export async function saveAddress(
  id: string | undefined,
  body: SavedAddressInput,
): Promise<SavedAddress> {
  const address = await readData(
    id === undefined
      ? fetchClient.POST('/api/me/addresses', { body })
      : fetchClient.PUT('/api/me/addresses/{id}', { params: { path: { id } }, body }),
  );
  await invalidatePaths('/api/me/addresses');
  return address;
}

export async function deleteAddress(id: string): Promise<void> {
  await fetchClient.DELETE('/api/me/addresses/{id}', { params: { path: { id } } });
  // Not awaited, so that the address's screen closes before its address disappears.
  void invalidatePaths('/api/me/addresses');
}
