import { computeDistanceMeters, type Point } from '../places/geometry';

const ROAD_DISTANCE_FACTOR = 1.3;

/** 24 km/h: city traffic. */
const METERS_PER_MINUTE = 400;

export interface Travel {
  roadDistanceMeters: number;
  travelMinutes: number;
}

/** Used for previews, and for the charge when no road router answers. */
export function estimateTravel(origin: Point, destination: Point): Travel {
  const roadDistanceMeters = Math.round(
    computeDistanceMeters(origin, destination) * ROAD_DISTANCE_FACTOR,
  );
  return { roadDistanceMeters, travelMinutes: Math.ceil(roadDistanceMeters / METERS_PER_MINUTE) };
}
