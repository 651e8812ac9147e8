import { expect } from 'vitest';
import { test } from '../../support/api-test';
import { createParties, placeOrder } from '../../support/engagements';
import { createCustomer, type TestCustomer } from '../../support/users';
import { createConfirmedBooking, createRequestedBooking, sendSkip } from './booking-fixtures';

/** Returns the file with its long lines unfolded, as in RFC 5545 section 3.1. */
async function downloadCalendar(client: Pick<TestCustomer, 'get'>, bookingId: string) {
  const file: Buffer = await client.get(`/api/bookings/${bookingId}/visits.ics`);
  return file.toString().replaceAll(/\r\n[ \t]/g, '');
}

function listValues(calendar: string, propertyName: string) {
  return calendar
    .split(/\r?\n/)
    .filter((line) => line.startsWith(`${propertyName}:`))
    .map((line) => line.slice(propertyName.length + 1));
}

test('each visit is an event at its own instant, across a clock change', async ({ server }) => {
  const { customer, booking } = await createConfirmedBooking(server, {
    startDate: '2027-03-07',
    repeatWeeks: 2,
  });

  const calendar = await downloadCalendar(customer, booking.id);

  expect(listValues(calendar, 'DTSTART')).toEqual(['20270307T160000Z', '20270314T150000Z']);
  expect(listValues(calendar, 'DTEND')).toEqual(['20270307T190000Z', '20270314T180000Z']);
});

test('a later download cancels a skipped visit under the same UID', async ({ server }) => {
  const { customer, booking } = await createConfirmedBooking(server, { repeatWeeks: 2 });
  const firstCalendar = await downloadCalendar(customer, booking.id);
  await sendSkip(customer, booking.id, [2]);

  const calendar = await downloadCalendar(customer, booking.id);

  expect(listValues(calendar, 'UID')).toEqual([...new Set(listValues(firstCalendar, 'UID'))]);
  expect(listValues(calendar, 'STATUS')).toEqual(['CONFIRMED', 'CANCELLED']);
});

test("users' text stays text", async ({ server }) => {
  const { customer, booking } = await createRequestedBooking(
    server,
    { menuWish: 'Soup\r\nEND:VEVENT\rBEGIN:VEVENT' },
    { kitchen: { displayName: String.raw`Salt, Fat; A\B` } },
  );

  const calendar = await downloadCalendar(customer, booking.id);

  expect(listValues(calendar, 'SUMMARY')).toEqual([
    String.raw`Salt\, Fat\; A\\B: Meal prep for 6 guests`,
  ]);
  expect(listValues(calendar, 'DESCRIPTION')).toEqual([
    String.raw`Booking ${booking.shortCode}\nMenu wish: Soup\nEND:VEVENT\nBEGIN:VEVENT`,
  ]);
});

test('a chef who has not confirmed gets no address', async ({ server }) => {
  const { chef, booking } = await createRequestedBooking(server);

  const calendar = await downloadCalendar(chef, booking.id);

  expect(listValues(calendar, 'STATUS')).toEqual(['TENTATIVE']);
  expect(calendar).not.toContain('Damen');
});

test('a chef who has confirmed gets the address', async ({ server }) => {
  const { chef, booking } = await createConfirmedBooking(server);

  const calendar = await downloadCalendar(chef, booking.id);

  expect(listValues(calendar, 'LOCATION')).toEqual([
    String.raw`1500 N Damen Ave\, Apt 2\, Chicago\, IL 60622`,
  ]);
});

test('the file holds no dietary data or door instructions', async ({ server }) => {
  const { customer, booking } = await createConfirmedBooking(
    server,
    { dietaryNote: 'Low sodium' },
    { customer: { allergens: ['peanuts'] } },
  );

  expect(await downloadCalendar(customer, booking.id)).not.toMatch(/sodium|peanut|side door/i);
});

test("another customer's booking has no file", async ({ server }) => {
  const { booking } = await createRequestedBooking(server);
  const otherCustomer = await createCustomer(server);

  const response = await otherCustomer.send('GET', `/api/bookings/${booking.id}/visits.ics`);

  expect(response.status).toBe(404);
});

test('an order has no file', async ({ server }) => {
  const parties = await createParties(server);
  const order = await placeOrder(parties);

  const response = await parties.customer.send('GET', `/api/bookings/${order.id}/visits.ics`);

  expect(response.status).toBe(404);
});
