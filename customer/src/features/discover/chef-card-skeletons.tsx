import { Card, Skeleton, SkeletonGrid, Stack, useColors } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CHEF_COLUMN_COUNT, COVER_ASPECT_RATIO } from './chef-card-view';

export function ChefCardSkeletons(): ReactNode {
  const colors = useColors();
  return (
    <SkeletonGrid desktopColumnCount={CHEF_COLUMN_COUNT}>
      <Card padding={0} gap={0}>
        <View style={{ aspectRatio: COVER_ASPECT_RATIO, backgroundColor: colors.sunken }} />
        <Stack padding={12}>
          <Skeleton width="55%" height={20} />
          <Skeleton width="70%" height={14} />
          <Skeleton width="45%" height={14} />
        </Stack>
      </Card>
    </SkeletonGrid>
  );
}
