import type { AppName } from '@chef-hire/core/notifications/schemas';
import { createTemporaryDatabase, dropDatabase } from '@chef-hire/dev/databases';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import type { TestServer, TestServerOptions } from '../../support/test-server';
import { createSignedInState } from './browser-setup';
import { startJourneyServer, type WebAppDirectories } from './journey-server';
import { getBuildDirectory } from './web-builds';

export { expect };
export { expectAccessible } from './expect-accessible';

const BASE_PATHS = { customer: '', partner: '/partner' };

/** Chromium itself logs each request that the API refuses, and each one that is made offline. */
const NETWORK_LOG_PATTERNS = [
  /responded with a status of 4\d\d .*\/api\//,
  /net::ERR_INTERNET_DISCONNECTED/,
];

/** Opens `path` in a new browser context, signed in as `user` unless that is null. */
type OpenApp = (
  user: { token: string } | null,
  path?: string,
  contextOptions?: BrowserContextOptions,
) => Promise<Page>;

interface JourneyFixtures {
  serverOptions: TestServerOptions;
  webAppDirectories: WebAppDirectories;
  server: TestServer;
  /** A console error fails the test unless it matches one of these. A test may add to them. */
  allowedConsoleErrors: RegExp[];
  createAppOpener: (app: AppName) => OpenApp;
  openCustomerApp: OpenApp;
  openPartnerApp: OpenApp;
  /** Moves the clocks of the server and of every open browser, then runs the server's sweeps. */
  advanceClock: (durationMs: number) => Promise<void>;
}

function recordErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (webError) =>
    errors.push(webError.error().stack ?? webError.error().message),
  );
  context.on('console', (message) => {
    if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
  });
}

export const test = baseTest.extend<JourneyFixtures>({
  serverOptions: [{}, { option: true }],
  webAppDirectories: [
    {
      customerDirectory: getBuildDirectory('customer'),
      partnerDirectory: getBuildDirectory('partner'),
    },
    { option: true },
  ],

  async server({ serverOptions, webAppDirectories }, use) {
    const databaseUrl = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL);
    const server = await startJourneyServer(databaseUrl, webAppDirectories, serverOptions);
    await use(server);
    await server.stop();
    await dropDatabase(databaseUrl);
  },

  allowedConsoleErrors: ({}, use) => use([...NETWORK_LOG_PATTERNS]),

  async createAppOpener({ browser, server, allowedConsoleErrors }, use) {
    const contexts: BrowserContext[] = [];
    const errors: string[] = [];

    await use((app) => async (user, path = '/', contextOptions) => {
      const storageState = user ? createSignedInState(server.url, app, user.token) : undefined;
      const context = await browser.newContext({
        baseURL: server.url,
        storageState,
        ...contextOptions,
      });
      contexts.push(context);
      recordErrors(context, errors);
      await context.clock.setSystemTime(server.clock.now());
      const page = await context.newPage();
      await page.goto(BASE_PATHS[app] + path);
      return page;
    });

    const unexpectedErrors = errors.filter(
      (error) => !allowedConsoleErrors.some((pattern) => pattern.test(error)),
    );
    await Promise.all(contexts.map((context) => context.close()));
    expect(unexpectedErrors, 'console errors').toEqual([]);
  },

  openCustomerApp: ({ createAppOpener }, use) => use(createAppOpener('customer')),
  openPartnerApp: ({ createAppOpener }, use) => use(createAppOpener('partner')),

  advanceClock: ({ browser, server }, use) =>
    use(async (durationMs) => {
      server.clock.advanceBy(durationMs);
      for (const context of browser.contexts()) {
        await context.clock.setSystemTime(server.clock.now());
      }
      await server.runSweeps();
    }),
});
