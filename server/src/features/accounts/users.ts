import type { Selectable } from 'kysely';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import type { Users } from '../../platform/database/tables.gen';
import type { Transaction } from '../../platform/database/transaction';
import { UnauthorizedError } from '../../platform/errors';
import { isEmailContact } from './contacts';

type User = Selectable<Users>;

const lockLiveUser = precompileQuery((db, { userId }: Placeholders<{ userId: string }>) =>
  db
    .selectFrom('users')
    .select(['allergens', 'allergies'])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .forNoKeyUpdate(),
);

/** Serializes the user's writes with each other and with account deletion. The allergies are those that a draft must carry. */
export async function lockUser(
  tx: Transaction,
  userId: string,
): Promise<Pick<User, 'allergens' | 'allergies'>> {
  const [user] = await lockLiveUser(tx.db, { userId });
  if (!user) throw new UnauthorizedError();
  return user;
}

/** Returns the id of the account that `authId` signs in to, which is created on first use. */
export async function findOrCreateUser(tx: Transaction, authId: string): Promise<string> {
  const contact = isEmailContact(authId) ? { email: authId } : { phone: authId };
  const { id } = await tx.db
    .insertInto('users')
    .values({ authId, ...contact, createdAt: tx.now })
    // DO NOTHING would return no row for an existing account.
    .onConflict((conflict) => conflict.column('authId').doUpdateSet({ deletedAt: null }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function setUserRating(
  tx: Transaction,
  userId: string,
  { ratingAvg, ratingCount }: Pick<User, 'ratingAvg' | 'ratingCount'>,
): Promise<void> {
  await tx.db
    .updateTable('users')
    .set({ ratingAvg, ratingCount })
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .execute();
  tx.publishEvent([userId], { type: 'account' });
}
