import type { Page } from '@chef-hire/core/common/pagination';
import type { ChefCard, ChefSearchQuery } from '@chef-hire/core/discovery/schemas';
import type { Context } from '../../platform/context';
import { presentChefCards } from './chef-cards';
import { filterFreeChefs } from './filter-free-chefs';
import { listNearestChefs } from './list-nearest-chefs';

/** `freeOn` removes chefs from a page after it is read, so such a page can be short or empty and still have a successor. */
export async function searchChefs(
  context: Context,
  query: ChefSearchQuery,
  viewerId: string | null,
): Promise<Page<ChefCard>> {
  const { items, nextCursor } = await listNearestChefs(context.db, query, viewerId);
  const rows = query.freeOn ? await filterFreeChefs(context, items, query.freeOn) : items;
  return { items: presentChefCards(context, rows, query), nextCursor };
}
