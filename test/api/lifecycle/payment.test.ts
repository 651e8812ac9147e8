import { MINUTE_MS } from '@chef-hire/core/common/durations';
import { describe, expect, vi } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { startPeerServer, test } from '../../support/api-test';
import {
  APPROVED_CARD,
  buildOrderDraft,
  createParties,
  DECLINED_CARD,
  listProviderPayments,
  saveOrderDraft,
  sendPayment,
} from '../../support/engagements';
import type { TestServer } from '../../support/test-server';

async function createDraft(server: TestServer) {
  const parties = await createParties(server);
  const draft = await saveOrderDraft(parties);
  const getStatus = async () => (await parties.customer.get(`/api/engagements/${draft.id}`)).status;
  const listPaymentStatuses = async () =>
    (await listProviderPayments(server, draft.id)).map(({ status }) => status);
  return { ...parties, draft, getStatus, listPaymentStatuses };
}

test('paying holds the total and captures nothing', async ({ server }) => {
  const { customer, draft } = await createDraft(server);

  const { body } = await sendPayment(customer, draft);

  expect(body).toMatchObject({
    status: 'paid',
    payment: { state: 'held', cardBrand: 'Visa', cardLastDigits: '4242' },
  });
  expect(await listProviderPayments(server, draft.id)).toMatchObject([
    { status: 'held', amount: draft.total },
  ]);
});

test('a payment repeated after a lost reply succeeds with one hold', async ({ server }) => {
  const { customer, draft, listPaymentStatuses } = await createDraft(server);
  await sendPayment(customer, draft);

  const retries = [await sendPayment(customer, draft), await sendPayment(customer, draft)];

  expect(retries.map(({ body }) => body.status)).toEqual(['paid', 'paid']);
  expect(await listPaymentStatuses()).toEqual(['held']);
});

test('simultaneous payments of one draft place one hold', async ({ server }) => {
  const { customer, draft, listPaymentStatuses } = await createDraft(server);

  await Promise.all(Array.from({ length: 10 }, () => sendPayment(customer, draft)));

  expect(await listPaymentStatuses()).toEqual(['held']);
});

test('a declined card leaves the order a draft', async ({ server }) => {
  const { customer, draft, getStatus } = await createDraft(server);

  const response = await sendPayment(customer, draft, { card: DECLINED_CARD });

  expect(response).toMatchObject({ status: 402, body: { code: 'card_declined' } });
  expect(await getStatus()).toBe('draft');
});

test('a good card after a declined one pays the same draft', async ({ server }) => {
  const { customer, draft, listPaymentStatuses } = await createDraft(server);
  await sendPayment(customer, draft, { card: DECLINED_CARD });

  const { body } = await sendPayment(customer, draft);

  expect(body).toMatchObject({ id: draft.id, status: 'paid' });
  expect(await listPaymentStatuses()).toEqual(['declined', 'held']);
});

test('the ninth card in an hour is refused after eight declines', async ({ server }) => {
  const { customer, draft } = await createDraft(server);
  const statuses = [];

  for (let attempt = 0; attempt < 9; attempt++) {
    statuses.push((await sendPayment(customer, draft, { card: DECLINED_CARD })).status);
  }

  expect(statuses).toEqual([...Array(8).fill(402), 429]);
});

test('an expired card is refused beside its field without a provider call', async ({ server }) => {
  const { customer, draft, listPaymentStatuses } = await createDraft(server);

  const { body } = await sendPayment(customer, draft, {
    card: { ...APPROVED_CARD, expiry: '01/27' },
  });

  expect(body.fields).toEqual({ 'card.expiry': 'This card has expired.' });
  expect(await listPaymentStatuses()).toEqual([]);
});

test('without a provider, checkout says that payments are not set up', async ({ server }) => {
  const { customer, draft } = await createDraft(server);
  const peer = await startPeerServer(server, { payments: null });

  const { body } = await sendPayment(
    { ...customer, ...createApiClient(peer.url, customer.token) },
    draft,
  );

  expect(body).toMatchObject({
    code: 'payments_not_configured',
    message: 'Payments are not set up yet.',
  });
});

test('a hold is released when the chef is suspended while the provider answers', async ({
  server,
}) => {
  const { customer, kitchen, draft, getStatus, listPaymentStatuses } = await createDraft(server);
  const confirmPayment = server.payments.confirm.bind(server.payments);
  vi.spyOn(server.payments, 'confirm').mockImplementationOnce(async (...args) => {
    await server.db
      .updateTable('chefs')
      .set({ active: false })
      .where('id', '=', kitchen.id)
      .execute();
    return confirmPayment(...args);
  });

  await sendPayment(customer, draft);

  expect(await getStatus()).toBe('draft');
  expect(await listPaymentStatuses()).toEqual(['released']);
});

describe('when the provider holds the money and its reply is lost', () => {
  async function payWithLostReply(server: TestServer) {
    const fixture = await createDraft(server);
    const confirmPayment = server.payments.confirm.bind(server.payments);
    vi.spyOn(server.payments, 'confirm').mockImplementationOnce(async (...args) => {
      await confirmPayment(...args);
      throw new Error('connection reset');
    });
    return { ...fixture, response: await sendPayment(fixture.customer, fixture.draft) };
  }

  test('the order stays a draft and the hold is released', async ({ server }) => {
    const { response, getStatus, listPaymentStatuses } = await payWithLostReply(server);

    expect(response.body.code).toBe('payment_failed');
    expect(await getStatus()).toBe('draft');
    expect(await listPaymentStatuses()).toEqual(['released']);
  });

  test('no second hold is placed until the first is released', async ({ server }) => {
    vi.spyOn(server.payments, 'refund').mockRejectedValue(new Error('timeout'));
    const { customer, draft, listPaymentStatuses } = await payWithLostReply(server);

    const { body } = await sendPayment(customer, draft);

    expect(body.code).toBe('payment_failed');
    expect(await listPaymentStatuses()).toEqual(['held']);
  });
});

describe('when the request to the provider is still in flight', () => {
  async function payWithDelayedRequest(server: TestServer) {
    const fixture = await createDraft(server);
    const confirmSpy = vi
      .spyOn(server.payments, 'confirm')
      .mockRejectedValueOnce(new Error('timeout'));
    await sendPayment(fixture.customer, fixture.draft);
    return {
      ...fixture,
      deliverRequest: () => server.payments.confirm(...confirmSpy.mock.calls[0]),
    };
  }

  test('the draft cannot be edited', async ({ server }) => {
    const fixture = await payWithDelayedRequest(server);

    const { body } = await fixture.customer.send(
      'PUT',
      `/api/orders/${fixture.draft.id}`,
      buildOrderDraft(fixture),
    );

    expect(body.code).toBe('payment_pending');
  });

  test.for([
    { elapsedMs: 2 * MINUTE_MS - 1, expectedStatus: 409 },
    { elapsedMs: 2 * MINUTE_MS, expectedStatus: 200 },
  ])(
    'another payment after $elapsedMs ms gets $expectedStatus',
    async ({ elapsedMs, expectedStatus }, { server }) => {
      const { customer, draft } = await payWithDelayedRequest(server);

      server.clock.advanceBy(elapsedMs);
      await server.runSweeps();

      expect((await sendPayment(customer, draft)).status).toBe(expectedStatus);
    },
  );

  test('a hold that lands after the attempt was abandoned is released', async ({ server }) => {
    const { deliverRequest, listPaymentStatuses } = await payWithDelayedRequest(server);
    server.clock.advanceBy(2 * MINUTE_MS);
    await server.runSweeps();

    await deliverRequest();
    server.clock.advanceBy(5 * MINUTE_MS);
    await server.runSweeps();

    expect(await listPaymentStatuses()).toEqual(['released']);
  });
});

test('an order has an ETA only once it is paid', async ({ server }) => {
  const { customer, draft } = await createDraft(server);

  await sendPayment(customer, draft, { card: DECLINED_CARD });
  const unpaidOrder = await customer.get(`/api/engagements/${draft.id}`);
  const { body: paidOrder } = await sendPayment(customer, draft);

  expect(unpaidOrder.order.etaAt).toBeNull();
  expect(Date.parse(paidOrder.order.etaAt)).toBeGreaterThan(server.clock.now().getTime());
});
