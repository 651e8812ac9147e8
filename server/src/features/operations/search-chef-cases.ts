import type { Page } from '@chef-hire/core/common/pagination';
import type { ChefListing, ChefQuery } from '@chef-hire/core/operations/chef-cases';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../platform/context';
import { paginateByTime } from '../../platform/database/paginate-by-time';
import { createPage } from '../../platform/database/pagination';
import { IS_WAITING_CHEF } from '../chefs';
import { createContactFilter } from './contact-filter';
import { presentChefListing } from './get-chef-case';

const SORT_TIME = sql<Date>`coalesce(chefs.submitted_at, chefs.created_at)`;
const OLDEST_FIRST = { time: SORT_TIME, id: sql`chefs.id`, direction: 'asc' } as const;

function createSearchFilter(text: string, countries: string[]): RawBuilder<boolean> {
  if (text === '') return IS_WAITING_CHEF;
  return (
    createContactFilter(text, countries) ??
    sql`chefs.search_name like '%' || nullif(normalize_name(${text}), '') || '%'`
  );
}

/** Without search text, it lists the verification queue. */
export async function searchChefCases(
  { db, settings }: Context,
  search: ChefQuery,
): Promise<Page<ChefListing>> {
  const query = db
    .selectFrom('chefs')
    .innerJoin('users', 'users.id', 'chefs.userId')
    .selectAll('chefs')
    .select(['users.authId as contact', SORT_TIME.as('sortTime')])
    .where(createSearchFilter(search.q, settings.countries));
  const rows = await paginateByTime(query, OLDEST_FIRST, search.cursor).execute();

  const page = createPage(rows, (chef) => [chef.sortTime, chef.id]);
  return { ...page, items: page.items.map(presentChefListing) };
}
