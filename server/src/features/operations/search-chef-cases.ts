import { timeSortKeySchema, type Page } from '@chef-hire/core/common/pagination';
import type { ChefListing, ChefQuery } from '@chef-hire/core/operations/chef-cases';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../platform/context';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../platform/database/pagination';
import { IS_WAITING_CHEF } from '../chefs';
import { createContactFilter } from './contact-filter';
import { presentChefListing } from './get-chef-case';

function createSearchFilter(text: string, countries: string[]): RawBuilder<boolean> {
  if (text === '') return IS_WAITING_CHEF;
  return (
    createContactFilter(text, countries) ??
    sql`chefs.search_name like '%' || nullif(normalize_name(${text}), '') || '%'`
  );
}

/** Oldest first. Without search text, it lists the verification queue. */
export async function searchChefCases(
  { db, settings }: Context,
  search: ChefQuery,
): Promise<Page<ChefListing>> {
  const sortTime = sql<Date>`coalesce(chefs.submitted_at, chefs.created_at)`;
  let query = db
    .selectFrom('chefs')
    .innerJoin('users', 'users.id', 'chefs.userId')
    .selectAll('chefs')
    .select(['users.authId as contact', sortTime.as('sortTime')])
    .where(createSearchFilter(search.q, settings.countries))
    .orderBy('sortTime')
    .orderBy('chefs.id')
    .limit(sql.lit(PAGE_QUERY_LIMIT));
  if (search.cursor) {
    const [time, id] = decodeCursor(search.cursor, timeSortKeySchema);
    query = query.where(sql<boolean>`(${sortTime}, chefs.id) > (${time}, ${id})`);
  }

  const page = createPage(await query.execute(), (chef) => [chef.sortTime, chef.id]);
  return { ...page, items: page.items.map(presentChefListing) };
}
