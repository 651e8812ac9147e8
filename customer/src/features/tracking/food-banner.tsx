import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { ChefAvatar } from '@chef-hire/kit/photos';
import { RADII, useIsDesktop } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useChef, useMenu } from '../chef-profile/chef-queries';
import { PhotoStrip } from '../chef-profile/photo-strip';

const BANNER_HEIGHTS = { phone: 132, desktop: 200 };
const AVATAR_SIZE = 64;
const MAX_PHOTO_COUNT = 3;

export function useBannerHeight(): number {
  return BANNER_HEIGHTS[useIsDesktop() ? 'desktop' : 'phone'];
}

/** The photos of the ordered meals, or else the kitchen's own. */
function useFoodPhotoIds({ chef, order }: Engagement): string[] {
  const kitchenPhotoIds = useChef(chef.id).data?.photoIds ?? [];
  const mealPhotoIds = (useMenu(chef.id).data?.categories ?? [])
    .flatMap(({ meals }) => meals)
    .filter(({ id }) => order?.lines.some(({ mealId }) => mealId === id))
    .flatMap(({ photoId }) => photoId ?? []);
  return (mealPhotoIds.length > 0 ? mealPhotoIds : kitchenPhotoIds).slice(0, MAX_PHOTO_COUNT);
}

export function FoodBanner({ engagement }: { engagement: Engagement }): ReactNode {
  const height = useBannerHeight();
  const photoIds = useFoodPhotoIds(engagement);

  return (
    <View>
      <View style={styles.photos}>
        <PhotoStrip chefId={engagement.chef.id} photoIds={photoIds} size="card" height={height} />
      </View>
      <View style={styles.avatar}>
        <ChefAvatar chef={engagement.chef} size={AVATAR_SIZE} hasRing />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { overflow: 'hidden', borderRadius: RADII.card },
  avatar: { position: 'absolute', end: 12, bottom: -16 },
});
