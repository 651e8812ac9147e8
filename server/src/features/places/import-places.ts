import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { SettingsError, type Settings } from '../../platform/settings';
import { generatePlaceRows, listRegionRows, type PlaceRow } from './place-rows';
import { readCities } from './read-cities';
import type { City } from './read-cities.worker';
import { readPostcodes } from './read-postcodes';

/** Increment it after a change to the search keys or the bundled data, so that deployments import again. */
const IMPORT_VERSION = 1;
const INSERT_BATCH_SIZE = 2000;

async function computeFingerprint({ countries, postcodesFile }: Settings): Promise<string> {
  const hash = createHash('sha256').update([IMPORT_VERSION, ...countries.toSorted()].join());
  if (postcodesFile) {
    await pipeline(createReadStream(postcodesFile), hash, { end: false }).catch(() => {
      throw new SettingsError([`POSTCODES_FILE: cannot read ${postcodesFile}`]);
    });
  }
  return hash.digest('hex');
}

function assertCountriesHaveCities(countries: string[], cities: City[]): void {
  const problems = countries
    .filter((country) => !cities.some((city) => city.region.startsWith(country)))
    .map((country) => `COUNTRIES: ${country} is not an ISO 3166-1 code with known cities`);
  if (problems.length > 0) throw new SettingsError(problems);
}

async function insertPlaces(db: Database, rows: PlaceRow[]): Promise<void> {
  await sql`
    insert into places (kind, search_key, region, city, postcode, lat, lng, population)
    select * from json_to_recordset(${JSON.stringify(rows)}) as place (
      kind place_kind, "searchKey" text, region text, city text, postcode text,
      lat double precision, lng double precision, population integer
    )
  `.execute(db);
}

/** Loads the regions, cities and postcodes of the served countries, unless the database already holds them. */
export async function importPlaces({ db, settings, logger }: Context): Promise<void> {
  const fingerprint = await computeFingerprint(settings);
  const lastImport = await db.selectFrom('placeImports').select('fingerprint').executeTakeFirst();
  if (lastImport?.fingerprint === fingerprint) return;

  logger.info({ countries: settings.countries }, 'Importing places');
  const cities = await readCities(settings.countries);
  assertCountriesHaveCities(settings.countries, cities);

  await db.transaction().execute(async (transaction) => {
    await sql`truncate places, regions, place_imports`.execute(transaction);
    await transaction.insertInto('placeImports').values({ fingerprint }).execute();
    await transaction.insertInto('regions').values(listRegionRows(cities)).execute();

    const batch: PlaceRow[] = [];
    for await (const row of generatePlaceRows(cities, readPostcodes(settings))) {
      batch.push(row);
      if (batch.length === INSERT_BATCH_SIZE) await insertPlaces(transaction, batch.splice(0));
    }
    await insertPlaces(transaction, batch);
    await sql`analyze places, regions`.execute(transaction);
  });
}
