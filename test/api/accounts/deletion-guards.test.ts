import { expect, vi } from 'vitest';
import { test } from '../../support/api-test';
import {
  createParties,
  listProviderPayments,
  makeMoves,
  placeBooking,
  placeOrder,
  saveOrderDraft,
  sendPayment,
} from '../../support/engagements';
import { createCourier } from '../../support/kitchens';

function sendDeletion(user) {
  return user.send('DELETE', '/api/me');
}

test.for([
  {
    role: 'customer',
    placeEngagement: placeOrder,
    kind: 'order',
    expectedCode: 'active_engagement',
  },
  {
    role: 'customer',
    placeEngagement: placeBooking,
    kind: 'booking',
    expectedCode: 'active_engagement',
  },
  { role: 'chef', placeEngagement: placeOrder, kind: 'order', expectedCode: 'active_kitchen' },
])(
  'a $role with an active $kind cannot be deleted',
  async ({ role, placeEngagement, expectedCode }, { server }) => {
    const parties = await createParties(server);
    await placeEngagement(parties);

    expect(await sendDeletion(parties[role])).toMatchObject({
      status: 409,
      body: { code: expectedCode },
    });
  },
);

test('a courier can be deleted only after the assigned delivery', async ({ server }) => {
  const parties = await createParties(server);
  const courier = await createCourier(server, parties.kitchen.id);
  const order = await placeOrder(parties);
  await makeMoves(server, parties.chef, order.id, ['accept', 'prepare']);
  await parties.chef.put(`/api/orders/${order.id}/courier`, { courierId: courier.courierId });
  expect((await sendDeletion(courier)).body.code).toBe('active_delivery');

  await makeMoves(server, parties.chef, order.id, ['pick_up', 'deliver']);

  expect((await sendDeletion(courier)).status).toBe(204);
});

test('a draft does not block deletion', async ({ server }) => {
  const parties = await createParties(server);
  await saveOrderDraft(parties);

  expect((await sendDeletion(parties.customer)).status).toBe(204);
});

test.for(['customer', 'chef'])(
  'the %s cannot be deleted while the provider is confirming a payment',
  async (role, { server }) => {
    const parties = await createParties(server);
    const confirmPayment = server.payments.confirm.bind(server.payments);
    let deletionStatus;
    vi.spyOn(server.payments, 'confirm').mockImplementation(async (...args) => {
      deletionStatus = (await sendDeletion(parties[role])).status;
      return confirmPayment(...args);
    });

    await placeOrder(parties);

    expect(deletionStatus).toBe(409);
  },
);

test.for(['customer', 'chef'])(
  "of a payment and the %s's deletion at once, exactly one succeeds",
  { repeats: 3 },
  async (role, { server }) => {
    const parties = await createParties(server);
    const draft = await saveOrderDraft(parties);

    const [payment, deletion] = await Promise.all([
      sendPayment(parties.customer, draft),
      sendDeletion(parties[role]),
    ]);

    const holdCount = (await listProviderPayments(server, draft.id)).length;
    expect({
      isPaid: payment.status === 200,
      holdCount,
      deletionStatus: deletion.status,
    }).toBeOneOf([
      { isPaid: true, holdCount: 1, deletionStatus: 409 },
      { isPaid: false, holdCount: 0, deletionStatus: 204 },
    ]);
  },
);
