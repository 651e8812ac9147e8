import { randomUUID } from 'node:crypto';
import { expect, vi } from 'vitest';
import { test } from '../../support/api-test';
import {
  buildBookingDraft,
  createParties,
  DECLINED_CARD,
  placeBooking,
  saveBookingDraft,
  sendPayment,
  type Parties,
} from '../../support/engagements';
import type { TestServer } from '../../support/test-server';
import { createAddress, createCustomer } from '../../support/users';
import { createRequestedBooking } from './booking-fixtures';

function sendDraft(parties: Parties, fields = {}, id: string = randomUUID()) {
  return parties.customer.send('PUT', `/api/bookings/${id}`, buildBookingDraft(parties, fields));
}

function updateKitchen(server: TestServer, { kitchen }: Parties, columns: object) {
  return server.db.updateTable('chefs').set(columns).where('id', '=', kitchen.id).execute();
}

test('8 Sundays at 10:00 in Chicago follow the wall clock and cost 104,000', async ({ server }) => {
  const { booking } = await createRequestedBooking(server, { repeatWeeks: 8 });

  expect(booking.total).toBe(104_000);
  expect(booking.booking.visits).toMatchObject([
    { startAt: '2027-02-21T16:00:00.000Z' },
    { startAt: '2027-02-28T16:00:00.000Z' },
    { startAt: '2027-03-07T16:00:00.000Z' },
    { startAt: '2027-03-14T15:00:00.000Z' },
    { startAt: '2027-03-21T15:00:00.000Z' },
    { startAt: '2027-03-28T15:00:00.000Z' },
    { startAt: '2027-04-04T15:00:00.000Z' },
    { startAt: '2027-04-11T15:00:00.000Z' },
  ]);
});

test('Saturday 19:00 in Los Angeles suits a Saturday-only chef, although it is Sunday in UTC', async ({
  server,
}) => {
  const timeZone = 'America/Los_Angeles';
  const bookingHours = [{ weekday: 6, startMinute: 0, endMinute: 1440 }];
  const parties = await createParties(server, {
    kitchen: { timeZone, bookingHours, serviceRegions: ['US-CA'] },
  });
  const addressId = await createAddress(server, parties.customer.id, { region: 'US-CA', timeZone });

  const { booking } = await placeBooking(parties, {
    addressId,
    startDate: '2027-03-20',
    startMinute: 19 * 60,
  });

  expect(booking).toMatchObject({ timeZone, visits: [{ startAt: '2027-03-21T02:00:00.000Z' }] });
});

test.for([
  { field: 'hours', value: 0, message: 'Choose 1 to 12 hours.' },
  { field: 'hours', value: 13, message: 'Choose 1 to 12 hours.' },
  { field: 'hours', value: 2.5, message: 'Choose 1 to 12 hours.' },
  { field: 'guests', value: 0, message: 'Choose 1 to 50 guests.' },
  { field: 'guests', value: 51, message: 'Choose 1 to 50 guests.' },
  { field: 'repeatWeeks', value: 0, message: 'Choose 1 to 12 weeks.' },
  { field: 'repeatWeeks', value: 13, message: 'Choose 1 to 12 weeks.' },
  { field: 'startDate', value: '2027-02-30', message: 'Enter a date.' },
  { field: 'startMinute', value: 1440, message: 'Choose a start time.' },
  { field: 'occasion', value: 'brunch', message: 'Choose an occasion.' },
])('$field = $value is refused by name', async ({ field, value, message }, { server }) => {
  const response = await sendDraft(await createParties(server), { [field]: value });

  expect(response).toMatchObject({ status: 400, body: { fields: { [field]: message } } });
});

test.for([
  { hours: 1, guests: 1, repeatWeeks: 1 },
  { hours: 12, guests: 50, repeatWeeks: 12 },
])(
  '$hours hours, $guests guests and $repeatWeeks weeks are accepted',
  async (fields, { server }) => {
    const { booking } = await createRequestedBooking(server, fields);

    expect(booking).toMatchObject({ status: 'requested', booking: fields });
  },
);

test('only meal prep repeats', async ({ server }) => {
  const response = await sendDraft(await createParties(server), {
    occasion: 'party',
    repeatWeeks: 2,
  });

  expect(response.body.fields).toEqual({ repeatWeeks: 'Only meal prep repeats weekly.' });
});

test.for([
  { code: 'too_soon', startDate: '2027-02-13', startMinute: 18 * 60 - 1 },
  { code: 'too_far_ahead', startDate: '2028-02-13', startMinute: 18 * 60 + 1 },
  { code: 'nonexistent_time', startDate: '2027-03-14', startMinute: 150 },
])('a start is refused as $code', async ({ code, ...start }, { server }) => {
  const response = await sendDraft(await createParties(server), start);

  expect(response.body).toMatchObject({ code, fields: { startMinute: expect.any(String) } });
});

test.for([
  { notice: '24 hours', startDate: '2027-02-13' },
  { notice: '366 days', startDate: '2028-02-13' },
])('a start exactly $notice away is accepted', async ({ startDate }, { server }) => {
  const { booking } = await createRequestedBooking(server, { startDate, startMinute: 18 * 60 });

  expect(booking.status).toBe('requested');
});

const KITCHEN_REFUSALS = [
  {
    code: 'outside_service_regions',
    fields: ['addressId'],
    columns: { serviceRegions: ['US-WI'] },
  },
  { code: 'beyond_travel_limit', fields: ['addressId'], columns: { travelLimitMeters: 3000 } },
  { code: 'day_off', fields: ['startMinute'], columns: { daysOff: ['2027-02-21'] } },
  { code: 'outside_booking_hours', fields: ['startMinute'], columns: { bookingHours: '[]' } },
  { code: 'bookings_not_offered', fields: [], columns: { offersBooking: false } },
];

test.for(KITCHEN_REFUSALS)(
  'a draft is refused as $code',
  async ({ code, fields, columns }, { server }) => {
    const parties = await createParties(server);
    await updateKitchen(server, parties, columns);

    const { body } = await sendDraft(parties);

    expect({ code: body.code, fields: Object.keys(body.fields) }).toEqual({ code, fields });
  },
);

test.for(KITCHEN_REFUSALS)(
  'a payment is refused as $code, with no hold',
  async ({ code, columns }, { server }) => {
    const parties = await createParties(server);
    const draft = await saveBookingDraft(parties);
    await updateKitchen(server, parties, columns);
    const createPayment = vi.spyOn(server.payments, 'createPayment');

    const response = await sendPayment(parties.customer, draft);

    expect(response).toMatchObject({ status: 409, body: { code } });
    expect(createPayment).not.toHaveBeenCalled();
  },
);

test('a venue within the travel limit is accepted', async ({ server }) => {
  const parties = await createParties(server, { kitchen: { travelLimitMeters: 3500 } });

  expect(await sendDraft(parties)).toMatchObject({ status: 200 });
});

test('a start that has become too soon is refused at payment, with no hold', async ({ server }) => {
  const parties = await createParties(server);
  const draft = await saveBookingDraft(parties, { startDate: '2027-02-13', startMinute: 18 * 60 });
  server.clock.advanceBy(1);
  const createPayment = vi.spyOn(server.payments, 'createPayment');

  const response = await sendPayment(parties.customer, draft);

  expect(response.body.fields).toEqual({
    startMinute: 'A booking must start at least 24 hours from now.',
  });
  expect(createPayment).not.toHaveBeenCalled();
});

test('a chef who is busy in week 6 has that date named before payment', async ({ server }) => {
  const parties = await createRequestedBooking(server, { startDate: '2027-03-28' });

  const response = await sendDraft(parties, { repeatWeeks: 8 });

  expect(response.body.fields).toEqual({
    repeatWeeks: 'The chef is already booked at this time on Sun, Mar 28.',
  });
});

test.for([
  { start: '06:00', startMinute: 360, expectedStatus: 200 },
  { start: '06:01', startMinute: 361, expectedStatus: 409 },
  { start: '13:59', startMinute: 839, expectedStatus: 409 },
  { start: '14:00', startMinute: 840, expectedStatus: 200 },
])(
  'beside a 10:00 visit of 3 billed hours and a 1-hour buffer, $start gets $expectedStatus',
  async ({ startMinute, expectedStatus }, { server }) => {
    const parties = await createRequestedBooking(server);

    expect(await sendDraft(parties, { startMinute })).toMatchObject({ status: expectedStatus });
  },
);

test.for([
  { change: 'total', columns: { hourlyRate: 5000 } },
  { change: 'rates', columns: { hourlyRate: 3000, minHours: 4 } },
  { change: 'includesIngredients', columns: { includesIngredients: false } },
])(
  'a change of $change is shown before anything is charged',
  async ({ change, columns }, { server }) => {
    const parties = await createParties(server, { kitchen: { includesIngredients: true } });
    const draft = await saveBookingDraft(parties);
    await updateKitchen(server, parties, columns);

    const response = await sendPayment(parties.customer, draft);

    expect(response.body).toMatchObject({
      code: 'draft_changed',
      fields: { [change]: expect.any(String) },
    });
    expect(await parties.customer.get(`/api/engagements/${draft.id}`)).toMatchObject({
      payment: null,
      booking: columns,
    });
  },
);

test('saving a paid booking again says that it is paid', async ({ server }) => {
  const { booking, ...parties } = await createRequestedBooking(server);

  const response = await sendDraft(parties, {}, booking.id);

  expect(response.body.code).toBe('already_paid');
});

test('a refused edit leaves the draft as it was', async ({ server }) => {
  const parties = await createParties(server);
  const draft = await saveBookingDraft(parties);

  await sendDraft(parties, { guests: 20, startDate: '2027-02-12' }, draft.id);

  expect(await parties.customer.get(`/api/engagements/${draft.id}`)).toEqual(draft);
});

test("availability shows a paid visit's time with its buffer, and nothing about its customer", async ({
  server,
}) => {
  const { kitchen } = await createRequestedBooking(server);
  const otherCustomer = await createCustomer(server);

  const { busyIntervals } = await otherCustomer.get(`/api/chefs/${kitchen.id}/availability`);

  expect(busyIntervals).toEqual([
    { startMs: Date.parse('2027-02-21T10:00-06:00'), endMs: Date.parse('2027-02-21T14:00-06:00') },
  ]);
});

test('a declined card frees the slots', async ({ server }) => {
  const parties = await createParties(server);
  const draft = await saveBookingDraft(parties, { repeatWeeks: 3 });

  const response = await sendPayment(parties.customer, draft, { card: DECLINED_CARD });

  expect(response.body.code).toBe('card_declined');
  expect(await placeBooking(parties, { repeatWeeks: 3 })).toMatchObject({ status: 'requested' });
});
