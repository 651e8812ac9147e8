import type { Page } from '@playwright/test';
import { createCustomer } from '../support/users';
import { BACKGROUND_COLORS } from './support/expect-accessible';
import { expect, test } from './support/journey-test';

async function typeUnsavedName(page: Page) {
  await page.getByRole('link', { name: /^Edit/ }).first().click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Unsaved Name');
}

test('Back asks before typed text is lost', async ({ server, openCustomerApp }) => {
  const page = await openCustomerApp(await createCustomer(server), '/profile');
  await typeUnsavedName(page);

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Unsaved Name');
});

test("the browser's Back leaves a changed form only after Discard", async ({
  server,
  openCustomerApp,
}) => {
  const page = await openCustomerApp(await createCustomer(server), '/profile');
  await typeUnsavedName(page);

  // page.goBack() would wait for the navigation, which the app cancels.
  const session = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await session.send('Page.getNavigationHistory');
  await session.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('tab', { name: 'Profile', selected: true })).toBeVisible();
});

test('Back leads into the app from an unknown address', async ({ server, openCustomerApp }) => {
  const page = await openCustomerApp(await createCustomer(server), '/no-such-page');
  await expect(page).toHaveTitle('Page not found · Chef Hire');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
});

test('a revoked session returns to sign-in', async ({ server, openCustomerApp }) => {
  const customer = await createCustomer(server);
  const page = await openCustomerApp(customer);
  await expect(page.getByRole('searchbox')).toBeVisible();

  await customer.delete('/api/auth/sessions/current');

  await expect(page).toHaveURL('/sign-in');
});

test('a crashed screen offers a way back', async ({
  server,
  openCustomerApp,
  allowedConsoleErrors,
}) => {
  allowedConsoleErrors.push(/TypeError/);
  const page = await openCustomerApp(await createCustomer(server));
  await page.route('**/api/me/favourites*', (route) =>
    route.fulfill({ json: { items: [null], nextCursor: null } }),
  );
  await page.goto('/favourites');
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Back to the start' }).click();

  await expect(page.getByRole('searchbox')).toBeVisible();
});

/** Keeps reading each media query that the app has read once, as constant rendering would. */
function pollMediaQueries() {
  const { get } = Object.getOwnPropertyDescriptor(MediaQueryList.prototype, 'matches');
  const readQueries = new Set();
  Object.defineProperty(MediaQueryList.prototype, 'matches', {
    get() {
      readQueries.add(this);
      return get.call(this);
    },
  });
  const { port1, port2 } = new MessageChannel();
  port1.onmessage = () => {
    for (const query of readQueries) get.call(query);
    port2.postMessage(null);
  };
  port2.postMessage(null);
}

test('the theme follows a system change that happens during a render', async ({
  openCustomerApp,
}) => {
  const page = await openCustomerApp(null, '/sign-in');
  await page.addInitScript(pollMediaQueries);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(page.getByRole('main')).toHaveCSS('background-color', BACKGROUND_COLORS.dark);
});
