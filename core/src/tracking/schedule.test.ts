import { expect, test } from 'vitest';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../common/durations';
import type { Engagement } from '../engagements/schemas';
import { groupInbox } from './schedule';

const NOW = new Date('2027-02-13T00:00:00.000Z');

function getInstantIn(durationMs: number) {
  return addMilliseconds(NOW, durationMs).toISOString();
}

/** Cooking and travel take 30 minutes. */
function createOrder(windowOffsetMs: number, fields = {}) {
  const windowStartAt = getInstantIn(windowOffsetMs);
  const order = { windowStartAt, etaAt: windowStartAt, prepMinutes: 20, travelMinutes: 10 };
  return { status: 'accepted', deadlineAt: null, order, ...fields } as Engagement;
}

function createBooking(visitOffsetMs: number) {
  const visits = [
    { status: 'skipped', startAt: getInstantIn(0) },
    { status: 'planned', startAt: getInstantIn(visitOffsetMs) },
  ];
  return { status: 'confirmed', deadlineAt: null, booking: { visits } } as Engagement;
}

test.for([
  [
    'an unanswered order for later',
    'new',
    createOrder(5 * HOUR_MS, { deadlineAt: getInstantIn(MINUTE_MS) }),
  ],
  ['an order to start in 30 minutes', 'cooking', createOrder(HOUR_MS)],
  ['an order to start in 31 minutes', 'later', createOrder(HOUR_MS + MINUTE_MS)],
  ['an order that was started early', 'cooking', createOrder(5 * HOUR_MS, { status: 'preparing' })],
  ['a visit in 12 hours', 'cooking', createBooking(12 * HOUR_MS)],
  ['a visit in over 12 hours', 'later', createBooking(12 * HOUR_MS + 1)],
] as const)('%s is listed under %s', ([, section, engagement]) => {
  expect(groupInbox([engagement], NOW)[section]).toEqual([engagement]);
});

test('a section is ordered by due time across orders and bookings', () => {
  const booking = createBooking(20 * HOUR_MS);
  const order = createOrder(5 * HOUR_MS);

  expect(groupInbox([booking, order], NOW).later).toEqual([order, booking]);
});
