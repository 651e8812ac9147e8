import type { Region } from '@chef-hire/core/places/place';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';

export function listRegionsByCode(db: Database, codes: string[]): Promise<Region[]> {
  return db
    .selectFrom('regions')
    .select(['code', 'name'])
    .where('code', '=', sql<string>`any(${codes})`)
    .orderBy('name')
    .execute();
}
