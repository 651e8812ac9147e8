// A page of results holds about 400 meals, so each is reduced once to a bit mask of the restrictions that it meets.
import { memoize } from '@chef-hire/core/common/memoize';
import { ALLERGENS, DIETS, type Allergen, type MealTag } from '@chef-hire/core/diet/vocabulary';
import { isMealFitting, type DietaryProfile } from '@chef-hire/core/discovery/meal-suitability';

/** One profile for each bit. */
const RESTRICTIONS: DietaryProfile[] = [
  ...DIETS.map((diet) => ({ dietaryTags: [diet], allergens: [] })),
  ...ALLERGENS.map((allergen) => ({ dietaryTags: [], allergens: [allergen] })),
];

function computeMask(isSet: (restriction: DietaryProfile) => boolean): number {
  return RESTRICTIONS.reduce(
    (mask, restriction, bit) => (isSet(restriction) ? mask | (1 << bit) : mask),
    0,
  );
}

// These two are keyed by the content that they read, so a result cannot go stale.
const getMealMask = memoize((compositionJson: string) => {
  const composition = JSON.parse(compositionJson) as [MealTag[], Allergen[], Allergen[]];
  const [dietaryTags, containsAllergens, mayContainAllergens] = composition;
  const meal = { dietaryTags, containsAllergens, mayContainAllergens };
  return computeMask((restriction) => isMealFitting(meal, restriction));
});

const listMealMasks = memoize((mealCompositions: string) =>
  mealCompositions
    .split('\n')
    .filter(Boolean)
    .map((line) => getMealMask(line)),
);

/** The returned function takes the column `chef_search.meal_compositions`. */
export function createFittingMealCounter(
  profile: DietaryProfile,
): (mealCompositions: string) => number {
  const requiredMask = computeMask(
    ({ dietaryTags, allergens }) =>
      dietaryTags.every((diet) => profile.dietaryTags.includes(diet)) &&
      allergens.every((allergen) => profile.allergens.includes(allergen)),
  );
  return (mealCompositions) =>
    listMealMasks(mealCompositions).filter((mask) => (mask & requiredMask) === requiredMask).length;
}
