import { createHash, randomBytes } from 'node:crypto';
import { addMilliseconds, DAY_MS } from '@chef-hire/core/common/durations';
import DataLoader from 'dataloader';
import { sql, type Nullable } from 'kysely';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import { precompileQuery, type Placeholders } from '../../platform/database/precompile-query';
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

type SessionRow = Nullable<Omit<Viewer, 'isOperator'>>;

/**
 * Returns one row for each hash, in order. Its columns are null unless the session is live.
 * The limit keeps the planner from choosing a hash join, which would read the whole table.
 */
const selectSessions = precompileQuery(
  (_db, { tokenHashes, now }: Placeholders<{ tokenHashes: Buffer[]; now: Date }>) =>
    sql<SessionRow>`
      select session.*
      from unnest((select ${tokenHashes}::bytea[])) with ordinality as tokens (hash, position)
      left join lateral (
        select sessions.id as session_id, expires_at as session_expires_at, user_id, auth_id
        from sessions join users on users.id = user_id
        where token_hash = hash and expires_at > ${now}
        limit 1
      ) as session on true
      order by position
    `,
);

/** Tokens that arrive in the same turn of the event loop share one query. Nothing is cached. */
export function createAuthenticator({ db, clock, settings }: Context): Authenticator {
  async function findViewers(tokens: readonly string[]): Promise<(Viewer | null)[]> {
    const sessions = await selectSessions(db, {
      tokenHashes: tokens.map(hashToken),
      now: clock.now(),
    });
    return sessions.map(({ userId, authId, sessionId, sessionExpiresAt }) => {
      if (!userId || !authId || !sessionId || !sessionExpiresAt) return null;
      return {
        userId,
        authId,
        isOperator: settings.operatorEmails.includes(authId),
        sessionId,
        sessionExpiresAt,
      };
    });
  }

  const loader = new DataLoader(findViewers, { cache: false, batchScheduleFn: setImmediate });
  return (token) => loader.load(token);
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
