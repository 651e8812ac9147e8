import type { RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { SAVED_COLUMNS, selectAddresses } from './addresses';
import { exportRow, exportRows } from './export-rows';
import { PROFILE_COLUMNS } from './profile';

/** The emptied `users` row stays, because money records refer to it. */
export async function eraseAccountData(tx: Transaction, userId: string): Promise<void> {
  await tx.db.deleteFrom('addresses').where('userId', '=', userId).execute();
  await tx.db
    .updateTable('users')
    .set({
      authId: null,
      name: '',
      phone: '',
      email: null,
      dietaryTags: [],
      allergens: [],
      allergies: '',
      preferences: '',
      ratingAvg: null,
      ratingCount: 0,
      deletedAt: tx.now,
    })
    .where('id', '=', userId)
    .execute();
}

export function exportAccountData(db: Database, userId: string): RawBuilder<unknown> {
  return exportRow(
    db.selectFrom('users').where('id', '=', userId),
    [...PROFILE_COLUMNS, 'authId'],
    {
      addresses: exportRows(selectAddresses(db, userId), SAVED_COLUMNS),
    },
  );
}
