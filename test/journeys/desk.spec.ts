import { createParties, makeMoves, placeDeliveredOrder, placeOrder } from '../support/engagements';
import { createOperator } from '../support/users';
import { DESK_VIEWPORT, openDeskSection, returnToDesk, takeAction } from './steps/desk-steps';
import { expectStatus } from './steps/tracking-steps';
import { expect, expectAccessible, test } from './support/journey-test';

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
  await expectAccessible(deskPage);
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
