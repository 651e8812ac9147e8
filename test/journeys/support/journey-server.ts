import { createWebAppsFeature } from '@chef-hire/server/platform/http/web-apps';
import { findFreePort } from '../../support/find-free-port';
import { DEFAULT_START_TIME } from '../../support/test-clock';
import { startTestServer, type TestServerOptions } from '../../support/test-server';

export type WebAppDirectories = Parameters<typeof createWebAppsFeature>[0];

const LOOPBACK_HOST = '127.0.0.1';

/** Runs in real time from DEFAULT_START_TIME, as the browser's clock does. */
function createRunningClock() {
  let offsetMs = Date.parse(DEFAULT_START_TIME) - Date.now();
  return {
    now: () => new Date(Date.now() + offsetMs),
    setTime(time: string | Date) {
      offsetMs = new Date(time).getTime() - Date.now();
    },
    advanceBy(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}

/** Starts a test server that also serves both web builds. PUBLIC_URL needs the port before it listens. */
export async function startJourneyServer(
  databaseUrl: string,
  webAppDirectories: WebAppDirectories,
  { variables, extraFeatures = [], ...overrides }: TestServerOptions,
) {
  const port = await findFreePort();
  return startTestServer(databaseUrl, {
    clock: createRunningClock(),
    variables: {
      HOST: LOOPBACK_HOST,
      PORT: String(port),
      PUBLIC_URL: `http://${LOOPBACK_HOST}:${port}`,
      ...variables,
    },
    extraFeatures: [createWebAppsFeature(webAppDirectories), ...extraFeatures],
    ...overrides,
  });
}
