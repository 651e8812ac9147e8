import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@chef-hire/core/common/durations';
import { CHEF_EMAIL } from '@chef-hire/dev/demo/accounts';
import { chicagoMapFeature, MAP_STYLE_PATH } from '@chef-hire/dev/demo/map-feature';
import { seedDemo } from '@chef-hire/dev/demo/seed-demo';
import { createPool } from '@chef-hire/server/platform/database/connection';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { selectOption } from '../journeys/steps/booking-steps';
import { addMeal } from '../journeys/steps/customer-steps';
import { expect, test } from '../journeys/support/journey-test';
import { makeMoves, sendPayment } from '../support/engagements';
import { DEFAULT_START_TIME } from '../support/test-clock';
import type { TestServer } from '../support/test-server';
import { createCustomer, createUser } from '../support/users';

const OUTPUT_PATH = 'docs/screenshots.webp';
const SERVER_URL = new URL('http://127.0.0.1:3099');

/** Photos fade in and the map draws without an event that says so. */
const PAINT_DELAY_MS = 2000;
const MAP_DELAY_MS = 15_000;

test.use({
  serverOptions: {
    extraFeatures: [chicagoMapFeature],
    variables: {
      PORT: SERVER_URL.port,
      PUBLIC_URL: SERVER_URL.origin,
      MAP_STYLE_URL: SERVER_URL.origin + MAP_STYLE_PATH,
    },
  },
});

async function seedScene(server: TestServer) {
  // Seeding runs in the past, and this server would decline its orders as overdue.
  server.clock.setTime(new Date(0));
  const pool = createPool(server.databaseUrl, 1, server.context.logger);
  await seedDemo(pool, server.context.settings, server.payments);
  await pool.end();
  server.clock.setTime(DEFAULT_START_TIME);

  const customer = await createCustomer(server, { name: 'Demo Customer', allergens: ['peanuts'] });
  const chef = await createUser(server, { authId: CHEF_EMAIL });
  const { id: chefId } = await chef.get('/api/kitchen');
  const [mains, vegetables] = (await customer.get(`/api/chefs/${chefId}/menu`)).categories;
  const order = await customer.put(`/api/orders/${randomUUID()}`, {
    chefId,
    addressId: customer.addressId,
    dietaryNote: 'My son is allergic to peanuts.',
    lines: [
      { mealId: mains.meals[0].id, quantity: 2, note: 'Mild, please' },
      { mealId: vegetables.meals[0].id, quantity: 1 },
    ],
  });
  await sendPayment(customer, order);
  return { customer, chef, chefId, orderId: order.id };
}

async function captureScreen(page: Page, expectedText: string) {
  await expect(page.getByRole('main')).toContainText(expectedText);
  await page.waitForTimeout(PAINT_DELAY_MS);
  return page.screenshot();
}

test("draws the README's strip of screenshots from the demo", async ({
  server,
  openCustomerApp,
  openPartnerApp,
  advanceClock,
}) => {
  test.slow();
  const { customer, chef, chefId, orderId } = await seedScene(server);

  const page = await openCustomerApp(customer);
  const discover = await captureScreen(page, 'Green Wok');
  await page.goto(`/chefs/${chefId}`);
  await addMeal(page, 'Mapo tofu', 2);
  const menu = await captureScreen(page, 'Contains peanuts');
  await page.goto(`/book/${chefId}`);
  await selectOption(page, 'Meal prep');
  await selectOption(page, '7:00 PM');
  const booking = await captureScreen(page, 'Weeks');
  const inbox = await captureScreen(await openPartnerApp(chef, '/orders'), 'Mapo tofu');

  for (const [action, minuteCount] of Object.entries({ accept: 2, prepare: 2, pick_up: 25 })) {
    await advanceClock(minuteCount * MINUTE_MS);
    await makeMoves(server, chef, orderId, [action]);
  }
  await chef.put(`/api/orders/${orderId}/position`, { lat: 41.9104, lng: -87.6872 });
  await page.goto(`/orders/${orderId}`);
  await page.waitForTimeout(MAP_DELAY_MS);
  const tracking = await captureScreen(page, 'OpenStreetMap');

  const screens = [discover, menu, booking, tracking, inbox];
  await sharp(screens, { join: { across: screens.length, shim: 24, background: '#E8DFD3' } })
    .webp()
    .toFile(OUTPUT_PATH);
});
