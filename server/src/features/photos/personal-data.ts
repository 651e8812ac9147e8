import { getPhotoPath } from '@chef-hire/core/photos/photo-path';
import { sql, type RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';

export async function erasePhotoData(tx: Transaction, userId: string): Promise<void> {
  await tx.db.deleteFrom('photos').where('ownerId', '=', userId).execute();
}

export function exportPhotoData(db: Database, userId: string): RawBuilder<unknown> {
  const path = sql`format(${getPhotoPath('%s', 'full')}, id)`;
  return jsonArrayFrom(
    db
      .selectFrom('photos')
      .select(['id', 'audience', 'createdAt', path.as('path')])
      .where('ownerId', '=', userId)
      .orderBy('createdAt'),
  );
}
