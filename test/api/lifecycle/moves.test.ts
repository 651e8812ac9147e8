import { MINUTE_MS, SECOND_MS } from '@chef-hire/core/common/durations';
import { sql } from 'kysely';
import { expect, vi } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { startIsolatedServer, startPeerServer, test } from '../../support/api-test';
import {
  createParties,
  listProviderPayments,
  makeMoves,
  placeDeliveredOrder,
  placeOrder,
  saveOrderDraft,
  sendMove,
} from '../../support/engagements';
import { listPushes, registerDevice } from '../../support/push-devices';
import { openSocket } from '../../support/socket-client';
import { createOperator } from '../../support/users';

test('the timeline numbers each status from paid to delivered', async ({ server }) => {
  const order = await placeDeliveredOrder(server, await createParties(server));

  expect(order.timeline.map(({ sequence, status }) => [sequence, status])).toEqual([
    [1, 'paid'],
    [2, 'accepted'],
    [3, 'preparing'],
    [4, 'out_for_delivery'],
    [5, 'delivered'],
  ]);
});

test("the customer's socket gets each status in the documented shape", async ({ server }) => {
  const parties = await createParties(server);
  const order = await placeOrder(parties);
  const { events } = await openSocket(server.url, parties.customer.token);

  await sendMove(parties.chef, order.id, 'accept');

  await expect
    .poll(() => events[0])
    .toEqual({
      type: 'status',
      parentType: 'order',
      parentId: order.id,
      status: 'accepted',
      sequence: 2,
      at: server.clock.now().toISOString(),
    });
});

test('a socket that reconnects after missing statuses continues with the next sequence', async ({
  server,
}) => {
  const parties = await createParties(server);
  const { id } = await placeOrder(parties);
  (await openSocket(server.url, parties.customer.token)).socket.terminate();
  await makeMoves(server, parties.chef, id, ['accept', 'prepare']);

  const { events } = await openSocket(server.url, parties.customer.token);
  await sendMove(parties.chef, id, 'pick_up');

  await expect.poll(() => events).toMatchObject([{ status: 'out_for_delivery', sequence: 4 }]);
});

test('when the customer cancels, the chef is alerted and Accept is gone', async ({ server }) => {
  const { customer, chef, kitchen } = await createParties(server);
  const { id, shortCode } = await placeOrder({ customer, kitchen });
  const pushToken = await registerDevice(chef, 'partner');
  const { events } = await openSocket(server.url, chef.token);

  await makeMoves(server, customer, id, ['cancel']);

  await expect.poll(() => events[0]).toMatchObject({ parentId: id, status: 'cancelled' });
  expect(listPushes(server, pushToken).map(({ title }) => title)).toContain(
    `${shortCode} was cancelled`,
  );
  expect((await chef.get(`/api/engagements/${id}`)).allowedMoves).toEqual([]);
});

test('each party is offered only its own moves', async ({ server }) => {
  const parties = await createParties(server);
  const customerView = await placeOrder(parties);

  const chefView = await parties.chef.get(`/api/engagements/${customerView.id}`);

  expect(customerView.allowedMoves.map(({ action }) => action)).toEqual(['cancel']);
  expect(chefView.allowedMoves.map(({ action }) => action)).toEqual(['accept', 'decline']);
});

test('a customer cannot mark their own draft as paid', async ({ server }) => {
  const parties = await createParties(server);
  const draft = await saveOrderDraft(parties);

  const { body } = await sendMove(parties.customer, draft.id, 'pay');

  expect(body.code).toBe('move_not_allowed');
});

test('a customer cannot cancel an accepted order', async ({ server }) => {
  const parties = await createParties(server);
  const order = await placeOrder(parties);
  await sendMove(parties.chef, order.id, 'accept');

  const { body } = await sendMove(parties.customer, order.id, 'cancel');

  expect(body.code).toBe('move_not_allowed');
});

test('an operator cannot move an order outside the audited routes', async ({ server }) => {
  const order = await placeOrder(await createParties(server));

  const { status } = await sendMove(await createOperator(server), order.id, 'cancel', {
    reason: 'Duplicate',
  });

  expect(status).toBe(403);
});

test('a chef cannot start cooking before the capture', async ({ server }) => {
  const parties = await createParties(server);
  const order = await placeOrder(parties);
  vi.spyOn(server.payments, 'capture').mockRejectedValue(new Error('timeout'));
  await makeMoves(server, parties.chef, order.id, ['accept']);

  const { body } = await sendMove(parties.chef, order.id, 'prepare');

  expect(body).toMatchObject({
    code: 'move_not_ready',
    message: 'Waiting for the payment to go through.',
  });
});

test.for([
  { elapsedMs: 15 * MINUTE_MS - 1, expectedStatus: 'paid' },
  { elapsedMs: 15 * MINUTE_MS, expectedStatus: 'declined' },
])(
  'an order unanswered for $elapsedMs ms is $expectedStatus',
  async ({ elapsedMs, expectedStatus }, { server }) => {
    const parties = await createParties(server);
    const order = await placeOrder(parties);

    server.clock.advanceBy(elapsedMs);
    await server.runSweeps();

    expect(await parties.customer.get(`/api/engagements/${order.id}`)).toMatchObject({
      status: expectedStatus,
    });
  },
);

test('an order whose deadline falls between two sweeps is declined on time', async ({ server }) => {
  const parties = await createParties(server);
  const order = await placeOrder(parties);

  server.clock.advanceBy(15 * MINUTE_MS - 20 * SECOND_MS);
  await server.runSweeps();
  server.clock.advanceBy(20 * SECOND_MS);
  await sql`
    select graphile_worker.reschedule_jobs(array_agg(id), run_at := now())
    from graphile_worker.jobs where task_identifier = 'expire_request'
  `.execute(server.db);
  await server.waitForJobs();

  expect(await parties.customer.get(`/api/engagements/${order.id}`)).toMatchObject({
    status: 'declined',
  });
});

test('after a restart, an accept at minute 16 is refused and the hold is released once', async () => {
  const firstServer = await startIsolatedServer();
  const parties = await createParties(firstServer);
  const order = await placeOrder(parties);
  const refundSpy = vi.spyOn(firstServer.payments, 'refund');
  firstServer.clock.advanceBy(10 * MINUTE_MS);
  await firstServer.stop();
  const restartedServer = await startPeerServer(firstServer);
  await restartedServer.runSweeps();

  restartedServer.clock.advanceBy(6 * MINUTE_MS);
  const { body } = await sendMove(
    createApiClient(restartedServer.url, parties.chef.token),
    order.id,
    'accept',
  );

  expect(body.code).toBe('deadline_passed');
  expect(await listProviderPayments(restartedServer, order.id)).toMatchObject([
    { status: 'released' },
  ]);
  expect(refundSpy).toHaveBeenCalledOnce();
});

test('when accept, cancel and the deadline hit two servers at once, one wins and the money matches it', async ({
  server,
}) => {
  const lateServer = await startPeerServer(server, {
    clock: { now: () => new Date(server.clock.now().getTime() + 15 * MINUTE_MS) },
  });
  const parties = await createParties(server);

  for (let round = 0; round < 10; round++) {
    const { id } = await placeOrder(parties);
    await Promise.all([
      sendMove(parties.chef, id, 'accept'),
      sendMove(parties.customer, id, 'cancel'),
      lateServer.runSweeps(),
    ]);

    const { status, timeline } = await parties.customer.get(`/api/engagements/${id}`);
    expect(timeline).toHaveLength(2);
    expect(await listProviderPayments(server, id)).toMatchObject([
      { status: status === 'accepted' ? 'captured' : 'released' },
    ]);
  }
});
