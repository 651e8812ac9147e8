import { randomUUID } from 'node:crypto';
import { PAGE_SIZE } from '@chef-hire/core/common/pagination';
import { describe, expect } from 'vitest';
import type { ApiClient } from '../../support/api-client';
import { test } from '../../support/api-test';
import { createParties, makeMoves, saveOrderDraft } from '../../support/engagements';
import { createCourier } from '../../support/kitchens';
import { listPushes, registerDevice } from '../../support/push-devices';
import { openSocket } from '../../support/socket-client';
import type { TestServer } from '../../support/test-server';
import { createOperator } from '../../support/users';
import { createPaidOrder, listMessageTexts, sendMessage } from './message-fixtures';

describe('sending', () => {
  test('both sides read the same conversation, newest first', async ({ server }) => {
    const { customer, chef, orderId } = await createPaidOrder(server);

    await sendMessage(customer, orderId, 'Is it very spicy?');
    await sendMessage(chef, orderId, 'I can make it mild.');

    const expectedTexts = ['I can make it mild.', 'Is it very spicy?'];
    expect(await listMessageTexts(customer, orderId)).toEqual(expectedTexts);
    expect(await listMessageTexts(chef, orderId)).toEqual(expectedTexts);
  });

  test('a message sent three times at once is stored and pushed once', async ({ server }) => {
    const { customer, chef, orderId } = await createPaidOrder(server);
    const token = await registerDevice(customer);
    const messageId = randomUUID();

    const responses = await Promise.all(
      [1, 2, 3].map(() => sendMessage(chef, orderId, 'Hello', messageId)),
    );

    await server.waitForJobs();
    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await listMessageTexts(customer, orderId)).toEqual(['Hello']);
    expect(listPushes(server, token)).toHaveLength(1);
  });

  test("the recipient's socket is told", async ({ server }) => {
    const { customer, chef, orderId } = await createPaidOrder(server);
    const { events } = await openSocket(server.url, chef.token);

    await sendMessage(customer, orderId, 'Hello');

    await expect
      .poll(() => events)
      .toEqual([{ type: 'message', parentType: 'order', parentId: orderId }]);
  });

  test('the push opens the conversation and holds none of the typed text', async ({ server }) => {
    const { customer, chef, orderId } = await createPaidOrder(server);
    const token = await registerDevice(chef, 'partner');

    await sendMessage(customer, orderId, 'My son is allergic to peanuts');

    await server.waitForJobs();
    const pushes = listPushes(server, token);
    expect(pushes).toMatchObject([{ data: { parentId: orderId, screen: 'messages' } }]);
    expect(JSON.stringify(pushes)).not.toContain('peanuts');
  });

  test.for([
    { description: 'only spaces', text: ' \n ', expectedStatus: 400 },
    { description: '1,000 characters', text: 'a'.repeat(1000), expectedStatus: 200 },
    { description: '1,001 characters', text: 'a'.repeat(1001), expectedStatus: 400 },
    { description: 'a NUL character and an emoji', text: 'Thanks\0 🙏', expectedStatus: 200 },
  ])(
    'a message of $description gets $expectedStatus',
    async ({ text, expectedStatus }, { server }) => {
      const { customer, orderId } = await createPaidOrder(server);

      expect((await sendMessage(customer, orderId, text)).status).toBe(expectedStatus);
    },
  );

  test('an unpaid draft cannot be used to message a chef', async ({ server }) => {
    const parties = await createParties(server);
    const draft = await saveOrderDraft(parties);

    expect((await sendMessage(parties.customer, draft.id, 'Hello')).status).toBe(403);
  });

  test('simultaneous messages are paged without a gap or a repeat', async ({ server }) => {
    const { customer, chef, orderId } = await createPaidOrder(server);
    const texts = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => `Message ${index}`);
    await Promise.all(
      texts.map((text, index) => sendMessage(index % 2 ? chef : customer, orderId, text)),
    );

    const firstPage = await customer.get(`/api/engagements/${orderId}/messages`);
    const lastPage = await customer.get(
      `/api/engagements/${orderId}/messages?cursor=${firstPage.nextCursor}`,
    );

    expect([...firstPage.items, ...lastPage.items].map(({ text }) => text).sort()).toEqual(
      texts.sort(),
    );
    expect(lastPage.nextCursor).toBeNull();
  });
});

describe('unread marks', () => {
  test('a message is unread only for its recipient, in the app that shows it', async ({
    server,
  }) => {
    const { customer, chef, orderId } = await createPaidOrder(server);

    await sendMessage(customer, orderId, 'Hello');

    expect(await chef.get('/api/me/unread-counts?app=partner')).toEqual({
      items: [{ engagementId: orderId, unreadCount: 1 }],
    });
    expect(await chef.get('/api/me/unread-counts?app=customer')).toEqual({ items: [] });
    expect(await customer.get('/api/me/unread-counts?app=customer')).toEqual({ items: [] });
  });

  test('a message that arrives after the last one seen stays unread', async ({ server }) => {
    const { customer, chef, orderId } = await createPaidOrder(server);
    const { body: seenMessage } = await sendMessage(chef, orderId, 'First');
    await sendMessage(chef, orderId, 'Second');

    await customer.put(`/api/engagements/${orderId}/messages/read-mark`, {
      sequence: seenMessage.sequence,
    });

    expect(await customer.get('/api/me/unread-counts')).toMatchObject({
      items: [{ unreadCount: 1 }],
    });
  });

  test('an author cannot mark their own message as read', async ({ server }) => {
    const { customer, chef, orderId } = await createPaidOrder(server);
    await sendMessage(chef, orderId, 'Hello');

    await chef.put(`/api/engagements/${orderId}/messages/read-mark`, { sequence: 1 });

    expect(await customer.get('/api/me/unread-counts')).toMatchObject({
      items: [{ unreadCount: 1 }],
    });
  });
});

describe('access', () => {
  test('an operator can read but not write', async ({ server }) => {
    const { customer, orderId } = await createPaidOrder(server);
    const operator = await createOperator(server);
    await sendMessage(customer, orderId, 'Hello');

    expect(await listMessageTexts(operator, orderId)).toEqual(['Hello']);
    expect((await sendMessage(operator, orderId, 'Hello')).status).toBe(403);
  });
});

describe('personal data', () => {
  test('the export holds both sides of the conversation', async ({ server }) => {
    const { customer, chef, orderId } = await createPaidOrder(server);
    await sendMessage(customer, orderId, 'Question');
    await sendMessage(chef, orderId, 'Answer');

    expect((await customer.get('/api/me/data')).messages).toMatchObject([
      { text: 'Question' },
      { text: 'Answer' },
    ]);
  });

  test("a customer's account deletion also erases the replies to them", async ({ server }) => {
    const { customer, chef, orderId } = await createPaidOrder(server);
    await sendMessage(customer, orderId, 'No peanuts, please');
    await sendMessage(chef, orderId, 'No peanuts, understood');
    await makeMoves(server, customer, orderId, ['cancel']);

    await customer.delete('/api/me');

    expect(await listMessageTexts(chef, orderId)).toEqual([]);
  });
});

describe('courier notices', () => {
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
    expect(items).toMatchObject([
      { authorRole: 'courier', text: "I'm at the door", isRead: false },
    ]);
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
});
