import { Divider, Row, Skeleton, SkeletonGrid, Stack } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { MEAL_PHOTO_SIZE, MENU_COLUMN_COUNT } from './menu-row-view';

export function MenuSkeleton(): ReactNode {
  return (
    <SkeletonGrid desktopColumnCount={MENU_COLUMN_COUNT}>
      <Row gap={12} align="flex-start">
        <Stack grow paddingVertical={4}>
          <Skeleton width="55%" height={18} />
          <Skeleton width="90%" height={14} />
          <Skeleton width="40%" height={14} />
        </Stack>
        <Skeleton width={MEAL_PHOTO_SIZE} height={MEAL_PHOTO_SIZE} />
      </Row>
      <Divider />
    </SkeletonGrid>
  );
}
