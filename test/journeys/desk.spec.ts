import { createParties, makeMoves, placeDeliveredOrder, placeOrder } from '../support/engagements';
import { createKitchen } from '../support/kitchens';
import { createOperator } from '../support/users';
import { DESK_VIEWPORT, openDeskSection, returnToDesk } from './steps/desk-steps';
import { takeAction } from './steps/partner-steps';
import { expectStatus } from './steps/tracking-steps';
import { expect, test } from './support/journey-test';

test('an allergic reaction says to call for help, then reaches the open desk, where the meal is taken off sale', async ({
  server,
  openCustomerApp,
  openPartnerApp,
}) => {
  const parties = await createParties(server);
  const order = await placeDeliveredOrder(server, parties);
  const deskPage = await openPartnerApp(await createOperator(server), '/desk', DESK_VIEWPORT);
  await expect(deskPage.getByRole('heading', { name: 'Nothing needs you' })).toBeVisible();
  const page = await openCustomerApp(parties.customer, `/orders/${order.id}/problem`);

  await page.getByRole('radio', { name: 'Allergic reaction' }).click();
  await expect(page.getByRole('main').getByRole('alert')).toContainText(
    'Call emergency services first',
  );
  await page.getByRole('textbox', { name: 'What happened?' }).fill('Hives after the tofu.');
  await page.getByRole('button', { name: 'Send report' }).click();

  await deskPage.getByRole('link', { name: 'Allergic reaction' }).click();
  await takeAction(deskPage, 'Take off sale', 'It may hold undeclared peanuts.');
  await expect(deskPage.getByRole('main').getByText('Took off sale · Mapo tofu')).toBeVisible();
});

test('a review that the chef reports is hidden by an operator', async ({
  server,
  openPartnerApp,
}) => {
  const parties = await createParties(server);
  const order = await placeDeliveredOrder(server, parties);
  await parties.customer.post(`/api/engagements/${order.id}/review`, {
    stars: 1,
    text: 'Visit my shop.',
  });
  const chefPage = await openPartnerApp(parties.chef, '/reviews');
  const deskPage = await openPartnerApp(await createOperator(server), '/desk', DESK_VIEWPORT);
  const review = chefPage.getByRole('article', { name: 'Review by' });

  await review.getByRole('link', { name: 'Report' }).click();
  await chefPage.getByRole('textbox', { name: 'What is wrong with it?' }).fill('It is spam.');
  await chefPage.getByRole('button', { name: 'Send report' }).click();
  await expect(review).toBeVisible();

  await deskPage.getByRole('link', { name: 'Reported review' }).click();
  await takeAction(deskPage, 'Hide review', 'It advertises a shop.');
  await expect(review).toBeHidden();
});

test('an operator on a phone finds an order by its code, finishes it and sees that in the log', async ({
  server,
  openPartnerApp,
}) => {
  const parties = await createParties(server);
  const order = await placeOrder(parties);
  await makeMoves(server, parties.chef, order.id, ['accept', 'prepare', 'pick_up']);
  const operator = await createOperator(server);
  const page = await openPartnerApp(operator, '/desk?section=orders');

  await page.getByRole('searchbox').fill(order.shortCode.toLowerCase());
  await page.keyboard.press('Enter');
  await page.getByRole('link', { name: order.shortCode }).click();
  await takeAction(page, 'Delivered', 'The customer confirmed by phone.');
  await expectStatus(page, 'Delivered');

  await returnToDesk(page);
  await openDeskSection(page, 'Log');
  await expect(page.getByRole('link', { name: 'The customer confirmed by phone.' })).toContainText(
    operator.contact,
  );
});

test('a suspended chef is taken from the inbox to the reason, until they are reinstated', async ({
  server,
  openPartnerApp,
}) => {
  const kitchen = await createKitchen(server);
  const chefPage = await openPartnerApp(kitchen.chef, '/orders');
  const deskPage = await openPartnerApp(
    await createOperator(server),
    `/desk/chefs/${kitchen.id}`,
    DESK_VIEWPORT,
  );
  const reason = chefPage.getByText('Your permit has expired.');
  await expect(chefPage.getByRole('heading', { name: 'No new requests' })).toBeVisible();

  await takeAction(deskPage, 'Suspend', 'Your permit has expired.');
  await expect(reason).toBeVisible();

  await takeAction(deskPage, 'Reinstate', 'The permit was renewed.');
  await expect(reason).toBeHidden();
  await expect(chefPage.getByRole('tab', { name: 'Orders' })).toBeVisible();
});

test('Find with nothing typed puts the cursor in the field', async ({ server, openPartnerApp }) => {
  const page = await openPartnerApp(await createOperator(server), '/desk?section=orders');

  await page.getByRole('button', { name: 'Find' }).click();

  await expect(page.getByRole('searchbox')).toBeFocused();
});
