import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import { getPhotoUrl } from '@chef-hire/kit/data';
import { ChefAvatar } from '@chef-hire/kit/photos';
import { Photo, SCREEN_PADDING, useIsDesktop } from '@chef-hire/kit/ui';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const AVATAR_SIZE = 72;
const PHONE_COVER_HEIGHT = 170;
const DESKTOP_COVER_HEIGHT = 220;

export function useCoverHeight(): number {
  return useSafeAreaInsets().top + (useIsDesktop() ? DESKTOP_COVER_HEIGHT : PHONE_COVER_HEIGHT);
}

export const ChefHero = memo(function ChefHero({ chef }: { chef: ChefProfile }): ReactNode {
  const coverHeight = useCoverHeight();
  const isDesktop = useIsDesktop();
  return (
    <View>
      <Photo
        uri={getPhotoUrl(chef.photoIds[0], isDesktop ? 'full' : 'card')}
        seed={chef.id}
        height={coverHeight}
        isRounded={false}
      />
      <View style={styles.avatar}>
        <ChefAvatar chef={chef} size={AVATAR_SIZE} hasRing />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  avatar: { marginTop: -AVATAR_SIZE * 0.65, marginStart: SCREEN_PADDING },
});
