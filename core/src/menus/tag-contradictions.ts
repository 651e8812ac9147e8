import { formatList } from '../common/text';
import { DIET_RULES, type MealComposition } from '../diet/diet-fit';
import { ALLERGEN_LABELS, DIETS, MEAL_TAG_LABELS, type Diet } from '../diet/vocabulary';

function listConflictLabels(meal: MealComposition, diet: Diet): string[] {
  const { conflictingTags, conflictingAllergens } = DIET_RULES[diet];
  const tags = conflictingTags.filter((tag) => meal.dietaryTags.includes(tag));
  const allergens = conflictingAllergens.filter((allergen) =>
    meal.containsAllergens.includes(allergen),
  );
  return [
    ...tags.map((tag) => MEAL_TAG_LABELS[tag]),
    ...allergens.map((allergen) => ALLERGEN_LABELS[allergen]),
  ];
}

/** Returns a message for the chef when the meal claims a diet that its other tags or its allergens rule out. */
export function findTagContradiction(meal: MealComposition): string | undefined {
  const claimedDiets = DIETS.filter((diet) => meal.dietaryTags.includes(diet));
  for (const diet of claimedDiets) {
    const conflictLabels = listConflictLabels(meal, diet);
    if (conflictLabels.length > 0) {
      const conflicts = formatList(conflictLabels).toLowerCase();
      return `A meal with ${conflicts} can't be marked "${MEAL_TAG_LABELS[diet]}". Change one of them.`;
    }
  }
  return undefined;
}
