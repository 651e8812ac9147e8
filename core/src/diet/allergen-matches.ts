import * as z from 'zod';
import { formatList } from '../common/text';
import { ALLERGEN_LABELS, ALLERGENS, allergenSchema, type Allergen } from './vocabulary';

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
    if (meal.containsAllergens.includes(allergen)) {
      matches.push({ allergen, certainty: 'contains' });
    } else if (meal.mayContainAllergens.includes(allergen)) {
      matches.push({ allergen, certainty: 'may_contain' });
    }
  }
  return matches;
}

/** For use inside a sentence: "peanuts and sesame". The same set always gives the same text. */
export function formatAllergens(allergens: readonly Allergen[]): string {
  const sortedAllergens = ALLERGENS.filter((allergen) => allergens.includes(allergen));
  return formatList(sortedAllergens.map((allergen) => ALLERGEN_LABELS[allergen].toLowerCase()));
}

/** "Contains peanuts" or "May contain sesame". */
export function formatAllergenMatch({ allergen, certainty }: AllergenMatch): string {
  return `${certainty === 'contains' ? 'Contains' : 'May contain'} ${formatAllergens([allergen])}`;
}

/** "Contains soy. May contain sesame." It never calls a meal safe. */
export function formatAllergenDeclaration({
  containsAllergens,
  mayContainAllergens,
}: AllergenDeclaration): string {
  const sentences: string[] = [];
  if (containsAllergens.length > 0) {
    sentences.push(`Contains ${formatAllergens(containsAllergens)}.`);
  }
  if (mayContainAllergens.length > 0) {
    sentences.push(`May contain ${formatAllergens(mayContainAllergens)}.`);
  }
  return sentences.join(' ') || `The chef declares none of the ${ALLERGENS.length} main allergens.`;
}

interface AllergyProfile {
  /** The chips, which are matched against meals. */
  allergens: readonly Allergen[];
  /** The free text, which goes to the chef but is not matched. */
  allergies: string;
}

export function hasAllergies({ allergens, allergies }: AllergyProfile): boolean {
  return allergens.length > 0 || allergies !== '';
}

/** The chips and the free text together: "peanuts and sesame; kiwi". */
export function formatAllergies({ allergens, allergies }: AllergyProfile): string {
  return [formatAllergens(allergens), allergies].filter(Boolean).join('; ');
}
