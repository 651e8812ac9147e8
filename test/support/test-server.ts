import { createTemporaryDatabase } from '@chef-hire/dev/databases';
import { createLocalSettings } from '@chef-hire/dev/local-settings';
import { FakePaymentProvider } from '@chef-hire/dev/stand-ins/fake-payment-provider';
import { createRecordingSenders } from '@chef-hire/dev/stand-ins/recording-senders';
import { waitForJobs } from '@chef-hire/dev/wait-for-jobs';
import type { PushMessage } from '@chef-hire/server/ports/push-sender';
import { startServer, type ServerOptions } from '@chef-hire/server/server';
import { createApiClient } from './api-client';
import { createManualClock } from './test-clock';

export interface TestServerOptions extends Partial<Omit<ServerOptions, 'settings'>> {
  /** Settings, named as in the environment. */
  variables?: Record<string, string>;
}

/** Starts the real server on `databaseUrl` with a manual clock and stand-ins that a test can inspect. */
export async function startTestServer(
  databaseUrl: string,
  { variables, ...overrides }: TestServerOptions = {},
) {
  const messages: { to: string; subject?: string; text: string }[] = [];
  const pushes: PushMessage[] = [];
  const options = {
    settings: createLocalSettings({
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '6',
      ...variables,
    }),
    clock: createManualClock(),
    payments: new FakePaymentProvider(),
    roads: null,
    rateLimitMultiplier: 1000,
    ...createRecordingSenders({
      onMessage: (message) => messages.push(message),
      onPush: (push) => pushes.push(push),
    }),
    ...overrides,
  };
  const server = await startServer(options);
  const { db } = server.context;

  return {
    ...server,
    databaseUrl,
    db,
    clock: options.clock as ReturnType<typeof createManualClock>,
    payments: options.payments as FakePaymentProvider,
    /** Mail and SMS, oldest first. */
    messages,
    pushes,
    anonymous: createApiClient(server.url),
    waitForJobs: () => waitForJobs(db),
    async runSweeps() {
      await server.runSweeps();
      await waitForJobs(db);
    },
  };
}
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Creates a migrated database with the bundled places loaded, for tests to copy. */
export async function createTemplateDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  const server = await startTestServer(databaseUrl);
  await server.stop();
  return databaseUrl;
}
