import type { RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';

export async function eraseBlockData(tx: Transaction, userId: string): Promise<void> {
  await tx.db
    .deleteFrom('blocks')
    .where((builder) => builder.or({ blockerId: userId, blockedId: userId }))
    .execute();
}

/** Only the blocks that the user made. */
export function exportBlockData(db: Database, userId: string): RawBuilder<unknown> {
  return jsonArrayFrom(
    db
      .selectFrom('blocks')
      .select(['id', 'blockedRole', 'createdAt'])
      .where('blockerId', '=', userId)
      .orderBy('createdAt'),
  );
}
