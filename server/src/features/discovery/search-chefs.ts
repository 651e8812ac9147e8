import type { Page } from '@chef-hire/core/common/pagination';
import type { ChefCard, ChefSearchQuery } from '@chef-hire/core/discovery/schemas';
import type { Context } from '../../platform/context';
import { presentChefCards } from './chef-cards';
import { listNearestChefs } from './list-nearest-chefs';

export async function searchChefs(
  context: Context,
  query: ChefSearchQuery,
  viewerId: string | null,
): Promise<Page<ChefCard>> {
  const { items, nextCursor } = await listNearestChefs(context.db, query, viewerId);
  return { items: presentChefCards(context, items, query), nextCursor };
}
