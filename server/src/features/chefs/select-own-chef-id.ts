import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { DB } from '../../platform/database/tables.gen';

export function selectOwnChefId(
  db: Database,
  userId: string,
): SelectQueryBuilder<DB, 'chefs', { id: string }> {
  return db.selectFrom('chefs').select('id').where('userId', '=', userId);
}
