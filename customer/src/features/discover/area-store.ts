import type { SavedAddress } from '@chef-hire/core/accounts/saved-address';
import { MINUTE_MS } from '@chef-hire/core/common/durations';
import type { Point } from '@chef-hire/core/places/geometry';
import { createPersistedStore, queryClient, useHasHydrated } from '@chef-hire/kit/data';
import { getCurrentPosition } from '@chef-hire/kit/device/location';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useAddresses } from '../addresses/address-queries';

/** Where Discover searches. */
export interface Area {
  label: string;
  /** Set for a whole region. Without it, the area is the radius around `point`. */
  region?: string;
  /** Where the customer is. In a region, that is the default address, if there is one. */
  point?: Point;
  /** Set when `point` is a saved address. */
  addressId?: string;
}

type AreaChoice =
  | { kind: 'address'; addressId: string }
  | { kind: 'place'; label: string; point: Point }
  | { kind: 'region'; label: string; region: string }
  | { kind: 'currentLocation' };

const useAreaStore = createPersistedStore<{ choice: AreaChoice | null }>('area', { choice: null });

/** Offline, the query pauses and keeps the last position, whose search results are cached. */
const positionQueryOptions = queryOptions({
  queryKey: ['currentPosition'],
  queryFn: getCurrentPosition,
  staleTime: 5 * MINUTE_MS,
  meta: { isPersisted: true },
});

export function chooseArea(choice: AreaChoice): void {
  useAreaStore.setState({ choice });
}

/** Returns false, and keeps the previous choice, when the position is not available. */
export async function chooseCurrentLocation(): Promise<boolean> {
  const position = await getCurrentPosition();
  if (!position) return false;
  queryClient.setQueryData(positionQueryOptions.queryKey, position);
  chooseArea({ kind: 'currentLocation' });
  return true;
}

/**
 * The chosen area, or else the default address, or else the current location. It is null when there
 * is none, and undefined while loading. Only `canRequestLocation` lets it ask for the permission.
 */
export function useArea({ canRequestLocation = false } = {}): Area | null | undefined {
  const hasHydrated = useHasHydrated(useAreaStore);
  const choice = useAreaStore((state) => state.choice);
  const addressesQuery = useAddresses();
  // The region prompt retries a failed request when it mounts, which must not unmount it again.
  const isLoading = !hasHydrated || (addressesQuery.isLoading && !addressesQuery.isFetched);
  const fixedArea = resolveFixedArea(choice, addressesQuery.data?.items ?? []);

  const needsPosition = canRequestLocation && !isLoading && !fixedArea;
  const positionQuery = useQuery({
    ...positionQueryOptions,
    // After a refusal, only chooseCurrentLocation asks again.
    enabled: ({ state }) => needsPosition && state.data !== null,
  });

  if (isLoading) return undefined;
  if (fixedArea) return fixedArea;
  if (positionQuery.data) return { label: 'Current location', point: positionQuery.data };
  return positionQuery.isLoading ? undefined : null;
}

/** Returns null when the area depends on the device's position. */
function resolveFixedArea(choice: AreaChoice | null, addresses: SavedAddress[]): Area | null {
  if (choice?.kind === 'currentLocation') return null;
  if (choice?.kind === 'place') return choice;

  const chosenAddress = addresses.find(
    ({ id }) => choice?.kind === 'address' && id === choice.addressId,
  );
  const address = chosenAddress ?? addresses.find(({ isDefault }) => isDefault);
  const addressArea = address && {
    label: address.label,
    point: { lat: address.lat, lng: address.lng },
    addressId: address.id,
  };
  return choice?.kind === 'region' ? { ...addressArea, ...choice } : (addressArea ?? null);
}
