import { computeDistanceMeters, findNearest, type Point } from '@chef-hire/core/places/geometry';
import type { Place } from '@chef-hire/core/places/place';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { ApiError } from '../../platform/errors';
import { presentPlace, PLACE_COLUMNS } from './present-place';

/** The index orders by degrees, not meters, so the true nearest is chosen among several candidates. */
const CANDIDATE_COUNT = 40;

/** A position with no place within this distance is outside the served countries. */
const MAX_DISTANCE_METERS = 100_000;

export async function listNearbyPlaces(db: Database, point: Point): Promise<Place[]> {
  const rows = await db
    .selectFrom('places')
    .innerJoin('regions', 'regions.code', 'places.region')
    .select(PLACE_COLUMNS)
    .where('places.kind', '<>', sql.lit('region'))
    .orderBy(sql`point(places.lng, places.lat) <-> point(${point.lng}, ${point.lat})`)
    .limit(sql.lit(CANDIDATE_COUNT))
    .execute();
  return rows
    .filter((row) => computeDistanceMeters(point, row) <= MAX_DISTANCE_METERS)
    .map(presentPlace);
}

/** Prefers a postcode, because it names the postal city where the nearest city may be a neighbourhood. */
export async function getNearestPlace(db: Database, point: Point): Promise<Place> {
  const places = await listNearbyPlaces(db, point);
  const postcodes = places.filter((place) => place.kind === 'postcode');
  const place = findNearest(postcodes, point) ?? findNearest(places, point);
  if (!place) throw new ApiError(404, 'not_found', "Chef Hire isn't available at this location.");
  return place;
}
