import type { RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { exportRows } from '../accounts';

/** Messages to the user go too, because a reply can quote their address or allergies. */
export async function eraseMessageData(tx: Transaction, userId: string): Promise<void> {
  await tx.db
    .deleteFrom('messages')
    .where((builder) => builder.or({ authorId: userId, recipientId: userId }))
    .execute();
}

export function exportMessageData(db: Database, userId: string): RawBuilder<unknown> {
  const messages = db
    .selectFrom('messages')
    .where((builder) => builder.or({ authorId: userId, recipientId: userId }))
    .orderBy('createdAt')
    .orderBy('sequence');
  return exportRows(messages, ['engagementId', 'authorRole', 'text', 'createdAt']);
}
