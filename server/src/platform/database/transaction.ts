import type { LiveEvent } from '@chef-hire/core/common/live-events';
import type { Context } from '../context';
import { createJobRequest, insertJobs, type Job, type JobRequest } from '../jobs/job';
import type { Settings } from '../settings';
import type { Database } from './connection';

/** An open transaction. It exposes no port, so that no outside call can keep it open. */
export interface Transaction {
  db: Database;
  now: Date;
  settings: Settings;
  /** The job is committed with the transaction. */
  enqueueJob<Payload extends object>(job: Job<Payload>, payload: Payload): void;
  /** The event is sent after the commit. */
  publishEvent(userIds: string[], event: LiveEvent): void;
}

export async function runTransaction<Result>(
  context: Context,
  execute: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const jobRequests: JobRequest[] = [];
  const publications: { userIds: string[]; event: LiveEvent }[] = [];

  const result = await context.db.transaction().execute(async (db) => {
    const value = await execute({
      db,
      now: context.clock.now(),
      settings: context.settings,
      enqueueJob(job, payload) {
        jobRequests.push(createJobRequest(job, payload));
      },
      publishEvent(userIds, event) {
        publications.push({ userIds, event });
      },
    });
    await insertJobs(db, jobRequests);
    return value;
  });

  for (const { userIds, event } of publications) context.live.publishEvent(userIds, event);
  return result;
}
