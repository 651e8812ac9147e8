import type { Page } from '@playwright/test';
import { createParties } from '../support/engagements';
import { createKitchen, createMeal } from '../support/kitchens';
import type { TestServer } from '../support/test-server';
import { createCustomer } from '../support/users';
import { getMealRow } from './steps/customer-steps';
import { expect, test } from './support/journey-test';

/** Enough for Discover's search field to scroll out of view. */
function createKitchens(server: TestServer) {
  return Promise.all(Array.from({ length: 5 }, () => createKitchen(server)));
}

async function scrollPastSearchField(page: Page) {
  await page.getByRole('link', { name: 'Test Kitchen' }).first().hover();
  await page.mouse.wheel(0, 600);
  await expect(page.getByRole('searchbox')).not.toBeInViewport();
}

test('a tab keeps its scroll position', async ({ server, openCustomerApp }) => {
  await createKitchens(server);
  const page = await openCustomerApp(await createCustomer(server));
  await scrollPastSearchField(page);

  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('tab', { name: 'Discover' }).click();

  await expect(page.getByRole('searchbox')).toBeVisible();
  await expect(page.getByRole('searchbox')).not.toBeInViewport();
});

test('pressing the selected tab scrolls to the top', async ({ server, openCustomerApp }) => {
  await createKitchens(server);
  const page = await openCustomerApp(await createCustomer(server));
  await scrollPastSearchField(page);

  await page.getByRole('tab', { name: 'Discover' }).click();

  await expect(page.getByRole('searchbox')).toBeInViewport();
});

test('the Tab key skips the controls of unselected tabs', async ({ server, openCustomerApp }) => {
  const { customer, kitchen } = await createParties(server);
  const page = await openCustomerApp(customer);
  const chefCard = page.getByRole('link', { name: kitchen.displayName });
  await expect(chefCard).toBeVisible();
  await expect(page.getByText('Sign out')).toBeAttached();

  await page.getByRole('tab', { name: 'Discover' }).press('Shift+Tab');

  await expect(chefCard).toBeFocused();
});

test('a category chip scrolls to its meals, also when the profile opened on the booking tab', async ({
  server,
  openCustomerApp,
}) => {
  const { customer, kitchen } = await createParties(server);
  await Promise.all(Array.from({ length: 20 }, () => createMeal(server, kitchen.id)));
  const page = await openCustomerApp(customer, `/chefs/${kitchen.id}?tab=book`);

  await page.getByRole('tab', { name: 'Menu' }).click();
  await page.getByRole('radio', { name: 'Vegetables' }).click();

  await expect(getMealRow(page, 'Garlic water spinach')).toBeInViewport();
});
