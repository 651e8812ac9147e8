import { getFirstName } from '@chef-hire/core/accounts/names';
import type { Page } from '@chef-hire/core/common/pagination';
import type { Block } from '@chef-hire/core/messages/schemas';
import { sql } from 'kysely';
import type { Database } from '../../platform/database/connection';
import { paginateByTime } from '../../platform/database/paginate-by-time';
import { createPage } from '../../platform/database/pagination';
import type { Transaction } from '../../platform/database/transaction';
import { NotFoundError } from '../../platform/errors';
import { lockUser } from '../accounts';

const NEWEST_FIRST = {
  time: sql`blocks.created_at`,
  id: sql`blocks.id`,
  direction: 'desc',
} as const;

/** Blocks the engagement's chef for its customer, or its customer for its chef. Repeating it changes nothing. */
export async function blockOtherParty(
  tx: Transaction,
  userId: string,
  engagementId: string,
): Promise<void> {
  await lockUser(tx, userId);
  const { customerId, chefUserId } = await tx.db
    .selectFrom('engagements')
    .innerJoin('chefs', 'chefs.id', 'engagements.chefId')
    .select(['engagements.customerId', 'chefs.userId as chefUserId'])
    .where('engagements.id', '=', engagementId)
    .where('engagements.status', '<>', 'draft')
    .where((builder) => builder.or({ 'engagements.customerId': userId, 'chefs.userId': userId }))
    .executeTakeFirstOrThrow(() => new NotFoundError('order or booking'));

  const isCustomer = userId === customerId;
  await tx.db
    .insertInto('blocks')
    .values({
      blockerId: userId,
      blockedId: isCustomer ? chefUserId : customerId,
      blockedRole: isCustomer ? 'chef' : 'customer',
      createdAt: tx.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function listBlocks(
  db: Database,
  userId: string,
  cursor: string | undefined,
): Promise<Page<Block>> {
  const query = db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .leftJoin('chefs', (join) =>
      join.onRef('chefs.userId', '=', 'blocks.blockedId').on('blocks.blockedRole', '=', 'chef'),
    )
    .select(['blocks.id', 'blocks.createdAt', 'users.name', 'chefs.displayName'])
    .where('blocks.blockerId', '=', userId);
  const rows = await paginateByTime(query, NEWEST_FIRST, cursor).execute();

  const blocks = rows.map((row) => ({
    id: row.id,
    name: row.displayName ?? getFirstName(row.name),
    createdAt: row.createdAt.toISOString(),
  }));
  return createPage(blocks, (block) => [block.createdAt, block.id]);
}

export async function deleteBlock(db: Database, userId: string, blockId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('id', '=', blockId)
    .where('blockerId', '=', userId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new NotFoundError('block'));
}
