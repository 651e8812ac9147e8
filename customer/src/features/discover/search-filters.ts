import type { Diet } from '@chef-hire/core/diet/vocabulary';
import type { SearchMode } from '@chef-hire/core/discovery/schemas';

export interface SearchFilters {
  mode: SearchMode;
  verifiedOnly: boolean;
  diet: Diet | null;
  minRating: number | null;
  /** An ISO date. Null in delivery mode. */
  freeOn: string | null;
}

export const CLEARED_FILTERS = { diet: null, minRating: null, freeOn: null };

export const DEFAULT_FILTERS: SearchFilters = {
  mode: 'delivery',
  verifiedOnly: true,
  ...CLEARED_FILTERS,
};

export function hasClearableFilters({ diet, minRating, freeOn }: SearchFilters): boolean {
  return diet !== null || minRating !== null || freeOn !== null;
}
