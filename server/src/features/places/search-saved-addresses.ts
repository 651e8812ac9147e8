import { isolateText } from '@chef-hire/core/common/isolate-text';
import { formatAddress } from '@chef-hire/core/places/format-address';
import type { Place } from '@chef-hire/core/places/place';
import type { Database } from '../../platform/database/connection';
import { expandAbbreviation, splitSearchWords } from './search-keys';

function hasEveryPrefix(text: string, prefixes: string[]): boolean {
  const words = splitSearchWords(text).flatMap((word) => [word, expandAbbreviation(word)]);
  return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Returns the user's addresses in which each word of `query` starts a word. An empty query matches all. */
export async function searchSavedAddresses(
  db: Database,
  userId: string,
  query: string,
): Promise<Place[]> {
  const addresses = await db
    .selectFrom('addresses')
    .select(['id', 'label', 'line1', 'line2', 'city', 'region', 'postcode', 'lat', 'lng'])
    .where('userId', '=', userId)
    .orderBy('isDefault', 'desc')
    .orderBy('createdAt')
    .execute();

  const queryWords = splitSearchWords(query);
  return addresses
    .filter((address) => hasEveryPrefix(`${address.label} ${formatAddress(address)}`, queryWords))
    .map(({ id, label, line1, city, region, postcode, lat, lng }) => ({
      kind: 'address',
      label: `${isolateText(label)}: ${line1}, ${city}`,
      addressId: id,
      city,
      region,
      postcode,
      lat,
      lng,
    }));
}
