import type { Database } from '../../platform/database/connection';
import { ForbiddenError } from '../../platform/errors';

/** A block works in both directions, whichever user made it. */
export async function isBlocked(
  db: Database,
  firstUserId: string,
  secondUserId: string,
): Promise<boolean> {
  const block = await db
    .selectFrom('blocks')
    .select('id')
    .where((builder) =>
      builder.or([
        builder.and({ blockerId: firstUserId, blockedId: secondUserId }),
        builder.and({ blockerId: secondUserId, blockedId: firstUserId }),
      ]),
    )
    .executeTakeFirst();
  return block !== undefined;
}

/** The message does not say who made the block. */
export async function assertNotBlocked(
  db: Database,
  firstUserId: string,
  secondUserId: string,
): Promise<void> {
  if (await isBlocked(db, firstUserId, secondUserId))
    throw new ForbiddenError("You can't order from or book this chef.", 'blocked');
}
