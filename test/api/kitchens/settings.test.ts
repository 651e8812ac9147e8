import { MINUTE_MS } from '@chef-hire/core/common/durations';
import { expect } from 'vitest';
import { startPeerServer, test } from '../../support/api-test';
import { createParties, placeOrder } from '../../support/engagements';
import { ALWAYS_OPEN, createCourier, createKitchen } from '../../support/kitchens';
import { signInAs } from '../../support/users';

const PRIVATE_DETAILS_PATTERN = /Armitage|"60614"|41\.9183|87\.6415|TEST-1/;
const FRIDAY_NIGHT = [{ weekday: 5, startMinute: 18 * 60, endMinute: 26 * 60 }];
const SERVICE_AREA = {
  serviceRegions: ['US-WI', 'US-IL'],
  offersDelivery: true,
  deliveryRadiusMeters: 5000,
  minSubtotal: 2000,
};
const BOOKING_SETTINGS = {
  offersBooking: true,
  hourlyRate: 5000,
  minHours: 2,
  guestFee: 700,
  includesIngredients: true,
  bookingHours: ALWAYS_OPEN,
  daysOff: [],
  travelLimitMeters: null,
  travelBufferMinutes: 30,
};

test('the public profile holds neither the exact address nor the permit number', async ({
  server,
}) => {
  const { id, chef } = await createKitchen(server);
  expect(JSON.stringify(await chef.get('/api/kitchen'))).toMatch(PRIVATE_DETAILS_PATTERN);
  expect(JSON.stringify(await server.anonymous.get(`/api/chefs/${id}`))).not.toMatch(
    PRIVATE_DETAILS_PATTERN,
  );
});

test('moving the kitchen updates its public point and time zone', async ({ server }) => {
  const { chef } = await createKitchen(server);
  const address = {
    line1: '1 Main St',
    city: 'Los Angeles',
    region: 'US-CA',
    lat: 34.0562,
    lng: -118.2437,
  };
  expect(await chef.put('/api/kitchen/address', { address })).toMatchObject({
    baseLat: 34.06,
    baseLng: -118.24,
    timeZone: 'America/Los_Angeles',
  });
});

test('the service area is published with region names', async ({ server }) => {
  const { id, chef } = await createKitchen(server);
  await chef.put('/api/kitchen/service-area', SERVICE_AREA);
  expect(await server.anonymous.get(`/api/chefs/${id}`)).toMatchObject({
    ...SERVICE_AREA,
    serviceRegions: [{ name: 'Illinois' }, { name: 'Wisconsin' }],
  });
});

test('an unknown region is refused', async ({ server }) => {
  const { chef } = await createKitchen(server);
  const { body } = await chef.send('PUT', '/api/kitchen/service-area', {
    ...SERVICE_AREA,
    serviceRegions: ['US-IL', 'US-ZZ'],
  });
  expect(body.fields).toHaveProperty('serviceRegions');
});

test('a kitchen open on Friday from 18:00 to 02:00 takes an order on Saturday at 00:30', async ({
  server,
}) => {
  const parties = await createParties(server);
  await parties.chef.put('/api/kitchen/opening-hours', { openingHours: FRIDAY_NIGHT });
  server.clock.setTime('2027-02-13T00:30-06:00');
  expect(await placeOrder(parties)).toMatchObject({ status: 'paid' });
});

test('opening hours that end before they start are refused', async ({ server }) => {
  const { chef } = await createKitchen(server);
  const openingHours = [{ weekday: 5, startMinute: 1080, endMinute: 120 }];
  const { body } = await chef.send('PUT', '/api/kitchen/opening-hours', { openingHours });
  expect(Object.keys(body.fields)).toEqual(['openingHours.0']);
});

test('a pause ends by itself', async ({ server }) => {
  const { chef } = await createKitchen(server);
  await chef.put('/api/kitchen/pause', { minutes: 20 });
  server.clock.advanceBy(20 * MINUTE_MS - 1);
  expect(await chef.get('/api/kitchen')).toMatchObject({ openState: { isOpen: false } });
  server.clock.advanceBy(1);
  expect(await chef.get('/api/kitchen')).toMatchObject({
    openState: { isOpen: true },
    pausedUntil: null,
  });
});

test('a chef can end a pause early', async ({ server }) => {
  const { chef } = await createKitchen(server);
  await chef.put('/api/kitchen/pause', { minutes: 60 });
  expect(await chef.put('/api/kitchen/pause', { minutes: 0 })).toMatchObject({
    openState: { isOpen: true },
  });
});

test('booking settings are saved', async ({ server }) => {
  const { chef } = await createKitchen(server);
  await chef.put('/api/kitchen/booking-settings', BOOKING_SETTINGS);
  expect(await chef.get('/api/kitchen')).toMatchObject(BOOKING_SETTINGS);
});

test('bookings cannot be offered without an hourly rate', async ({ server }) => {
  const { chef } = await createKitchen(server);
  const { body } = await chef.send('PUT', '/api/kitchen/booking-settings', {
    ...BOOKING_SETTINGS,
    hourlyRate: 0,
  });
  expect(body.fields).toHaveProperty('hourlyRate');
});

test('a courier invited twice, with the number typed two ways, is invited once', async ({
  server,
}) => {
  const { chef } = await createKitchen(server);
  await chef.post('/api/kitchen/couriers', { name: 'Sam', contact: '(312) 555-0142' });
  await chef.post('/api/kitchen/couriers', { name: 'Sam R', contact: '+13125550142' });
  await server.waitForJobs();
  expect((await chef.get('/api/kitchen/couriers')).items).toMatchObject([
    { name: 'Sam R', contact: '+13125550142' },
  ]);
  expect(server.messages.filter(({ to }) => to === '+13125550142')).toHaveLength(1);
});

test("a courier's pasted e-mail address loses its invisible characters", async ({ server }) => {
  const { chef } = await createKitchen(server);
  const invitation = { name: 'Sam', contact: '\u200eSam＠test.example' };
  expect((await chef.post('/api/kitchen/couriers', invitation)).contact).toBe('sam@test.example');
});

test("a courier's number in a country that is not served is refused", async ({ server }) => {
  const { chef } = await createKitchen(server);
  const invitation = { name: 'Sam', contact: '416 555 0142' };
  const { body } = await chef.send('POST', '/api/kitchen/couriers', invitation);
  expect(body.fields.contact).toContain("We can't text this number.");
});

test("a courier's number is refused in a deployment without SMS", async ({ server }) => {
  const kitchen = await createKitchen(server);
  const chef = await signInAs(await startPeerServer(server, { sms: null }), kitchen.chef.id);
  const invitation = { name: 'Sam', contact: '312 555 0143' };
  const { body } = await chef.send('POST', '/api/kitchen/couriers', invitation);
  expect(body.fields.contact).toContain("We can't text this number.");
});

test('an applicant cannot invite couriers', async ({ server }) => {
  const { chef } = await createKitchen(server, { active: false });
  const { body } = await chef.send('POST', '/api/kitchen/couriers', {
    name: 'Sam',
    contact: 'sam@test.example',
  });
  expect(body.code).toBe('kitchen_inactive');
});

test('a removed courier loses the role', async ({ server }) => {
  const { id, chef } = await createKitchen(server);
  const courier = await createCourier(server, id);
  await chef.delete(`/api/kitchen/couriers/${courier.courierId}`);
  expect((await courier.get('/api/me')).roles.isCourier).toBe(false);
});

test("a courier's account deletion removes their contact from the kitchen", async ({ server }) => {
  const { id, chef } = await createKitchen(server);
  const courier = await createCourier(server, id);
  await courier.delete('/api/me');
  expect(await chef.get('/api/kitchen/couriers')).toEqual({ items: [] });
});
