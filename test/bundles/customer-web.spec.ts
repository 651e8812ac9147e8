import type { Page } from '@playwright/test';
import { expect, test } from '../journeys/support/journey-test';
import { createCustomer } from '../support/users';
import { getProductionDirectory } from './production-builds';
import { FIRST_SCREEN_BUDGET_BYTES, measureGzippedScriptBytes } from './script-size';

const customerDirectory = getProductionDirectory('customer', 'web');
const partnerDirectory = getProductionDirectory('partner', 'web');
test.use({ webAppDirectories: { customerDirectory, partnerDirectory } });

async function expectScriptsWithinBudget(page: Page) {
  const byteCount = await measureGzippedScriptBytes(page, customerDirectory);
  console.log(`${new URL(page.url()).pathname} fetched ${byteCount} bytes of gzipped JavaScript`);
  expect(byteCount).toBeLessThanOrEqual(FIRST_SCREEN_BUDGET_BYTES);
}

async function waitForServiceWorker(page: Page) {
  await expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');
}

test('sign-in fetches at most 620 kB of gzipped JavaScript', async ({ openCustomerApp }) => {
  const page = await openCustomerApp(null);
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();

  await expectScriptsWithinBudget(page);
});

test('Discover fetches at most 620 kB of gzipped JavaScript', async ({
  server,
  openCustomerApp,
}) => {
  const page = await openCustomerApp(await createCustomer(server));
  await expect(page.getByRole('searchbox')).toBeVisible();

  await expectScriptsWithinBudget(page);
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
