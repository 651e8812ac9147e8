import type { Database } from '../../platform/database/connection';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import { ForbiddenError } from '../../platform/errors';

const selectBlocksBetween = precompileQuery(
  (
    db,
    { firstUserId, secondUserId }: Placeholders<{ firstUserId: string; secondUserId: string }>,
  ) =>
    db
      .selectFrom('blocks')
      .select('id')
      .where('blockerId', 'in', [firstUserId, secondUserId])
      .where('blockedId', 'in', [firstUserId, secondUserId]),
);

/** A block works in both directions, whichever user made it. */
export async function isBlocked(
  db: Database,
  firstUserId: string,
  secondUserId: string,
): Promise<boolean> {
  const blocks = await selectBlocksBetween(db, { firstUserId, secondUserId });
  return blocks.length > 0;
}

/** The message does not say who made the block. */
export async function assertNotBlocked(
  db: Database,
  firstUserId: string,
  secondUserId: string,
): Promise<void> {
  if (await isBlocked(db, firstUserId, secondUserId)) {
    throw new ForbiddenError("You can't order from or book this chef.", 'blocked');
  }
}
