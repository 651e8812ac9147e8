import type { PushRegistration } from '@chef-hire/core/notifications/schemas';
import type { Database } from '../../platform/database/connection';
import type { Transaction } from '../../platform/database/transaction';
import { UnauthorizedError } from '../../platform/errors';
import type { Viewer } from '../../platform/viewer';

/** Replaces the session's token. A token moves to a later sign-in, and never back to an earlier one. */
export async function registerPushToken(
  { db }: Transaction,
  { sessionId, sessionExpiresAt }: Viewer,
  { app, token }: PushRegistration,
): Promise<void> {
  await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new UnauthorizedError());

  await db.deleteFrom('pushTokens').where('sessionId', '=', sessionId).execute();

  // Every session has the same lifetime, so expiry order is sign-in order.
  await db
    .insertInto('pushTokens')
    .values({ token, sessionId, app })
    .onConflict((conflict) =>
      conflict
        .column('token')
        .doUpdateSet({ sessionId, app })
        .where(
          (builder) =>
            builder
              .selectFrom('sessions')
              .select('sessions.expiresAt')
              .whereRef('sessions.id', '=', 'pushTokens.sessionId'),
          '<=',
          sessionExpiresAt,
        ),
    )
    .execute();
}

export async function deletePushToken(db: Database, tokenId: string): Promise<void> {
  await db.deleteFrom('pushTokens').where('id', '=', tokenId).execute();
}
