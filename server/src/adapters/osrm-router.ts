import type { Point } from '@chef-hire/core/places/geometry';
import * as z from 'zod';
import type { RoadRouter } from '../ports/road-router';

/**
 * Without a radius, OSRM snaps a point to a road at any distance.
 * A kitchen's public point is rounded, which moves it by up to 800 m.
 */
const SNAP_RADIUS_METERS = 1000;

/** OSRM sends these with HTTP 400. */
const NO_ROUTE_CODES = ['NoRoute', 'NoSegment'];

const responseSchema = z.object({
  code: z.string(),
  routes: z
    .array(z.object({ distance: z.number().min(0), duration: z.number().min(0) }))
    .default([]),
});

interface OsrmOptions {
  baseUrl: string;
  /** Short, because a customer is waiting for a price and an estimate is available. */
  timeoutMs?: number;
}

function formatCoordinate({ lat, lng }: Point): string {
  return `${lng.toFixed(6)},${lat.toFixed(6)}`;
}

export function createOsrmRouter({ baseUrl, timeoutMs = 1500 }: OsrmOptions): RoadRouter {
  return {
    async findRoute(origin, destination) {
      const coordinates = `${formatCoordinate(origin)};${formatCoordinate(destination)}`;
      const query = `overview=false&radiuses=${SNAP_RADIUS_METERS};${SNAP_RADIUS_METERS}`;
      const response = await fetch(`${baseUrl}/route/v1/driving/${coordinates}?${query}`, {
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok && response.status !== 400) {
        throw new Error(`OSRM responded with HTTP ${response.status}`);
      }

      const { code, routes } = responseSchema.parse(await response.json());
      if (NO_ROUTE_CODES.includes(code)) return null;
      const [route] = routes;
      if (!route) throw new Error(`OSRM responded with code ${code} and no route`);
      return {
        distanceMeters: Math.round(route.distance),
        durationSeconds: Math.round(route.duration),
      };
    },
  };
}
