import type { Point } from '@chef-hire/core/places/geometry';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, RADII, Stack, Text } from '../../ui';
import { LazyMap } from './lazy-map';

interface PinMapProps {
  point: Point;
  onChange: (point: Point) => void;
}

/** The pin stays at the centre while the user moves the map. Renders nothing if the map cannot load. */
export function PinMap({ point: { lat, lng }, onChange }: PinMapProps): ReactNode {
  const styles = useStyles();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const camera = useMemo(() => ({ center: { lat, lng } }), [lat, lng]);
  if (hasLoadFailed) return null;

  return (
    <Stack gap={4}>
      <View style={styles.frame}>
        <LazyMap
          label="Address map"
          camera={camera}
          onCenterChange={onChange}
          onLoadError={() => setHasLoadFailed(true)}
        />
        <View style={[StyleSheet.absoluteFill, styles.pinArea]}>
          <View style={styles.pinHead} />
          <View style={styles.pinStem} />
        </View>
      </View>
      <Text size="small" color="muted">
        Move the map until the pin is on the door.
      </Text>
    </Stack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    height: 220,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADII.card,
    backgroundColor: colors.sunken,
  },
  /** The upper half of the frame, so that the tip of the stem is at the centre. */
  pinArea: {
    bottom: '50%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  pinHead: {
    width: 28,
    height: 28,
    borderWidth: 9,
    borderColor: colors.brand,
    borderRadius: RADII.pill,
    backgroundColor: colors.onBrand,
  },
  pinStem: { width: 3, height: 14, backgroundColor: colors.brand },
}));
