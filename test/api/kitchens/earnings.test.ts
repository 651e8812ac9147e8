import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@chef-hire/core/common/durations';
import {
  getBalance,
  listOpenBalances,
  recordPayout,
} from '@chef-hire/server/features/earnings/index';
import { runTransaction } from '@chef-hire/server/platform/database/transaction';
import { expect } from 'vitest';
import { test } from '../../support/api-test';
import {
  createParties,
  makeMoves,
  placeBooking,
  placeDeliveredOrder,
  placeOrder,
} from '../../support/engagements';
import { createMeal } from '../../support/kitchens';
import type { TestServer } from '../../support/test-server';
import { signInAs } from '../../support/users';

/** From the test kitchen to `HOME_ADDRESS`. */
const DELIVERY_FEE = 648;
const ORDER_EARNINGS = 3800 + DELIVERY_FEE;

async function createDeliveredOrder(server: TestServer, fields = {}) {
  const parties = await createParties(server);
  return { ...parties, order: await placeDeliveredOrder(server, parties, fields) };
}

async function insertRefund({ db, clock }: TestServer, engagementId: string, chefShare: number) {
  await db
    .insertInto('refunds')
    .values({ engagementId, amount: chefShare, chefShare, reason: 'Cold', createdAt: clock.now() })
    .execute();
}

function payChef(server: TestServer, chefId: string, amount: number, fields = {}) {
  const payout = { id: randomUUID(), chefId, amount, reference: 'Transfer 1', ...fields };
  return runTransaction(server.context, (tx) => recordPayout(tx, payout));
}

test('a delivered order earns its subtotal, delivery fee and tip, but not its service fee', async ({
  server,
}) => {
  const { chef, order } = await createDeliveredOrder(server, { tip: 300 });
  expect(await chef.get('/api/kitchen/earnings')).toMatchObject({
    balance: { owed: order.total - 190 },
    items: [{ orderCount: 1, sales: 3800, deliveryFees: DELIVERY_FEE, tips: 300 }],
  });
});

test('an order on its way has earned nothing, and its refund deducts nothing', async ({
  server,
}) => {
  const parties = await createParties(server);
  const { id } = await placeOrder(parties);
  await makeMoves(server, parties.chef, id, ['accept', 'prepare', 'pick_up']);
  await insertRefund(server, id, 800);
  expect(await getBalance(server.db, parties.kitchen.id)).toEqual({ earned: 0, paid: 0, owed: 0 });
});

test('a series earns only the visits that are done', async ({ server }) => {
  const parties = await createParties(server);
  const { id } = await placeBooking(parties, { repeatWeeks: 3 });
  await makeMoves(server, parties.chef, id, ['accept']);
  server.clock.setTime('2027-02-21T10:00-06:00');
  await makeMoves(server, parties.chef, id, ['set_out', 'start_visit', 'finish_visit']);
  expect((await parties.chef.get('/api/kitchen/earnings')).items).toMatchObject([
    { startDate: '2027-02-15', visitCount: 1, earned: 13_000 },
  ]);
});

test("a week starts at midnight on Monday in the chef's zone", async ({ server }) => {
  const parties = await createParties(server);
  server.clock.setTime('2027-02-14T23:59-06:00');
  await placeDeliveredOrder(server, parties);
  server.clock.setTime('2027-02-15T00:00-06:00');
  await placeDeliveredOrder(server, parties);
  expect((await parties.chef.get('/api/kitchen/earnings')).items).toMatchObject([
    { startDate: '2027-02-15', orderCount: 1 },
    { startDate: '2027-02-08', orderCount: 1 },
  ]);
});

test("the chef's share of a refund is deducted in the week of the refund", async ({ server }) => {
  const { chef, order } = await createDeliveredOrder(server);
  server.clock.advanceBy(7 * DAY_MS);
  await insertRefund(server, order.id, 800);
  expect((await chef.get('/api/kitchen/earnings')).items).toMatchObject([
    { refunds: 800, earned: -800 },
    { refunds: 0, earned: ORDER_EARNINGS },
  ]);
});

test('refunds deduct no more than their engagement earned', async ({ server }) => {
  const { kitchen, order } = await createDeliveredOrder(server);
  await insertRefund(server, order.id, 4000);
  await insertRefund(server, order.id, order.total - 4000);
  expect((await getBalance(server.db, kitchen.id)).earned).toBe(0);
});

test('a payout that is sent twice at once is recorded once', async ({ server }) => {
  const { chef, kitchen } = await createDeliveredOrder(server);
  const id = randomUUID();
  await Promise.all([
    payChef(server, kitchen.id, 1000, { id }),
    payChef(server, kitchen.id, 1000, { id }),
  ]);
  expect(await chef.get('/api/kitchen/earnings')).toMatchObject({
    balance: { earned: ORDER_EARNINGS, paid: 1000, owed: ORDER_EARNINGS - 1000 },
    items: [{ payouts: [{ id, date: '2027-02-12', amount: 1000, reference: 'Transfer 1' }] }],
  });
});

test("a payout's id cannot be reused for another amount", async ({ server }) => {
  const { kitchen } = await createDeliveredOrder(server);
  const id = randomUUID();
  await payChef(server, kitchen.id, 1000, { id });
  await expect(payChef(server, kitchen.id, 2000, { id })).rejects.toMatchObject({
    code: 'payout_mismatch',
  });
});

test('a payout may equal what is owed but not exceed it', async ({ server }) => {
  const { kitchen } = await createDeliveredOrder(server);
  await expect(payChef(server, kitchen.id, ORDER_EARNINGS + 1)).rejects.toThrow('owed $44.48');
  expect(await payChef(server, kitchen.id, ORDER_EARNINGS)).toEqual({ isNew: true });
});

test('a chef has an open balance until paid in full', async ({ server }) => {
  const { kitchen } = await createDeliveredOrder(server);
  const expectedBalance = expect.objectContaining({ chefId: kitchen.id });
  expect((await listOpenBalances(server.db)).items).toContainEqual(expectedBalance);
  await payChef(server, kitchen.id, ORDER_EARNINGS);
  expect((await listOpenBalances(server.db)).items).not.toContainEqual(expectedBalance);
});

test('the 21st week is on the second page', async ({ server }) => {
  const { kitchen } = await createDeliveredOrder(server);
  for (let weekIndex = 0; weekIndex < 20; weekIndex += 1) {
    server.clock.advanceBy(7 * DAY_MS);
    await payChef(server, kitchen.id, 100);
  }
  const chef = await signInAs(server, kitchen.chef.id);
  const { nextCursor } = await chef.get('/api/kitchen/earnings');
  expect(await chef.get(`/api/kitchen/earnings?cursor=${nextCursor}`)).toMatchObject({
    items: [{ startDate: '2027-02-08' }],
    nextCursor: null,
  });
});

test('the CSV has a row for each order, refund and payout, with numeric amounts', async ({
  server,
}) => {
  const { chef, kitchen, order } = await createDeliveredOrder(server);
  await insertRefund(server, order.id, 800);
  await payChef(server, kitchen.id, 1000);
  const csv = String(await chef.get('/api/kitchen/earnings.csv'));
  expect(csv.replaceAll('"', '').trim().split('\n')).toEqual([
    'Date,Type,Reference,Meals,Sales,Delivery fee,Tip,Refunded,Earned,Paid out,Currency',
    `2027-02-12,order,${order.shortCode},2 × Mapo tofu, 1 × Garlic water spinach,38.00,6.48,0.00,0.00,44.48,0.00,USD`,
    `2027-02-12,refund,${order.shortCode},,0.00,0.00,0.00,8.00,-8.00,0.00,USD`,
    '2027-02-12,payout,Transfer 1,,0.00,0.00,0.00,0.00,0.00,10.00,USD',
  ]);
});

test.for(['=1+1', '<b>Pie</b>'])(
  'a meal named %s is plain text in the CSV',
  async (name, { server }) => {
    const parties = await createParties(server);
    const meal = await createMeal(server, parties.kitchen.id, { name });
    await placeDeliveredOrder(server, parties, { lines: [{ mealId: meal.id, quantity: 1 }] });
    expect(String(await parties.chef.get('/api/kitchen/earnings.csv'))).toContain(
      `,"1 × ${name}",`,
    );
  },
);

test('a CSV cell that starts like a formula is escaped', async ({ server }) => {
  const { chef, kitchen } = await createDeliveredOrder(server);
  await payChef(server, kitchen.id, 1000, { reference: '=1+1' });
  expect(String(await chef.get('/api/kitchen/earnings.csv'))).toContain(`,"'=1+1",`);
});

test('a long CSV has each entry once, in order', async ({ server }) => {
  const { chef, kitchen } = await createParties(server);
  const references = Array.from({ length: 450 }, (_, index) => `Transfer ${index}`);
  const payouts = references.map((reference, index) => ({
    chefId: kitchen.id,
    kind: 'payout' as const,
    sourceId: randomUUID(),
    reference,
    at: new Date(server.clock.now().getTime() + index),
    paid: 100,
  }));
  await server.db.insertInto('ledgerEntries').values(payouts).execute();

  const csv = String(await chef.get('/api/kitchen/earnings.csv'));

  expect(csv.match(/Transfer \d+/g)).toEqual(references);
});
