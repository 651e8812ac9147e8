import { setTimeout as sleep } from 'node:timers/promises';
import type { Database } from '@chef-hire/server/platform/database/connection';
import { sql } from 'kysely';

const POLL_INTERVAL_MS = 15;

/** Waits for every job that is due, but not for delayed jobs or retries. */
export async function waitForJobs(db: Database): Promise<void> {
  const dueJobs = sql`
    select from graphile_worker.jobs where locked_at is not null or (attempts = 0 and run_at <= now()) limit 1
  `;
  while ((await dueJobs.execute(db)).rows.length > 0) await sleep(POLL_INTERVAL_MS);
}
