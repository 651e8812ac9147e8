import type { PostalAddressInput } from './address';

type Street = Pick<PostalAddressInput, 'line1' | 'line2'>;
type Locality = Pick<PostalAddressInput, 'city' | 'region' | 'postcode'>;

/** `IL` for `US-IL`. Empty for the numeric codes that GeoNames uses in most countries. */
export function getRegionAbbreviation(regionCode: string): string {
  return /-([A-Z]{2,})$/.exec(regionCode)?.[1] ?? '';
}

/** Such as "1500 N Damen Ave, Apt 2". */
export function formatStreet({ line1, line2 }: Street): string {
  return [line1, line2].filter(Boolean).join(', ');
}

/** Such as "Chicago, IL 60622". */
export function formatLocality({ city, region, postcode }: Locality): string {
  return [city, `${getRegionAbbreviation(region)} ${postcode}`.trim()].filter(Boolean).join(', ');
}

export function formatAddress(address: Street & Locality): string {
  return `${formatStreet(address)}, ${formatLocality(address)}`;
}
