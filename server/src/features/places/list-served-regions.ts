import type { Region } from '@chef-hire/core/places/place';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';

/** The regions that an admitted chef serves. */
export function listServedRegions(db: Database): Promise<Region[]> {
  return db
    .selectFrom('regions')
    .select(['code', 'name'])
    .where(
      sql<boolean>`exists (select from chefs where active and service_regions @> array[regions.code])`,
    )
    .orderBy('name')
    .execute();
}
