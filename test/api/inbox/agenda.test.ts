import type { AgendaEntry } from '@chef-hire/core/bookings/agenda';
import { expect } from 'vitest';
import type { ApiClient } from '../../support/api-client';
import { test } from '../../support/api-test';
import { createParties, makeMoves, placeOrder } from '../../support/engagements';
import {
  createConfirmedBooking,
  createRequestedBooking,
  sendSkip,
  THREE_WEEKS,
} from '../bookings/booking-fixtures';

async function listAgenda(chef: ApiClient, month: string): Promise<AgendaEntry[]> {
  return (await chef.get(`/api/engagements/agenda?month=${month}`)).items;
}

async function listWeekNumbers(chef: ApiClient, month: string) {
  return (await listAgenda(chef, month)).map(({ visit }) => visit?.weekNumber);
}

test('an order is on the agenda only if it was placed ahead', async ({ server }) => {
  const parties = await createParties(server);
  await placeOrder(parties);
  const { id } = await placeOrder(parties, { windowStartAt: '2027-02-15T18:00:00.000Z' });

  expect(await listAgenda(parties.chef, '2027-02')).toMatchObject([
    { engagementId: id, startAt: '2027-02-15T18:00:00.000Z', endAt: '2027-02-15T18:30:00.000Z' },
  ]);
});

test("a request shows the customer's first name and city", async ({ server }) => {
  const { chef } = await createRequestedBooking(server);

  expect(await listAgenda(chef, '2027-02')).toMatchObject([
    { isUnanswered: true, customerFirstName: 'Test', city: 'Chicago' },
  ]);
});

test('a skipped visit leaves the agenda', async ({ server }) => {
  const { customer, chef, booking } = await createConfirmedBooking(server, THREE_WEEKS);

  await sendSkip(customer, booking.id, [2]);

  expect(await listWeekNumbers(chef, '2027-02')).toEqual([1, 3]);
});

test('a cancelled booking leaves the agenda', async ({ server }) => {
  const { customer, chef, booking } = await createConfirmedBooking(server);

  await makeMoves(server, customer, booking.id, ['cancel']);

  expect(await listAgenda(chef, '2027-02')).toEqual([]);
});

test('only the next ten entries after the month are listed', async ({ server }) => {
  const { chef } = await createConfirmedBooking(server, {
    startDate: '2027-06-06',
    repeatWeeks: 12,
  });

  expect(await listWeekNumbers(chef, '2027-02')).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});

test('a visit before the month is listed once it is overdue', async ({ server }) => {
  const { chef } = await createConfirmedBooking(server);
  expect(await listWeekNumbers(chef, '2027-03')).toEqual([]);

  server.clock.setTime('2027-03-02T00:00:00.000Z');

  expect(await listWeekNumbers(chef, '2027-03')).toEqual([1]);
});
