import { isolateText } from '@chef-hire/core/common/isolate-text';
import {
  COURIER_NOTICE_TEXTS,
  type CourierNoticeInput,
  type Message,
  type MessageInput,
} from '@chef-hire/core/messages/schemas';
import { getOrderPermissions } from '@chef-hire/core/orders/permissions';
import { sql } from 'kysely';
import type { Transaction } from '../../platform/database/transaction';
import { ForbiddenError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';
import {
  getEngagementForViewer,
  lockEngagementForViewer,
  lockParties,
  notifyParty,
  type EngagementAccess,
  type EngagementRecord,
} from '../engagements';
import { findSendRefusal, presentMessage } from './conversation';
import { publishMessageEvent } from './publish-message-event';

type NewMessage = Pick<Message, 'id' | 'authorRole' | 'text'>;

/** The users are locked too, so that no message is written while an account is being erased. */
async function lockConversation(
  tx: Transaction,
  viewer: Viewer,
  engagementId: string,
): Promise<EngagementAccess> {
  const { engagement } = await getEngagementForViewer(tx.db, engagementId, viewer);
  await lockParties(tx, engagement);
  return lockEngagementForViewer(tx, engagementId, viewer);
}

/** Typed text stays out of a push, because it can hold an address or an allergy. */
function getPushBody({ chefName, shortCode }: EngagementRecord, message: NewMessage): string {
  switch (message.authorRole) {
    case 'customer':
      return `Your customer wrote about ${shortCode}.`;
    case 'chef':
      return `${isolateText(chefName)} sent you a message.`;
    case 'courier':
      return `Your courier says: ${message.text}.`;
  }
}

/** A repeated `id` returns the stored message and notifies nobody. */
async function insertMessage(
  tx: Transaction,
  engagement: EngagementRecord,
  authorId: string,
  message: NewMessage,
): Promise<Message> {
  const engagementId = engagement.id;
  const existingRow = await tx.db
    .selectFrom('messages')
    .selectAll()
    .where((builder) => builder.and({ engagementId, authorId, id: message.id }))
    .executeTakeFirst();
  if (existingRow) return presentMessage(existingRow);

  const recipientId =
    message.authorRole === 'customer' ? engagement.chefUserId : engagement.customerId;
  const row = await tx.db
    .insertInto('messages')
    .values({
      ...message,
      engagementId,
      authorId,
      recipientId,
      sequence: sql`(select coalesce(max(sequence), 0) + 1 from messages where engagement_id = ${engagementId})`,
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  publishMessageEvent(tx, engagement);
  notifyParty(tx, engagement, recipientId, {
    title: 'New message',
    body: getPushBody(engagement, message),
    screen: 'messages',
  });
  return presentMessage(row);
}

export async function sendMessage(
  tx: Transaction,
  viewer: Viewer,
  engagementId: string,
  input: MessageInput,
): Promise<Message> {
  const access = await lockConversation(tx, viewer, engagementId);
  const refusal = await findSendRefusal(tx.db, access);
  if (refusal) throw new ForbiddenError(refusal, 'conversation_closed');

  const authorRole = access.role === 'customer' ? 'customer' : 'chef';
  return insertMessage(tx, access.engagement, viewer.userId, { ...input, authorRole });
}

/** For whoever is delivering, a chef included. A block does not stop a notice, since it holds no typed text. */
export async function sendCourierNotice(
  tx: Transaction,
  viewer: Viewer,
  engagementId: string,
  { id, notice }: CourierNoticeInput,
): Promise<Message> {
  const { engagement, role } = await lockConversation(tx, viewer, engagementId);
  if (!getOrderPermissions(engagement.status, role).canSharePosition) {
    throw new ForbiddenError('You can send a notice while you are delivering this order.');
  }

  return insertMessage(tx, engagement, viewer.userId, {
    id,
    authorRole: role === 'chef' ? 'chef' : 'courier',
    text: COURIER_NOTICE_TEXTS[notice],
  });
}
