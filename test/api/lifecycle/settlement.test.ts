import { DAY_MS, MINUTE_MS } from '@chef-hire/core/common/durations';
import { expect, vi } from 'vitest';
import { test } from '../../support/api-test';
import {
  createParties,
  listProviderPayments,
  makeMoves,
  placeOrder,
} from '../../support/engagements';
import type { TestServer } from '../../support/test-server';

const DECLINED = { status: 'declined', reason: 'Insufficient funds.' } as const;

async function createOrder(server: TestServer, chefActions: string[] = [], columns = {}) {
  const parties = await createParties(server, columns);
  const { id } = await placeOrder(parties);
  return { ...parties, order: await makeMoves(server, parties.chef, id, chefActions) };
}

test('accepting captures the total', async ({ server }) => {
  const { order } = await createOrder(server, ['accept']);

  expect(order.payment.state).toBe('captured');
  expect(await listProviderPayments(server, order.id)).toMatchObject([
    { status: 'captured', amount: order.total, refundedAmount: 0 },
  ]);
});

test('cancelling before acceptance releases the hold and records it as a refund', async ({
  server,
}) => {
  const { customer, order } = await createOrder(server);

  const cancelledOrder = await makeMoves(server, customer, order.id, ['cancel']);

  expect(cancelledOrder).toMatchObject({
    refunds: [{ amount: order.total }],
    isRefundPending: false,
    payment: { state: 'released' },
  });
  expect(await listProviderPayments(server, order.id)).toMatchObject([{ status: 'released' }]);
});

test('declining after acceptance refunds the whole capture', async ({ server }) => {
  const { order } = await createOrder(server, ['accept', 'decline']);

  expect(await listProviderPayments(server, order.id)).toMatchObject([
    { status: 'captured', refundedAmount: order.total },
  ]);
});

test('a declined capture cancels the order and takes nothing', async ({ server }) => {
  vi.spyOn(server.payments, 'capture').mockResolvedValue(DECLINED);

  const { order } = await createOrder(server, ['accept']);

  expect(order.status).toBe('cancelled');
  expect(await listProviderPayments(server, order.id)).toMatchObject([{ status: 'released' }]);
});

test('a hold that expired at the gateway cancels the order at acceptance', async ({ server }) => {
  const { chef, order } = await createOrder(server);
  const [payment] = await listProviderPayments(server, order.id);
  payment.status = 'released';

  const acceptedOrder = await makeMoves(server, chef, order.id, ['accept']);

  expect(acceptedOrder).toMatchObject({ status: 'cancelled', payment: { state: 'released' } });
});

test('the hold is released when an unfinished capture is declined after the order has ended', async ({
  server,
}) => {
  const captureSpy = vi.spyOn(server.payments, 'capture').mockRejectedValue(new Error('timeout'));
  const { chef, order } = await createOrder(server, ['accept']);
  captureSpy.mockResolvedValue(DECLINED);

  await makeMoves(server, chef, order.id, ['decline']);

  expect(await listProviderPayments(server, order.id)).toMatchObject([{ status: 'released' }]);
});

test('a declined refund is retried', async ({ server }) => {
  vi.spyOn(server.payments, 'refund').mockResolvedValueOnce(DECLINED);
  const { order } = await createOrder(server, ['accept', 'decline']);
  expect(order.isRefundPending).toBe(true);

  server.clock.advanceBy(MINUTE_MS);
  await server.runSweeps();

  expect(await listProviderPayments(server, order.id)).toMatchObject([
    { refundedAmount: order.total },
  ]);
});

test('a refund whose reply was lost is not sent again, since its key may have expired', async ({
  server,
}) => {
  const refundPayment = server.payments.refund.bind(server.payments);
  const refundSpy = vi.spyOn(server.payments, 'refund').mockImplementationOnce(async (...args) => {
    await refundPayment(...args);
    throw new Error('connection reset');
  });
  const { customer, order } = await createOrder(server, ['accept', 'decline']);

  server.clock.advanceBy(2 * DAY_MS);
  await server.runSweeps();

  expect(refundSpy).toHaveBeenCalledOnce();
  expect(await customer.get(`/api/engagements/${order.id}`)).toMatchObject({
    isRefundPending: false,
  });
});

test('a refund that the provider approves but does not yet report is repeated only with its own key', async ({
  server,
}) => {
  const refundSpy = vi.spyOn(server.payments, 'refund').mockResolvedValue({ status: 'approved' });

  await createOrder(server, ['accept', 'decline']);

  expect(new Set(refundSpy.mock.calls.map(([, { idempotencyKey }]) => idempotencyKey)).size).toBe(
    1,
  );
});

test('a refund that the gateway reverses later is sent again', async ({ server }) => {
  const { order } = await createOrder(server, ['accept', 'decline']);
  const [payment] = await listProviderPayments(server, order.id);
  payment.refundedAmount = 0;

  server.clock.advanceBy(7 * DAY_MS);
  await server.runSweeps();

  expect(await listProviderPayments(server, order.id)).toMatchObject([
    { refundedAmount: order.total },
  ]);
});

test('the receipt names the meals, their allergens, the allergies and the charge', async ({
  server,
}) => {
  const { customer } = await createOrder(server, ['accept'], {
    customer: { allergens: ['peanuts'] },
  });

  const receipt = server.messages.findLast(({ to }) => to === customer.contact);

  expect(receipt?.text).toContain('2 × Mapo tofu: $30.00\n    Contains soy.');
  expect(receipt?.text).toContain('Your allergies, confirmed by the chef: peanuts');
  expect(receipt?.text).toContain('Charged to your Visa ending in 4242: $46.38');
});

test('the receipt of a released hold says that no money was taken', async ({ server }) => {
  const { customer, order } = await createOrder(server);

  await makeMoves(server, customer, order.id, ['cancel']);

  expect(server.messages.findLast(({ to }) => to === customer.contact)?.text).toContain(
    'No money was taken.',
  );
});
