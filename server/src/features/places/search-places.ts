import type { Place } from '@chef-hire/core/places/place';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { parsePlaceQuery } from './parse-place-query';
import { presentPlace, type PlaceColumns } from './present-place';

const MAX_RESULT_COUNT = 8;

/** Ranks whole names before prefixes, then larger places first. */
export async function searchPlaces({ db, settings }: Context, query: string): Promise<Place[]> {
  const terms = parsePlaceQuery(query, settings.countries).flatMap((reading, readingIndex) =>
    reading.map((term) => ({ ...term, readingIndex })),
  );
  const { rows } = await sql<PlaceColumns>`
    with matches as (
      select match.*, term."readingIndex" as reading_index
      from json_to_recordset(${JSON.stringify(terms)})
        as term ("searchKey" text, "regionKey" text, "allowsPrefix" boolean, "readingIndex" integer)
      cross join lateral (
        select places.*, regions.name as region_name,
          case
            when places.search_key <> term."searchKey" then 2
            when places.kind = 'postcode' then 0
            when term."regionKey" = '' or term."regionKey" = any(regions.search_keys) then 1
            else 2
          end as match_rank
        from places
        join regions on regions.code = places.region
        where places.search_key between term."searchKey"
            and term."searchKey" || case when term."allowsPrefix" then '\u{10FFFF}' else '' end
          and (term."regionKey" = '' or places.kind = 'city' and exists (
            select from unnest(regions.search_keys) as region_key where region_key ^@ term."regionKey"
          ))
        order by match_rank, places.population desc, places.postcode
        limit ${sql.lit(MAX_RESULT_COUNT)}
      ) as match
    ), distinct_matches as (
      select distinct on (region, city, postcode) *
      from matches
      where reading_index = (select min(reading_index) from matches)
      order by region, city, postcode, match_rank
    )
    select kind, city, region, postcode, lat, lng, region_name
    from distinct_matches
    order by match_rank, population desc, kind, postcode, city, region
    limit ${sql.lit(MAX_RESULT_COUNT)}
  `.execute(db);
  return rows.map(presentPlace);
}
