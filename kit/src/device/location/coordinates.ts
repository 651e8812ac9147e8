import { SECOND_MS } from '@chef-hire/core/common/durations';
import type { Point } from '@chef-hire/core/places/geometry';

export const POSITION_TIMEOUT_MS = 15 * SECOND_MS;

export interface PositionListener {
  onPosition: (point: Point) => void;
  /** Permission was denied, or the device cannot report its position. */
  onUnavailable: () => void;
}

export function convertToPoint(coordinates: { latitude: number; longitude: number }): Point {
  return { lat: coordinates.latitude, lng: coordinates.longitude };
}
