import type { RawBuilder } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';

/** Messages to the user go too, because a reply can quote their address or allergies. */
export async function eraseMessageData(tx: Transaction, userId: string): Promise<void> {
  await tx.db
    .deleteFrom('messages')
    .where((builder) => builder.or({ authorId: userId, recipientId: userId }))
    .execute();
}

export function exportMessageData(db: Database, userId: string): RawBuilder<unknown> {
  return jsonArrayFrom(
    db
      .selectFrom('messages')
      .select(['engagementId', 'authorRole', 'text', 'createdAt'])
      .where((builder) => builder.or({ authorId: userId, recipientId: userId }))
      .orderBy('createdAt')
      .orderBy('sequence'),
  );
}
