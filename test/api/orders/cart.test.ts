import { randomUUID } from 'node:crypto';
import { describe, expect, vi } from 'vitest';
import { startPeerServer, test } from '../../support/api-test';
import {
  buildOrderDraft,
  createParties,
  placeOrder,
  saveOrderDraft,
  type Parties,
} from '../../support/engagements';
import { createKitchen } from '../../support/kitchens';
import { FIXED_ROAD_ROUTER, requestQuote, updateMeal } from '../../support/orders';
import { createAddress, createCustomer, HOME_ADDRESS } from '../../support/users';

/** 3.34 km in a straight line from the kitchen's public point, × 1.3. */
const ESTIMATED_DELIVERY_FEE = 648;

function sendDraft(parties: Parties, fields = {}, id: string = randomUUID()) {
  return parties.customer.send('PUT', `/api/orders/${id}`, buildOrderDraft(parties, fields));
}

describe('pricing', () => {
  test('the delivery fee follows the road distance', async ({ server }) => {
    const parties = await createParties(
      await startPeerServer(server, { roads: FIXED_ROAD_ROUTER }),
    );

    expect(await requestQuote(parties)).toMatchObject({
      subtotal: 3800,
      serviceFee: 190,
      deliveryFee: 640,
      total: 4630,
      asapMinutes: 35,
      problems: [],
    });
  });

  test("the road router gets the kitchen's public point, not its address", async ({ server }) => {
    const findRoute = vi.fn(FIXED_ROAD_ROUTER.findRoute);

    await requestQuote(
      await createParties(await startPeerServer(server, { roads: { findRoute } })),
    );

    expect(findRoute.mock.calls).toMatchObject([
      [
        { lat: 41.92, lng: -87.64 },
        { lat: HOME_ADDRESS.lat, lng: HOME_ADDRESS.lng },
      ],
    ]);
  });

  test.for([
    ['is not configured', null],
    ['finds no route', { findRoute: () => Promise.resolve(null) }],
    ['is unavailable', { findRoute: () => Promise.reject(new Error('Router unavailable')) }],
  ] as const)(
    'the fee uses the straight line × 1.3 when the road router %s',
    async ([, roads], { server }) => {
      const parties = await createParties(await startPeerServer(server, { roads }));

      expect(await placeOrder(parties)).toMatchObject({
        status: 'paid',
        order: { deliveryFee: ESTIMATED_DELIVERY_FEE },
      });
    },
  );

  test('a tip is added to the total', async ({ server }) => {
    const order = await placeOrder(await createParties(server), { tip: 500 });

    expect(order.total).toBe(3800 + 190 + ESTIMATED_DELIVERY_FEE + 500);
  });

  test('a price that the client sends is ignored', async ({ server }) => {
    const parties = await createParties(server);

    const draft = await saveOrderDraft(parties, {
      lines: [{ mealId: parties.kitchen.main.id, quantity: 1, unitPrice: 1 }],
    });

    expect(draft.order.subtotal).toBe(1500);
  });
});

describe('lines', () => {
  test('two notes for one meal reach the chef as two lines', async ({ server }) => {
    const parties = await createParties(server);
    const lines = ['no peanuts', 'extra hot'].map((note) => ({
      mealId: parties.kitchen.main.id,
      quantity: 1,
      note,
    }));

    const { id } = await placeOrder(parties, { lines });

    expect((await parties.chef.get(`/api/engagements/${id}`)).order.lines).toMatchObject(lines);
  });

  test("another chef's meal is refused", async ({ server }) => {
    const otherKitchen = await createKitchen(server);

    const { body } = await sendDraft(await createParties(server), {
      lines: [{ mealId: otherKitchen.main.id, quantity: 1 }],
    });

    expect(body).toMatchObject({
      code: 'meal_unavailable',
      fields: { 'lines.0': expect.any(String) },
    });
  });

  test.for([0, 100, 1.5])(
    'a quantity of %d is refused beside its line',
    async (quantity, { server }) => {
      const parties = await createParties(server);

      const { body } = await sendDraft(parties, {
        lines: [{ mealId: parties.kitchen.main.id, quantity }],
      });

      expect(body.fields).toEqual({ 'lines.0.quantity': 'Choose 1 to 99 portions.' });
    },
  );

  test.for([
    [3800, []],
    [3801, [{ field: 'lines', message: "This chef's minimum order is $38.01. Add $0.01 more." }]],
  ] as const)(
    'a subtotal of 3,800 is compared with a minimum of %i',
    async ([minSubtotal, expectedProblems], { server }) => {
      const parties = await createParties(server, { kitchen: { minSubtotal } });

      expect((await requestQuote(parties)).problems).toMatchObject(expectedProblems);
    },
  );

  test('a total too large for one payment is refused', async ({ server }) => {
    const parties = await createParties(server);
    const mealId = parties.kitchen.main.id;
    await updateMeal(server, mealId, { price: 100_000_000 });

    const { body } = await sendDraft(parties, { lines: [{ mealId, quantity: 99 }] });

    expect(body.fields).toEqual({ total: 'The total is too large for one payment.' });
  });
});

describe('the address', () => {
  test('changing a draft to an address outside the radius is refused', async ({ server }) => {
    const parties = await createParties(server);
    const draft = await saveOrderDraft(parties);
    const addressId = await createAddress(server, parties.customer.id, { lat: 42.05, lng: -87.68 });

    const { body } = await sendDraft(parties, { addressId }, draft.id);

    expect(body.fields).toEqual({ addressId: "This chef doesn't deliver here" });
  });

  test('a chef who takes only bookings delivers nowhere', async ({ server }) => {
    const { body } = await sendDraft(
      await createParties(server, { kitchen: { offersDelivery: false } }),
    );

    expect(body.code).toBe('outside_delivery_area');
  });

  test('a customer who browsed by postcode is asked for the street', async ({ server }) => {
    const { body } = await sendDraft(await createParties(server), { addressId: undefined });

    expect(body.fields).toEqual({ addressId: 'Add an address with its street and number.' });
  });

  test("another customer's address is refused", async ({ server }) => {
    const { addressId } = await createCustomer(server);

    const { body } = await sendDraft(await createParties(server), { addressId });

    expect(body.fields).toEqual({ addressId: 'Choose one of your saved addresses.' });
  });
});

describe('drafts', () => {
  test('saving a draft again replaces its lines', async ({ server }) => {
    const parties = await createParties(server);
    const draft = await saveOrderDraft(parties);
    const lines = [{ mealId: parties.kitchen.side.id, quantity: 3 }];

    const { body } = await sendDraft(parties, { lines }, draft.id);

    expect(body).toMatchObject({
      id: draft.id,
      revision: draft.revision + 1,
      order: { lines, subtotal: 2400 },
    });
  });

  test('saving a paid order again says that it is paid, even if it took the last portion', async ({
    server,
  }) => {
    const parties = await createParties(server);
    await updateMeal(server, parties.kitchen.side.id, { dailyPortions: 1 });
    const order = await placeOrder(parties);

    expect((await sendDraft(parties, {}, order.id)).body.code).toBe('already_paid');
  });

  test('a chef cannot order from their own kitchen', async ({ server }) => {
    const kitchen = await createKitchen(server);
    const customer = { ...kitchen.chef, addressId: await createAddress(server, kitchen.chef.id) };

    expect((await sendDraft({ customer, kitchen })).body.code).toBe('own_kitchen');
  });
});
