import { createHash, randomBytes } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@chef-hire/core/common/durations';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
import type { Viewer } from '../../platform/viewer';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_MS = 30 * DAY_MS;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the token, which is stored only as a hash. */
export async function createSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      userId,
      tokenHash: hashToken(token),
      expiresAt: addMilliseconds(now, SESSION_LIFETIME_MS),
    })
    .execute();
  return token;
}

const selectLiveSession = precompileQuery(
  (db, { tokenHash, now }: Placeholders<{ tokenHash: Buffer; now: Date }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select(['sessions.id', 'expiresAt', 'userId', 'authId'])
      .where('tokenHash', '=', tokenHash)
      .where('expiresAt', '>', now),
);

export async function authenticateToken(
  { db, clock, settings }: Context,
  token: string,
): Promise<Viewer | null> {
  const [session] = await selectLiveSession(db, { tokenHash: hashToken(token), now: clock.now() });
  if (!session?.authId) return null;

  const { id: sessionId, expiresAt: sessionExpiresAt, userId, authId } = session;
  return {
    userId,
    authId,
    isOperator: settings.operatorEmails.includes(authId),
    sessionId,
    sessionExpiresAt,
  };
}

/** The session's push token is deleted with it, by its foreign key. */
export async function revokeSession({ db, live }: Context, viewer: Viewer): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', viewer.sessionId).execute();
  live.closeSockets(viewer.userId, viewer.sessionId);
}

export async function deleteExpiredSessions({ db, clock }: Context): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', clock.now()).execute();
}
