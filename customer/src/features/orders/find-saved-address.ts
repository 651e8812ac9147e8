import type { SavedAddress } from '@chef-hire/core/accounts/saved-address';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { formatAddress } from '@chef-hire/core/places/format-address';

/** An engagement keeps a snapshot of its address, and not the id. */
export function findSavedAddress(
  savedAddresses: SavedAddress[] | undefined,
  { address }: Engagement,
): SavedAddress | undefined {
  if (!address) return undefined;
  return savedAddresses?.find(
    (savedAddress) => formatAddress(savedAddress) === formatAddress(address),
  );
}
