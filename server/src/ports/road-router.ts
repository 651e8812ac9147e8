import type { Point } from '@chef-hire/core/places/geometry';

interface RoadRoute {
  distanceMeters: number;
  durationSeconds: number;
}

export interface RoadRouter {
  /** Returns null when no road connects the points, and throws when the router is unavailable. */
  findRoute(origin: Point, destination: Point): Promise<RoadRoute | null>;
}
