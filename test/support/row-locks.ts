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

/** Makes a race repeatable: holds a row's lock until every request, sent in turn, is blocked. Returns their statuses. */
export async function queueBehindLock(
  server: TestServer,
  lockedRow: { table: 'chefs' | 'engagements'; id: string },
  requests: (() => Promise<{ status: number }>)[],
) {
  const transaction = await server.db.startTransaction().execute();
  const responses = [];
  try {
    await transaction
      .selectFrom(lockedRow.table)
      .select('id')
      .where('id', '=', lockedRow.id)
      .forUpdate()
      .execute();
    for (const sendRequest of requests) {
      responses.push(sendRequest());
      await waitForBlockedSessions(server, responses.length);
    }
  } finally {
    await transaction.rollback().execute();
  }
  return (await Promise.all(responses)).map(({ status }) => status);
}
