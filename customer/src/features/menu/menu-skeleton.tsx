import { Divider, Row, Skeleton, Stack, useIsDesktop } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { MEAL_PHOTO_SIZE, MENU_COLUMN_COUNT } from './menu-row-view';

function MealSkeleton(): ReactNode {
  return (
    <>
      <Row gap={12} align="flex-start">
        <Stack grow paddingVertical={4}>
          <Skeleton width="55%" height={18} />
          <Skeleton width="90%" height={14} />
          <Skeleton width="40%" height={14} />
        </Stack>
        <Skeleton width={MEAL_PHOTO_SIZE} height={MEAL_PHOTO_SIZE} />
      </Row>
      <Divider />
    </>
  );
}

export function MenuSkeleton(): ReactNode {
  const columnCount = useIsDesktop() ? MENU_COLUMN_COUNT : 1;
  return (
    <Row gap={32}>
      {Array.from({ length: columnCount }, (_, index) => (
        <Stack key={index} grow>
          <MealSkeleton />
          <MealSkeleton />
          <MealSkeleton />
        </Stack>
      ))}
    </Row>
  );
}
