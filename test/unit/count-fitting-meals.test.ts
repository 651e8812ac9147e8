import { ALLERGENS, DIETS, mealTagSchema } from '@chef-hire/core/diet/vocabulary';
import { isMealFitting } from '@chef-hire/core/discovery/meal-suitability';
import { createFittingMealCounter } from '@chef-hire/server/features/discovery/count-fitting-meals';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const pickSome = <Value>(values: readonly Value[]) => fc.subarray([...values], { maxLength: 2 });

const meals = fc.array(
  fc.record({
    dietaryTags: pickSome(mealTagSchema.options),
    containsAllergens: pickSome(ALLERGENS),
    mayContainAllergens: pickSome(ALLERGENS),
  }),
  { maxLength: 40, size: 'max' },
);
const profiles = fc.record({ dietaryTags: pickSome(DIETS), allergens: pickSome(ALLERGENS) });

test('a chef card counts the same fitting meals as the menu shows', () => {
  fc.assert(
    fc.property(meals, profiles, (menu, profile) => {
      const compositions = menu.map((meal) =>
        JSON.stringify([meal.dietaryTags, meal.containsAllergens, meal.mayContainAllergens]),
      );

      expect(createFittingMealCounter(profile)(compositions.join('\n'))).toBe(
        menu.filter((meal) => isMealFitting(meal, profile)).length,
      );
    }),
  );
});
