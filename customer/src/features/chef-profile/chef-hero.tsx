import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import { getPhotoUrl } from '@chef-hire/kit/data';
import { ChefAvatar } from '@chef-hire/kit/photos';
import { Photo, Row, SCREEN_PADDING, Stack, useIsDesktop } from '@chef-hire/kit/ui';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
  const [coverId, ...otherIds] = chef.photoIds.slice(0, isDesktop ? DESKTOP_PHOTO_COUNT : 1);
  const size = isDesktop && otherIds.length === 0 ? 'full' : 'card';
  return (
    <View>
      <Row gap={4}>
        {[coverId, ...otherIds].map((photoId, index) => (
          <Stack key={index} grow>
            <Photo
              uri={getPhotoUrl(photoId, size)}
              seed={chef.id}
              height={coverHeight}
              isRounded={false}
            />
          </Stack>
        ))}
      </Row>
      <View style={styles.avatar}>
        <ChefAvatar chef={chef} size={AVATAR_SIZE} hasRing />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  avatar: { marginTop: -AVATAR_SIZE * 0.65, marginStart: SCREEN_PADDING },
});
