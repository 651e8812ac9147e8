import type { Page } from '@playwright/test';
import { createKitchen, createMeal } from '../support/kitchens';
import { createCustomer, createUser } from '../support/users';
import { addMeal, getMealRow } from './steps/customer-steps';
import { signIn } from './steps/sign-in-steps';
import { expect, test } from './support/journey-test';

const AUSTIN = { baseLat: 30.27, baseLng: -97.74, serviceRegions: ['US-TX'] };

async function filterByDate(page: Page, date: string) {
  await page.getByRole('tab', { name: 'Book a chef' }).click();
  await page.getByRole('button', { name: 'Date', exact: true }).click();
  await page.getByRole('radio', { name: date }).click();
}

test("check 2: with location denied, a region prompt leads to that region's chefs", async ({
  server,
  openCustomerApp,
}) => {
  await createKitchen(server, { displayName: 'Chicago Table' });
  await createKitchen(server, { displayName: 'Austin Smokehouse', ...AUSTIN });
  const page = await openCustomerApp(await createUser(server), '/', { permissions: [] });

  await expect(page.getByRole('heading', { name: 'Choose your region' })).toBeVisible();
  await page.getByRole('button', { name: 'Texas' }).click();

  await expect(page.getByRole('link', { name: 'Austin Smokehouse' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Chicago Table' })).toBeHidden();
});

test('check 3: a specialty searched in another region finds only chefs who serve it', async ({
  server,
  openCustomerApp,
}) => {
  await createKitchen(server, { displayName: 'Chicago Grill', specialties: ['Barbecue'] });
  await createKitchen(server, {
    displayName: 'Austin Smokehouse',
    specialties: ['Barbecue'],
    ...AUSTIN,
  });
  await createKitchen(server, { displayName: 'Austin Noodles', ...AUSTIN });
  const page = await openCustomerApp(await createCustomer(server), '/');
  const chefNames = page.getByRole('link').getByRole('heading');
  await expect(chefNames).toHaveText(['Chicago Grill']);

  await page.getByRole('button', { name: 'Change area' }).click();
  await page.getByRole('button', { name: 'Texas' }).click();
  await page.getByRole('searchbox', { name: 'Chef, dish or specialty' }).fill('barbecue');

  await expect(chefNames).toHaveText(['Austin Smokehouse']);
});

test('a region can be chosen when the saved addresses fail to load', async ({
  server,
  openCustomerApp,
}) => {
  await createKitchen(server, { displayName: 'Austin Smokehouse', ...AUSTIN });
  const page = await openCustomerApp(await createUser(server), '/no-such-page', {
    permissions: [],
  });
  // The first request is refused, and the retry is never answered.
  await page.route('**/api/me/addresses', () => undefined);
  await page.route('**/api/me/addresses', (route) => route.fulfill({ status: 429 }), { times: 1 });
  await page.goto('/');

  await page.getByRole('button', { name: 'Texas' }).click();

  await expect(page.getByRole('link', { name: 'Austin Smokehouse' })).toBeVisible();
});

test('the regions can be retried when they fail to load', async ({ server, openCustomerApp }) => {
  await createKitchen(server, AUSTIN);
  const page = await openCustomerApp(await createUser(server), '/no-such-page', {
    permissions: [],
  });
  await page.route('**/api/regions', (route) => route.fulfill({ status: 429 }));
  await page.goto('/');
  const retryButton = page.getByRole('button', { name: 'Retry' });
  await expect(retryButton).toBeVisible();
  await page.unroute('**/api/regions');

  await retryButton.click();

  await expect(page.getByRole('button', { name: 'Texas' })).toBeVisible();
});

test('the date filter hides a chef who is not free on that date', async ({
  server,
  openCustomerApp,
}) => {
  await createKitchen(server, { displayName: 'Chicago Table' });
  await createKitchen(server, { displayName: 'Chicago Grill', daysOff: ['2027-02-24'] });
  const page = await openCustomerApp(await createCustomer(server), '/');

  await filterByDate(page, 'Wednesday, February 24');

  await expect(page.getByRole('link').getByRole('heading')).toHaveText(['Chicago Table']);
});

test("a booking request opens on the date filter's date", async ({ server, openCustomerApp }) => {
  const { displayName } = await createKitchen(server);
  const page = await openCustomerApp(await createCustomer(server), '/');
  await filterByDate(page, 'Wednesday, February 24');

  await page.getByRole('link', { name: displayName }).click();
  await page.getByRole('link', { name: 'Request a booking' }).click();

  await expect(page.getByRole('radio', { name: 'Wednesday, February 24' })).toBeChecked();
});

test('"Book a chef" keeps only the bookable chefs while its results load', async ({
  server,
  openCustomerApp,
}) => {
  await createKitchen(server, { displayName: 'Chicago Table' });
  await createKitchen(server, { displayName: 'Chicago Takeaway', offersBooking: false });
  const page = await openCustomerApp(await createCustomer(server), '/');
  const chefNames = page.getByRole('link').getByRole('heading');
  await expect(chefNames).toHaveCount(2);
  // The next search is never answered.
  await page.route('**/api/chefs?*', () => undefined);

  await page.getByRole('tab', { name: 'Book a chef' }).click();

  await expect(chefNames).toHaveText(['Chicago Table']);
});

test('a shared link opens without sign-in, and adding a meal leads through sign-in and back', async ({
  server,
  openCustomerApp,
}) => {
  const kitchen = await createKitchen(server);
  const customer = await createCustomer(server);
  const page = await openCustomerApp(null, `/chefs/${kitchen.id}`);

  await addMeal(page, 'Mapo tofu');
  await signIn(page, server, customer.contact);

  await expect(page).toHaveURL(new RegExp(`/chefs/${kitchen.id}$`));
  await expect(page.getByRole('link', { name: 'View cart · 1' })).toBeVisible();
});

test('a truncated link says that it may be mistyped', async ({ openCustomerApp }) => {
  const page = await openCustomerApp(null, '/chefs/abc');

  await expect(page.getByRole('main')).toContainText('The link may be old or mistyped.');
});

test('"Hide what I can\'t eat" removes conflicts and allergen matches, and keeps unmarked meals', async ({
  server,
  openCustomerApp,
}) => {
  const { id } = await createKitchen(server);
  await createMeal(server, id, {
    name: 'Satay',
    dietaryTags: ['vegan'],
    containsAllergens: ['peanuts'],
  });
  await createMeal(server, id, { name: 'Plain rice' });
  const customer = await createCustomer(server, { dietaryTags: ['vegan'], allergens: ['peanuts'] });
  const page = await openCustomerApp(customer, `/chefs/${id}`);
  await expect(getMealRow(page, 'Satay')).toContainText('Contains peanuts');
  await expect(getMealRow(page, 'Mapo tofu')).toContainText('Not vegan');

  await page.getByRole('switch', { name: "Hide what I can't eat" }).click();

  await expect(getMealRow(page, 'Satay')).toBeHidden();
  await expect(getMealRow(page, 'Mapo tofu')).toBeHidden();
  await expect(getMealRow(page, 'Plain rice')).toContainText('Not marked vegan');
});

test('a chef marked with the heart is listed under Favourites', async ({
  server,
  openCustomerApp,
}) => {
  const { displayName } = await createKitchen(server);
  const page = await openCustomerApp(await createCustomer(server), '/');

  await page.getByRole('link', { name: displayName }).click();
  await page.getByRole('button', { name: 'Add to favourites' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('link', { name: 'Favourites' }).click();

  await expect(page.getByRole('heading')).toHaveText(['Favourites', displayName]);
});
