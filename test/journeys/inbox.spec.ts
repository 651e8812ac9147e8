import { MINUTE_MS } from '@chef-hire/core/common/durations';
import { INBOX_PAGE_SIZE } from '@chef-hire/core/engagements/inbox';
import { createParties, makeMoves, placeBooking, placeOrder } from '../support/engagements';
import { createCourier, createMeal } from '../support/kitchens';
import { createCustomer } from '../support/users';
import { getVisitRow, selectOption } from './steps/booking-steps';
import { DESK_VIEWPORT } from './steps/desk-steps';
import { openTab } from './steps/kitchen-steps';
import {
  dismissAlert,
  getCard,
  openTicket,
  pressMoveButtons,
  submitSheet,
  takeAction,
} from './steps/partner-steps';
import { expectStatus } from './steps/tracking-steps';
import { expect, expectAccessible, test } from './support/journey-test';

test('a new request sounds on any tab, and shows its countdown until it is declined', async ({
  server,
  openPartnerApp,
}) => {
  const parties = await createParties(server);
  const page = await openPartnerApp(parties.chef, '/orders');
  await expect(page.getByRole('heading', { name: 'No new requests' })).toBeVisible();
  await openTab(page, 'Menu');
  await expect(page.getByRole('link', { name: 'Mapo tofu' })).toBeVisible();
  const chimeResponse = page.waitForResponse(/new-request.*\.wav/);

  await placeOrder(parties);
  await page.getByRole('button', { name: 'View' }).click();

  await expect(getCard(page)).toContainText(/14:\d\d to answer/);
  expect((await chimeResponse).ok()).toBe(true);
  await takeAction(page, 'Decline', 'Out of tofu');
  await expect(page.getByRole('heading', { name: 'No new requests' })).toBeVisible();
});

test('a request that was already waiting is counted on its tab, without a toast', async ({
  server,
  openPartnerApp,
}) => {
  const parties = await createParties(server);
  await placeOrder(parties);

  const page = await openPartnerApp(parties.chef, '/calendar');

  await expect(page.getByRole('tab', { name: 'Orders, 1 new' })).toBeVisible();
  // toBeHidden() would wait for a toast to expire.
  expect(await page.getByText('A new request is waiting').count()).toBe(0);
});

test('a chef with the ticket open is alerted when the customer cancels, and Accept is gone', async ({
  server,
  openPartnerApp,
}) => {
  const parties = await createParties(server);
  const order = await placeOrder(parties);
  const page = await openPartnerApp(parties.chef, '/orders');
  await openTicket(page);
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();

  await makeMoves(server, parties.customer, order.id, ['cancel']);

  await dismissAlert(page, `Order ${order.shortCode} was cancelled`);
  await expectStatus(page, 'Cancelled');
  await expect(page.getByRole('button', { name: 'Accept' })).toBeHidden();
});

test('a chef who was offline is alerted to each request that ended meanwhile', async ({
  server,
  openPartnerApp,
  advanceClock,
}) => {
  const parties = await createParties(server);
  const order = await placeOrder(parties);
  const booking = await placeBooking(parties);
  const page = await openPartnerApp(parties.chef, '/orders');
  const acceptButton = getCard(page, order.shortCode).getByRole('button', { name: 'Accept' });
  await expect(acceptButton).toBeEnabled();
  await page.context().setOffline(true);
  await expect(acceptButton).toBeDisabled();

  await makeMoves(server, parties.customer, booking.id, ['cancel']);
  await advanceClock(16 * MINUTE_MS);
  await page.context().setOffline(false);

  await dismissAlert(page, `Order ${order.shortCode} expired`);
  await dismissAlert(page, `Booking ${booking.shortCode} was cancelled`);
});

test('a request beyond the first page is counted, and loads when the chef scrolls to it', async ({
  server,
  openPartnerApp,
}) => {
  const parties = await createParties(server);
  await Promise.all(
    Array.from({ length: INBOX_PAGE_SIZE }, async () =>
      placeOrder({ ...parties, customer: await createCustomer(server) }),
    ),
  );
  const booking = await placeBooking(parties);
  const page = await openPartnerApp(parties.chef, '/orders');
  await expect(page.getByRole('tab', { name: `New · ${INBOX_PAGE_SIZE + 1}` })).toBeVisible();

  await getCard(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getCard(page, booking.shortCode).isVisible()).toBe(true);
  }).toPass();
});

test('a ticket opens offline from the inbox', async ({ server, openPartnerApp }) => {
  const parties = await createParties(server);
  await placeOrder(parties);
  const page = await openPartnerApp(parties.chef, '/orders');
  await expect(getCard(page)).toBeVisible();

  await page.context().setOffline(true);
  await openTicket(page);

  await expect(page.getByRole('main')).toContainText('Contains soy.');
});

test('a wide screen shows the work of every section at once', async ({
  server,
  openPartnerApp,
}) => {
  const parties = await createParties(server);
  const booking = await placeBooking(parties);
  await placeOrder(parties);
  const page = await openPartnerApp(parties.chef, '/orders', DESK_VIEWPORT);

  await pressMoveButtons(getCard(page, booking.shortCode), ['Accept']);

  await expect(page.getByRole('heading', { name: 'Later · 1' })).toBeVisible();
  await expect(getCard(page)).toHaveCount(2);
  // The check of every route sees only the phone's layout.
  await expectAccessible(page);
});

test('a courier is alerted when the chef takes a delivery back', async ({
  server,
  openPartnerApp,
}) => {
  const parties = await createParties(server);
  const courier = await createCourier(server, parties.kitchen.id);
  const order = await placeOrder(parties);
  await makeMoves(server, parties.chef, order.id, ['accept']);
  await parties.chef.put(`/api/orders/${order.id}/courier`, { courierId: courier.courierId });
  const page = await openPartnerApp(courier, '/deliveries');
  await expect(getCard(page)).toBeVisible();

  await parties.chef.put(`/api/orders/${order.id}/courier`, { courierId: null });

  await dismissAlert(page, `Order ${order.shortCode} was reassigned`);
  await expect(getCard(page)).toBeHidden();
});

test('"Running late" in the inbox moves the customer\'s ETA', async ({
  server,
  openPartnerApp,
}) => {
  const parties = await createParties(server);
  const { id } = await placeOrder(parties);
  const { order: punctualOrder } = await makeMoves(server, parties.chef, id, ['accept']);
  const page = await openPartnerApp(parties.chef, '/orders');

  await page.getByRole('button', { name: 'Running late?' }).click();
  await selectOption(page, '20 min late');

  await expect(page.getByRole('button', { name: '20 min late' })).toBeVisible();
  const { order } = await parties.customer.get(`/api/engagements/${id}`);
  expect(Date.parse(order.etaAt) - Date.parse(punctualOrder.etaAt)).toBe(20 * MINUTE_MS);
});

test('the printed ticket holds notes and allergens, and shows markup as text', async ({
  server,
  openPartnerApp,
}) => {
  const parties = await createParties(server, { customer: { allergens: ['peanuts'] } });
  const meal = await createMeal(server, parties.kitchen.id, {
    name: '<b>Pie</b>',
    containsAllergens: ['peanuts'],
  });
  const order = await placeOrder(parties, {
    lines: [{ mealId: meal.id, quantity: 1, note: '<i>Warm</i> & sliced' }],
  });
  const page = await openPartnerApp(parties.chef, `/orders/${order.id}`);

  await page.getByRole('button', { name: 'Print ticket' }).click();

  await expect(page.frameLocator('iframe').locator('body > *')).toContainText([
    'ALLERGY: peanuts',
    'Ordered despite the allergy: <b>Pie</b> (contains peanuts).',
    '1 × <b>Pie</b>',
    '<i>Warm</i> & sliced',
    'Contains peanuts.',
  ]);
});

test('the calendar leads to the cook list of a day', async ({ server, openPartnerApp }) => {
  const parties = await createParties(server);
  for (const windowStartAt of ['2027-02-15T18:00:00.000Z', '2027-02-15T19:00:00.000Z']) {
    await placeOrder(parties, { windowStartAt });
  }
  const page = await openPartnerApp(parties.chef, '/calendar');

  await selectOption(page, 'Monday, February 15, 2 scheduled');
  await page.getByRole('link', { name: 'Cook list for Monday, February 15' }).click();

  await expect(page.getByRole('heading', { name: '4 × Mapo tofu' })).toBeVisible();
});

test("turning the calendar's page lists that month's visits", async ({
  server,
  openPartnerApp,
}) => {
  const parties = await createParties(server);
  await placeBooking(parties, { repeatWeeks: 3 });
  const page = await openPartnerApp(parties.chef, '/calendar');
  const visits = page.getByRole('link', { name: 'Meal prep' });
  await expect(visits).toHaveCount(3);

  await page.getByRole('button', { name: 'Next month' }).click();

  await expect(visits).toHaveText([/week 3 of 3/]);
});

test('a chef opens a visit from the calendar and skips it', async ({ server, openPartnerApp }) => {
  const parties = await createParties(server);
  const booking = await placeBooking(parties, { repeatWeeks: 2 });
  await makeMoves(server, parties.chef, booking.id, ['accept']);
  const page = await openPartnerApp(parties.chef, '/calendar');

  await page.getByRole('link', { name: 'week 2 of 2' }).click();
  await page.getByRole('button', { name: 'Skip Sun, Feb 28' }).click();
  await submitSheet(page, 'Skip this visit');

  await expect(getVisitRow(page, 'Sun, Feb 28')).toContainText('Skipped');
});
