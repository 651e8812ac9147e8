import { sql, type Expression, type RawBuilder } from 'kysely';
import type { Database } from '../../platform/database/connection';

type UserId = string | Expression<string>;

/** A block works in both directions, whichever user made it. */
export function matchBlock(firstUserId: UserId, secondUserId: UserId): RawBuilder<boolean> {
  const userIds = sql`(${firstUserId}, ${secondUserId})`;
  return sql`exists (select from blocks where blocker_id in ${userIds} and blocked_id in ${userIds})`;
}

export async function isBlocked(
  db: Database,
  firstUserId: string,
  secondUserId: string,
): Promise<boolean> {
  const row = await db
    .selectNoFrom(matchBlock(firstUserId, secondUserId).as('isBlocked'))
    .executeTakeFirstOrThrow();
  return row.isBlocked;
}
