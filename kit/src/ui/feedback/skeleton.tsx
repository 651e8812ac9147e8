import type { ReactNode } from 'react';
import { ActivityIndicator, View, type DimensionValue } from 'react-native';
import { Card } from '../content/card';
import { Stack } from '../layout';
import { RADII, useColors } from '../theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
}

export function Skeleton({ width = '100%', height = 16 }: SkeletonProps): ReactNode {
  const colors = useColors();
  return (
    <View style={{ width, height, borderRadius: RADII.control, backgroundColor: colors.sunken }} />
  );
}

interface SkeletonCardsProps {
  count?: number;
  photoHeight?: number;
}

export function SkeletonCards({ count = 3, photoHeight }: SkeletonCardsProps): ReactNode {
  return (
    <Stack>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          {photoHeight !== undefined && <Skeleton height={photoHeight} />}
          <Skeleton width="55%" height={20} />
          <Skeleton width="85%" height={14} />
          <Skeleton width="40%" height={14} />
        </Card>
      ))}
    </Stack>
  );
}

export function Spinner({ label }: { label: string }): ReactNode {
  const colors = useColors();
  return <ActivityIndicator accessibilityLabel={label} color={colors.muted} />;
}
