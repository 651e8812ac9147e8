import { randomUUID } from 'node:crypto';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import { expect, vi } from 'vitest';
import type { ApiClient } from '../../support/api-client';
import { startPeerServer, test } from '../../support/api-test';
import {
  createParties,
  listProviderPayments,
  makeMoves,
  placeBooking,
  placeDeliveredOrder,
  placeOrder,
  saveOrderDraft,
  sendPayment,
} from '../../support/engagements';
import { FIXED_ROAD_ROUTER } from '../../support/orders';
import type { TestServer } from '../../support/test-server';
import { createOperator } from '../../support/users';
import { listActions, listAllItems, listQueueKinds } from './desk-steps';

const MAIN = 'Mapo tofu';
const SIDE = 'Garlic water spinach';

async function createDeliveredOrder(server: TestServer) {
  const parties = await createParties(server);
  const order: Engagement = await placeDeliveredOrder(server, parties);
  return { ...parties, order, operator: await createOperator(server) };
}

function buildLineTarget({ order }: Engagement, mealName: string, quantity = 1) {
  return {
    scope: 'line',
    lineId: order?.lines.find(({ name }) => name === mealName)?.id,
    quantity,
  };
}

function sendRefund(operator: ApiClient, engagementId: string, target: object, fields = {}) {
  const body = { id: randomUUID(), reason: 'It was missing.', target, ...fields };
  return operator.send('POST', `/api/operator/engagements/${engagementId}/refunds`, body);
}

async function getBalance(chef: ApiClient) {
  const { balance } = await chef.get('/api/kitchen/earnings');
  return balance;
}

async function createFailedRefund(server: TestServer) {
  const { order, operator } = await createDeliveredOrder(server);
  vi.spyOn(server.payments, 'refund').mockResolvedValueOnce({
    status: 'declined',
    reason: 'The balance is too low.',
  });
  await sendRefund(operator, order.id, { scope: 'all' });
  await server.waitForJobs();
  return { order, operator };
}

test('a refund of the 800 line that is sent twice returns 840 once and keeps 3,790', async ({
  server,
}) => {
  const peer = await startPeerServer(server, { roads: FIXED_ROAD_ROUTER });
  const { order, operator } = await createDeliveredOrder(peer);
  const id = randomUUID();
  const sendRequest = () => sendRefund(operator, order.id, buildLineTarget(order, SIDE), { id });

  const responses = await Promise.all([sendRequest(), sendRequest()]);

  expect(responses).toMatchObject([{ status: 204 }, { status: 204 }]);
  expect(await listProviderPayments(server, order.id)).toMatchObject([
    { amount: 4630, refundedAmount: 840 },
  ]);
  expect(await operator.get(`/api/operator/engagements/${order.id}`)).toMatchObject({
    refundBasis: { keptAmount: 3790 },
  });
});

test('a repeated refund is logged once, with who made it and why', async ({ server }) => {
  const { order, operator } = await createDeliveredOrder(server);
  const id = randomUUID();

  await sendRefund(operator, order.id, buildLineTarget(order, SIDE), { id });
  await sendRefund(operator, order.id, buildLineTarget(order, SIDE), { id });

  expect(await listActions(operator, { engagementId: order.id })).toMatchObject([
    {
      kind: 'refund',
      amount: 840,
      detail: `1 × ${SIDE}`,
      operatorEmail: operator.contact,
      reason: 'It was missing.',
    },
  ]);
});

test('each portion of a line can be refunded only once', async ({ server }) => {
  const { order, operator } = await createDeliveredOrder(server);
  const refundPortion = () => sendRefund(operator, order.id, buildLineTarget(order, MAIN));

  const responses = [await refundPortion(), await refundPortion(), await refundPortion()];

  expect(responses.map(({ status }) => status)).toEqual([204, 204, 400]);
  expect(await listProviderPayments(server, order.id)).toMatchObject([{ refundedAmount: 3150 }]);
});

test("a refunded line takes its price off the chef's earnings", async ({ server }) => {
  const { order, operator, chef } = await createDeliveredOrder(server);
  const { earned } = await getBalance(chef);

  await sendRefund(operator, order.id, buildLineTarget(order, SIDE));

  expect(await getBalance(chef)).toMatchObject({ earned: earned - 800 });
});

test('refunding all after an amount returns the rest and leaves the chef nothing', async ({
  server,
}) => {
  const { order, operator, chef } = await createDeliveredOrder(server);

  await sendRefund(operator, order.id, { scope: 'amount', amount: 1000 });
  await sendRefund(operator, order.id, { scope: 'all' });

  expect(await listProviderPayments(server, order.id)).toMatchObject([
    { refundedAmount: order.total },
  ]);
  expect(await getBalance(chef)).toMatchObject({ earned: 0 });
});

test('an amount can equal what was captured, but not exceed it', async ({ server }) => {
  const { order, operator } = await createDeliveredOrder(server);

  const excessResponse = await sendRefund(operator, order.id, {
    scope: 'amount',
    amount: order.total + 1,
  });
  const exactResponse = await sendRefund(operator, order.id, {
    scope: 'amount',
    amount: order.total,
  });

  expect(excessResponse.body.fields).toHaveProperty(['target.amount']);
  expect(exactResponse.status).toBe(204);
});

test('a refund id cannot be reused for another amount', async ({ server }) => {
  const { order, operator } = await createDeliveredOrder(server);
  const id = randomUUID();
  await sendRefund(operator, order.id, { scope: 'amount', amount: 500 }, { id });

  const response = await sendRefund(operator, order.id, { scope: 'amount', amount: 600 }, { id });

  expect(response.body.code).toBe('refund_mismatch');
});

test('a line that is not in the order is refused', async ({ server }) => {
  const { order, operator } = await createDeliveredOrder(server);

  const response = await sendRefund(operator, order.id, {
    scope: 'line',
    lineId: randomUUID(),
    quantity: 1,
  });

  expect(response.body.fields).toHaveProperty(['target.lineId']);
});

test('a refund before capture is refused and not logged', async ({ server }) => {
  const order = await placeOrder(await createParties(server));
  const operator = await createOperator(server);

  const response = await sendRefund(operator, order.id, { scope: 'all' });

  expect(response.body.code).toBe('not_captured');
  expect(await listActions(operator, { engagementId: order.id })).toEqual([]);
});

test('a refund needs a reason', async ({ server }) => {
  const { order, operator } = await createDeliveredOrder(server);

  const response = await sendRefund(operator, order.id, { scope: 'all' }, { reason: '  ' });

  expect(response.body.fields).toEqual({ reason: 'Give a reason.' });
});

test('a refund on a served visit comes wholly from the chef', async ({ server }) => {
  const parties = await createParties(server);
  const booking = await placeBooking(parties, { repeatWeeks: 2 });
  await makeMoves(server, parties.chef, booking.id, ['accept']);
  server.clock.setTime(booking.booking.visits[0].startAt);
  await makeMoves(server, parties.chef, booking.id, ['set_out', 'start_visit', 'finish_visit']);

  await sendRefund(await createOperator(server), booking.id, { scope: 'amount', amount: 3000 });

  expect(await getBalance(parties.chef)).toMatchObject({ earned: 10_000 });
});

test("a refund that the provider declines reaches the queue, with the provider's reason", async ({
  server,
}) => {
  const { order, operator } = await createFailedRefund(server);

  const { settlementFailure } = await operator.get(`/api/operator/engagements/${order.id}`);

  expect(await listQueueKinds(operator, order.id)).toEqual(['failed_payment']);
  expect(settlementFailure.reason).toContain('The balance is too low.');
});

test('a retry that succeeds takes a failed refund out of the queue', async ({ server }) => {
  const { order, operator } = await createFailedRefund(server);

  await operator.post(`/api/operator/engagements/${order.id}/settlement-retries`, {
    reason: 'Funds were added.',
  });

  expect(await listProviderPayments(server, order.id)).toMatchObject([
    { refundedAmount: order.total },
  ]);
  expect(await listQueueKinds(operator, order.id)).toEqual([]);
});

test('an operator can open and retry a draft whose hold could not be released', async ({
  server,
}) => {
  const parties = await createParties(server);
  const draft = await saveOrderDraft(parties);
  const confirmPayment = server.payments.confirm.bind(server.payments);
  vi.spyOn(server.payments, 'confirm').mockImplementationOnce(async (...args) => {
    await confirmPayment(...args);
    throw new Error('connection reset');
  });
  vi.spyOn(server.payments, 'refund').mockRejectedValueOnce(new Error('timeout'));
  await sendPayment(parties.customer, draft);
  await server.waitForJobs();
  const operator = await createOperator(server);
  const casePath = `/api/operator/engagements/${draft.id}`;

  const { settlementFailure } = await operator.get(casePath);
  await operator.post(`${casePath}/settlement-retries`, { reason: 'The gateway is back.' });

  expect(settlementFailure).toMatchObject({ attemptCount: 1 });
  expect(await listProviderPayments(server, draft.id)).toMatchObject([{ status: 'released' }]);
});

test('a payout that is sent twice is deducted and logged once', async ({ server }) => {
  const { kitchen, chef, operator } = await createDeliveredOrder(server);
  const payout = { id: randomUUID(), amount: 1000, reference: 'Transfer 17' };

  await operator.post(`/api/operator/chefs/${kitchen.id}/payouts`, payout);
  await operator.post(`/api/operator/chefs/${kitchen.id}/payouts`, payout);

  expect(await getBalance(chef)).toMatchObject({ paid: 1000 });
  expect(await listActions(operator, { chefId: kitchen.id })).toMatchObject([
    { kind: 'record_payout', amount: 1000, reason: 'Transfer 17' },
  ]);
});

test('the operator sees the same balance as the chef', async ({ server }) => {
  const { kitchen, chef, operator } = await createDeliveredOrder(server);

  expect(await listAllItems(operator, '/api/operator/balances')).toContainEqual({
    ...(await getBalance(chef)),
    chefId: kitchen.id,
    displayName: kitchen.displayName,
  });
});
