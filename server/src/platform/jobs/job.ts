import { sql } from 'kysely';
import type * as z from 'zod';
import type { Context } from '../context';
import type { Database } from '../database/connection';
import { precompileQuery, type Placeholders } from '../database/precompile-query';

/** A job is declared apart from its handler, so that the code which enqueues it need not import the handler. */
export interface Job<Payload> {
  name: string;
  payloadSchema: z.ZodType<Payload>;
  /** Retries back off exponentially: 5 attempts span about 90 seconds, and 10 about 3.5 hours. */
  maxAttempts: number;
}

export interface JobRequest {
  name: string;
  payload: object;
  maxAttempts: number;
  delayMs: number;
}

/** A batch job has an array as its payload and returns a promise for each entry. Only the entries that fail are retried. */
export type BatchResult = Promise<void>[];

type JobResult = Promise<void> | Promise<BatchResult>;

export interface JobHandler {
  name: string;
  runJob(context: Context, payload: unknown): JobResult;
}

/** A job can run more than once, so `runJob` must be idempotent. */
export function createJobHandler<Payload>(
  job: Job<Payload>,
  runJob: (context: Context, payload: Payload) => JobResult,
): JobHandler {
  return {
    name: job.name,
    runJob: (context, payload) => runJob(context, job.payloadSchema.parse(payload)),
  };
}

export function createJobRequest<Payload extends object>(
  { name, maxAttempts }: Job<Payload>,
  payload: Payload,
  delayMs = 0,
): JobRequest {
  return { name, maxAttempts, payload, delayMs };
}

const addJobs = precompileQuery(
  (_db, { requestsJson }: Placeholders<{ requestsJson: string }>) => sql`
    select count(*) from graphile_worker.add_jobs(array(
      select (
        name, payload, null, now() + "delayMs" * interval '1 millisecond', "maxAttempts", null, null, null
      )::graphile_worker.job_spec
      from json_to_recordset(${requestsJson})
        as request (name text, payload json, "delayMs" double precision, "maxAttempts" integer)
    ))
  `,
);

export async function insertJobs(db: Database, requests: JobRequest[]): Promise<void> {
  if (requests.length > 0) await addJobs(db, { requestsJson: JSON.stringify(requests) });
}
