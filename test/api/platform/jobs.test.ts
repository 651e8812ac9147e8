import { createJobHandler } from '@chef-hire/server/platform/jobs/job';
import { QUEUE_SWEEPS } from '@chef-hire/server/platform/jobs/queue-sweeps';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import * as z from 'zod';
import { startIsolatedServer, test } from '../../support/api-test';

const JOB = { name: 'test_job', payloadSchema: z.object({}), maxAttempts: 2 };

/** Starts a server whose queue holds a job that another server locked `lockAge` ago. */
async function startWithLockedJob(lockAge: string) {
  const runJob = vi.fn(async () => {});
  const server = await startIsolatedServer({
    extraFeatures: [{ jobs: [createJobHandler(JOB, runJob)] }],
  });
  await server.db.transaction().execute(async (db) => {
    await sql`select graphile_worker.add_job(${JOB.name})`.execute(db);
    await sql`
      update graphile_worker._private_jobs set locked_by = 'other', locked_at = now() - ${lockAge}::interval
    `.execute(db);
  });
  return { server, runJob };
}

test('a job that a killed server left locked runs after three minutes', async () => {
  const { server, runJob } = await startWithLockedJob('181 seconds');

  await server.runSweeps();

  expect(runJob).toHaveBeenCalledOnce();
});

test('a job that another server is still running stays locked', async () => {
  const { server } = await startWithLockedJob('2 minutes');

  for (const runSweep of QUEUE_SWEEPS) await runSweep(server.context);

  const { rows } = await sql`select locked_by from graphile_worker.jobs`.execute(server.db);
  expect(rows).toEqual([{ lockedBy: 'other' }]);
});
