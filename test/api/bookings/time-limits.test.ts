import { addMilliseconds, DAY_MS, HOUR_MS } from '@chef-hire/core/common/durations';
import { describe, expect } from 'vitest';
import { startPeerServer, test } from '../../support/api-test';
import { listProviderPayments, makeMoves, sendMove } from '../../support/engagements';
import type { TestServer } from '../../support/test-server';
import {
  createConfirmedBooking,
  createRequestedBooking,
  FIRST_START_AT,
  sendSkip,
} from './booking-fixtures';

test('the chef can confirm until just before 24 hours have passed', async ({ server }) => {
  const { chef, booking } = await createRequestedBooking(server);
  server.clock.advanceBy(24 * HOUR_MS - 1);
  await server.runSweeps();

  const response = await sendMove(chef, booking.id, 'accept');

  expect(response.body.status).toBe('confirmed');
});

test('the chef cannot confirm after 24 hours, even before a sweep has run', async ({ server }) => {
  const { chef, booking } = await createRequestedBooking(server);
  server.clock.advanceBy(24 * HOUR_MS);

  const response = await sendMove(chef, booking.id, 'accept');

  expect(response.status).toBe(409);
  expect(await chef.get(`/api/engagements/${booking.id}`)).toMatchObject({ status: 'declined' });
});

test.for([
  { remaining: 'just over 48 hours', remainingMs: 48 * HOUR_MS + 1, expectedStatus: 200 },
  { remaining: 'exactly 48 hours', remainingMs: 48 * HOUR_MS, expectedStatus: 409 },
])(
  'cancelling a confirmed booking $remaining before it gets $expectedStatus',
  async ({ remainingMs, expectedStatus }, { server }) => {
    const { customer, booking } = await createConfirmedBooking(server);
    server.clock.setTime(addMilliseconds(FIRST_START_AT, -remainingMs));

    expect(await sendMove(customer, booking.id, 'cancel')).toMatchObject({
      status: expectedStatus,
    });
  },
);

test('an unconfirmed booking can be cancelled in its last 48 hours', async ({ server }) => {
  const { customer, booking } = await createRequestedBooking(server, { startDate: '2027-02-14' });

  const response = await sendMove(customer, booking.id, 'cancel');

  expect(response.body).toMatchObject({ status: 'cancelled', refundTotal: booking.total });
});

test('the printed deadline for the Sunday that the clocks go forward is Friday 09:00', async ({
  server,
}) => {
  const { booking } = await createConfirmedBooking(server, { repeatWeeks: 8 });

  expect(new Date(booking.booking.visits[3].freeCancellationEndsAt)).toEqual(
    new Date('2027-03-12T09:00-06:00'),
  );
});

test.for([
  { time: '08:59:59.999', expectedStatus: 200 },
  { time: '09:00:00.000', expectedStatus: 409 },
])(
  'skipping 2027-03-14 on Friday at $time Chicago time gets $expectedStatus',
  async ({ time, expectedStatus }, { server }) => {
    const { customer, booking } = await createConfirmedBooking(server, { repeatWeeks: 8 });
    server.clock.setTime(`2027-03-12T${time}-06:00`);

    expect(await sendSkip(customer, booking.id, [4])).toMatchObject({ status: expectedStatus });
  },
);

test('the deadline for the Sunday that the clocks go back is Friday 11:00', async ({ server }) => {
  const { booking } = await createConfirmedBooking(server, { startDate: '2027-11-07' });

  expect(new Date(booking.booking.visits[0].freeCancellationEndsAt)).toEqual(
    new Date('2027-11-05T11:00-05:00'),
  );
});

test.for([
  { remaining: 'just over 12 hours', remainingMs: 12 * HOUR_MS + 1, expectedStatus: 409 },
  { remaining: 'exactly 12 hours', remainingMs: 12 * HOUR_MS, expectedStatus: 200 },
])(
  'setting out $remaining before a visit gets $expectedStatus',
  async ({ remainingMs, expectedStatus }, { server }) => {
    const { chef, booking } = await createConfirmedBooking(server);
    server.clock.setTime(addMilliseconds(FIRST_START_AT, -remainingMs));

    expect(await sendMove(chef, booking.id, 'set_out')).toMatchObject({ status: expectedStatus });
  },
);

test('the moves after setting out have no time guard', async ({ server }) => {
  const { chef, booking } = await createConfirmedBooking(server);
  server.clock.setTime(addMilliseconds(FIRST_START_AT, -12 * HOUR_MS));

  const { status } = await makeMoves(server, chef, booking.id, [
    'set_out',
    'start_visit',
    'finish_visit',
  ]);

  expect(status).toBe('completed');
});

test('a dinner 30 days off is captured at confirmation, before its hold can expire', async ({
  server,
}) => {
  const { booking } = await createConfirmedBooking(server, {
    occasion: 'dinner',
    startDate: '2027-03-14',
  });

  expect(await listProviderPayments(server, booking.id)).toMatchObject([
    { status: 'captured', amount: booking.total },
  ]);
});

describe('reminders', () => {
  const REMINDER_TIME = addMilliseconds(FIRST_START_AT, -DAY_MS);

  function listReminders(server: TestServer, { contact }: { contact: string }) {
    return server.messages
      .filter(
        ({ to, subject, text }) =>
          to === contact && (subject ?? text).includes('Your visit is coming up'),
      )
      .map(({ text }) => text);
  }

  function runSweepsAt(server: TestServer, time: Date | string) {
    server.clock.setTime(time);
    return server.runSweeps();
  }

  test("both sides are reminded a day before a visit, with the venue's time", async ({
    server,
  }) => {
    const { customer, chef } = await createConfirmedBooking(server);

    await runSweepsAt(server, REMINDER_TIME);

    const expectedText = expect.stringMatching(/on Sun, Feb 21, 10:00\sAM CST\./);
    expect(listReminders(server, customer)).toEqual([expectedText]);
    expect(listReminders(server, chef)).toEqual([expectedText]);
  });

  test('an account that signs in by phone is reminded by SMS', async ({ server }) => {
    await createConfirmedBooking(server, {}, { customer: { authId: '+13125550142' } });

    await runSweepsAt(server, REMINDER_TIME);

    expect(listReminders(server, { contact: '+13125550142' })).toHaveLength(1);
  });

  test.for([
    { moment: 'more than a day before a visit', time: addMilliseconds(REMINDER_TIME, -1) },
    { moment: 'once a visit has started', time: FIRST_START_AT },
  ])('no reminder is sent $moment', async ({ time }, { server }) => {
    const { customer } = await createConfirmedBooking(server);

    await runSweepsAt(server, time);

    expect(listReminders(server, customer)).toEqual([]);
  });

  test('two servers that sweep repeatedly send one reminder', async ({ server }) => {
    const { customer } = await createConfirmedBooking(server);
    const peer = await startPeerServer(server);

    await Promise.all([runSweepsAt(server, REMINDER_TIME), runSweepsAt(peer, REMINDER_TIME)]);
    await server.runSweeps();

    expect([...listReminders(server, customer), ...listReminders(peer, customer)]).toHaveLength(1);
  });

  test('each visit of a series has a reminder unless it is skipped', async ({ server }) => {
    const { customer, booking } = await createConfirmedBooking(server, { repeatWeeks: 3 });
    await sendSkip(customer, booking.id, [2]);

    for (const weekIndex of [0, 1, 2]) {
      await runSweepsAt(server, addMilliseconds(REMINDER_TIME, weekIndex * 7 * DAY_MS));
    }

    expect(listReminders(server, customer)).toEqual([
      expect.stringContaining('Sun, Feb 21'),
      expect.stringContaining('Sun, Mar 7'),
    ]);
  });

  test('an unconfirmed visit has no reminder', async ({ server }) => {
    const { customer } = await createRequestedBooking(server, { startDate: '2027-02-14' });

    await runSweepsAt(server, '2027-02-13T12:00-06:00');

    expect(listReminders(server, customer)).toEqual([]);
  });
});
