import type { ChefProfile } from '@chef-hire/core/chefs/chef-profile';
import { getPhotoUrl } from '@chef-hire/kit/data';
import { Divider, Heading, Photo, Stack, Text, Touchable, useIsDesktop } from '@chef-hire/kit/ui';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MealQuantityControl } from '../cart/meal-quantity-control';
import { MealFacts } from './meal-facts';
import type { MenuRow } from './menu-rows';

/** On a desktop. */
export const MENU_COLUMN_COUNT = 2;
export const MEAL_PHOTO_SIZE = 116;

interface MenuRowViewProps {
  row: MenuRow;
  chef: ChefProfile;
  onOpenMeal: (mealId: string) => void;
}

export const MenuRowView = memo(function MenuRowView({
  row,
  chef,
  onOpenMeal,
}: MenuRowViewProps): ReactNode {
  const isDesktop = useIsDesktop();
  if (row.kind === 'category') return <Heading size="medium">{row.name}</Heading>;

  const { meal } = row;
  return (
    <Stack role="article" aria-label={meal.name} style={isDesktop && styles.gridCell}>
      <Touchable onPress={() => onOpenMeal(meal.id)} style={styles.meal}>
        <Stack gap={4} grow>
          <Text bold size="control" color={meal.available ? 'text' : 'muted'} numberOfLines={3}>
            {meal.name}
          </Text>
          {meal.description !== '' && (
            <Text size="small" color="muted" numberOfLines={2}>
              {meal.description}
            </Text>
          )}
          <MealFacts meal={meal} />
        </Stack>
        <View style={!meal.available && styles.soldOutPhoto}>
          <Photo
            uri={getPhotoUrl(meal.photoId, 'thumbnail')}
            seed={meal.name}
            width={MEAL_PHOTO_SIZE}
          />
        </View>
      </Touchable>
      {meal.available && (
        <View style={styles.photoOverlay}>
          <MealQuantityControl chef={chef} meal={meal} />
        </View>
      )}
      <Divider />
    </Stack>
  );
});

const styles = StyleSheet.create({
  gridCell: { marginEnd: 24 },
  meal: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  soldOutPhoto: { opacity: 0.45 },
  photoOverlay: {
    position: 'absolute',
    top: 0,
    end: 0,
    height: MEAL_PHOTO_SIZE,
    justifyContent: 'flex-end',
    padding: 6,
    pointerEvents: 'box-none',
  },
});
