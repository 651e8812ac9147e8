import { describe, expect } from 'vitest';
import type { ApiClient } from '../../support/api-client';
import { startPeerServer, test } from '../../support/api-test';
import {
  createParties,
  listProviderPayments,
  placeOrder,
  saveBookingDraft,
  sendPayment,
} from '../../support/engagements';
import { createKitchen } from '../../support/kitchens';
import type { TestServer } from '../../support/test-server';
import { createCustomer } from '../../support/users';
import { createConfirmedBooking, createRequestedBooking, sendSkip } from './booking-fixtures';

describe('the iCalendar file', () => {
  /** Returns the file with its long lines unfolded, as in RFC 5545 section 3.1. */
  async function downloadCalendar(client: ApiClient, bookingId: string) {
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

  test('an order has no file', async ({ server }) => {
    const parties = await createParties(server);
    const order = await placeOrder(parties);

    const response = await parties.customer.send('GET', `/api/bookings/${order.id}/visits.ics`);

    expect(response.status).toBe(404);
  });
});

describe('overlapping visits', () => {
  /** Each request has its own customer, and they alternate between two servers. Returns the sorted outcomes. */
  async function paySimultaneously(server: TestServer, requests: object[]) {
    const kitchen = await createKitchen(server);
    const peer = await startPeerServer(server);
    const checkouts = await Promise.all(
      requests.map(async (fields, index) => {
        const customer = await createCustomer(index % 2 === 0 ? server : peer);
        return { customer, draft: await saveBookingDraft({ customer, kitchen }, fields) };
      }),
    );

    const outcomes = await Promise.all(
      checkouts.map(async ({ customer, draft }) => {
        const { status, body } = await sendPayment(customer, draft);
        const payments = await listProviderPayments(server, draft.id);
        return {
          status,
          code: body.code,
          paymentStatuses: payments.map((payment) => payment.status),
        };
      }),
    );
    return outcomes.sort((first, second) => first.status - second.status);
  }

  const WINNING_OUTCOME = { status: 200, paymentStatuses: ['held'] };
  const LOSING_OUTCOME = { status: 409, code: 'chef_busy', paymentStatuses: [] };

  test('of 18:00–21:00 and 20:00–23:00 paid at once, one holds the chef and the other has no hold', async ({
    server,
  }) => {
    const outcomes = await paySimultaneously(server, [
      { startMinute: 18 * 60, hours: 3 },
      { startMinute: 20 * 60, hours: 3 },
    ]);

    expect(outcomes).toEqual([WINNING_OUTCOME, LOSING_OUTCOME]);
  });

  test('of 20 simultaneous overlapping requests, multi-week ones among them, exactly one wins', async ({
    server,
  }) => {
    const seriesThroughMarch14 = [
      { startDate: '2027-02-21', repeatWeeks: 4 },
      { startDate: '2027-02-28', repeatWeeks: 12 },
      { startDate: '2027-03-07', repeatWeeks: 2 },
      { startDate: '2027-03-14', repeatWeeks: 8 },
      { startDate: '2027-03-14', repeatWeeks: 1 },
    ];
    const requests = seriesThroughMarch14.flatMap((series) =>
      [600, 630, 660, 690].map((startMinute) => ({ ...series, startMinute })),
    );

    const outcomes = await paySimultaneously(server, requests);

    expect(outcomes).toEqual([WINNING_OUTCOME, ...Array(19).fill(LOSING_OUTCOME)]);
  });

  test('the database itself refuses a visit that overlaps another', async ({ server }) => {
    const { kitchen, booking } = await createRequestedBooking(server);
    const endAt = new Date('2027-02-21T15:00-06:00');

    const insertion = server.db.insertInto('visits').values({
      engagementId: booking.id,
      chefId: kitchen.id,
      weekNumber: 2,
      startAt: new Date('2027-02-21T13:59-06:00'),
      endAt,
      busyUntil: endAt,
    });

    await expect(insertion.execute()).rejects.toMatchObject({ constraint: 'visits_no_overlap' });
  });
});
