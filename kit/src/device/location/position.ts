import type { Point } from '@chef-hire/core/places/geometry';
import * as Location from 'expo-location';
import { convertToPoint, POSITION_TIMEOUT_MS, type PositionListener } from './coordinates';

const WATCH_DISTANCE_METERS = 20;

async function requirePermission(): Promise<void> {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (!granted) throw new Error('Location permission was denied');
}

/** Asks for permission if needed. Returns null when it is denied or no position arrives in time. */
export async function getCurrentPosition(): Promise<Point | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    await requirePermission();
    // expo-location has no timeout option, and can wait indefinitely indoors.
    const position = await Promise.race([
      Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
      new Promise<null>((resolve) => {
        timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
      }),
    ]);
    return position && convertToPoint(position.coords);
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}

/** Reports positions while the app is in the foreground. Returns the function that stops it. */
export function watchPosition({ onPosition, onUnavailable }: PositionListener): () => void {
  const subscribing = requirePermission()
    .then(() =>
      Location.watchPositionAsync(
        { accuracy: Location.Accuracy.High, distanceInterval: WATCH_DISTANCE_METERS },
        ({ coords }) => onPosition(convertToPoint(coords)),
        onUnavailable,
      ),
    )
    .catch(onUnavailable);

  return () => void subscribing.then((subscription) => subscription?.remove());
}
