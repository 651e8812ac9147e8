import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { listAddresses } from './addresses';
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

export async function exportAccountData(db: Database, userId: string): Promise<object> {
  const user = await db
    .selectFrom('users')
    .select([...PROFILE_COLUMNS, 'authId'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  return { ...user, addresses: await listAddresses(db, userId) };
}
