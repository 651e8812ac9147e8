import { Card, Row, Skeleton, Stack, useColors, useIsDesktop } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CHEF_COLUMN_COUNT, COVER_ASPECT_RATIO } from './chef-card-view';

function ChefCardSkeleton(): ReactNode {
  const colors = useColors();
  return (
    <Card padding={0} gap={0}>
      <View style={{ aspectRatio: COVER_ASPECT_RATIO, backgroundColor: colors.sunken }} />
      <Stack padding={12}>
        <Skeleton width="55%" height={20} />
        <Skeleton width="70%" height={14} />
        <Skeleton width="45%" height={14} />
      </Stack>
    </Card>
  );
}

export function ChefCardSkeletons(): ReactNode {
  const columnCount = useIsDesktop() ? CHEF_COLUMN_COUNT : 1;
  return (
    <Row gap={16}>
      {Array.from({ length: columnCount }, (_, index) => (
        <Stack key={index} grow>
          <ChefCardSkeleton />
          <ChefCardSkeleton />
          <ChefCardSkeleton />
        </Stack>
      ))}
    </Row>
  );
}
