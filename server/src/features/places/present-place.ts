import type { Place } from '@chef-hire/core/places/place';

export const PLACE_COLUMNS = [
  'places.kind',
  'places.city',
  'places.region',
  'places.postcode',
  'places.lat',
  'places.lng',
  'regions.name as regionName',
] as const;

export type PlaceColumns = Omit<Place, 'label' | 'addressId'> & { regionName: string };

export function presentPlace({ regionName, ...place }: PlaceColumns): Place {
  const label = [place.city, `${regionName} ${place.postcode}`.trim()].filter(Boolean).join(', ');
  return { ...place, label, addressId: null };
}
