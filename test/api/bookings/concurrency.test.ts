import { expect } from 'vitest';
import { startPeerServer, test } from '../../support/api-test';
import { listProviderPayments, saveBookingDraft, sendPayment } from '../../support/engagements';
import { createKitchen } from '../../support/kitchens';
import type { TestServer } from '../../support/test-server';
import { createCustomer } from '../../support/users';
import { createRequestedBooking } from './booking-fixtures';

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
