import { createHash, randomBytes } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@chef-hire/core/common/durations';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { batchLookup } from '../../platform/database/batch-lookup';
import type { Database } from '../../platform/database/connection';
import type { Placeholders } from '../../platform/database/precompile-query';
import type { Authenticator } from '../../platform/http/access';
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

const lookUpLiveSession = batchLookup({
  keyTypes: { tokenHashHex: 'text', now: 'timestamptz' },
  selectRow: (db, { tokenHashHex, now }: Placeholders<{ tokenHashHex: string; now: Date }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'userId')
      .select(['sessions.id', 'expiresAt', 'userId', 'authId'])
      .where('tokenHash', '=', sql<Buffer>`decode(${tokenHashHex}, 'hex')`)
      .where('expiresAt', '>', now),
});

export function createAuthenticator({ db, clock, settings }: Context): Authenticator {
  return async (token) => {
    const tokenHashHex = hashToken(token).toString('hex');
    const session = await lookUpLiveSession(db, { tokenHashHex, now: clock.now() });
    if (!session?.authId) return null;
    return {
      userId: session.userId,
      authId: session.authId,
      isOperator: settings.operatorEmails.includes(session.authId),
      sessionId: session.id,
      sessionExpiresAt: new Date(session.expiresAt),
    };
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

/** Covers expiry, and a sign-out that a socket missed while it was authenticating or the listener was down. */
export async function closeSocketsOfEndedSessions({ db, clock, live }: Context): Promise<void> {
  const viewers = live.listLocalViewers();
  const { rows } = await sql<{ id: string }>`
    select id from unnest(${viewers.map(({ sessionId }) => sessionId)}::uuid[]) as connected (id)
    where not exists (select from sessions where sessions.id = connected.id and expires_at > ${clock.now()})
  `.execute(db);

  const endedSessionIds = new Set(rows.map(({ id }) => id));
  for (const { userId, sessionId } of viewers) {
    if (endedSessionIds.has(sessionId)) live.closeSockets(userId, sessionId);
  }
}
