import { computeDistanceMeters, findNearest } from '@chef-hire/core/places/geometry';
import type { Insertable } from 'kysely';
import type { Places, Regions } from '../../platform/database/tables.gen';
import type { City } from './read-cities.worker';
import type { PostcodeRecord } from './read-postcodes';
import { createSearchKey, listCityKeys, listRegionKeys, splitSearchWords } from './search-keys';

export type PlaceRow = Insertable<Places>;

/** A postcode whose region name is unknown takes the region of a city within this distance. */
const MAX_CITY_DISTANCE_METERS = 100_000;

function listLargestCityPerRegion(cities: City[]): City[] {
  const smallestFirst = cities.toSorted((first, second) => first.population - second.population);
  return [...new Map(smallestFirst.map((city) => [city.region, city])).values()];
}

function createCityRow({ name, region, lat, lng, population }: City, searchKey: string): PlaceRow {
  return { kind: 'city', searchKey, city: name, region, postcode: '', lat, lng, population };
}

/** Postal files number their regions differently from the list of cities, and may name them in another language. */
function createRegionResolver(cities: City[]): (record: PostcodeRecord) => string | undefined {
  const regionsByName = new Map(
    cities.map(({ region, regionName }) => [`${region.slice(0, 2)} ${regionName}`, region]),
  );
  return (record) => {
    const namedRegion = regionsByName.get(`${record.country} ${record.regionName}`);
    if (namedRegion) return namedRegion;

    // One degree of latitude is 111 km, so this cheap filter drops no city in range.
    const candidates = cities.filter(
      (city) => Math.abs(city.lat - record.lat) < 1 && city.region.startsWith(record.country),
    );
    const nearestCity = findNearest(candidates, record);
    return nearestCity && computeDistanceMeters(nearestCity, record) <= MAX_CITY_DISTANCE_METERS
      ? nearestCity.region
      : undefined;
  };
}

export function listRegionRows(cities: City[]): Insertable<Regions>[] {
  return listLargestCityPerRegion(cities).map(({ region, regionName }) => ({
    code: region,
    name: regionName,
    searchKeys: listRegionKeys(regionName, region),
  }));
}

/** A region is positioned at its largest city. */
function listRegionPlaceRows(cities: City[]): PlaceRow[] {
  return listLargestCityPerRegion(cities).flatMap((city) =>
    listRegionKeys(city.regionName, city.region).map((key): PlaceRow => ({
      ...createCityRow(city, key),
      kind: 'region',
      city: '',
    })),
  );
}

/** Keyed by region and search key. Of two cities with the same key in one region, the larger is kept. */
function indexCityRows(cities: City[]): Map<string, PlaceRow> {
  const rows = cities
    .toSorted((first, second) => first.population - second.population)
    .flatMap((city) =>
      listCityKeys(city.name, city.regionName, city.population).map((key) =>
        createCityRow(city, key),
      ),
    );
  return new Map(rows.map((row) => [`${row.region} ${row.searchKey}`, row]));
}

export async function* generatePlaceRows(
  cities: City[],
  postcodeRecords: AsyncIterable<PostcodeRecord>,
): AsyncGenerator<PlaceRow> {
  const resolveRegion = createRegionResolver(cities);
  const cityRows = indexCityRows(cities);

  for await (const record of postcodeRecords) {
    const region = resolveRegion(record);
    if (!region) continue;
    const { cityName, regionName, postcode, lat, lng } = record;

    // A village that the list of cities lacks is positioned at its first postcode.
    const cityKey = createSearchKey(cityName);
    const cityRow =
      cityRows.get(`${region} ${cityKey}`) ??
      createCityRow({ name: cityName, region, regionName, lat, lng, population: 0 }, cityKey);
    cityRows.set(`${region} ${cityKey}`, cityRow);

    const searchKey = splitSearchWords(postcode).join('');
    yield { ...cityRow, kind: 'postcode', searchKey, postcode, lat, lng };
  }
  yield* cityRows.values();
  yield* listRegionPlaceRows(cities);
}
