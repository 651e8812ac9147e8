import { addMilliseconds, DAY_MS } from '@chef-hire/core/common/durations';
import { expect } from 'vitest';
import { startPeerServer, test } from '../../support/api-test';
import type { TestServer } from '../../support/test-server';
import {
  createConfirmedBooking,
  createRequestedBooking,
  FIRST_START_AT,
  sendSkip,
} from './booking-fixtures';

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

test("both sides are reminded a day before a visit, with the venue's time", async ({ server }) => {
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
