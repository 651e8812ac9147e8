import { memoize } from '@chef-hire/core/common/memoize';
import type { Page } from '@chef-hire/core/common/pagination';
import { idSchema } from '@chef-hire/core/common/scalars';
import { NEARBY_RADIUS_METERS, type ChefSearchQuery } from '@chef-hire/core/discovery/schemas';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../platform/database/connection';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../platform/database/pagination';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import { selectCardColumns, type CardRow } from './chef-cards';
import { buildFilterQuery } from './filter-query';

export interface SearchRow extends CardRow {
  chefId: string;
  distance: number;
}

interface SearchValues {
  lat: number | undefined;
  lng: number | undefined;
  region: string | undefined;
  text: string | undefined;
  filterQuery: string;
  viewerId: string | null;
  lastDistance: number;
  lastChefId: string;
}

type Area = 'nearby' | 'region';
type Match = 'text' | 'all';

const sortKeySchema = z.tuple([z.number(), idSchema]);
const FIRST_PAGE_SORT_KEY = [-1, '00000000-0000-0000-0000-000000000000'] as const;

const RADIUS = sql.lit(NEARBY_RADIUS_METERS);
const LIMIT = sql.lit(PAGE_QUERY_LIMIT);

function selectDishNames(termsColumn: 'all_words' | 'any_word'): RawBuilder<string | null> {
  return sql`(
    select string_agg(name, e'\n') from (
      select name from (select unnest(dish_names) as name, unnest(dish_documents) as words) as dishes
      where words @@ (select ${sql.ref(termsColumn)} from terms)
      limit 3
    ) as first_dishes
  )`;
}

const MATCHING_DISHES = sql`coalesce(${selectDishNames('all_words')}, ${selectDishNames('any_word')})`;

/**
 * One nearest-first scan of the index chef_search_nearest. Its inputs are subqueries, which hides
 * their values from the planner, so that PostgreSQL plans the statement once and not on every call.
 */
function buildSearchQuery(
  area: Area,
  match: Match,
  values: Placeholders<SearchValues>,
): RawBuilder<SearchRow> {
  // A region search without a point is sorted from the region's own position.
  const regionOrigin = sql`(
    select compute_earth_point(coalesce(${values.lat}, lat), coalesce(${values.lng}, lng))
    from places where kind = 'region' and region = ${values.region} limit 1
  )`;
  const origin =
    area === 'region'
      ? regionOrigin
      : sql`(select compute_earth_point(${values.lat}, ${values.lng}))`;
  // The bounding box ends the index scan, and the distance cuts off its corners.
  const isNearby = sql`earth_point <@ cube_enlarge(${origin}, ${RADIUS}, 3) and earth_point <-> ${origin} <= ${RADIUS}`;
  const filters = sql`${values.filterQuery}::tsquery`;

  // The index orders by distance alone, and neighbours share a public point. The scan therefore
  // keeps ties, and the outer query breaks them by id.
  return sql`
    with terms as materialized (select * from resolve_search_text(${values.text}))
    select chef_id, distance, ${selectCardColumns(values.viewerId)},
      ${match === 'text' ? MATCHING_DISHES : sql`null`} as matching_dishes
    from (
      select *, earth_point <-> ${origin} as distance
      from chef_search
      where active and ${area === 'nearby' ? isNearby : sql`true`}
        and document @@ (select ${match === 'text' ? sql`all_words && ${filters} from terms` : filters})
        and (earth_point <-> ${origin}, chef_id) > (${values.lastDistance}, ${values.lastChefId})
      order by distance
      fetch first ${LIMIT} rows with ties
    ) as nearest
    order by distance, chef_id
    limit ${LIMIT}
  `;
}

const getSearchQuery = memoize((area: Area, match: Match) =>
  precompileQuery((_db, values: Placeholders<SearchValues>) =>
    buildSearchQuery(area, match, values),
  ),
);

export async function listNearestChefs(
  db: Database,
  query: ChefSearchQuery,
  viewerId: string | null,
): Promise<Page<SearchRow>> {
  const { lat, lng, region, q: text, cursor } = query;
  const [lastDistance, lastChefId] = cursor
    ? decodeCursor(cursor, sortKeySchema)
    : FIRST_PAGE_SORT_KEY;
  const runSearch = getSearchQuery(region ? 'region' : 'nearby', text ? 'text' : 'all');
  const rows = await runSearch(db, {
    lat,
    lng,
    region,
    text,
    filterQuery: buildFilterQuery(query),
    viewerId,
    lastDistance,
    lastChefId,
  });
  return createPage(rows, ({ distance, chefId }) => [distance, chefId]);
}
