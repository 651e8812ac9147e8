import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { test } from '../../support/api-test';
import {
  createParties,
  DECLINED_CARD,
  makeMoves,
  placeBooking,
  placeDeliveredOrder,
  placeOrder,
  saveOrderDraft,
  sendPayment,
} from '../../support/engagements';
import { createCourier } from '../../support/kitchens';
import type { TestServer } from '../../support/test-server';
import { reportProblem } from '../operations/desk-steps';
import { insertPhoto } from '../photos/photo-fixtures';

/** Returns the download of a chef who is also a customer and a courier, so that no section is empty. */
async function getFullDownload(server: TestServer) {
  const own = await createParties(server);
  const user = own.chef;
  await createCourier(server, own.kitchen.id);
  await insertPhoto(server, user.id);
  const sale = await placeDeliveredOrder(server, own);
  const review = await own.customer.post(`/api/engagements/${sale.id}/review`, { stars: 2 });
  await user.post(`/api/engagements/${sale.id}/review`, { stars: 5 });
  await user.post(`/api/kitchen/reviews/${review.id}/reply`, { text: 'Sorry.' });
  await user.post(`/api/reviews/${review.id}/reports`, { reason: 'Unfair.' });

  const other = await createParties(server, { customer: { authId: user.contact } });
  await other.chef.post('/api/kitchen/couriers', { name: 'Sam', contact: user.contact });
  await user.put(`/api/me/favourites/${other.kitchen.id}`);
  await sendPayment(other.customer, await saveOrderDraft(other), { card: DECLINED_CARD });
  await makeMoves(server, user, (await placeBooking(other)).id, ['cancel']);
  const order = await placeDeliveredOrder(server, other);
  await user.post(`/api/engagements/${order.id}/messages`, { id: randomUUID(), text: 'Thanks.' });
  await user.post(`/api/engagements/${order.id}/review`, { stars: 4 });
  await reportProblem(user, order.id);
  await user.put(`/api/engagements/${order.id}/block`);
  return user.get('/api/me/data');
}

function listKeyPaths(value: unknown, path = ''): string[] {
  if (Array.isArray(value)) return value.flatMap((item) => listKeyPaths(item, `${path}[]`));
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    `${path}.${key}`,
    ...listKeyPaths(child, `${path}.${key}`),
  ]);
}

test('the download keeps its released keys', async ({ server }) => {
  const keyPaths = new Set(listKeyPaths(await getFullDownload(server)));

  await expect(`${[...keyPaths].sort().join('\n')}\n`).toMatchFileSnapshot('download-keys.txt');
});

test('every instant in the download is in UTC', async ({ server }) => {
  const download = JSON.stringify(await getFullDownload(server));

  const instants = download.match(/\d{4}-\d\d-\d\dT[^"]+/g);
  expect(instants?.filter((instant) => !instant.endsWith('Z'))).toEqual([]);
});

test.for([
  { name: 'a paid order', place: placeOrder, actions: [] },
  { name: 'an accepted order', place: placeOrder, actions: ['accept'] },
  { name: 'a declined booking', place: placeBooking, actions: ['decline'] },
])(
  '$name has the same values in the download as in the API',
  async ({ place, actions }, { server }) => {
    const parties = await createParties(server, { customer: { allergens: ['peanuts'] } });
    const { id } = await place(parties);
    await makeMoves(server, parties.chef, id, actions);

    const { ordersAndBookings } = await parties.customer.get('/api/me/data');

    const engagement = await parties.customer.get(`/api/engagements/${id}`);
    expect([{ ...engagement, failedPayments: [] }]).toMatchObject(ordersAndBookings);
  },
);
