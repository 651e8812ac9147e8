import { addMilliseconds, DAY_MS } from '@chef-hire/core/common/durations';
import { listTimelineSteps } from '@chef-hire/core/tracking/timeline-steps';
import { describe, expect } from 'vitest';
import { test } from '../../support/api-test';
import { makeMoves, placeBooking, sendMove } from '../../support/engagements';
import { DEFAULT_START_TIME } from '../../support/test-clock';
import { createCustomer } from '../../support/users';
import {
  completeNextVisit,
  createConfirmedBooking,
  createRequestedBooking,
  FIRST_START_AT,
  getOutcome,
  listVisitStatuses,
  sendSkip,
  THREE_WEEKS,
  VISIT_PRICE,
} from './booking-fixtures';

describe('confirming', () => {
  const ALLERGIC_CUSTOMER = { customer: { allergens: ['peanuts'], allergies: 'Kiwi' } };

  test("the chef gets the profile's allergies although the note was overwritten", async ({
    server,
  }) => {
    const { chef, booking } = await createRequestedBooking(
      server,
      { dietaryNote: 'ring twice' },
      ALLERGIC_CUSTOMER,
    );

    const { dietary } = await chef.get(`/api/engagements/${booking.id}`);

    expect(dietary).toEqual({
      note: 'ring twice',
      allergens: ['peanuts'],
      allergies: 'Kiwi',
      confirmedAt: null,
    });
  });

  test('the chef cannot accept without confirming the allergies', async ({ server }) => {
    const { chef, booking } = await createRequestedBooking(server, {}, ALLERGIC_CUSTOMER);

    const response = await sendMove(chef, booking.id, 'accept');

    expect(response.body.code).toBe('allergies_not_confirmed');
    expect(await chef.get(`/api/engagements/${booking.id}`)).toMatchObject({ status: 'requested' });
  });

  test('the customer sees when the chef confirmed the allergies', async ({ server }) => {
    const { customer, booking } = await createConfirmedBooking(server, {}, ALLERGIC_CUSTOMER);

    const { dietary } = await customer.get(`/api/engagements/${booking.id}`);

    expect(dietary.confirmedAt).toBe(DEFAULT_START_TIME);
  });

  test('a series returns to confirmed after a visit', async ({ server }) => {
    const { chef, booking } = await createConfirmedBooking(server, THREE_WEEKS);

    const engagement = await completeNextVisit(server, chef, booking.id);

    expect(engagement.status).toBe('confirmed');
    expect(listVisitStatuses(engagement)).toEqual(['done', 'planned', 'planned']);
  });
});

describe('skipping', () => {
  test('skipping week 5 of 8 refunds 13,000 and leaves the other seven', async ({ server }) => {
    const { customer, booking } = await createConfirmedBooking(server, { repeatWeeks: 8 });

    await sendSkip(customer, booking.id, [5]);

    expect(await getOutcome(server, customer, booking.id)).toEqual({
      status: 'confirmed',
      visits: [...Array(4).fill('planned'), 'skipped', ...Array(3).fill('planned')],
      refundTotal: 13_000,
      keptAmount: 91_000,
    });
  });

  test('another customer can book a skipped slot', async ({ server }) => {
    const { customer, kitchen, booking } = await createConfirmedBooking(server, { repeatWeeks: 8 });
    await sendSkip(customer, booking.id, [5]);

    const otherParties = { customer: await createCustomer(server), kitchen };
    const otherBooking = await placeBooking(otherParties, { startDate: '2027-03-21' });

    expect(otherBooking.status).toBe('requested');
  });

  test('a visit that both parties skip at once is refunded once', async ({ server }) => {
    const { customer, chef, booking } = await createConfirmedBooking(server, THREE_WEEKS);

    const responses = await Promise.all([
      sendSkip(customer, booking.id, [2, 2]),
      sendSkip(chef, booking.id, [2]),
    ]);

    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect(await getOutcome(server, customer, booking.id)).toMatchObject({
      keptAmount: 2 * VISIT_PRICE,
    });
  });

  test('a request that includes a visit under 48 hours away skips nothing', async ({ server }) => {
    const { customer, booking } = await createConfirmedBooking(server, THREE_WEEKS);
    server.clock.setTime(addMilliseconds(FIRST_START_AT, -DAY_MS));

    const response = await sendSkip(customer, booking.id, [1, 2, 3]);

    expect(response.body.fields.weekNumbers).toContain('Sun, Feb 21');
    expect(await getOutcome(server, customer, booking.id)).toMatchObject({ refundTotal: 0 });
  });

  test('the customer is offered only the visits more than 48 hours away', async ({ server }) => {
    const { customer, booking } = await createConfirmedBooking(server, THREE_WEEKS);
    server.clock.setTime(addMilliseconds(FIRST_START_AT, -DAY_MS));

    const engagement = await customer.get(`/api/engagements/${booking.id}`);

    expect(engagement.booking.visits).toMatchObject([
      { canSkip: false },
      { canSkip: true },
      { canSkip: true },
    ]);
  });

  test('a chef who skips the visit under way returns the series to confirmed', async ({
    server,
  }) => {
    const { customer, chef, booking } = await createConfirmedBooking(server, THREE_WEEKS);
    server.clock.setTime(FIRST_START_AT);
    await makeMoves(server, chef, booking.id, ['set_out']);

    await sendSkip(chef, booking.id, [1]);

    expect(await getOutcome(server, customer, booking.id)).toMatchObject({
      status: 'confirmed',
      visits: ['skipped', 'planned', 'planned'],
      keptAmount: 2 * VISIT_PRICE,
    });
  });

  test('the timeline calls a visit that was skipped while under way skipped', async ({
    server,
  }) => {
    const { customer, chef, booking } = await createConfirmedBooking(server, THREE_WEEKS);
    server.clock.setTime(FIRST_START_AT);
    await makeMoves(server, chef, booking.id, ['set_out', 'start_visit']);

    await sendSkip(chef, booking.id, [1]);

    const steps = listTimelineSteps(await customer.get(`/api/engagements/${booking.id}`));
    expect(steps.find(({ state }) => state === 'current')?.label).toBe('Visit skipped');
  });

  test('the customer is told which visit the chef skipped', async ({ server }) => {
    const { customer, chef, booking } = await createConfirmedBooking(server, THREE_WEEKS);

    await sendSkip(chef, booking.id, [2]);
    await server.waitForJobs();

    expect(server.messages).toContainEqual({
      to: customer.contact,
      subject: '1 visit skipped',
      text: expect.stringContaining('Sun, Feb 28'),
    });
  });

  test('a visit cannot be skipped before the booking is confirmed', async ({ server }) => {
    const { customer, booking } = await createRequestedBooking(server, THREE_WEEKS);

    expect((await sendSkip(customer, booking.id, [2])).body.code).toBe('skip_not_allowed');
  });

  test('a visit that is done cannot be skipped', async ({ server }) => {
    const { chef, booking } = await createConfirmedBooking(server, THREE_WEEKS);
    await completeNextVisit(server, chef, booking.id);

    expect((await sendSkip(chef, booking.id, [1])).body.code).toBe('skip_not_allowed');
  });

  test('a week beyond the series is not found', async ({ server }) => {
    const { customer, booking } = await createConfirmedBooking(server, THREE_WEEKS);

    expect(await sendSkip(customer, booking.id, [4])).toMatchObject({ status: 404 });
  });
});
