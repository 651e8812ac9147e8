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
import {
  DESK_VIEWPORT,
  openDeskSection,
  returnToDesk,
  submitSheet,
  takeAction,
} from './steps/desk-steps';
import {
  addMeal as addMealToMenu,
  applyAsChef,
  inviteCourier,
  openTab,
  setOpeningHours,
  uploadPhoto,
} from './steps/kitchen-steps';
import { assignCourier, openTicket, pressMoveButtons } from './steps/partner-steps';
import { expectStatus } from './steps/tracking-steps';
import { expect, test } from './support/journey-test';

const KITCHEN_NAME = 'Sichuan Home Table';
const COURIER = { name: 'Cory Wheeler', contact: 'cory@example.com' };
const OUTCOME = 'We refunded the spinach. Sorry!';

/** 190 on the order, less the 40 that is refunded with the 800 line. */
const KEPT_SERVICE_FEE = 150;

/** Uses the public API alone, unlike the factories in test/support, which insert rows. */
async function signUp(server: TestServer, { name, contact }: { name: string; contact: string }) {
  const user = await signInWithCode(server, contact);
  await user.patch('/api/me', { name });
  return user;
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
  const operator = await signUp(server, { name: 'Olive Ortiz', contact: OPERATOR_EMAIL });
  const chef = await signUp(server, { name: 'Mei Chen', contact: 'mei@example.com' });
  const courier = await signUp(server, COURIER);
  const customer = await signUp(server, { name: 'Pat Lee', contact: 'pat@example.com' });
  await customer.post('/api/me/addresses', { ...HOME_ADDRESS, label: 'Home' });
  const deskPage = await openPartnerApp(operator, '/', DESK_VIEWPORT);
  const chefPage = await openPartnerApp(chef);

  await test.step('a cook applies, and the operator admits and verifies them', async () => {
    await applyAsChef(chefPage, KITCHEN_NAME);
    await openDeskSection(deskPage, 'Chefs');
    await deskPage.getByRole('link', { name: KITCHEN_NAME }).click();
    for (const name of ['Photo ID', 'Selfie', 'Portrait'])
      await expect(deskPage.getByRole('img', { name })).toBeVisible();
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
    await pressMoveButtons(await openPartnerApp(courier), ['Picked up', 'Delivered']);
    await expectStatus(customerPage, 'Delivered');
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
});
