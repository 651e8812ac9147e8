// Importing this module resets the app after each test, and fails a test that logs an error or a warning.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { AppName } from '@chef-hire/core/notifications/schemas';
import { endSession, queryClient, startSession } from '@chef-hire/kit/data';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { cleanup, screen, waitFor } from '@testing-library/react-native';
import { renderRoutes } from './render-routes';
import type { Seed } from './seeded-server';

/** Both platforms' tests share these records at the same time, so no test may change them. */
export const seed: Seed = JSON.parse(process.env.SEED_JSON ?? '');

export type TestUser = { token: string } | null;

function getRouteDirectory(app: AppName) {
  return path.resolve(__dirname, '../../..', app, 'src/app');
}

/** Such as `./(signed-in)/cart.tsx`. */
export function listRouteFiles(app: AppName) {
  return readdirSync(getRouteDirectory(app), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => `./${file.replaceAll(path.sep, '/')}`);
}

export function startApp(app: AppName, user: TestUser, url?: string) {
  if (user) startSession(user.token);
  const loadRoute = (file: string) => jest.requireActual(path.join(getRouteDirectory(app), file));
  return renderRoutes(listRouteFiles(app), loadRoute, url);
}

function listRequestErrors() {
  const queries = queryClient.getQueryCache().findAll({ queryKey: ['get'] });
  return queries.flatMap(({ state }) => state.error ?? []);
}

/** Waits until `text` is on the screen or in a field, and every request has succeeded. */
export async function waitForText(text: string) {
  await waitFor(() => {
    expect(listRequestErrors()).toEqual([]);
    expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0);
    if (!screen.queryByDisplayValue(text)) screen.getAllByText(text, { exact: false });
  });
}

const logError = jest.spyOn(console, 'error');
const logWarning = jest.spyOn(console, 'warn');

beforeEach(() => {
  // Responses and socket events arrive at any time, so React must not expect act() around each update.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

afterEach(async () => {
  cleanup();
  await endSession();
  expect(logError).not.toHaveBeenCalled();
  expect(logWarning).not.toHaveBeenCalled();
});
