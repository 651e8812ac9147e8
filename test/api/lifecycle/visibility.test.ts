import { DAY_MS } from '@chef-hire/core/common/durations';
import { expect } from 'vitest';
import { test } from '../../support/api-test';
import {
  createParties,
  makeMoves,
  placeDeliveredOrder,
  placeOrder,
  saveOrderDraft,
} from '../../support/engagements';
import { createCourier, KITCHEN_ADDRESS } from '../../support/kitchens';
import { createOperator, HOME_ADDRESS } from '../../support/users';

test('a chef cannot see a draft', async ({ server }) => {
  const parties = await createParties(server);
  const draft = await saveOrderDraft(parties);

  expect((await parties.chef.send('GET', `/api/engagements/${draft.id}`)).status).toBe(404);
});

test('before accepting, a chef sees only a first name, a rating and an area', async ({
  server,
}) => {
  const parties = await createParties(server, {
    customer: { name: 'Test Surname', ratingAvg: 4.5, ratingCount: 2 },
  });
  const order = await placeOrder(parties);

  const { customer, address } = await parties.chef.get(`/api/engagements/${order.id}`);

  expect({ customer, address }).toEqual({
    customer: { firstName: 'Test', ratingAvg: 4.5, area: 'Chicago 60622' },
    address: null,
  });
});

test("a chef never sees the customer's card", async ({ server }) => {
  const { payment } = await placeDeliveredOrder(server, await createParties(server));

  expect(payment).toEqual({ state: 'captured', cardBrand: '', cardLastDigits: '' });
});

test('a chef who declines never sees the address', async ({ server }) => {
  const parties = await createParties(server);
  const order = await placeOrder(parties);

  const { address } = await makeMoves(server, parties.chef, order.id, ['decline']);

  expect(address).toBeNull();
});

test.for([
  { elapsedMs: DAY_MS - 1, expectedAddress: HOME_ADDRESS },
  { elapsedMs: DAY_MS, expectedAddress: null },
])(
  'a chef sees the address only within a day of delivery ($elapsedMs ms)',
  async ({ elapsedMs, expectedAddress }, { server }) => {
    const parties = await createParties(server);
    const order = await placeDeliveredOrder(server, parties);

    server.clock.advanceBy(elapsedMs);

    expect((await parties.chef.get(`/api/engagements/${order.id}`)).address).toEqual(
      expectedAddress,
    );
  },
);

test("a customer never sees the kitchen's address", async ({ server }) => {
  const parties = await createParties(server);
  const order = await placeDeliveredOrder(server, parties);

  const customerView = await parties.customer.get(`/api/engagements/${order.id}`);

  expect(JSON.stringify(customerView)).not.toContain(KITCHEN_ADDRESS.line1);
});

test('a courier sees both addresses and no dietary or card data', async ({ server }) => {
  const parties = await createParties(server, {
    customer: { allergens: ['soy'], allergies: 'kiwi' },
  });
  const courier = await createCourier(server, parties.kitchen.id);
  const { id } = await placeOrder(parties, {
    dietaryNote: 'halal',
    lines: [{ mealId: parties.kitchen.main.id, quantity: 1, note: 'no peanuts' }],
  });
  await makeMoves(server, parties.chef, id, ['accept']);
  await parties.chef.put(`/api/orders/${id}/courier`, { courierId: courier.courierId });

  const courierView = await courier.get(`/api/engagements/${id}`);

  expect(courierView).toMatchObject({
    address: HOME_ADDRESS,
    order: { pickupAddress: KITCHEN_ADDRESS },
  });
  expect(JSON.stringify(courierView)).not.toMatch(/soy|kiwi|halal|peanuts|Visa/);
});

test('paging through orders paid in the same millisecond lists each once', async ({ server }) => {
  const parties = await createParties(server);
  const expectedIds = [];
  for (let index = 0; index < 21; index++) expectedIds.push((await placeOrder(parties)).id);

  const firstPage = await parties.customer.get('/api/engagements?state=active');
  const secondPage = await parties.customer.get(
    `/api/engagements?state=active&cursor=${firstPage.nextCursor}`,
  );

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(
    expectedIds.sort(),
  );
  expect(secondPage.nextCursor).toBeNull();
});

test.for([
  { elapsedMs: 7 * DAY_MS, expectedStatus: 200 },
  { elapsedMs: 7 * DAY_MS + 1, expectedStatus: 404 },
])(
  'a draft untouched for $elapsedMs ms gets $expectedStatus',
  async ({ elapsedMs, expectedStatus }, { server }) => {
    const parties = await createParties(server);
    const draft = await saveOrderDraft(parties);

    server.clock.advanceBy(elapsedMs);
    await server.runSweeps();

    expect((await parties.customer.send('GET', `/api/engagements/${draft.id}`)).status).toBe(
      expectedStatus,
    );
  },
);

test("a draft in the operators' log does not stop the deletion of other drafts", async ({
  server,
}) => {
  const parties = await createParties(server);
  const loggedDraft = await saveOrderDraft(parties);
  const otherDraft = await saveOrderDraft(parties);
  const operator = await createOperator(server);
  await operator.post(`/api/operator/engagements/${loggedDraft.id}/settlement-retries`, {
    reason: 'The gateway is back.',
  });
  await server.waitForJobs();

  server.clock.advanceBy(8 * DAY_MS);
  await server.runSweeps();

  const { status } = await parties.customer.send('GET', `/api/engagements/${otherDraft.id}`);
  expect(status).toBe(404);
});
