import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { UNAUTHORIZED_CLOSE_CODE } from '@chef-hire/core/common/live-events';
import { describe, expect } from 'vitest';
import { startIsolatedServer, test } from '../../support/api-test';
import {
  createParties,
  makeMoves,
  placeBooking,
  placeDeliveredOrder,
  saveOrderDraft,
  sendMove,
} from '../../support/engagements';
import { createCourier, KITCHEN_ADDRESS } from '../../support/kitchens';
import { openSocket } from '../../support/socket-client';
import type { TestServer } from '../../support/test-server';
import { createUser, HOME_ADDRESS, signInAs } from '../../support/users';
import { createConfirmedBooking, FIRST_START_AT, THREE_WEEKS } from '../bookings/booking-fixtures';
import { uploadPhoto } from '../photos/photo-fixtures';
import { dumpDatabase } from './dump-database';
import { requestCode, signInWithCode } from './sign-in-steps';

/** Every text that a user types in these tests holds this marker. */
const MARKER = 'personal';
const PHONE = '+13125550177';

async function findRows(server: TestServer, values: string[]) {
  return (await dumpDatabase(server)).filter((row) => values.some((value) => row.includes(value)));
}

/** Returns a customer who has used every feature that stores personal data, and the stored values. */
async function createCustomerWithHistory(server: TestServer) {
  const values = [
    PHONE,
    'pescatarian',
    'lupin',
    HOME_ADDRESS.line1,
    HOME_ADDRESS.instructions,
    String(HOME_ADDRESS.lng),
  ];
  function createText(name: string) {
    values.push(`${MARKER} ${name}`);
    return values.at(-1);
  }

  const parties = await createParties(server, {
    customer: {
      authId: `${MARKER}@test.example`,
      name: createText('name'),
      phone: PHONE,
      dietaryTags: ['pescatarian'],
      allergens: ['lupin'],
      allergies: createText('allergies'),
      preferences: createText('preferences'),
    },
  });
  const { customer, kitchen, chef } = parties;
  const [reviewPhoto, problemPhoto] = [await uploadPhoto(customer), await uploadPhoto(customer)];
  values.push(customer.contact, reviewPhoto.id, problemPhoto.id);
  await requestCode(server, customer.contact);
  await customer.put('/api/me/push-token', {
    app: 'customer',
    token: `ExponentPushToken[${MARKER}]`,
  });
  await customer.put(`/api/me/favourites/${kitchen.id}`);
  await saveOrderDraft(parties, { dietaryNote: createText('draft note') });

  const booking = await placeBooking(parties, { menuWish: createText('menu wish') });
  await sendMove(customer, booking.id, 'cancel', { reason: createText('reason') });

  const order = await placeDeliveredOrder(server, parties, {
    dietaryNote: createText('dietary note'),
    lines: [{ mealId: kitchen.main.id, quantity: 1, note: createText('line note') }],
  });
  const orderPath = `/api/engagements/${order.id}`;
  await customer.post(`${orderPath}/messages`, { id: randomUUID(), text: createText('message') });
  await chef.post(`${orderPath}/messages`, { id: randomUUID(), text: createText('answer') });
  const review = await customer.post(`${orderPath}/review`, {
    stars: 4,
    text: createText('review'),
    photoIds: [reviewPhoto.id],
  });
  await chef.post(`/api/reviews/${review.id}/reports`, { reason: `It says: ${review.text}` });
  await customer.post(`${orderPath}/problems`, {
    id: randomUUID(),
    category: 'late',
    text: createText('problem'),
    photoIds: [problemPhoto.id],
  });
  await customer.put(`${orderPath}/block`);
  await server.waitForJobs();
  return { customer, values };
}

describe('erasure', () => {
  test('a dump of the database holds nothing personal of a deleted customer', async () => {
    const server = await startIsolatedServer();
    const { customer, values } = await createCustomerWithHistory(server);
    const dumpBefore = (await dumpDatabase(server)).join();
    expect(values.filter((value) => !dumpBefore.includes(value))).toEqual([]);

    await customer.delete('/api/me');

    expect(await findRows(server, [MARKER, ...values])).toEqual([]);
    // What remains is anonymous: money records, stars, a report's category and expiring counters.
    const tablesWithUserId = (await findRows(server, [customer.id])).map(
      (row) => row.split(' ')[0],
    );
    expect(new Set(tablesWithUserId)).toEqual(
      new Set(
        [
          'users',
          'engagements',
          'payment_attempts',
          'reviews',
          'problem_reports',
          'rate_limits',
        ].map((name) => `public.${name}`),
      ),
    );
  });

  test('a dump of the database holds no profile, position, menu, courier or documents of a deleted chef', async () => {
    const server = await startIsolatedServer();
    const parties = await createParties(server, {
      kitchen: { displayName: `${MARKER} kitchen`, bio: `${MARKER} bio`, verifiedAt: null },
    });
    const { chef, kitchen } = parties;
    const [idPhoto, selfie] = [await uploadPhoto(chef), await uploadPhoto(chef)];
    await chef.put('/api/kitchen/documents', {
      permitNumber: `${MARKER} permit`,
      idPhotoId: idPhoto.id,
      selfiePhotoId: selfie.id,
    });
    await chef.post('/api/kitchen/meals', { ...kitchen.main, name: `${MARKER} meal` });
    await chef.post('/api/kitchen/couriers', { name: MARKER, contact: `${MARKER}@test.example` });
    await placeDeliveredOrder(server, parties);

    await chef.delete('/api/me');
    await server.waitForJobs();

    const values = [MARKER, chef.contact, KITCHEN_ADDRESS.line1, '-87.64', idPhoto.id, selfie.id];
    expect(await findRows(server, values)).toEqual([]);
  });

  test("a chef's deletion erases their reasons for skipping and declining", async ({ server }) => {
    const { chef, booking } = await createConfirmedBooking(server, THREE_WEEKS);
    const reason = 'I am in hospital.';
    server.clock.setTime(FIRST_START_AT);
    await makeMoves(server, chef, booking.id, ['set_out']);
    await chef.post(`/api/bookings/${booking.id}/skips`, { weekNumbers: [1], reason });
    await chef.post(`/api/engagements/${booking.id}/moves`, { action: 'decline', reason });

    await chef.delete('/api/me');

    expect(await findRows(server, [reason])).toEqual([]);
  });

  test("a chef's deletion closes the kitchen", async ({ server }) => {
    const { chef, kitchen } = await createParties(server);

    await chef.delete('/api/me');

    expect((await server.anonymous.send('GET', `/api/chefs/${kitchen.id}`)).status).toBe(404);
  });

  test.for([
    ['customer', 'chef'],
    ['chef', 'customer'],
  ])(
    'after the %s is deleted, the %s keeps the money record',
    async ([deletedRole, otherRole], { server }) => {
      const parties = await createParties(server);
      const { id, total } = await placeDeliveredOrder(server, parties);

      await parties[deletedRole].delete('/api/me');

      expect(await parties[otherRole].get(`/api/engagements/${id}`)).toMatchObject({
        status: 'delivered',
        total,
      });
    },
  );

  test("a deleted customer's order does not show that they had allergies", async ({ server }) => {
    const parties = await createParties(server, { customer: { allergens: ['peanuts'] } });
    const { id } = await placeDeliveredOrder(server, parties);

    await parties.customer.delete('/api/me');

    expect((await parties.chef.get(`/api/engagements/${id}`)).dietary.confirmedAt).toBeNull();
  });

  test('deletion signs out the other devices', async ({ server }) => {
    const phone = await createUser(server);
    const laptop = await signInAs(server, phone.id);
    const closing = once((await openSocket(server.url, laptop.token)).socket, 'close');

    await phone.delete('/api/me');

    expect((await closing)[0]).toBe(UNAUTHORIZED_CLOSE_CODE);
    expect((await laptop.send('GET', '/api/me')).status).toBe(401);
  });

  test('the contact of a deleted account can open a new one', async ({ server }) => {
    const user = await createUser(server);
    await user.delete('/api/me');

    const profile = await (await signInWithCode(server, user.contact)).get('/api/me');

    expect(profile.id).not.toBe(user.id);
  });
});

describe('data download', () => {
  test('the download holds everything that the customer entered', async ({ server }) => {
    const { customer, values } = await createCustomerWithHistory(server);

    const download = JSON.stringify(await customer.get('/api/me/data'));

    expect(values.filter((value) => !download.includes(value))).toEqual([]);
  });

  test("a chef's download holds their menu, couriers and earnings", async ({ server }) => {
    const parties = await createParties(server);
    const courier = await createCourier(server, parties.kitchen.id);
    const order = await placeDeliveredOrder(server, parties);

    expect(await parties.chef.get('/api/me/data')).toMatchObject({
      menu: [{ name: 'Mapo tofu' }, { name: 'Garlic water spinach' }],
      partner: { couriers: [{ contact: courier.contact }] },
      earnings: [{ reference: order.shortCode }],
    });
  });

  test.for([
    { role: 'customer', otherRole: 'chef', otherStreet: KITCHEN_ADDRESS.line1 },
    { role: 'chef', otherRole: 'customer', otherStreet: HOME_ADDRESS.line1 },
  ])(
    'the download of the $role has no contact or address of the $otherRole',
    async ({ role, otherRole, otherStreet }, { server }) => {
      const parties = await createParties(server);
      await placeDeliveredOrder(server, parties);

      const download = JSON.stringify(await parties[role].get('/api/me/data'));

      expect(download).not.toContain(parties[otherRole].contact);
      expect(download).not.toContain(otherStreet);
    },
  );
});
