import { readFile } from 'node:fs/promises';
import { formatMoney } from '@chef-hire/core/money/format-money';
import { OPERATOR_EMAIL } from '@chef-hire/dev/local-settings';
import { signInWithCode } from '../api/accounts/sign-in-steps';
import type { TestServer } from '../support/test-server';
import { HOME_ADDRESS } from '../support/users';
import {
  addMeal as addMealToCart,
  expectPriceLine,
  goToCheckout,
  openCart,
  payByCard,
} from './steps/customer-steps';
import { DESK_VIEWPORT, openDeskSection, returnToDesk } from './steps/desk-steps';
import {
  addMeal as addMealToMenu,
  applyAsChef,
  inviteCourier,
  openTab,
  setOpeningHours,
  submitForm,
  uploadPhoto,
} from './steps/kitchen-steps';
import {
  assignCourier,
  openTicket,
  pressMoveButtons,
  submitSheet,
  takeAction,
} from './steps/partner-steps';
import { signIn } from './steps/sign-in-steps';
import { expectStatus } from './steps/tracking-steps';
import { expect, test } from './support/journey-test';

const KITCHEN_NAME = 'Sichuan Home Table';
const COURIER = { name: 'Cory Wheeler', contact: 'cory@example.com' };
const OUTCOME = 'We refunded the spinach. Sorry!';

/** 190 on the order, less the 40 that is refunded with the 800 line. */
const KEPT_SERVICE_FEE = 150;

/** Uses the public API alone, unlike the factories in test/support, which insert rows. */
async function signUpCustomer(server: TestServer) {
  const customer = await signInWithCode(server);
  await customer.patch('/api/me', { name: 'Pat Lee' });
  await customer.post('/api/me/addresses', { ...HOME_ADDRESS, label: 'Home' });
  return customer;
}

test.use({
  serverOptions: {
    roads: { findRoute: async () => ({ distanceMeters: 4250, durationSeconds: 600 }) },
  },
});

test('marketplace: from an empty database to a settled complaint, with earnings that match the ledger', async ({
  server,
  openCustomerApp,
  openPartnerApp,
}) => {
  test.slow();
  const customer = await signUpCustomer(server);
  const deskPage = await openPartnerApp(null, '/', DESK_VIEWPORT);
  await signIn(deskPage, server, OPERATOR_EMAIL);
  const chefPage = await openPartnerApp(null);
  await signIn(chefPage, server, 'mei@example.com');

  await test.step('a cook applies, is rejected with a reason, and tries again', async () => {
    await applyAsChef(chefPage, KITCHEN_NAME);
    await openDeskSection(deskPage, 'Chefs');
    await deskPage.getByRole('link', { name: KITCHEN_NAME }).click();
    await takeAction(deskPage, 'Reject', 'The selfie is blurred.');

    await expect(chefPage.getByRole('main')).toContainText('The selfie is blurred.');
    await chefPage.getByRole('link', { name: 'Permit and ID' }).click();
    await uploadPhoto(chefPage, 'Selfie');
    await submitForm(chefPage, 'Save');
    await submitForm(chefPage, 'Send application again');
  });

  await test.step('the operator compares the photos, admits and verifies', async () => {
    await deskPage.reload();
    for (const name of ['Photo ID', 'Selfie', 'Portrait']) {
      await expect(deskPage.getByRole('img', { name })).toBeVisible();
    }
    await takeAction(deskPage, 'Admit and verify', 'The photos match.');
    await returnToDesk(deskPage);
  });

  await test.step('the chef sets up the menu, the hours and a courier', async () => {
    await addMealToMenu(chefPage, { name: 'Mapo tofu', price: '15', newCategory: 'Mains' });
    await addMealToMenu(chefPage, { name: 'Water spinach', price: '8' });
    await setOpeningHours(chefPage, 'all day');
    await inviteCourier(chefPage, COURIER);
  });

  const customerPage = await openCustomerApp(customer);

  await test.step('a customer finds the kitchen and orders', async () => {
    await customerPage.getByRole('link', { name: KITCHEN_NAME }).click();
    await addMealToCart(customerPage, 'Mapo tofu', 2);
    await addMealToCart(customerPage, 'Water spinach');
    await openCart(customerPage);
    await goToCheckout(customerPage);
    await payByCard(customerPage);
  });

  await test.step('the chef cooks, and the courier delivers', async () => {
    await openTab(chefPage, 'Orders');
    await openTicket(chefPage);
    await pressMoveButtons(chefPage, ['Accept', 'Start cooking']);
    await assignCourier(chefPage, COURIER.name);

    const courierPage = await openPartnerApp(null);
    await signIn(courierPage, server, COURIER.contact);
    await pressMoveButtons(courierPage, ['Picked up', 'Delivered']);
    await expectStatus(customerPage, 'Delivered');
  });

  await test.step('the chef rates the customer', async () => {
    await chefPage.getByRole('link', { name: 'Rate the customer' }).click();
    await chefPage.getByRole('radio', { name: '5 stars' }).click();
    await submitForm(chefPage, 'Save rating');

    expect(await customer.get('/api/me')).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });

  await test.step('the customer reports a missing dish, with a photo', async () => {
    await customerPage.getByRole('link', { name: 'Report a problem' }).click();
    await customerPage.getByRole('radio', { name: 'Missing or wrong items' }).click();
    await customerPage.getByRole('textbox', { name: 'What happened?' }).fill('No spinach.');
    await uploadPhoto(customerPage, 'Photos (optional)');
    await customerPage.getByRole('button', { name: 'Send report' }).click();
  });

  await test.step('the operator refunds the line and answers', async () => {
    await openDeskSection(deskPage, 'Queue');
    await deskPage.getByRole('link', { name: 'No spinach.' }).click();
    await expect(deskPage.getByRole('img', { name: 'Photo 1' })).toBeVisible();
    await deskPage.getByRole('button', { name: 'Refund' }).click();
    await deskPage.getByRole('radio', { name: 'Water spinach' }).click();
    await deskPage.getByRole('textbox', { name: 'Reason' }).fill('Missing dish');
    await submitSheet(deskPage, 'Refund $8.40');
    await takeAction(deskPage, 'Resolve', OUTCOME);

    await expect(customerPage.getByRole('main').getByText(OUTCOME)).toBeVisible();
    await expect(customerPage.getByRole('main').getByText('Refunded $8.40')).toBeVisible();
  });

  await test.step("the chef's earnings are what the provider kept, less the service fee", async () => {
    const payments = Object.values(server.payments.ledger.payments);
    expect(payments).toMatchObject([{ status: 'captured', amount: 4630, refundedAmount: 840 }]);
    const keptAmount = payments.reduce(
      (sum, { amount, refundedAmount }) => sum + amount - refundedAmount,
      0,
    );

    await chefPage.goto('/partner/earnings');
    await expectPriceLine(
      chefPage,
      'Earned in total',
      formatMoney(keptAmount - KEPT_SERVICE_FEE, 'USD'),
    );
  });

  await test.step('the operator records the payout', async () => {
    await returnToDesk(deskPage);
    await openDeskSection(deskPage, 'Payouts');
    await deskPage.getByRole('button', { name: 'Record a payout' }).click();
    await deskPage.getByRole('textbox', { name: 'Reference' }).fill('Transfer 17');
    await submitSheet(deskPage, 'Record payout');

    await expectPriceLine(chefPage, 'Paid to you', '$36.40');
  });

  await test.step('the chef exports the earnings', async () => {
    const pendingDownload = chefPage.waitForEvent('download');
    await chefPage.getByRole('button', { name: 'Export CSV' }).click();
    const download = await pendingDownload;

    expect(await readFile(await download.path(), 'utf8')).toContain('Transfer 17');
  });
});
