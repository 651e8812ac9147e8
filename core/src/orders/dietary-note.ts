import type { Profile } from '../accounts/profile';
import { formatList } from '../common/text';
import { formatAllergies } from '../diet/allergen-matches';
import { MEAL_TAG_LABELS } from '../diet/vocabulary';

/** The text that the note of an order or a booking starts with. */
export function createDietaryNote(
  profile: Pick<Profile, 'dietaryTags' | 'allergens' | 'allergies' | 'preferences'>,
): string {
  const diets = formatList(profile.dietaryTags.map((diet) => MEAL_TAG_LABELS[diet].toLowerCase()));
  const allergies = formatAllergies(profile);
  return [diets && `Diet: ${diets}`, allergies && `Allergies: ${allergies}`, profile.preferences]
    .filter(Boolean)
    .join('\n');
}
