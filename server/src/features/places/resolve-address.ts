import type { PostalAddress, PostalAddressInput } from '@chef-hire/core/places/address';
import { computeDistanceMeters, type Point } from '@chef-hire/core/places/geometry';
import { find as findTimeZones, setCache as setTimeZoneCache } from 'geo-tz';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../platform/database/connection';
import { InvalidFieldError } from '../../platform/errors';
import { listNearbyPlaces } from './nearby-places';

const BORDER_DISTANCE_FACTOR = 3;
const BORDER_MARGIN_METERS = 5000;

// By default geo-tz keeps every boundary tile that it has read.
setTimeZoneCache({ store: new LRUCache({ max: 100 }) });

function computeShortestDistance(places: Point[], point: Point): number {
  return Math.min(...places.map((place) => computeDistanceMeters(point, place)));
}

/**
 * The data has no borders, and the nearest place may lie across one. A region is therefore accepted
 * if one of its places is not much farther than the nearest place of all.
 */
async function isInRegion(db: Database, point: Point, region: string): Promise<boolean> {
  const places = await listNearbyPlaces(db, point);
  const regionPlaces = places.filter((place) => place.region === region);
  const maxDistance =
    computeShortestDistance(places, point) * BORDER_DISTANCE_FACTOR + BORDER_MARGIN_METERS;
  return regionPlaces.length > 0 && computeShortestDistance(regionPlaces, point) <= maxDistance;
}

/** Checks the region against the position, and adds the time zone. `fieldName` is blamed for a mismatch. */
export async function resolveAddress(
  db: Database,
  input: PostalAddressInput,
  fieldName = 'region',
): Promise<PostalAddress> {
  const [timeZone] = findTimeZones(input.lat, input.lng);
  if (!timeZone || !(await isInRegion(db, input, input.region))) {
    throw new InvalidFieldError(
      fieldName,
      "The pin isn't in this state or province. Move the pin, or choose the city again.",
    );
  }
  return { ...input, timeZone };
}
