import type { UnreadCount } from '@chef-hire/core/messages/schemas';
import type { AppName } from '@chef-hire/core/notifications/schemas';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import type { Viewer } from '../../platform/viewer';
import { getEngagementForViewer } from '../engagements';
import { publishMessageEvent } from './publish-message-event';

const MAX_UNREAD_CONVERSATION_COUNT = 200;

/** Marks the messages addressed to the viewer, up to and including `sequence`. */
export async function markMessagesRead(
  tx: Transaction,
  viewer: Viewer,
  engagementId: string,
  sequence: number,
): Promise<void> {
  const { engagement } = await getEngagementForViewer(tx.db, engagementId, viewer);
  const { numUpdatedRows } = await tx.db
    .updateTable('messages')
    .set({ isRead: true })
    .where((builder) => builder.and({ engagementId, recipientId: viewer.userId, isRead: false }))
    .where('sequence', '<=', sequence)
    .executeTakeFirst();
  if (numUpdatedRows > 0n) publishMessageEvent(tx, engagement);
}

/** Most recently written first. A chef who also orders has separate counts in each app. */
export function listUnreadCounts(
  db: Database,
  userId: string,
  app: AppName,
): Promise<UnreadCount[]> {
  return db
    .selectFrom('messages')
    .select(({ fn }) => ['engagementId', fn.countAll<number>().as('unreadCount')])
    .where((builder) => builder.and({ recipientId: userId, isRead: false }))
    .where('authorRole', app === 'partner' ? '=' : '<>', 'customer')
    .groupBy('engagementId')
    .orderBy(({ fn }) => fn.max('createdAt'), 'desc')
    .limit(MAX_UNREAD_CONVERSATION_COUNT)
    .execute();
}
