import * as z from 'zod';
import { formatList } from '../common/text';
import { ALLERGEN_LABELS, allergenSchema, type Allergen } from './vocabulary';

export interface AllergenDeclaration {
  containsAllergens: readonly Allergen[];
  mayContainAllergens: readonly Allergen[];
}

export const allergenMatchSchema = z.object({
  allergen: allergenSchema,
  certainty: z.enum(['contains', 'may_contain']),
});
export type AllergenMatch = z.infer<typeof allergenMatchSchema>;

export function findAllergenMatches(
  meal: AllergenDeclaration,
  customerAllergens: readonly Allergen[],
): AllergenMatch[] {
  const matches: AllergenMatch[] = [];
  for (const allergen of customerAllergens) {
    if (meal.containsAllergens.includes(allergen))
      matches.push({ allergen, certainty: 'contains' });
    else if (meal.mayContainAllergens.includes(allergen))
      matches.push({ allergen, certainty: 'may_contain' });
  }
  return matches;
}

/** For use inside a sentence: "peanuts and sesame". */
export function formatAllergens(allergens: readonly Allergen[]): string {
  return formatList(allergens.map((allergen) => ALLERGEN_LABELS[allergen].toLowerCase()));
}

/** "Contains peanuts" or "May contain sesame". */
export function formatAllergenMatch({ allergen, certainty }: AllergenMatch): string {
  return `${certainty === 'contains' ? 'Contains' : 'May contain'} ${formatAllergens([allergen])}`;
}

/** `allergens` are the profile's chips, and `allergies` is its free text. */
export function hasAllergies(profile: {
  allergens: readonly Allergen[];
  allergies: string;
}): boolean {
  return profile.allergens.length > 0 || profile.allergies !== '';
}
