import type { Page } from '@chef-hire/core/common/pagination';
import { messageSequenceSchema, type Message } from '@chef-hire/core/messages/schemas';
import { sql, type Selectable } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { createPage, decodeCursor, PAGE_QUERY_LIMIT } from '../../platform/database/pagination';
import type { Messages } from '../../platform/database/tables.gen';
import type { Viewer } from '../../platform/viewer';
import { isBlocked } from '../blocks';
import type { EngagementAccess } from '../engagements';

export function presentMessage(row: Selectable<Messages>): Message {
  const { id, sequence, authorRole, text, isRead, createdAt } = row;
  return { id, sequence, authorRole, text, isRead, createdAt: createdAt.toISOString() };
}

/** Returns why the viewer cannot write a message, in words for the user, or null if they can. */
export async function findSendRefusal(
  db: Database,
  { engagement, role }: EngagementAccess,
): Promise<string | null> {
  const { status, customerId, chefUserId } = engagement;
  if (role !== 'customer' && role !== 'chef') {
    return 'Only the customer and the chef can write here.';
  }
  if (status === 'draft') return 'You can message the chef once you have paid.';
  if (await isBlocked(db, customerId, chefUserId)) return "You can't send messages here any more.";

  const deletedUser = await db
    .selectFrom('users')
    .select('id')
    .where('id', 'in', [customerId, chefUserId])
    .where('deletedAt', 'is not', null)
    .executeTakeFirst();
  return deletedUser ? 'This person has closed their account.' : null;
}

/** Newest first. A courier gets only their own notices, because any other message can mention an allergy. */
export async function listMessages(
  db: Database,
  viewer: Viewer,
  { engagement, role }: EngagementAccess,
  cursor: string | undefined,
): Promise<Page<Message>> {
  let query = db
    .selectFrom('messages')
    .selectAll()
    .where('engagementId', '=', engagement.id)
    .orderBy('sequence', 'desc')
    .limit(sql.lit(PAGE_QUERY_LIMIT));
  if (role === 'courier' && !viewer.isOperator) query = query.where('authorId', '=', viewer.userId);
  if (cursor) query = query.where('sequence', '<', decodeCursor(cursor, messageSequenceSchema));

  const rows = await query.execute();
  return createPage(rows.map(presentMessage), (message) => message.sequence);
}
