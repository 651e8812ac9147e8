import { sql } from 'kysely';
import type { Context } from '../context';
import type { Sweep } from './sweeper';

/** graphile-worker keeps a job that has used up its attempts, and its payload can name a kitchen. */
async function deleteFailedJobs({ db }: Context): Promise<void> {
  await sql`
    select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs
    where attempts >= max_attempts and updated_at < now() - interval '1 day'
  `.execute(db);
}

/**
 * graphile-worker would keep a killed server's jobs locked for four hours, and a chef has 15 minutes to answer.
 * Every outside call times out within 20 seconds, so a lock this old means that its server is gone.
 */
async function unlockAbandonedJobs({ db }: Context): Promise<void> {
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by)) from graphile_worker.jobs
    where locked_at < now() - interval '3 minutes'
    having count(*) > 0
  `.execute(db);
}

export const QUEUE_SWEEPS: Sweep[] = [deleteFailedJobs, unlockAbandonedJobs];
