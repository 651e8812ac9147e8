import type { DietaryProfile } from '@chef-hire/core/discovery/meal-suitability';
import { useMe } from '@chef-hire/kit/data';

const VISITOR_PROFILE: DietaryProfile = { dietaryTags: [], allergens: [] };

export function useDietaryProfile(): DietaryProfile {
  return useMe().data ?? VISITOR_PROFILE;
}
