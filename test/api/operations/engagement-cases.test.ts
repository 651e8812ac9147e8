import { HOUR_MS } from '@chef-hire/core/common/durations';
import { PAGE_SIZE } from '@chef-hire/core/common/pagination';
import type { EngagementListing } from '@chef-hire/core/operations/engagement-cases';
import { expect } from 'vitest';
import type { ApiClient } from '../../support/api-client';
import { test } from '../../support/api-test';
import {
  createParties,
  listProviderPayments,
  makeMoves,
  placeBooking,
  placeOrder,
  saveOrderDraft,
} from '../../support/engagements';
import type { TestServer } from '../../support/test-server';
import { createOperator } from '../../support/users';
import { listMessageTexts, sendMessage } from '../messages/message-fixtures';
import { listActions, listAllItems, listQueueKinds } from './desk-steps';

async function searchEngagementIds(server: TestServer, searchText: string) {
  const operator = await createOperator(server);
  const listings = await listAllItems<EngagementListing>(operator, '/api/operator/engagements', {
    q: searchText,
  });
  return listings.map(({ id }) => id);
}

async function createOrderOutForDelivery(server: TestServer) {
  const parties = await createParties(server);
  const { id } = await placeOrder(parties);
  const order = await makeMoves(server, parties.chef, id, ['accept', 'prepare', 'pick_up']);
  return { ...parties, order, operator: await createOperator(server) };
}

async function createConfirmedSeries(server: TestServer) {
  const parties = await createParties(server);
  const { id, booking } = await placeBooking(parties, { repeatWeeks: 2 });
  await makeMoves(server, parties.chef, id, ['accept']);
  return { bookingId: id, firstVisit: booking.visits[0], operator: await createOperator(server) };
}

function sendOperatorMove(
  operator: ApiClient,
  engagementId: string,
  action: string,
  reason = 'The chef phoned.',
) {
  return operator.send('POST', `/api/operator/engagements/${engagementId}/moves`, {
    action,
    reason,
  });
}

test('a short code in lower case with a hash finds its order', async ({ server }) => {
  const order = await placeOrder(await createParties(server));

  expect(await searchEngagementIds(server, ` #${order.shortCode.toLowerCase()} `)).toEqual([
    order.id,
  ]);
});

test.for([
  { searchText: 'Pat@Example.com ', customer: { authId: 'pat@example.com' } },
  { searchText: '(312) 555-0142', customer: { authId: '+13125550142' } },
  { searchText: '312.555.0199', customer: { phone: '+13125550199' } },
])(
  "the contact $searchText finds that customer's order",
  async ({ searchText, customer }, { server }) => {
    const order = await placeOrder(await createParties(server, { customer }));

    expect(await searchEngagementIds(server, searchText)).toEqual([order.id]);
  },
);

test("a customer's orders are listed newest first, across pages", async ({ server }) => {
  const parties = await createParties(server);
  const expectedIds: string[] = [];
  for (let index = 0; index <= PAGE_SIZE; index += 1) {
    server.clock.advanceBy(1);
    expectedIds.unshift((await placeOrder(parties)).id);
  }

  expect(await searchEngagementIds(server, parties.customer.contact)).toEqual(expectedIds);
});

test('a search leaves out drafts', async ({ server }) => {
  const parties = await createParties(server);
  await saveOrderDraft(parties);

  expect(await searchEngagementIds(server, parties.customer.contact)).toEqual([]);
});

test('text that is neither a code nor a contact is refused by field', async ({ server }) => {
  const operator = await createOperator(server);

  const response = await operator.send('GET', '/api/operator/engagements?q=pat@');

  expect(response.body.fields).toHaveProperty('q');
});

test('an order is overdue from 2 hours past its ETA', async ({ server }) => {
  const { order, operator } = await createOrderOutForDelivery(server);
  server.clock.setTime(order.order.etaAt);

  server.clock.advanceBy(2 * HOUR_MS - 1);
  expect(await listQueueKinds(operator, order.id)).toEqual([]);

  server.clock.advanceBy(1);
  expect(await listQueueKinds(operator, order.id)).toEqual(['overdue']);
});

test('a visit is overdue from 2 hours past its planned end', async ({ server }) => {
  const { bookingId, firstVisit, operator } = await createConfirmedSeries(server);
  server.clock.setTime(firstVisit.endAt);

  server.clock.advanceBy(2 * HOUR_MS - 1);
  expect(await listQueueKinds(operator, bookingId)).toEqual([]);

  server.clock.advanceBy(1);
  expect(await listQueueKinds(operator, bookingId)).toEqual(['overdue']);
});

test('finishing an overdue order takes it out of the queue', async ({ server }) => {
  const { order, operator } = await createOrderOutForDelivery(server);
  server.clock.advanceBy(5 * HOUR_MS);

  await sendOperatorMove(operator, order.id, 'deliver');

  expect(await listQueueKinds(operator, order.id)).toEqual([]);
});

test('cancelling an order that is out for delivery refunds all of it', async ({ server }) => {
  const { order, operator } = await createOrderOutForDelivery(server);

  await sendOperatorMove(operator, order.id, 'cancel');

  expect(await listProviderPayments(server, order.id)).toMatchObject([
    { refundedAmount: order.total },
  ]);
});

test("an operator's move needs a reason", async ({ server }) => {
  const { order, operator } = await createOrderOutForDelivery(server);

  const response = await sendOperatorMove(operator, order.id, 'deliver', '');

  expect(response.body.fields).toEqual({ reason: 'Give a reason.' });
});

test('a repeated skip of an imminent visit is refunded and logged once', async ({ server }) => {
  const { bookingId, firstVisit, operator } = await createConfirmedSeries(server);
  server.clock.setTime(firstVisit.startAt);
  const request = { weekNumbers: [1], reason: 'The customer is ill.' };

  await operator.post(`/api/operator/engagements/${bookingId}/skips`, request);
  await operator.post(`/api/operator/engagements/${bookingId}/skips`, request);

  expect(await listProviderPayments(server, bookingId)).toMatchObject([{ refundedAmount: 13_000 }]);
  expect(await listActions(operator, { engagementId: bookingId })).toMatchObject([
    { kind: 'skip_visits', detail: 'Week 1' },
  ]);
});

test('a meal that is taken off sale leaves the menu', async ({ server }) => {
  const { order, kitchen, operator } = await createOrderOutForDelivery(server);

  await operator.post(`/api/operator/engagements/${order.id}/meal-withdrawals`, {
    mealId: kitchen.main.id,
    reason: 'Undeclared peanuts.',
  });

  const menu = await server.anonymous.get(`/api/chefs/${kitchen.id}/menu`);
  expect(menu.categories).toMatchObject([{ meals: [{ id: kitchen.side.id }] }]);
});

test('a meal that is not in the order cannot be taken off sale through it', async ({ server }) => {
  const { order, operator } = await createOrderOutForDelivery(server);
  const { kitchen: otherKitchen } = await createParties(server);

  const response = await operator.send(
    'POST',
    `/api/operator/engagements/${order.id}/meal-withdrawals`,
    { mealId: otherKitchen.main.id, reason: 'Undeclared peanuts.' },
  );

  expect(response.body.fields).toHaveProperty('mealId');
});

test('a chef cannot keep an operator out of a case by making them its courier', async ({
  server,
}) => {
  const { order, customer, chef, operator } = await createOrderOutForDelivery(server);
  await sendMessage(customer, order.id, 'Where is my food?');
  const courier = await chef.post('/api/kitchen/couriers', {
    name: 'Sam',
    contact: operator.contact,
  });

  await chef.put(`/api/orders/${order.id}/courier`, { courierId: courier.id });

  const { engagement } = await operator.get(`/api/operator/engagements/${order.id}`);
  expect(engagement.viewerRole).toBe('operator');
  expect(await listMessageTexts(operator, order.id)).toEqual(['Where is my food?']);
  expect((await sendOperatorMove(operator, order.id, 'cancel')).status).toBe(204);
});
