// The child process of global-setup.ts. It serves one seeded database until its parent disconnects.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createTemporaryDatabase, dropDatabase } from '@chef-hire/dev/databases';
import sharp from 'sharp';
import {
  createParties,
  makeMoves,
  placeBooking,
  placeDeliveredOrder,
  placeOrder,
  saveBookingDraft,
  saveOrderDraft,
  type Parties,
} from '../../support/engagements';
import { createCourier, createKitchen } from '../../support/kitchens';
import { startTestServer, type TestServer } from '../../support/test-server';
import { createOperator, createUser, type TestCustomer } from '../../support/users';

const SUPPORT_URL = 'https://server.invalid/support';
const TERMS_URL = 'https://server.invalid/terms';
const PRIVACY_URL = 'https://server.invalid/privacy';

async function uploadPhoto(customer: TestCustomer) {
  const image = sharp({ create: { width: 64, height: 64, channels: 3, background: 'red' } });
  const form = new FormData();
  form.append('file', new Blob([await image.jpeg().toBuffer()]));
  return customer.post('/api/photos', form);
}

async function createDelivery(server: TestServer, parties: Parties, courierId: string) {
  const { chef } = parties.kitchen;
  const order = await placeOrder(parties);
  await makeMoves(server, chef, order.id, ['accept', 'prepare', 'pick_up']);
  await chef.put(`/api/orders/${order.id}/courier`, { courierId });
  await chef.post(`/api/engagements/${order.id}/messages`, {
    id: randomUUID(),
    text: 'It is on its way.',
  });
  await parties.customer.post(`/api/engagements/${order.id}/problems`, {
    id: randomUUID(),
    category: 'wrong_items',
    text: 'The spinach is missing.',
    photoIds: [(await uploadPhoto(parties.customer)).id],
  });
  return order;
}

async function createReportedReview({ customer, kitchen }: Parties, orderId: string) {
  const review = await customer.post(`/api/engagements/${orderId}/review`, {
    stars: 4,
    text: 'Silky and hot.',
    photoIds: [(await uploadPhoto(customer)).id],
  });
  await kitchen.chef.post(`/api/reviews/${review.id}/reports`, { reason: 'Not my customer.' });
  return review;
}

async function blockNewKitchen(server: TestServer, customer: TestCustomer) {
  const kitchen = await createKitchen(server, { displayName: 'Blocked Kitchen' });
  const order = await placeOrder({ customer, kitchen });
  await customer.put(`/api/engagements/${order.id}/block`);
}

async function seedDatabase(server: TestServer) {
  const parties = await createParties(server, {
    customer: { name: 'Pat Lee', allergens: ['soy'] },
  });
  await parties.customer.put(`/api/me/favourites/${parties.kitchen.id}`);
  await blockNewKitchen(server, parties.customer);
  const courier = await createCourier(server, parties.kitchen.id);
  const deliveredOrder = await placeDeliveredOrder(server, parties);
  const booking = await placeBooking(parties, { repeatWeeks: 3 });
  await makeMoves(server, parties.chef, booking.id, ['accept']);
  const application = await createKitchen(server, {
    displayName: 'Applicant Kitchen',
    active: false,
    verifiedAt: null,
  });

  return {
    ...parties,
    serverUrl: server.url,
    supportUrl: SUPPORT_URL,
    termsUrl: TERMS_URL,
    privacyUrl: PRIVACY_URL,
    courier,
    operator: await createOperator(server),
    applicant: application.chef,
    userWithoutProfile: await createUser(server, { name: '' }),
    userWithoutAddress: await createUser(server),
    orderDraft: await saveOrderDraft(parties),
    bookingDraft: await saveBookingDraft(parties, { startDate: '2027-02-23' }),
    paidOrder: await placeOrder(parties),
    delivery: await createDelivery(server, parties, courier.courierId),
    deliveredOrder,
    review: await createReportedReview(parties, deliveredOrder.id),
    booking,
  };
}
export type Seed = Awaited<ReturnType<typeof seedDatabase>>;

const disconnection = once(process, 'disconnect');
const databaseUrl = await createTemporaryDatabase();
try {
  const server = await startTestServer(databaseUrl, {
    variables: { SUPPORT_URL, TERMS_URL, PRIVACY_URL },
  });
  process.send?.(await seedDatabase(server));
  await disconnection;
  await server.stop();
} finally {
  await dropDatabase(databaseUrl);
}
