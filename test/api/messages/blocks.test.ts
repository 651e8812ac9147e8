import { expect } from 'vitest';
import { test } from '../../support/api-test';
import {
  makeMoves,
  saveBookingDraft,
  saveOrderDraft,
  sendPayment,
} from '../../support/engagements';
import { createPaidOrder, sendMessage } from './message-fixtures';

test.for(['customer', 'chef'] as const)(
  'a block by the %s stops messages both ways',
  async (blocker, { server }) => {
    const parties = await createPaidOrder(server);
    const { customer, chef, orderId } = parties;

    await parties[blocker].put(`/api/engagements/${orderId}/block`);

    expect((await sendMessage(customer, orderId, 'Hello')).status).toBe(403);
    expect((await sendMessage(chef, orderId, 'Hello')).status).toBe(403);
  },
);

test('a blocked customer can neither order nor book', async ({ server }) => {
  const parties = await createPaidOrder(server);

  await parties.chef.put(`/api/engagements/${parties.orderId}/block`);

  await expect(saveOrderDraft(parties)).rejects.toThrow('"code":"blocked"');
  await expect(saveBookingDraft(parties)).rejects.toThrow('"code":"blocked"');
});

test('a draft from before the block cannot be paid', async ({ server }) => {
  const parties = await createPaidOrder(server);
  const draft = await saveOrderDraft(parties);

  await parties.chef.put(`/api/engagements/${parties.orderId}/block`);

  expect((await sendPayment(parties.customer, draft)).body.code).toBe('blocked');
});

test('an order that was already paid goes ahead', async ({ server }) => {
  const { customer, chef, orderId } = await createPaidOrder(server);

  await customer.put(`/api/engagements/${orderId}/block`);

  expect(await makeMoves(server, chef, orderId, ['accept'])).toMatchObject({
    status: 'accepted',
  });
});

test('each side sees only its own block, once, under the name that it knows', async ({
  server,
}) => {
  const { customer, chef, orderId } = await createPaidOrder(server);

  for (const blocker of [customer, customer, chef]) {
    await blocker.put(`/api/engagements/${orderId}/block`);
  }

  expect((await customer.get('/api/me/blocks')).items).toMatchObject([{ name: 'Test Kitchen' }]);
  expect((await chef.get('/api/me/blocks')).items).toMatchObject([{ name: 'Test' }]);
});

test('removing a block allows messages again', async ({ server }) => {
  const { customer, chef, orderId } = await createPaidOrder(server);
  await chef.put(`/api/engagements/${orderId}/block`);
  const [block] = (await chef.get('/api/me/blocks')).items;

  await chef.delete(`/api/me/blocks/${block.id}`);

  expect((await sendMessage(customer, orderId, 'Hello')).status).toBe(200);
});

test('the blocked user cannot remove the block', async ({ server }) => {
  const { customer, chef, orderId } = await createPaidOrder(server);
  await chef.put(`/api/engagements/${orderId}/block`);
  const [block] = (await chef.get('/api/me/blocks')).items;

  expect((await customer.send('DELETE', `/api/me/blocks/${block.id}`)).status).toBe(404);
});
