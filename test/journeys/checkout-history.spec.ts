import { createParties, saveOrderDraft } from '../support/engagements';
import { selectOption } from './steps/booking-steps';
import { getPayButton, goToCheckout, orderMeal, payByCard } from './steps/customer-steps';
import { expect, test } from './support/journey-test';

test("after a reload on Tracking, the browser's Back leads to Orders", async ({
  server,
  openCustomerApp,
}) => {
  const { customer, kitchen } = await createParties(server);
  const page = await openCustomerApp(customer, `/chefs/${kitchen.id}`);
  await orderMeal(page, 'Mapo tofu');
  await page.reload();
  await expect(page.getByText('Waiting for the chef')).toBeVisible();

  await page.goBack();

  await expect(page).toHaveURL('/orders');
});

test("after paying on a reloaded Checkout, the browser's Back skips the booking form", async ({
  server,
  openCustomerApp,
}) => {
  const { customer, kitchen } = await createParties(server);
  const page = await openCustomerApp(customer, `/book/${kitchen.id}`);
  await selectOption(page, '7:00 PM');
  await goToCheckout(page);
  await page.reload();
  await payByCard(page);

  await page.goBack();

  await expect(page).toHaveURL('/orders');
});

test("Back from a Checkout whose cart is on another device leads to the chef's menu", async ({
  server,
  openCustomerApp,
}) => {
  const parties = await createParties(server);
  const draft = await saveOrderDraft(parties);
  const page = await openCustomerApp(parties.customer, `/checkout/${draft.id}`);
  await expect(getPayButton(page)).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page).toHaveURL(`/chefs/${parties.kitchen.id}`);
});
