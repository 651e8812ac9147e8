import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { HOUR_MS, SECOND_MS } from '@chef-hire/core/common/durations';
import { createTemporaryDatabase, dropDatabase } from '@chef-hire/dev/databases';
import { sql } from 'kysely';
import { MersenneTwister19937, Random } from 'random-js';
import { startCluster } from './cluster';
import { findConvergenceViolations, findSafetyViolations } from './invariants';
import { createWorkload } from './workload';

const CONCURRENT_HISTORY_COUNT = 16;
const TICK_INTERVAL_MS = 100;
/** The clock follows the work, so that a slow machine sees the same mix of outcomes. */
const CLOCK_STEP_MS = 1.5 * SECOND_MS;
const SAFETY_CHECK_INTERVAL_MS = 15 * SECOND_MS;
const MAX_CONVERGENCE_ROUNDS = 40;

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: '1' },
    engagements: { type: 'string', default: '400' },
    kills: { type: 'string', default: '6' },
  },
});
const target = { engagementCount: Number(values.engagements), killCount: Number(values.kills) };
const random = new Random(MersenneTwister19937.seed(Number(values.seed)));

async function runFaultPhase(cluster, workload) {
  let violations: string[] = [];
  const isFinished = () =>
    violations.length > 0 ||
    (workload.getEngagementCount() >= target.engagementCount &&
      cluster.counts.kills >= target.killCount);
  const repeatUntilFinished = async (runStep) => {
    while (!isFinished()) await runStep();
  };

  async function runHistoryStep() {
    await workload.runStep();
    // An occasional jump reaches the bookings' deadlines and visits.
    cluster.advanceClock(random.bool(0.002) ? 12 * HOUR_MS : CLOCK_STEP_MS);
  }

  async function injectFaults() {
    await sleep(TICK_INTERVAL_MS);
    const progress = workload.getEngagementCount() / target.engagementCount;
    if (random.bool(0.02)) await cluster.cutConnections(random.pick(['%', 'listen%']));
    else if (cluster.counts.kills < progress * target.killCount && random.bool(0.2)) {
      cluster.armKill();
    }
  }

  async function checkSafety() {
    await sleep(SAFETY_CHECK_INTERVAL_MS);
    violations = await findSafetyViolations(cluster);
  }

  await Promise.all(
    [injectFaults, checkSafety, ...Array(CONCURRENT_HISTORY_COUNT).fill(runHistoryStep)].map(
      repeatUntilFinished,
    ),
  );
  return violations;
}

async function runRecoveryPhase(cluster, workload) {
  await cluster.stopFaults();
  // This stands for the app's slow poll. Every later change has to reach the clients as an event.
  await Promise.all(workload.liveClients.map((client) => client.refetchEngagements()));
  await workload.closeOpenEngagements();

  let violations: string[] = [];
  for (let round = 0; round < MAX_CONVERGENCE_ROUNDS; round++) {
    cluster.advanceClock(HOUR_MS);
    await sleep(SECOND_MS);
    violations = await findConvergenceViolations(cluster, workload.liveClients);
    if (violations.length === 0) break;
  }
  return [...(await findSafetyViolations(cluster)), ...violations];
}

async function printReport(cluster, workload, violations: string[]) {
  const { rows } =
    await sql`select status, count(*) from status_events group by status order by status`.execute(
      cluster.db,
    );
  const { kills, connectionCuts } = cluster.counts;
  console.log(`Moves: ${rows.map(({ status, count }) => `${count} ${status}`).join(', ')}`);
  for (const violation of violations.slice(0, 20)) console.error(violation);
  console.log(
    `Seed ${values.seed}: ${workload.getEngagementCount()} engagements, ${kills} kills, ${connectionCuts} connection cuts, ${violations.length} violations`,
  );
}

const databaseUrl = await createTemporaryDatabase();
try {
  const cluster = await startCluster(databaseUrl, random);
  const workload = await createWorkload(cluster, random);

  const safetyViolations = await runFaultPhase(cluster, workload);
  const violations =
    safetyViolations.length > 0 ? safetyViolations : await runRecoveryPhase(cluster, workload);
  await printReport(cluster, workload, violations);
  process.exitCode = violations.length > 0 ? 1 : 0;

  for (const client of workload.liveClients) client.stop();
  await cluster.stop();
} finally {
  await dropDatabase(databaseUrl);
}
