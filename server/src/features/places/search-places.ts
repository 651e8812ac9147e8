import { NEARBY_RADIUS_METERS } from '@chef-hire/core/discovery/schemas';
import { computeDistanceMeters } from '@chef-hire/core/places/geometry';
import type { Place } from '@chef-hire/core/places/place';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { parsePlaceQuery, type Reading } from './parse-place-query';
import { PLACE_COLUMNS, presentPlace, type PlaceColumns } from './present-place';
import { createSearchKey } from './search-keys';

const MAX_RESULT_COUNT = 8;

type Match = PlaceColumns & { readingIndex: number };

/** Uses the first reading that matches. Ranks whole names before prefixes, then larger places first. */
async function listMatches(db: Database, readings: Reading[]): Promise<Match[]> {
  const termRows = readings.flatMap(({ terms, minPopulation = 0 }, readingIndex) =>
    terms.map((term) => ({ ...term, minPopulation, readingIndex })),
  );
  const { rows } = await sql<Match>`
    with matches as (
      select match.*, term."readingIndex" as reading_index
      from json_to_recordset(${JSON.stringify(termRows)})
        as term (
          "searchKey" text, "regionKey" text, "allowsPrefix" boolean, "minPopulation" integer, "readingIndex" integer
        )
      cross join lateral (
        select places.*,
          case
            when search_key <> term."searchKey" then 2
            when kind = 'postcode' then 0
            when term."regionKey" = '' or exists (
              select from regions where code = region and term."regionKey" = any(search_keys)
            ) then 1
            else 2
          end as match_rank
        from places
        where search_key between term."searchKey"
            and term."searchKey" || case when term."allowsPrefix" then '\u{10FFFF}' else '' end
          and population >= term."minPopulation"
          and (term."regionKey" = '' or kind = 'city' and region = any(array(
            select code from regions, unnest(search_keys) as region_key where region_key ^@ term."regionKey"
          )))
        order by match_rank, population desc, postcode
        limit ${sql.lit(MAX_RESULT_COUNT)}
      ) as match
    ), distinct_matches as (
      select distinct on (region, city, postcode) *
      from matches
      where reading_index = (select min(reading_index) from matches)
      order by region, city, postcode, match_rank
    )
    select kind, city, region, postcode, lat, lng, regions.name as region_name, reading_index
    from distinct_matches join regions on code = region
    order by match_rank, population desc, kind, postcode, city, region
    limit ${sql.lit(MAX_RESULT_COUNT)}
  `.execute(db);
  return rows;
}

/** The data lists a neighbourhood as a city of its own, so only its distance ties it to `city`. */
async function listNeighbourhoods(
  db: Database,
  name: string,
  city: Match,
): Promise<PlaceColumns[]> {
  const places = await db
    .selectFrom('places')
    .innerJoin('regions', 'regions.code', 'places.region')
    .select(PLACE_COLUMNS)
    .where('searchKey', '=', createSearchKey(name))
    .where('kind', '=', 'city')
    .where('city', '<>', city.city)
    .execute();
  return places.filter((place) => computeDistanceMeters(place, city) <= NEARBY_RADIUS_METERS);
}

export async function searchPlaces({ db, settings }: Context, query: string): Promise<Place[]> {
  const readings = parsePlaceQuery(query, settings.countries);
  const matches = await listMatches(db, readings);
  const [bestMatch] = matches;
  if (!bestMatch) return [];

  const skippedWords = readings[bestMatch.readingIndex]?.skippedWords;
  const neighbourhoods = skippedWords
    ? await listNeighbourhoods(db, skippedWords.join(' '), bestMatch)
    : [];
  return [...neighbourhoods, ...matches].map(presentPlace);
}
