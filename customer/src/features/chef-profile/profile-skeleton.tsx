import { Screen, Skeleton, Stack, useColors } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MenuSkeleton } from '../menu/menu-skeleton';
import { useCoverHeight } from './chef-hero';

/** Has the profile's cover and floating header, so that neither moves when the chef arrives. */
export function ProfileSkeleton(): ReactNode {
  const coverStyle = { height: useCoverHeight(), backgroundColor: useColors().sunken };
  return (
    <Screen title="Chef" width="wide" hero={<View style={coverStyle} />}>
      <Stack accessible role="progressbar" aria-label="Loading" gap={24} paddingVertical={16}>
        <Stack>
          <Skeleton width="65%" height={32} />
          <Skeleton width="50%" />
          <Skeleton width="80%" />
        </Stack>
        <Skeleton height={40} />
        <MenuSkeleton />
      </Stack>
    </Screen>
  );
}
