import { MINUTE_MS, SECOND_MS } from '@chef-hire/core/common/durations';
import { LIVE_PATH } from '@chef-hire/core/common/live-events';
import type { WebSocketRoute } from '@playwright/test';
import { createParties, makeMoves, placeBooking, placeOrder } from '../support/engagements';
import { createCourier } from '../support/kitchens';
import { getVisitRow } from './steps/booking-steps';
import { pressMoveButtons } from './steps/partner-steps';
import { cancelEngagement, expectStatus, getReachedSteps } from './steps/tracking-steps';
import { expect, expectAccessible, test } from './support/journey-test';

/** Both are over 1 km from the kitchen. */
const EAST_OF_HOME = { latitude: 41.9105, longitude: -87.665 };
const WEST_OF_HOME = { latitude: 41.9105, longitude: -87.685 };

const ATTRIBUTED_MAP_STYLE = {
  version: 8,
  sources: {
    land: {
      type: 'geojson',
      data: { type: 'FeatureCollection', features: [] },
      attribution: '<a href="https://maps.example">Test maps</a>',
    },
  },
  layers: [{ id: 'land', type: 'fill', source: 'land' }],
};

test('the customer follows an assigned courier on the map until the delivery', async ({
  server,
  openCustomerApp,
  openPartnerApp,
}) => {
  const parties = await createParties(server);
  const courier = await createCourier(server, parties.kitchen.id);
  const order = await placeOrder(parties);
  await makeMoves(server, parties.chef, order.id, ['accept', 'prepare']);
  const page = await openCustomerApp(parties.customer, `/orders/${order.id}`);
  const courierPage = await openPartnerApp(courier, '/deliveries', {
    geolocation: EAST_OF_HOME,
    permissions: ['geolocation'],
  });
  const courierPin = page.getByRole('img', { name: 'Courier' });
  const homePin = page.getByRole('img', { name: 'Your address' });
  const getEastwardOffset = async () =>
    Number((await courierPin.boundingBox())?.x) - Number((await homePin.boundingBox())?.x);

  await parties.chef.put(`/api/orders/${order.id}/courier`, { courierId: courier.courierId });
  await expect(courierPage.getByRole('group', { name: 'Pickup' })).toContainText(
    '500 W Armitage Ave',
  );
  await expect(courierPage.getByRole('group', { name: 'Drop-off' })).toContainText('Side door');

  await pressMoveButtons(courierPage, ['Picked up']);
  await expect(courierPin).toBeVisible();
  await expect.poll(getEastwardOffset).toBeGreaterThan(0);
  await courierPage.context().setGeolocation(WEST_OF_HOME);
  // The map replaces the header, so the check of this route without a map does not cover it.
  await expectAccessible(page);
  await expect.poll(getEastwardOffset).toBeLessThan(0);

  await courierPage.getByRole('button', { name: "I'm at the door" }).click();
  await expect(page.getByRole('link', { name: '1 new message' })).toBeVisible();

  await pressMoveButtons(courierPage, ['Delivered']);
  await expectStatus(page, 'Delivered');
  await expect(courierPin).toBeHidden();
});

test('a map that cannot load is hidden and the timeline stays', async ({
  server,
  openCustomerApp,
}) => {
  server.context.settings.mapStyleUrl = `${server.url}/api/missing-style.json`;
  const parties = await createParties(server);
  const order = await placeOrder(parties);
  await makeMoves(server, parties.chef, order.id, ['accept', 'prepare', 'pick_up']);

  const page = await openCustomerApp(parties.customer, `/orders/${order.id}`);

  // The title takes the map's position.
  await expect(page.getByRole('heading', { name: `Order ${order.shortCode}` })).toBeVisible();
  await expect(page.getByRole('region', { name: 'Delivery map' })).toBeHidden();
  await expectStatus(page, 'Out for delivery');
});

test('an open map follows a change to the dark theme', async ({ server, openCustomerApp }) => {
  const parties = await createParties(server);
  const order = await placeOrder(parties);
  await makeMoves(server, parties.chef, order.id, ['accept', 'prepare', 'pick_up']);
  const page = await openCustomerApp(parties.customer, `/orders/${order.id}`);
  const homePin = page.getByRole('img', { name: 'Your address' });
  await expect(homePin).toBeVisible();
  const darkStyleResponse = page.waitForResponse(/style\.json\?theme=dark$/);

  await page.emulateMedia({ colorScheme: 'dark' });

  expect((await darkStyleResponse).ok()).toBe(true);
  await expect(homePin).toBeVisible();
});

test("the map's attribution has the dark theme's colours", async ({ server, openCustomerApp }) => {
  const parties = await createParties(server);
  const order = await placeOrder(parties);
  await makeMoves(server, parties.chef, order.id, ['accept', 'prepare', 'pick_up']);
  const page = await openCustomerApp(parties.customer, '/orders', { colorScheme: 'dark' });
  await page.route(/style\.json/, (route) => route.fulfill({ json: ATTRIBUTED_MAP_STYLE }));

  await page.getByRole('link', { name: 'Test Kitchen' }).click();

  const attribution = page.getByRole('group').filter({ hasText: 'Test maps' });
  await expect(attribution).toHaveCSS('background-color', 'rgb(35, 29, 25)');
  await expect(attribution.getByRole('link')).toHaveCSS('color', 'rgb(181, 168, 155)');
});

test('cancelling from the foot of Tracking brings the outcome into view', async ({
  server,
  openCustomerApp,
}) => {
  const parties = await createParties(server);
  const booking = await placeBooking(parties, { repeatWeeks: 8 });
  const page = await openCustomerApp(parties.customer, `/orders/${booking.id}`);

  await cancelEngagement(page);

  await expect(page.getByRole('heading', { name: 'Your booking was cancelled' })).toBeInViewport();
});

test('the visits of a cancelled series are marked as cancelled, not skipped', async ({
  server,
  openCustomerApp,
}) => {
  const parties = await createParties(server);
  const booking = await placeBooking(parties, { repeatWeeks: 2 });
  await makeMoves(server, parties.customer, booking.id, ['cancel']);

  const page = await openCustomerApp(parties.customer, `/orders/${booking.id}`);

  await expect(getVisitRow(page, 'Sun, Feb 28')).toContainText('Cancelled');
});

test('a cancelled order can be ordered again from its own screen', async ({
  server,
  openCustomerApp,
}) => {
  const parties = await createParties(server);
  const order = await placeOrder(parties);
  await makeMoves(server, parties.customer, order.id, ['cancel']);
  const page = await openCustomerApp(parties.customer, `/orders/${order.id}`);

  await page.getByRole('button', { name: 'Order again' }).click();

  await expect(page.getByRole('article', { name: parties.kitchen.main.name })).toBeVisible();
});

test('messages arrive live and stay marked until they are read', async ({
  server,
  openCustomerApp,
  openPartnerApp,
}) => {
  const parties = await createParties(server);
  const order = await placeOrder(parties);
  const page = await openCustomerApp(parties.customer, `/orders/${order.id}`);
  const chefPage = await openPartnerApp(parties.chef, `/orders/${order.id}`);

  await page.getByRole('link', { name: 'Message the chef' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Is it very spicy?');
  await page.keyboard.press('Enter');

  await chefPage.getByRole('link', { name: '1 new message' }).click();
  await expect(chefPage.getByRole('main').getByText('Is it very spicy?')).toBeVisible();
  await chefPage.getByRole('textbox', { name: 'Message' }).fill('I can make it mild.');
  await chefPage.getByRole('button', { name: 'Send' }).click();

  await expect(page.getByRole('main').getByText('I can make it mild.')).toBeVisible();
  await chefPage.getByRole('button', { name: 'Back' }).click();
  await expect(chefPage.getByRole('link', { name: 'Message the customer' })).toBeVisible();
});

test("a chef's consecutive messages share one caption", async ({ server, openCustomerApp }) => {
  const parties = await createParties(server);
  const order = await placeOrder(parties);
  for (const text of ['Of course.', 'The chili oil is on the side.']) {
    await parties.chef.post(`/api/engagements/${order.id}/messages`, {
      id: crypto.randomUUID(),
      text,
    });
  }

  const page = await openCustomerApp(parties.customer, `/orders/${order.id}/messages`);

  await expect(page.getByText('Of course.')).toBeVisible();
  await expect(page.getByText('Test Kitchen ·')).toHaveCount(1);
});

test('changes made while the socket is down for 60 s appear once, in order, within 5 s of reconnecting', async ({
  server,
  openCustomerApp,
  advanceClock,
}) => {
  const parties = await createParties(server);
  const order = await placeOrder(parties);
  const page = await openCustomerApp(parties.customer, `/orders/${order.id}`);
  const connections: WebSocketRoute[] = [];
  let isSocketDown = false;
  await page.routeWebSocket(`**${LIVE_PATH}`, (route) => {
    if (isSocketDown) return route.close();
    route.connectToServer();
    connections.push(route);
  });
  await page.reload();
  await expectStatus(page, 'Paid');
  await expect.poll(() => connections.length).toBe(1);

  isSocketDown = true;
  await connections[0]?.close();
  await makeMoves(server, parties.chef, order.id, ['accept', 'prepare']);
  await advanceClock(MINUTE_MS);
  isSocketDown = false;
  await expect.poll(() => connections.length).toBe(2);

  await expect(getReachedSteps(page)).toHaveText([/Paid/, /Accepted/, /Preparing/], {
    timeout: 5 * SECOND_MS,
  });
});
