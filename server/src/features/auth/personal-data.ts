import type { RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { exportRows } from '../accounts';

/** Must run while the user still has an `authId`. */
export async function eraseAuthData({ db }: Transaction, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await db
    .deleteFrom('signInChallenges')
    .where(
      'authId',
      'in',
      db.selectFrom('users').select('users.authId').where('users.id', '=', userId),
    )
    .execute();
}

export function exportAuthData(db: Database, userId: string): RawBuilder<unknown> {
  const sessions = db.selectFrom('sessions').where('userId', '=', userId).orderBy('expiresAt');
  return exportRows(sessions, ['expiresAt']);
}
