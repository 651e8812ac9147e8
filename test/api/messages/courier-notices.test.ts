import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../../support/api-test';
import { makeMoves } from '../../support/engagements';
import { createCourier } from '../../support/kitchens';
import type { TestServer } from '../../support/test-server';
import { createPaidOrder, listMessageTexts, sendMessage, type ApiClient } from './conversations';

async function createDelivery(server: TestServer) {
  const order = await createPaidOrder(server);
  const { chef, kitchen, orderId } = order;
  const courier = await createCourier(server, kitchen.id);
  await makeMoves(server, chef, orderId, ['accept', 'prepare', 'pick_up']);
  await chef.put(`/api/orders/${orderId}/courier`, { courierId: courier.courierId });
  return { ...order, courier };
}

function sendNotice(client: ApiClient, orderId: string) {
  return client.send('POST', `/api/orders/${orderId}/notices`, {
    id: randomUUID(),
    notice: 'at_door',
  });
}

test("a courier's notice reaches the customer", async ({ server }) => {
  const { courier, customer, orderId } = await createDelivery(server);

  await sendNotice(courier, orderId);

  const { items } = await customer.get(`/api/engagements/${orderId}/messages`);
  expect(items).toMatchObject([{ authorRole: 'courier', text: "I'm at the door", isRead: false }]);
});

test('a courier reads only their own notices', async ({ server }) => {
  const { courier, customer, orderId } = await createDelivery(server);
  await sendMessage(customer, orderId, 'My son is allergic to peanuts');
  await sendNotice(courier, orderId);

  expect(await listMessageTexts(courier, orderId)).toEqual(["I'm at the door"]);
});

test('a courier cannot send typed text', async ({ server }) => {
  const { courier, orderId } = await createDelivery(server);

  expect((await sendMessage(courier, orderId, 'Call me')).status).toBe(403);
});

test('a customer cannot send a notice', async ({ server }) => {
  const { customer, orderId } = await createDelivery(server);

  expect((await sendNotice(customer, orderId)).status).toBe(403);
});

test('notices end with the delivery', async ({ server }) => {
  const { courier, orderId } = await createDelivery(server);
  await makeMoves(server, courier, orderId, ['deliver']);

  expect((await sendNotice(courier, orderId)).status).toBe(403);
});
