import * as z from 'zod';
import { queryNumberSchema } from '../common/scalars';

const LATITUDE_MESSAGE = 'Latitude runs from -90 to 90.';
const LONGITUDE_MESSAGE = 'Longitude runs from -180 to 180.';

export const pointSchema = z.object({
  lat: z.number(LATITUDE_MESSAGE).min(-90).max(90),
  lng: z.number(LONGITUDE_MESSAGE).min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

export const pointQuerySchema = z.object({
  lat: queryNumberSchema.pipe(pointSchema.shape.lat),
  lng: queryNumberSchema.pipe(pointSchema.shape.lng),
});

/** The SQL function `compute_earth_point` uses the same radius, so that both agree on a distance. */
const EARTH_RADIUS_METERS = 6_378_168;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance. */
export function computeDistanceMeters(origin: Point, destination: Point): number {
  const latitudeTerm = Math.sin(((destination.lat - origin.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((destination.lng - origin.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeScale =
    Math.cos(origin.lat * RADIANS_PER_DEGREE) * Math.cos(destination.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latitudeTerm + longitudeScale * longitudeTerm);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

export function findNearest<Candidate extends Point>(
  candidates: Candidate[],
  origin: Point,
): Candidate | undefined {
  const distances = candidates.map((candidate) => computeDistanceMeters(origin, candidate));
  return candidates[distances.indexOf(Math.min(...distances))];
}
