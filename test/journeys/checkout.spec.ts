import { MINUTE_MS } from '@chef-hire/core/common/durations';
import {
  createParties,
  DECLINED_CARD,
  listProviderPayments,
  placeOrder,
  saveOrderDraft,
} from '../support/engagements';
import { createMeal } from '../support/kitchens';
import { FIXED_ROAD_ROUTER, updateMeal } from '../support/orders';
import { listPushes, registerDevice } from '../support/push-devices';
import {
  addMeal,
  expectPriceLine,
  expectTracking,
  fillCard,
  getMealRow,
  getPayButton,
  goToCheckout,
  openCart,
  orderMeal,
  payByCard,
} from './steps/customer-steps';
import { confirmAllergies, getCard, openTicket, pressMoveButtons } from './steps/partner-steps';
import { cancelEngagement, expectStatus } from './steps/tracking-steps';
import { expect, test } from './support/journey-test';

const STATUS_UPDATE_TIMEOUT_MS = 5000;

test.use({ serverOptions: { roads: FIXED_ROAD_ROUTER } });

test("check 8: a payment opens Tracking, where the chef's acceptance arrives with a push", async ({
  server,
  openCustomerApp,
  openPartnerApp,
}) => {
  const { customer, kitchen, chef } = await createParties(server);
  const pushToken = await registerDevice(customer);
  const chefPage = await openPartnerApp(chef, '/orders');
  const page = await openCustomerApp(customer, `/chefs/${kitchen.id}`);

  const orderId = await orderMeal(page, 'Mapo tofu');
  await expectStatus(page, 'Paid');
  await getCard(chefPage).getByRole('button', { name: 'Accept' }).click();

  await expectStatus(page, 'Accepted', { timeout: STATUS_UPDATE_TIMEOUT_MS });
  await expect(page.getByText('New status: Accepted', { exact: true })).toBeVisible();
  await expect
    .poll(() => listPushes(server, pushToken).map(({ data }) => data))
    .toMatchObject([{ parentType: 'order', parentId: orderId, status: 'accepted' }]);
});

test('check 9: a declined card shows an error and leaves the order a draft', async ({
  server,
  openCustomerApp,
}) => {
  const parties = await createParties(server);
  const draft = await saveOrderDraft(parties);
  const page = await openCustomerApp(parties.customer, `/checkout/${draft.id}`);

  await fillCard(page, DECLINED_CARD);
  await getPayButton(page).click();

  await expect(page.getByRole('alert')).toContainText('Your card was declined.');
  await expect(page).toHaveURL(`/checkout/${draft.id}`);
  expect((await parties.customer.get(`/api/engagements/${draft.id}`)).status).toBe('draft');
  expect(await payByCard(page)).toBe(draft.id);
});

test('check 10: cancelling before acceptance refunds the order', async ({
  server,
  openCustomerApp,
}) => {
  const parties = await createParties(server);
  const order = await placeOrder(parties);
  const page = await openCustomerApp(parties.customer, '/orders');

  await page.getByRole('link', { name: 'Test Kitchen' }).click();
  await cancelEngagement(page);
  await page.getByRole('link', { name: 'Receipt' }).click();

  await expectPriceLine(page, 'After refunds', '$0.00');
  await expect(page.getByRole('main')).toContainText('No money was taken.');
  expect(await listProviderPayments(server, order.id)).toMatchObject([{ status: 'released' }]);
});

test('a payment whose reply is lost, tapped twice more, makes one hold and opens Tracking once', async ({
  server,
  openCustomerApp,
  allowedConsoleErrors,
}) => {
  allowedConsoleErrors.push(/net::ERR_FAILED/);
  const parties = await createParties(server);
  const draft = await saveOrderDraft(parties);
  const page = await openCustomerApp(parties.customer, `/checkout/${draft.id}`);
  await fillCard(page);
  // Refetches are lost too, or a live event would open Tracking before the second tap.
  await page.route(new RegExp(`/api/engagements/${draft.id}`), async (route) => {
    await route.fetch();
    await route.abort();
  });

  for (let tapCount = 0; tapCount < 2; tapCount += 1) {
    const failedPayment = page.waitForEvent(
      'requestfailed',
      (request) => request.method() === 'POST',
    );
    await getPayButton(page).click();
    await failedPayment;
    await expect(page.getByRole('alert')).toContainText("you won't be charged twice");
  }
  await page.route('**/payment', (route) => route.continue());
  await getPayButton(page).click();

  await expectTracking(page);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/orders');
  await expect(page.getByRole('article')).toHaveCount(1);
  expect(await listProviderPayments(server, draft.id)).toMatchObject([{ status: 'held' }]);
});

test('a price that changes at checkout is shown for consent', async ({
  server,
  openCustomerApp,
}) => {
  const parties = await createParties(server);
  const draft = await saveOrderDraft(parties);
  const page = await openCustomerApp(parties.customer, `/checkout/${draft.id}`);
  await fillCard(page);
  await updateMeal(server, parties.kitchen.main.id, { price: 1700 });

  await getPayButton(page).click();
  await expect(page.getByRole('dialog')).toContainText('The total is now $50.50 (was $46.30).');
  await page.getByRole('button', { name: 'Review the changes' }).click();
  await page.getByRole('button', { name: 'Pay $50.50' }).click();

  await expectTracking(page);
  expect(await listProviderPayments(server, draft.id)).toMatchObject([{ amount: 5050 }]);
});

test('a meal that sells out at checkout is flagged and must be removed', async ({
  server,
  openCustomerApp,
}) => {
  const parties = await createParties(server);
  const draft = await saveOrderDraft(parties);
  await updateMeal(server, parties.kitchen.side.id, { available: false });
  const page = await openCustomerApp(parties.customer, `/checkout/${draft.id}`);

  await expect(getMealRow(page, 'Garlic water spinach')).toContainText('no longer available');
  await expect(getPayButton(page)).toBeDisabled();
  await page.getByRole('button', { name: 'Remove Garlic water spinach' }).click();

  await expect(page.getByRole('button', { name: 'Pay $37.90' })).toBeEnabled();
});

test('a window that passes at checkout is named, and the next one is offered', async ({
  server,
  openCustomerApp,
  advanceClock,
}) => {
  const parties = await createParties(server);
  const draft = await saveOrderDraft(parties, { windowStartAt: '2027-02-13T01:00:00.000Z' });
  await advanceClock(30 * MINUTE_MS);
  const page = await openCustomerApp(parties.customer, `/checkout/${draft.id}`);

  await expect(page.getByRole('alert')).toContainText(
    'Today, 7:00 PM – 7:30 PM is no longer available.',
  );
  await page.getByRole('button', { name: 'Choose Today, 7:30 PM – 8:00 PM' }).click();

  await expect(page.getByRole('button', { name: 'Pay $46.30' })).toBeEnabled();
});

test('a payment that the provider does not answer blocks another for two minutes', async ({
  server,
  openCustomerApp,
  advanceClock,
}) => {
  const parties = await createParties(server);
  const draft = await saveOrderDraft(parties);
  server.payments.confirm = () => Promise.reject(new Error('Gateway timeout'));
  const page = await openCustomerApp(parties.customer, `/checkout/${draft.id}`);

  await fillCard(page);
  await getPayButton(page).click();
  await expect(page.getByRole('alert')).toContainText("We couldn't confirm your payment.");
  await expect(getPayButton(page)).toBeDisabled();

  await advanceClock(2 * MINUTE_MS);
  await expect(getPayButton(page)).toBeEnabled();
});

test('checkout is disabled with a message while offline', async ({ server, openCustomerApp }) => {
  const parties = await createParties(server);
  const draft = await saveOrderDraft(parties);
  const page = await openCustomerApp(parties.customer, `/checkout/${draft.id}`);
  await expect(getPayButton(page)).toBeEnabled();

  await page.context().setOffline(true);

  await expect(getPayButton(page)).toBeDisabled();
  await expect(page.getByRole('main')).toContainText('Reconnect to continue.');
});

test('allergy: a peanut allergy is followed from the menu to the receipt', async ({
  server,
  openCustomerApp,
  openPartnerApp,
}) => {
  const { customer, kitchen, chef } = await createParties(server, {
    customer: { allergens: ['peanuts'] },
  });
  await createMeal(server, kitchen.id, {
    name: 'Kung pao chicken',
    containsAllergens: ['peanuts'],
  });
  const page = await openCustomerApp(customer, `/chefs/${kitchen.id}`);
  const mealRow = getMealRow(page, 'Kung pao chicken');

  await test.step('the menu and the cart show the match', async () => {
    await expect(mealRow).toContainText('Contains peanuts');
    await addMeal(page, 'Kung pao chicken');
    await openCart(page);
    await expect(mealRow).toContainText('Contains peanuts');
    await mealRow.getByRole('button', { name: 'Add a note' }).click();
    await page.getByRole('textbox', { name: 'Note for the chef' }).fill('Pack it separately');
    await page.getByRole('button', { name: 'Save note' }).click();
    await page.getByRole('textbox', { name: 'Diet and allergies' }).fill('ring twice');
  });

  await test.step('the customer confirms it before paying', async () => {
    await goToCheckout(page);
    await expect(page.getByRole('main')).toContainText('Kung pao chicken contains peanuts.');
    await expect(getPayButton(page)).toBeDisabled();
    await page.getByRole('checkbox', { name: 'I understand and still want to order' }).click();
    await payByCard(page);
  });

  await test.step('the chef confirms it before accepting', async () => {
    const chefPage = await openPartnerApp(chef, '/orders');
    await openTicket(chefPage);
    await expect(chefPage.getByRole('main')).toContainText(
      /Allergy: peanuts.*ring twice.*Pack it separately/,
    );
    await expect(chefPage.getByRole('button', { name: 'Accept' })).toBeDisabled();
    await confirmAllergies(chefPage);
    await pressMoveButtons(chefPage, ['Accept']);
  });

  await test.step('Tracking and the receipt show the confirmation', async () => {
    await expect(page.getByRole('main')).toContainText(
      'The chef confirmed your allergies (peanuts)',
    );
    await page.getByRole('link', { name: 'Receipt' }).click();
    await expect(mealRow).toContainText('Contains peanuts');
    await expect(page.getByRole('main')).toContainText(
      /confirmed by the chef.*peanuts · Fri, Feb 12/,
    );
  });
});
