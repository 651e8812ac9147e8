import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

const RESTART_DELAY_MS = 500;

/** Runs `runTask` again whenever it ends, until the returned function is called. */
export function keepRunning(
  taskName: string,
  logger: Logger,
  runTask: (stopSignal: AbortSignal) => Promise<void>,
): () => Promise<void> {
  const stopController = new AbortController();
  const { signal } = stopController;

  function logFailure(error: unknown): void {
    if (!signal.aborted) {
      logger.warn({ err: error, taskName }, 'Background task failed and will restart');
    }
  }

  async function runUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await runTask(signal).catch(logFailure);
      await sleep(RESTART_DELAY_MS, undefined, { signal }).catch(logFailure);
    }
  }

  const running = runUntilStopped();
  return async () => {
    stopController.abort();
    await running;
  };
}
