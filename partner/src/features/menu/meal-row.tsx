import type { KitchenMeal } from '@chef-hire/core/menus/menu';
import { getPhotoUrl, useMoneyFormatter } from '@chef-hire/kit/data';
import { formatDuration } from '@chef-hire/kit/format';
import {
  Badge,
  Card,
  Chip,
  Photo,
  Row,
  Stack,
  Text,
  Touchable,
  useIsDesktop,
} from '@chef-hire/kit/ui';
import Square from 'lucide-react-native/icons/square';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useSetAvailability } from './menu-queries';

function MealBadge({ meal }: { meal: KitchenMeal }): ReactNode {
  if (meal.containsAllergens === null) {
    return <Badge tone="danger" icon={TriangleAlert} label="Declare allergens to sell" />;
  }
  if (meal.portionsLeft === null || meal.dailyPortions === null) return null;
  return (
    <Badge
      tone={meal.portionsLeft === 0 ? 'caution' : 'neutral'}
      label={`${meal.portionsLeft} of ${meal.dailyPortions} left`}
    />
  );
}

function SoldOutToggle({ meal }: { meal: KitchenMeal }): ReactNode {
  const setAvailability = useSetAvailability();
  return (
    <Chip
      role="checkbox"
      label="Sold out"
      icon={Square}
      accessibilityLabel={`Sold out: ${meal.name}`}
      isSelected={!meal.available}
      onPress={() => setAvailability({ id: meal.id, available: !meal.available })}
    />
  );
}

export function MealRow({ meal }: { meal: KitchenMeal }): ReactNode {
  const formatAmount = useMoneyFormatter();
  const isDesktop = useIsDesktop();
  const row = (
    <Row>
      <Stack grow>
        <Touchable href={`/menu/meals/${meal.id}`}>
          <Row gap={12}>
            <Photo
              uri={getPhotoUrl(meal.photoId, 'thumbnail')}
              seed={meal.name}
              width={isDesktop ? 72 : 52}
            />
            <Stack gap={2} grow>
              <Text
                bold
                numberOfLines={3}
                color={meal.available ? 'text' : 'muted'}
                decoration={meal.available ? undefined : 'line-through'}
              >
                {meal.name}
              </Text>
              <Text size="small" color="muted">
                {formatAmount(meal.price)} · {formatDuration(meal.prepMinutes)}
              </Text>
              <MealBadge meal={meal} />
            </Stack>
          </Row>
        </Touchable>
      </Stack>
      {meal.containsAllergens !== null && <SoldOutToggle meal={meal} />}
    </Row>
  );
  // A phone has no width to spare for a frame, and a grid needs one.
  return isDesktop ? <Card padding={12}>{row}</Card> : row;
}
