import { createTemporaryDatabase, dropDatabase } from '@chef-hire/dev/databases';
import { test as baseTest, inject, onTestFinished, vi } from 'vitest';
import { DEFAULT_START_TIME } from './test-clock';
import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

/** The tests of one file share `server` and its database. Each test starts with the clock and spies reset. */
export const test = baseTest.extend<{ sharedServer: TestServer; server: TestServer }>({
  sharedServer: [
    async ({}, use) => {
      const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
      const server = await startTestServer(databaseUrl);
      await use(server);
      await server.stop();
      await dropDatabase(databaseUrl);
    },
    { scope: 'file' },
  ],
  async server({ sharedServer }, use) {
    sharedServer.clock.setTime(DEFAULT_START_TIME);
    await use(sharedServer);
    vi.restoreAllMocks();
    await sharedServer.waitForJobs();
  },
});

/** Starts a server, on a database of its own, that lasts for the current test. */
export async function startIsolatedServer(options?: TestServerOptions) {
  const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  onTestFinished(() => dropDatabase(databaseUrl));
  const server = await startTestServer(databaseUrl, options);
  onTestFinished(() => server.stop());
  return server;
}

/** Starts another server on the database, clock and payment ledger of `server`, for the current test. */
export async function startPeerServer(
  { databaseUrl, clock, payments }: TestServer,
  options?: TestServerOptions,
) {
  const peer = await startTestServer(databaseUrl, { clock, payments, ...options });
  onTestFinished(() => peer.stop());
  return peer;
}
