import type { Point } from '@chef-hire/core/places/geometry';
import Bike from 'lucide-react-native/icons/bike';
import House from 'lucide-react-native/icons/house';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles, Icon, RADII } from '../../ui';
import { LazyMap } from './lazy-map';
import type { Bounds, MapMarker } from './map-canvas-props';

/** About 150 m, so that the map never zooms in further than a few streets. */
const BOUNDS_MARGIN_DEGREES = 0.0015;

interface CourierMapProps {
  destination: Point;
  /** Null until the position may be shown. */
  courierPosition: Point | null;
  /** The caller then hides the map. */
  onLoadError: () => void;
}

function computeBounds(first: Point, second: Point): Bounds {
  return [
    Math.min(first.lng, second.lng) - BOUNDS_MARGIN_DEGREES,
    Math.min(first.lat, second.lat) - BOUNDS_MARGIN_DEGREES,
    Math.max(first.lng, second.lng) + BOUNDS_MARGIN_DEGREES,
    Math.max(first.lat, second.lat) + BOUNDS_MARGIN_DEGREES,
  ];
}

function DestinationPin(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label="Your address" style={[styles.pin, styles.destination]}>
      <Icon icon={House} size={18} color="background" />
    </View>
  );
}

function CourierPin(): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label="Courier" style={styles.halo}>
      <View style={[styles.pin, styles.courier]}>
        <Icon icon={Bike} size={18} color="onBrand" />
      </View>
    </View>
  );
}

export function CourierMap({
  destination,
  courierPosition,
  onLoadError,
}: CourierMapProps): ReactNode {
  const styles = useStyles();
  const camera = useMemo(
    () => ({ bounds: computeBounds(destination, courierPosition ?? destination) }),
    [destination, courierPosition],
  );

  const markers: MapMarker[] = [
    { id: 'destination', point: destination, element: <DestinationPin /> },
  ];
  if (courierPosition) {
    markers.push({ id: 'courier', point: courierPosition, element: <CourierPin /> });
  }

  return (
    <View style={styles.frame}>
      <LazyMap label="Delivery map" camera={camera} markers={markers} onLoadError={onLoadError} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { height: 320, backgroundColor: colors.sunken },
  pin: { padding: 8, borderWidth: 3, borderColor: colors.surface, borderRadius: RADII.pill },
  destination: { backgroundColor: colors.text },
  courier: { backgroundColor: colors.brand },
  halo: { padding: 8, borderRadius: RADII.pill, backgroundColor: `${colors.brand}33` },
}));
