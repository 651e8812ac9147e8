import type { Page } from '@chef-hire/core/common/pagination';
import { idSchema } from '@chef-hire/core/common/scalars';
import { NEARBY_RADIUS_METERS, type ChefSearchQuery } from '@chef-hire/core/discovery/schemas';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import type { Database } from '../../platform/database/connection';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../platform/database/pagination';
import { selectCardColumns, type CardRow } from './chef-cards';
import { buildFilterQuery } from './filter-query';

interface SearchRow extends CardRow {
  chefId: string;
  distance: number;
}

const sortKeySchema = z.tuple([z.number(), idSchema]);

/** The dishes that hold every typed word, or else those that hold any. */
const MATCHING_DISHES = sql`
  array_to_string((
    select coalesce(
      array_agg(name) filter (where words @@ (select all_words from terms)),
      array_agg(name)
    )
    from (select unnest(dish_names) as name, unnest(dish_documents) as words) as dishes
    where words @@ (select any_word from terms)
  )[1:3], e'\n')
`;

/** A region search without a point is sorted from the region's own position. */
function selectOrigin({ lat, lng, region }: ChefSearchQuery): RawBuilder<unknown> {
  return lat === undefined
    ? sql`(select compute_earth_point(lat, lng) from places where kind = 'region' and region = ${region} limit 1)`
    : sql`(select compute_earth_point(${lat}, ${lng}))`;
}

function listConditions(
  query: ChefSearchQuery,
  origin: RawBuilder<unknown>,
): RawBuilder<unknown>[] {
  const filterQuery = buildFilterQuery(query);
  const conditions = [
    query.q
      ? sql`document @@ (select all_words && ${filterQuery}::tsquery from terms)`
      : sql`document @@ (select ${filterQuery}::tsquery)`,
  ];
  if (!query.region) {
    const radius = sql.lit(NEARBY_RADIUS_METERS);
    // The bounding box ends the index scan, and the distance cuts off its corners.
    conditions.push(
      sql`earth_point <@ cube_enlarge(${origin}, ${radius}, 3) and earth_point <-> ${origin} <= ${radius}`,
    );
  }
  if (query.cursor) {
    const [distance, chefId] = decodeCursor(query.cursor, sortKeySchema);
    conditions.push(sql`(earth_point <-> ${origin}, chef_id) > (${distance}, ${chefId})`);
  }
  return conditions;
}

/**
 * One nearest-first scan of the index chef_search_nearest. Its inputs are subqueries, which hides
 * their values from the planner, so that PostgreSQL plans the statement once and not on every call.
 */
export async function listNearestChefs(
  db: Database,
  query: ChefSearchQuery,
  viewerId: string | null,
): Promise<Page<SearchRow>> {
  const origin = selectOrigin(query);
  const limit = sql.lit(PAGE_QUERY_LIMIT);
  // The index orders by distance alone, and neighbours share a public point. The scan therefore
  // keeps ties, and the outer query breaks them by id.
  const { rows } = await sql<SearchRow>`
    with terms as materialized (select * from resolve_search_text(${query.q ?? ''}))
    select chef_id, distance, ${selectCardColumns(viewerId)},
      ${query.q ? MATCHING_DISHES : sql`null`} as matching_dishes
    from (
      select *, earth_point <-> ${origin} as distance
      from chef_search
      where active and ${sql.join(listConditions(query, origin), sql` and `)}
      order by distance
      fetch first ${limit} rows with ties
    ) as nearest
    order by distance, chef_id
    limit ${limit}
  `.execute(db);
  return createPage(rows, ({ distance, chefId }) => [distance, chefId]);
}
