import type { Allergen, Diet, MealTag } from './vocabulary';

export interface MealComposition {
  dietaryTags: readonly MealTag[];
  containsAllergens: readonly Allergen[];
}

export type DietFit = 'suits' | 'conflicts' | 'not_marked';

interface DietRule {
  suitingTags: MealTag[];
  conflictingTags: MealTag[];
  conflictingAllergens: Allergen[];
}

const SEAFOOD_ALLERGENS: Allergen[] = ['fish', 'crustaceans', 'molluscs'];

export const DIET_RULES: Record<Diet, DietRule> = {
  vegan: {
    suitingTags: ['vegan'],
    conflictingTags: ['meat', 'pork', 'seafood', 'honey'],
    conflictingAllergens: ['milk', 'eggs', ...SEAFOOD_ALLERGENS],
  },
  vegetarian: {
    suitingTags: ['vegetarian', 'vegan'],
    conflictingTags: ['meat', 'pork', 'seafood'],
    conflictingAllergens: SEAFOOD_ALLERGENS,
  },
  pescatarian: {
    suitingTags: ['pescatarian', 'vegetarian', 'vegan'],
    conflictingTags: ['meat', 'pork'],
    conflictingAllergens: [],
  },
  halal: { suitingTags: ['halal'], conflictingTags: ['pork', 'alcohol'], conflictingAllergens: [] },
  kosher: {
    suitingTags: ['kosher'],
    conflictingTags: ['pork'],
    conflictingAllergens: ['crustaceans', 'molluscs'],
  },
  gluten_free: {
    suitingTags: ['gluten_free'],
    conflictingTags: [],
    conflictingAllergens: ['gluten'],
  },
  dairy_free: {
    suitingTags: ['dairy_free', 'vegan'],
    conflictingTags: [],
    conflictingAllergens: ['milk'],
  },
};

/** A conflict outranks a tag that claims the meal suits the diet. */
export function getDietFit(meal: MealComposition, diet: Diet): DietFit {
  const rule = DIET_RULES[diet];
  const hasConflict =
    meal.dietaryTags.some((tag) => rule.conflictingTags.includes(tag)) ||
    meal.containsAllergens.some((allergen) => rule.conflictingAllergens.includes(allergen));
  if (hasConflict) return 'conflicts';
  return meal.dietaryTags.some((tag) => rule.suitingTags.includes(tag)) ? 'suits' : 'not_marked';
}
