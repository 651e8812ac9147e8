import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import { ChefAvatar } from '@chef-hire/kit/photos';
import { SCREEN_PADDING, useIsDesktop } from '@chef-hire/kit/ui';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PhotoStrip } from './photo-strip';

const AVATAR_SIZE = 72;
const PHONE_COVER_HEIGHT = 170;
const DESKTOP_COVER_HEIGHT = 220;
const DESKTOP_PHOTO_COUNT = 3;

export function useCoverHeight(): number {
  return useSafeAreaInsets().top + (useIsDesktop() ? DESKTOP_COVER_HEIGHT : PHONE_COVER_HEIGHT);
}

export const ChefHero = memo(function ChefHero({ chef }: { chef: ChefProfile }): ReactNode {
  const coverHeight = useCoverHeight();
  const isDesktop = useIsDesktop();
  const photoIds = chef.photoIds.slice(0, isDesktop ? DESKTOP_PHOTO_COUNT : 1);
  const size = isDesktop && photoIds.length === 1 ? 'full' : 'card';

  return (
    <View>
      <PhotoStrip chefId={chef.id} photoIds={photoIds} size={size} height={coverHeight} />
      <View style={styles.avatar}>
        <ChefAvatar chef={chef} size={AVATAR_SIZE} hasRing />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  avatar: { marginTop: -AVATAR_SIZE * 0.65, marginStart: SCREEN_PADDING },
});
