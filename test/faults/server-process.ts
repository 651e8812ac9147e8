// Arguments: server name, database address, provider address and start time in epoch milliseconds.
// Each message from the parent is the new time.
import { createManualClock } from '../support/test-clock';
import { startTestServer } from '../support/test-server';
import { createRemoteProvider } from './faulty-provider';

/** About once a minute on the suite's fast clock. */
const SWEEP_INTERVAL_MS = 1000;

const [serverName, databaseUrl, providerUrl, startMs] = process.argv.slice(2);
// The suite finds this server's database connections by name in order to cut them.
process.env.PGAPPNAME = serverName;
const clock = createManualClock(new Date(Number(startMs)).toISOString());
process.on('message', (nowMs: number) => clock.setTime(new Date(nowMs)));
process.on('disconnect', () => process.exit());

const server = await startTestServer(databaseUrl, {
  clock,
  sweepIntervalMs: SWEEP_INTERVAL_MS,
  payments: createRemoteProvider(providerUrl, serverName),
  variables: { DATABASE_POOL_SIZE: '10', LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent' },
});
process.send({ url: server.url });
