import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import type { Page } from '@playwright/test';
import { expect, test } from '../journeys/support/journey-test';
import { createCustomer } from '../support/users';
import { getProductionDirectory } from './production-builds';

const FIRST_SCREEN_BUDGET_BYTES = 620_000;

const customerDirectory = getProductionDirectory('customer', 'web');
const partnerDirectory = getProductionDirectory('partner', 'web');
test.use({ webAppDirectories: { customerDirectory, partnerDirectory } });

async function measureGzippedScriptBytes(page: Page) {
  const urls = await page.evaluate(
    () =>
      new Promise<string[]>((resolve) => {
        const observer = new PerformanceObserver((list) =>
          resolve(list.getEntries().map(({ name }) => name)),
        );
        observer.observe({ type: 'resource', buffered: true });
      }),
  );
  const byteCount = urls
    .filter((url) => url.endsWith('.js'))
    .map((url) => readFileSync(path.join(customerDirectory, new URL(url).pathname)))
    .map((script) => gzipSync(script).length)
    .reduce((sum, length) => sum + length);
  console.log(`${new URL(page.url()).pathname} fetched ${byteCount} bytes of gzipped JavaScript`);
  return byteCount;
}

async function waitForServiceWorker(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

test('sign-in fetches at most 620 kB of gzipped JavaScript', async ({ openCustomerApp }) => {
  const page = await openCustomerApp(null);
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();

  expect(await measureGzippedScriptBytes(page)).toBeLessThanOrEqual(FIRST_SCREEN_BUDGET_BYTES);
});

test('Discover fetches at most 620 kB of gzipped JavaScript', async ({
  server,
  openCustomerApp,
}) => {
  const page = await openCustomerApp(await createCustomer(server));
  await expect(page.getByRole('searchbox')).toBeVisible();

  expect(await measureGzippedScriptBytes(page)).toBeLessThanOrEqual(FIRST_SCREEN_BUDGET_BYTES);
});

test('Chromium accepts the manifest of a standalone app', async ({ openCustomerApp }) => {
  const page = await openCustomerApp(null);
  const session = await page.context().newCDPSession(page);

  const { errors, data = '{}' } = await session.send('Page.getAppManifest');

  expect(errors).toEqual([]);
  expect(JSON.parse(data)).toMatchObject({ name: 'Chef Hire', display: 'standalone' });
});

test('an unvisited screen opens with saved data after an offline reload', async ({
  server,
  openCustomerApp,
}) => {
  const page = await openCustomerApp(await createCustomer(server, { name: 'Pat Lee' }));
  await waitForServiceWorker(page);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Pat Lee');
  await expect.poll(readStorage).toContain('/api/config');

  await page.context().setOffline(true);
  await page.reload();
  await page.getByRole('tab', { name: 'Profile' }).click();

  await expect(page.getByRole('main').getByText('Pat Lee')).toBeVisible();
});

test('the service worker leaves the partner tool to the server', async ({ openCustomerApp }) => {
  const page = await openCustomerApp(null);
  await waitForServiceWorker(page);

  await page.goto('/partner');

  await expect(page).toHaveTitle(/Chef Hire Partner$/);
});
