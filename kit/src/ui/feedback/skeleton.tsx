import type { ReactNode } from 'react';
import { ActivityIndicator, View, type DimensionValue } from 'react-native';
import { Card } from '../content/card';
import { Row, Stack } from '../layout';
import { RADII, useColors, useIsDesktop } from '../theme';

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

interface SkeletonGridProps {
  desktopColumnCount?: number;
  /** The skeleton of one item. */
  children: ReactNode;
}

/** Three rows of a List that is loading. */
export function SkeletonGrid({ desktopColumnCount = 1, children }: SkeletonGridProps): ReactNode {
  const columnCount = useIsDesktop() ? desktopColumnCount : 1;
  return (
    <Row gap={16}>
      {Array.from({ length: columnCount }, (_, index) => (
        <Stack key={index} grow>
          {children}
          {children}
          {children}
        </Stack>
      ))}
    </Row>
  );
}

export function SkeletonCards(gridProps: Omit<SkeletonGridProps, 'children'>): ReactNode {
  return (
    <SkeletonGrid {...gridProps}>
      <Card>
        <Skeleton width="55%" height={20} />
        <Skeleton width="85%" height={14} />
        <Skeleton width="40%" height={14} />
      </Card>
    </SkeletonGrid>
  );
}

export function Spinner({ label }: { label: string }): ReactNode {
  const colors = useColors();
  return <ActivityIndicator accessibilityLabel={label} color={colors.muted} />;
}
