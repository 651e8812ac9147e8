import type { ErrorBody } from '@chef-hire/core/common/errors';
import type { ChefCard } from '@chef-hire/core/discovery/schemas';
import { api, fetchClient, invalidatePaths, useIsSignedIn } from '@chef-hire/kit/data';
import { showErrorToast } from '@chef-hire/kit/ui';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useArea } from '../discover/area-store';

export function useFavourites(): UseQueryResult<{ items: ChefCard[] }, ErrorBody> {
  const area = useArea();
  const isSignedIn = useIsSignedIn();
  return api.useQuery(
    'get',
    '/api/me/favourites',
    { params: { query: area?.point } },
    { enabled: isSignedIn && area !== undefined, meta: { isPersisted: true } },
  );
}

/** The mutation's variable is whether the chef should be a favourite. */
export function useSetFavourite(chefId: string): UseMutationResult<unknown, ErrorBody, boolean> {
  const request = { params: { path: { id: chefId } } };
  return useMutation<unknown, ErrorBody, boolean>({
    // Quick taps reach the server in order.
    scope: { id: `favourite-${chefId}` },
    mutationFn: (isFavourite: boolean) =>
      isFavourite
        ? fetchClient.PUT('/api/me/favourites/{id}', request)
        : fetchClient.DELETE('/api/me/favourites/{id}', request),
    onSuccess: () => invalidatePaths('/api/me/favourites'),
    onError: showErrorToast,
  });
}
