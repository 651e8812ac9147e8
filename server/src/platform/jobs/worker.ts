import {
  Logger as WorkerLogger,
  run,
  runMigrations,
  type Runner,
  type TaskList,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Context } from '../context';
import type { JobHandler } from './job';

/** One connection listens for new jobs, and the others fetch and complete them. Handlers use the main pool. */
export const WORKER_POOL_SIZE = 4;

/** By default, one worker that loses its connection shuts the whole runner down. */
const replaceWorkerPlugin: GraphileConfig.Plugin = {
  name: 'ReplaceExitedWorker',
  worker: {
    middleware: {
      poolWorkerPrematureExit(_next, event) {
        event.replaceWithNewWorker();
      },
    },
  },
};

function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string) => {
    logger[level === 'error' ? 'warn' : 'debug'](message);
  });
}

export async function migrateJobQueue(pool: Pool, logger: Logger): Promise<void> {
  await runMigrations({ pgPool: pool, logger: createWorkerLogger(logger) });
}

/** graphile-worker caches a failure of its first query for good, so that failure has to abort the start. */
function waitForFirstPoll({ events }: Runner): Promise<unknown> {
  return new Promise((resolve, reject) => {
    events.once('job:start', resolve);
    events.once('worker:getJob:empty', resolve);
    events.once('worker:getJob:error', ({ error }) => {
      reject(new Error('The job worker cannot read its queue', { cause: error }));
    });
  });
}

export async function startWorker(context: Context, pool: Pool, handlers: JobHandler[]): Promise<Runner> {
  const taskList: TaskList = {};
  for (const handler of handlers)
    taskList[handler.name] = (payload) => handler.runJob(context, payload);

  const runner = await run({
    pgPool: pool,
    taskList,
    parsedCronItems: [],
    concurrency: WORKER_POOL_SIZE,
    noHandleSignals: true,
    logger: createWorkerLogger(context.logger),
    preset: { plugins: [replaceWorkerPlugin] },
  });
  try {
    await waitForFirstPoll(runner);
    return runner;
  } catch (error) {
    await runner.stop();
    throw error;
  }
}
