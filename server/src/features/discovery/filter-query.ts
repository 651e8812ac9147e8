import { DIET_RULES } from '@chef-hire/core/diet/diet-fit';
import type { ChefSearchQuery } from '@chef-hire/core/discovery/schemas';

/** Returns a `tsquery` over the pseudo-words that the SQL function `list_filter_words` indexes. */
export function buildFilterQuery(query: ChefSearchQuery): string {
  const conditions = [query.mode ? `#${query.mode}` : '#delivery | #booking'];
  if (query.freeOn) conditions.push('#booking');
  if (query.verifiedOnly) conditions.push('#verified');
  if (query.region) conditions.push(`#region=${query.region}`);
  if (query.minRating) conditions.push(`#half_stars=${query.minRating * 2}`);
  if (query.diet) {
    conditions.push(DIET_RULES[query.diet].suitingTags.map((tag) => `#tag=${tag}`).join(' | '));
  }
  return conditions.map((condition) => `(${condition})`).join(' & ');
}
