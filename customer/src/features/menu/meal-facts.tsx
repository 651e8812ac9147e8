import { MEAL_TAG_LABELS } from '@chef-hire/core/diet/vocabulary';
import type { MenuMeal } from '@chef-hire/core/menus/menu';
import { useMoneyFormatter } from '@chef-hire/kit/data';
import { formatDuration, joinFacts } from '@chef-hire/kit/format';
import { Row, Stack, Text } from '@chef-hire/kit/ui';
import type { ReactNode } from 'react';
import { DietaryBadges, StockBadge } from './meal-badges';

/** The price, prep time, tags and badges. */
export function MealFacts({ meal }: { meal: MenuMeal }): ReactNode {
  const formatAmount = useMoneyFormatter();
  const tagLabels = meal.dietaryTags.map((tag) => MEAL_TAG_LABELS[tag]);
  return (
    <Stack gap={4}>
      <Text size="small" color="muted">
        <Text bold>{formatAmount(meal.price)}</Text> ·{' '}
        {joinFacts([formatDuration(meal.prepMinutes), ...tagLabels])}
      </Text>
      <Row wrap gap={4}>
        <DietaryBadges meal={meal} />
        <StockBadge meal={meal} />
      </Row>
    </Stack>
  );
}
