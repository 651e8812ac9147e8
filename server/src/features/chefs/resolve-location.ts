import type { PostalAddress, PostalAddressInput } from '@chef-hire/core/places/address';
import type { Database } from '../../platform/database/connection';
import { resolveAddress } from '../places';

interface KitchenLocation {
  kitchenAddress: PostalAddress;
  baseLat: number;
  baseLng: number;
  timeZone: string;
}

/** Two decimals are about 1 km, which hides the chef's home. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

/** Returns every `chefs` column that derives from the kitchen's address. */
export async function resolveLocation(
  db: Database,
  input: PostalAddressInput,
): Promise<KitchenLocation> {
  const kitchenAddress = await resolveAddress(db, input, 'address.region');
  return {
    kitchenAddress,
    baseLat: roundCoordinate(kitchenAddress.lat),
    baseLng: roundCoordinate(kitchenAddress.lng),
    timeZone: kitchenAddress.timeZone,
  };
}
