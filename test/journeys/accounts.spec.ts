import { json } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { createParties, placeOrder, sendMove } from '../support/engagements';
import { createCustomer, createUser, HOME_ADDRESS } from '../support/users';
import { addMeal, readBrowserStorage } from './steps/customer-steps';
import { enterCode, requestCode, signIn } from './steps/sign-in-steps';
import { expect, test } from './support/journey-test';

async function confirmAccountDeletion(page: Page) {
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
}

test('check 1: a new user signs in, saves a vegan profile and has no ratings yet', async ({
  server,
  openCustomerApp,
}) => {
  const page = await openCustomerApp(null);
  await signIn(page, server, 'Pat@Example.com ');

  await page.getByRole('textbox', { name: 'Name' }).fill('Pat Lee');
  await page.getByRole('checkbox', { name: 'Vegan' }).click();
  await page.getByRole('button', { name: 'Save and continue' }).click();

  await expect(page.getByRole('tab', { name: 'Discover', selected: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('main').getByText('Vegan')).toBeVisible();
  await expect(page.getByRole('main').getByText('No ratings yet')).toBeVisible();
});

test('a deep link opens after a sign-in with a lost connection and a wrong code', async ({
  server,
  openCustomerApp,
}) => {
  const customer = await createCustomer(server);
  const page = await openCustomerApp(null, '/favourites');
  await page.getByRole('textbox', { name: 'Phone or e-mail' }).fill(customer.contact);

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('main').getByText("Can't reach sign-in, try again")).toBeVisible();
  await page.context().setOffline(false);

  const code = await requestCode(page, server, customer.contact);
  await enterCode(page, code === '000000' ? '000001' : '000000');
  await expect(page.getByRole('main').getByText("That code isn't right.")).toBeVisible();
  await enterCode(page, code);

  await expect(page.getByRole('heading', { name: 'No favourites yet' })).toBeVisible();
});

test('after A signs out, B signs in and goes offline, nothing of A remains', async ({
  server,
  openCustomerApp,
}) => {
  const parties = await createParties(server, {
    customer: { name: 'Ada First', allergies: 'Kiwi' },
  });
  const order = await placeOrder(parties);
  const secondUser = await createUser(server, { name: 'Ben Second' });
  const page = await openCustomerApp(parties.customer, `/chefs/${parties.kitchen.id}`);
  await addMeal(page, 'Mapo tofu');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();

  const privateValues = [
    'Ada First',
    'Kiwi',
    HOME_ADDRESS.line1,
    order.id,
    parties.kitchen.main.id,
    parties.customer.token,
  ];
  async function listStoredValues() {
    const storage = await readBrowserStorage(page);
    return privateValues.filter((value) => storage.includes(value));
  }
  await expect.poll(listStoredValues).toEqual(privateValues);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await signIn(page, server, secondUser.contact);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByRole('heading', { name: 'Ben Second' })).toBeVisible();
  await page.context().setOffline(true);

  await expect(page.getByText('Kiwi')).toHaveCount(0);
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByRole('heading', { name: 'Orders', level: 1 })).toBeVisible();
  await expect(page.getByRole('main').getByText('Mapo tofu')).toHaveCount(0);
  await expect(page.getByText('View cart')).toHaveCount(0);
  await expect.poll(listStoredValues).toEqual([]);
});

test('an address is saved from a postcode once it has a street', async ({
  server,
  openCustomerApp,
}) => {
  const page = await openCustomerApp(await createUser(server), '/addresses/new');
  await page.getByRole('searchbox', { name: 'City or postcode' }).fill('60622');
  await page.getByRole('button', { name: 'Chicago, Illinois 60622' }).click();
  await page.getByRole('button', { name: 'Save address' }).click();
  await expect(page.getByRole('main').getByText('Enter the street and number.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Street and number' }).fill('1500 N Damen Ave');
  await page.getByRole('button', { name: 'Save address' }).click();

  await expect(page.getByRole('link', { name: 'Home' })).toContainText(
    '1500 N Damen Ave, Chicago, IL 60622',
  );
});

test('a customer downloads their data as JSON', async ({ server, openCustomerApp }) => {
  const customer = await createCustomer(server);
  const page = await openCustomerApp(customer, '/profile');
  const pendingDownload = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Download my data' }).click();

  expect(await json(await (await pendingDownload).createReadStream())).toMatchObject({
    profile: { email: customer.contact, addresses: [HOME_ADDRESS] },
  });
});

test('account deletion is refused during an order and succeeds after it', async ({
  server,
  openCustomerApp,
}) => {
  const parties = await createParties(server);
  const order = await placeOrder(parties);
  const page = await openCustomerApp(parties.customer, '/profile');
  await confirmAccountDeletion(page);
  await expect(page.getByText('You have an active order or booking.')).toBeVisible();

  await sendMove(parties.customer, order.id, 'cancel');
  await confirmAccountDeletion(page);

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
  expect((await parties.customer.send('GET', '/api/me')).status).toBe(401);
});
