import { SECOND_MS } from '@chef-hire/core/common/durations';
import type { Context } from '../context';

export const SWEEP_INTERVAL_MS = 30 * SECOND_MS;
const CONCURRENT_ROW_COUNT = 4;

/** Finds overdue work in the database and does it. Every server runs every sweep, so a sweep must tolerate overlap. */
export type Sweep = (context: Context) => Promise<void>;

export interface Sweeper {
  /** Resolves once every sweep has finished a run that started after this call. */
  runSweeps(): Promise<void>;
  stop(): Promise<void>;
}

/** Works through the rows that a sweep found. One row's failure does not hold up the others. */
export async function processEach<Row>(
  context: Context,
  rows: Row[],
  processRow: (context: Context, row: Row) => Promise<void>,
): Promise<void> {
  // The loops share one iterator, so each row is processed once.
  const remainingRows = rows.values();
  async function processRemainingRows(): Promise<void> {
    for (const row of remainingRows) {
      if (context.stopSignal.aborted) return;
      await processRow(context, row).catch((error: unknown) => {
        context.logger.error({ err: error, task: processRow.name }, 'Sweep item failed');
      });
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_ROW_COUNT }, processRemainingRows));
}

export function startSweeper(
  context: Context,
  sweeps: Sweep[],
  intervalMs = SWEEP_INTERVAL_MS,
): Sweeper {
  const activeRuns = new Map<Sweep, Promise<void>>();

  async function runSweep(sweep: Sweep): Promise<void> {
    await sweep(context).catch((error: unknown) => {
      context.logger.error({ err: error, sweep: sweep.name }, 'Sweep failed');
    });
    activeRuns.delete(sweep);
  }

  /** A slow sweep skips its own turn and delays no other. */
  function startIdleSweeps(): void {
    for (const sweep of sweeps) {
      if (!activeRuns.has(sweep)) activeRuns.set(sweep, runSweep(sweep));
    }
  }

  startIdleSweeps();
  const timer = setInterval(startIdleSweeps, intervalMs);

  return {
    async runSweeps() {
      await Promise.all(activeRuns.values());
      startIdleSweeps();
      await Promise.all(activeRuns.values());
    },
    async stop() {
      clearInterval(timer);
      await Promise.all(activeRuns.values());
    },
  };
}
