import { findAllergenMatches, formatAllergenMatch } from '@chef-hire/core/diet/allergen-matches';
import { getDietFit } from '@chef-hire/core/diet/diet-fit';
import { MEAL_TAG_LABELS, type Diet } from '@chef-hire/core/diet/vocabulary';
import type { DeclaredMeal } from '@chef-hire/core/discovery/meal-suitability';
import type { MenuMeal } from '@chef-hire/core/menus/menu';
import { Badge } from '@chef-hire/kit/ui';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useDietaryProfile } from './use-dietary-profile';

const LOW_STOCK_PORTION_COUNT = 5;

function DietBadge({ meal, diet }: { meal: DeclaredMeal; diet: Diet }): ReactNode {
  const dietName = MEAL_TAG_LABELS[diet].toLowerCase();
  switch (getDietFit(meal, diet)) {
    case 'conflicts':
      return <Badge tone="caution" icon={Info} label={`Not ${dietName}`} />;
    case 'not_marked':
      return <Badge icon={CircleQuestionMark} label={`Not marked ${dietName}`} />;
    case 'suits':
      return null;
  }
}

/** The meal's allergen matches and diet conflicts for the signed-in customer, gravest first. */
export function DietaryBadges({ meal }: { meal: DeclaredMeal }): ReactNode {
  const { allergens, dietaryTags } = useDietaryProfile();
  return (
    <>
      {findAllergenMatches(meal, allergens).map((match) => (
        <Badge
          key={match.allergen}
          tone="danger"
          icon={TriangleAlert}
          label={formatAllergenMatch(match)}
        />
      ))}
      {dietaryTags.map((diet) => (
        <DietBadge key={diet} meal={meal} diet={diet} />
      ))}
    </>
  );
}

export function StockBadge({ meal }: { meal: MenuMeal }): ReactNode {
  if (!meal.available) return <Badge label="Sold out" />;
  if (meal.portionsLeft === 0) return <Badge label="Sold out · order for a later day" />;
  if (meal.portionsLeft === null || meal.portionsLeft > LOW_STOCK_PORTION_COUNT) return null;
  return <Badge label={`${meal.portionsLeft} left`} />;
}
