import type { RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { exportRows } from '../accounts';

export async function eraseBlockData(tx: Transaction, userId: string): Promise<void> {
  await tx.db
    .deleteFrom('blocks')
    .where((builder) => builder.or({ blockerId: userId, blockedId: userId }))
    .execute();
}

/** Only the blocks that the user made. */
export function exportBlockData(db: Database, userId: string): RawBuilder<unknown> {
  const blocks = db.selectFrom('blocks').where('blockerId', '=', userId).orderBy('createdAt');
  return exportRows(blocks, ['id', 'blockedRole', 'createdAt']);
}
