import { sql } from 'kysely';
import { expect } from 'vitest';
import type { TestServer } from './test-server';

const BLOCKED_SESSIONS = sql`
  select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
`;

export function waitForBlockedSessions({ db }: TestServer, sessionCount: number) {
  return expect
    .poll(async () => (await BLOCKED_SESSIONS.execute(db)).rows)
    .toHaveLength(sessionCount);
}

interface LockedRow {
  table: 'chefs' | 'engagements';
  id: string;
}

/** Returns the function that releases the lock. */
export async function holdRowLock({ db }: TestServer, { table, id }: LockedRow) {
  const transaction = await db.startTransaction().execute();
  await transaction.selectFrom(table).select('id').where('id', '=', id).forUpdate().execute();
  return () => transaction.rollback().execute();
}

/** Makes a race repeatable: holds a row's lock until every request, sent in turn, is blocked. Returns their statuses. */
export async function queueBehindLock(
  server: TestServer,
  lockedRow: LockedRow,
  requests: (() => Promise<{ status: number }>)[],
) {
  const releaseLock = await holdRowLock(server, lockedRow);
  const responses = [];
  try {
    for (const sendRequest of requests) {
      responses.push(sendRequest());
      await waitForBlockedSessions(server, responses.length);
    }
  } finally {
    await releaseLock();
  }
  return (await Promise.all(responses)).map(({ status }) => status);
}
