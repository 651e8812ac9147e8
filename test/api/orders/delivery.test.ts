import { MINUTE_MS } from '@chef-hire/core/common/durations';
import { describe, expect, onTestFinished } from 'vitest';
import type { ApiClient } from '../../support/api-client';
import { test } from '../../support/api-test';
import { createParties, makeMoves, placeOrder } from '../../support/engagements';
import { createCourier, createKitchen, KITCHEN_ADDRESS } from '../../support/kitchens';
import { listPushes, registerDevice } from '../../support/push-devices';
import { openSocket } from '../../support/socket-client';
import type { TestServer } from '../../support/test-server';

const PREP_MINUTES = 25;
const TRAVEL_MINUTES = 11;
const PICK_UP_ACTIONS = ['accept', 'prepare', 'pick_up'];

/** 2.7 km from the kitchen and 3 minutes from the customer. */
const VISIBLE_POSITION = { lat: 41.91, lng: -87.67 };

/** Places an order and makes the chef's `actions`. */
async function createOrder(server: TestServer, actions: string[]) {
  const parties = await createParties(server);
  const { id } = await placeOrder(parties);
  await makeMoves(server, parties.chef, id, actions);

  const getOrder = async () => (await parties.customer.get(`/api/engagements/${id}`)).order;
  const getMinutesToEta = async () =>
    (Date.parse((await getOrder()).etaAt) - server.clock.now().getTime()) / MINUTE_MS;
  return { ...parties, id, getOrder, getMinutesToEta };
}

async function createOrderWithCourier(server: TestServer, actions: string[]) {
  const order = await createOrder(server, actions);
  const courier = await createCourier(server, order.kitchen.id);
  await order.chef.put(`/api/orders/${order.id}/courier`, { courierId: courier.courierId });
  return { ...order, courier };
}

describe('the ETA', () => {
  test('it is the longest prep time plus travel, from acceptance', async ({ server }) => {
    const { id, chef, getMinutesToEta } = await createOrder(server, []);
    server.clock.advanceBy(10 * MINUTE_MS);

    await makeMoves(server, chef, id, ['accept']);

    expect(await getMinutesToEta()).toBe(PREP_MINUTES + TRAVEL_MINUTES);
  });

  test('a second delay replaces the first', async ({ server }) => {
    const { id, chef, getMinutesToEta } = await createOrder(server, ['accept']);

    await chef.put(`/api/orders/${id}/delay`, { delayMinutes: 10 });
    await chef.put(`/api/orders/${id}/delay`, { delayMinutes: 15 });

    expect(await getMinutesToEta()).toBe(PREP_MINUTES + 15 + TRAVEL_MINUTES);
  });

  test('a delay that is sent twice notifies the customer once', async ({ server }) => {
    const { id, chef, customer } = await createOrder(server, ['accept']);
    const pushToken = await registerDevice(customer);

    await chef.put(`/api/orders/${id}/delay`, { delayMinutes: 10 });
    await chef.put(`/api/orders/${id}/delay`, { delayMinutes: 10 });
    await server.waitForJobs();

    expect(listPushes(server, pushToken)).toMatchObject([
      { body: 'Test Kitchen is running 10 minutes late.' },
    ]);
  });

  test('withdrawing a kitchen delay after pick-up leaves the travel time', async ({ server }) => {
    const { id, chef, getMinutesToEta } = await createOrder(server, ['accept', 'prepare']);
    await chef.put(`/api/orders/${id}/delay`, { delayMinutes: 20 });
    await makeMoves(server, chef, id, ['pick_up']);

    await chef.put(`/api/orders/${id}/delay`, { delayMinutes: 0 });

    expect(await getMinutesToEta()).toBe(TRAVEL_MINUTES);
  });

  test('a customer cannot report a delay', async ({ server }) => {
    const { id, customer } = await createOrder(server, ['accept']);

    const { body } = await customer.send('PUT', `/api/orders/${id}/delay`, { delayMinutes: 10 });

    expect(body.code).toBe('not_allowed');
  });
});

describe('assigning a courier', () => {
  test('the courier is notified', async ({ server }) => {
    const { id, chef, kitchen } = await createOrder(server, ['accept']);
    const courier = await createCourier(server, kitchen.id);
    const pushToken = await registerDevice(courier, 'partner');

    await chef.put(`/api/orders/${id}/courier`, { courierId: courier.courierId });
    await server.waitForJobs();

    expect(listPushes(server, pushToken)).toMatchObject([
      { title: 'New delivery', data: { parentId: id } },
    ]);
  });

  test('the courier can pick up and deliver', async ({ server }) => {
    const { id, courier } = await createOrderWithCourier(server, ['accept', 'prepare']);

    expect((await makeMoves(server, courier, id, ['pick_up', 'deliver'])).status).toBe('delivered');
  });

  test('an unassigned courier loses access', async ({ server }) => {
    const { id, chef, courier } = await createOrderWithCourier(server, ['accept']);

    await chef.put(`/api/orders/${id}/courier`, { courierId: null });

    expect((await courier.send('GET', `/api/engagements/${id}`)).status).toBe(404);
  });

  test("another kitchen's courier is refused", async ({ server }) => {
    const { id, chef } = await createOrder(server, ['accept']);
    const { courierId } = await createCourier(server, (await createKitchen(server)).id);

    const { body } = await chef.send('PUT', `/api/orders/${id}/courier`, { courierId });

    expect(body.fields).toEqual({ courierId: 'Choose one of your couriers.' });
  });

  test('it is refused before acceptance', async ({ server }) => {
    const { id, chef, kitchen } = await createOrder(server, []);
    const { courierId } = await createCourier(server, kitchen.id);

    const { body } = await chef.send('PUT', `/api/orders/${id}/courier`, { courierId });

    expect(body.code).toBe('not_allowed');
  });
});

describe("a chef who assigns a guess at the customer's contact as the courier", () => {
  async function assignContact(chef: ApiClient, orderId: string, contact: string) {
    const { id: courierId } = await chef.post('/api/kitchen/couriers', { name: 'Cory', contact });
    const { status, body } = await chef.send('PUT', `/api/orders/${orderId}/courier`, {
      courierId,
    });
    return { status, text: JSON.stringify(body).replace(courierId, '') };
  }

  test('gets the same reply for a right guess as for a contact without an account', async ({
    server,
  }) => {
    const { id, chef, customer } = await createOrder(server, ['accept']);

    const wrongGuessReply = await assignContact(chef, id, 'nobody@test.example');

    expect(await assignContact(chef, id, customer.contact)).toEqual(wrongGuessReply);
  });

  test('does not give the customer a delivery', async ({ server }) => {
    const { id, chef, customer } = await createOrder(server, ['accept']);

    await assignContact(chef, id, customer.contact);

    expect((await customer.get('/api/engagements/inbox?section=deliveries')).items).toEqual([]);
  });
});

describe("the courier's position", () => {
  test("it reaches the customer's socket", async ({ server }) => {
    const { id, customer, courier } = await createOrderWithCourier(server, PICK_UP_ACTIONS);
    const { socket, events } = await openSocket(server.url, customer.token);
    onTestFinished(() => socket.close());

    await courier.put(`/api/orders/${id}/position`, VISIBLE_POSITION);

    await expect
      .poll(() => events)
      .toContainEqual(
        expect.objectContaining({
          type: 'status',
          parentId: id,
          status: 'out_for_delivery',
          courierLat: VISIBLE_POSITION.lat,
          courierLng: VISIBLE_POSITION.lng,
        }),
      );
  });

  test('it is erased when the courier is removed from the kitchen', async ({ server }) => {
    const { id, chef, courier, getOrder } = await createOrderWithCourier(server, PICK_UP_ACTIONS);
    await courier.put(`/api/orders/${id}/position`, VISIBLE_POSITION);

    await chef.delete(`/api/kitchen/couriers/${courier.courierId}`);

    expect((await getOrder()).courierPosition).toBeNull();
  });

  test('it sets the ETA', async ({ server }) => {
    const { id, chef, getMinutesToEta } = await createOrder(server, PICK_UP_ACTIONS);

    await chef.put(`/api/orders/${id}/position`, VISIBLE_POSITION);

    expect(await getMinutesToEta()).toBe(3);
  });

  test('it replaces a stated delay, so withdrawing that delay leaves the ETA', async ({
    server,
  }) => {
    const { id, chef, getMinutesToEta } = await createOrder(server, PICK_UP_ACTIONS);
    await chef.put(`/api/orders/${id}/delay`, { delayMinutes: 20 });
    await chef.put(`/api/orders/${id}/position`, VISIBLE_POSITION);

    await chef.put(`/api/orders/${id}/delay`, { delayMinutes: 0 });

    expect(await getMinutesToEta()).toBe(3);
  });

  test('it adds no timeline row', async ({ server }) => {
    const { id, chef } = await createOrder(server, PICK_UP_ACTIONS);
    const { timeline } = await chef.get(`/api/engagements/${id}`);

    await chef.put(`/api/orders/${id}/position`, VISIBLE_POSITION);

    expect((await chef.get(`/api/engagements/${id}`)).timeline).toEqual(timeline);
  });

  test("near the chef's home it changes nothing that the customer sees", async ({ server }) => {
    const { id, chef, getOrder } = await createOrder(server, PICK_UP_ACTIONS);
    const orderBefore = await getOrder();

    await chef.put(`/api/orders/${id}/position`, {
      lat: KITCHEN_ADDRESS.lat,
      lng: KITCHEN_ADDRESS.lng,
    });

    expect(await getOrder()).toEqual(orderBefore);
  });

  test('it is erased on delivery', async ({ server }) => {
    const { id, chef, getOrder } = await createOrder(server, PICK_UP_ACTIONS);
    await chef.put(`/api/orders/${id}/position`, VISIBLE_POSITION);
    expect((await getOrder()).courierPosition).toEqual(VISIBLE_POSITION);

    await makeMoves(server, chef, id, ['deliver']);

    expect((await getOrder()).courierPosition).toBeNull();
  });

  test('it is erased when the courier is taken off the order', async ({ server }) => {
    const { id, chef, courier, getOrder } = await createOrderWithCourier(server, PICK_UP_ACTIONS);
    await courier.put(`/api/orders/${id}/position`, VISIBLE_POSITION);

    await chef.put(`/api/orders/${id}/courier`, { courierId: null });

    expect((await getOrder()).courierPosition).toBeNull();
  });

  test('it is refused before pick-up', async ({ server }) => {
    const { id, chef } = await createOrder(server, ['accept', 'prepare']);

    expect((await chef.send('PUT', `/api/orders/${id}/position`, VISIBLE_POSITION)).body.code).toBe(
      'not_allowed',
    );
  });

  test('it is refused from the customer', async ({ server }) => {
    const { id, customer } = await createOrder(server, PICK_UP_ACTIONS);

    expect(
      (await customer.send('PUT', `/api/orders/${id}/position`, VISIBLE_POSITION)).body.code,
    ).toBe('not_allowed');
  });
});
