import { setTimeout as sleep } from 'node:timers/promises';
import { createDatabase, createPool } from '@chef-hire/server/platform/database/connection';
import { createLogger } from '@chef-hire/server/platform/logger';
import { sql } from 'kysely';
import type { Random } from 'random-js';
import { createApiClient } from '../support/api-client';
import { createManualClock } from '../support/test-clock';
import { startChildProcess, type RunningProcess } from './child-process';
import { LATE_DELAY_MS } from './faulty-provider';

const SERVER_NAMES = ['first', 'second'];

/** Two server processes and a provider process, on one database and one clock. */
export async function startCluster(databaseUrl: string, random: Random) {
  const clock = createManualClock();
  const db = createDatabase(createPool(databaseUrl, 4, createLogger('silent')));
  const provider = await startChildProcess('provider-process.ts', [random.int32()]);
  const servers = new Map<string, RunningProcess>();
  const counts = { kills: 0, connectionCuts: 0, crashes: 0 };
  let restart: Promise<void> | null = null;

  async function startServerProcess(name: string) {
    const server = await startChildProcess('server-process.ts', [
      name,
      databaseUrl,
      provider.url,
      clock.now().getTime(),
    ]);
    servers.set(name, server);
    void server.exit.then(([, signal]) => {
      if (signal !== 'SIGKILL') counts.crashes++;
    });
  }

  async function killAndRestart(name: string) {
    const server = servers.get(name);
    servers.delete(name);
    await server.kill();
    counts.kills++;
    provider.sendMessage('killed');
    await startServerProcess(name);
    restart = null;
  }

  provider.child.on('message', ({ serverName }) => {
    if (restart) provider.sendMessage('killed');
    else restart = killAndRestart(serverName);
  });
  // Starting both at once on an empty database also races the migrations.
  await Promise.all(SERVER_NAMES.map(startServerProcess));
  const pickServerUrl = () => random.pick([...servers.values()]).url;

  return {
    db,
    clock,
    counts,
    pickServerUrl,
    /** Returns null when the server dies before it answers. */
    sendRequest: (token: string, method: string, path: string, body?: unknown) =>
      createApiClient(pickServerUrl(), token)
        .send(method, path, body)
        .catch(() => null),
    fetchLedger: () => createApiClient(provider.url).get('/ledger'),
    advanceClock(durationMs: number) {
      clock.advanceBy(durationMs);
      for (const server of servers.values()) server.sendMessage(clock.now().getTime());
    },
    /** Has the provider kill its next caller, unless a server is still restarting. */
    armKill() {
      if (!restart) provider.sendMessage('arm_kill');
    },
    /** A server that cannot reach its database refuses to start, so only a running one is cut off. */
    async cutConnections(queryPattern: string) {
      counts.connectionCuts++;
      await sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and application_name = ${random.pick([...servers.keys()])} and query ilike ${queryPattern}
      `.execute(db);
    },
    async stopFaults() {
      provider.sendMessage('stop_faults');
      await sleep(LATE_DELAY_MS);
      await restart;
    },
    async stop() {
      await restart;
      await Promise.all(
        [provider, ...servers.values()].map((runningProcess) => runningProcess.kill()),
      );
      await db.destroy();
    },
  };
}
export type Cluster = Awaited<ReturnType<typeof startCluster>>;
