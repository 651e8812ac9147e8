import { MINUTE_MS } from '@chef-hire/core/common/durations';
import type { Point } from '@chef-hire/core/places/geometry';
import { convertToPoint, POSITION_TIMEOUT_MS, type PositionListener } from './coordinates';

export function getCurrentPosition(): Promise<Point | null> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve(convertToPoint(coords)),
      () => resolve(null),
      { enableHighAccuracy: true, timeout: POSITION_TIMEOUT_MS, maximumAge: MINUTE_MS },
    );
  });
}

export function watchPosition({ onPosition, onUnavailable }: PositionListener): () => void {
  const watchId = navigator.geolocation.watchPosition(
    ({ coords }) => onPosition(convertToPoint(coords)),
    onUnavailable,
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(watchId);
}
