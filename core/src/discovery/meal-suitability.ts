import { findAllergenMatches, type AllergenDeclaration } from '../diet/allergen-matches';
import { getDietFit, type MealComposition } from '../diet/diet-fit';
import type { Allergen, Diet } from '../diet/vocabulary';

export type DeclaredMeal = MealComposition & AllergenDeclaration;

export interface DietaryProfile {
  dietaryTags: readonly Diet[];
  allergens: readonly Allergen[];
}

export function hasRestrictions(profile: DietaryProfile): boolean {
  return profile.dietaryTags.length > 0 || profile.allergens.length > 0;
}

/** The meal is marked as suiting every diet of the profile, and matches none of its allergens. */
export function isMealFitting(meal: DeclaredMeal, profile: DietaryProfile): boolean {
  return (
    profile.dietaryTags.every((diet) => getDietFit(meal, diet) === 'suits') &&
    findAllergenMatches(meal, profile.allergens).length === 0
  );
}

/** A meal that is only "not marked" for a diet is neither fitting nor excluded. */
export function isMealExcluded(meal: DeclaredMeal, profile: DietaryProfile): boolean {
  return (
    profile.dietaryTags.some((diet) => getDietFit(meal, diet) === 'conflicts') ||
    findAllergenMatches(meal, profile.allergens).length > 0
  );
}
