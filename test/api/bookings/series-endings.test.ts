import { addMilliseconds, DAY_MS, HOUR_MS } from '@chef-hire/core/common/durations';
import fc from 'fast-check';
import { describe, expect, vi } from 'vitest';
import { test } from '../../support/api-test';
import { makeMoves, sendMove } from '../../support/engagements';
import { DEFAULT_START_TIME } from '../../support/test-clock';
import type { TestServer } from '../../support/test-server';
import { createOperator } from '../../support/users';
import {
  completeNextVisit,
  createConfirmedBooking,
  createRequestedBooking,
  FIRST_START_AT,
  getOutcome,
  sendSkip,
  THREE_WEEKS,
  VISIT_PRICE,
} from './booking-fixtures';

describe('a series that ends before any visit is refunded in full', () => {
  const FULL_REFUND = {
    visits: ['skipped', 'skipped', 'skipped'],
    refundTotal: 3 * VISIT_PRICE,
    keptAmount: 0,
  };

  test.for([
    { party: 'customer', chefActions: [], action: 'cancel', status: 'cancelled' },
    { party: 'customer', chefActions: ['accept'], action: 'cancel', status: 'cancelled' },
    { party: 'chef', chefActions: [], action: 'decline', status: 'declined' },
    { party: 'chef', chefActions: ['accept'], action: 'decline', status: 'declined' },
  ] as const)(
    'when the $party makes the move $action after $chefActions',
    async ({ party, chefActions, action, status }, { server }) => {
      const { booking, ...parties } = await createRequestedBooking(server, THREE_WEEKS);
      await makeMoves(server, parties.chef, booking.id, [...chefActions]);

      await sendMove(parties[party], booking.id, action);

      expect(await getOutcome(server, parties.customer, booking.id)).toEqual({
        ...FULL_REFUND,
        status,
      });
    },
  );

  test('when the chef declines on the way', async ({ server }) => {
    const { customer, chef, booking } = await createConfirmedBooking(server, THREE_WEEKS);
    server.clock.setTime(FIRST_START_AT);

    await makeMoves(server, chef, booking.id, ['set_out', 'decline']);

    expect(await getOutcome(server, customer, booking.id)).toEqual({
      ...FULL_REFUND,
      status: 'declined',
    });
  });

  test('when the chef does not answer for 24 hours', async ({ server }) => {
    const { customer, booking } = await createRequestedBooking(server, THREE_WEEKS);

    server.clock.advanceBy(24 * HOUR_MS);
    await server.runSweeps();

    expect(await getOutcome(server, customer, booking.id)).toEqual({
      ...FULL_REFUND,
      status: 'declined',
    });
  });

  test('when the capture fails', async ({ server }) => {
    vi.spyOn(server.payments, 'capture').mockResolvedValue({
      status: 'declined',
      reason: 'Insufficient funds.',
    });

    const { customer, booking } = await createConfirmedBooking(server, THREE_WEEKS);

    expect(await getOutcome(server, customer, booking.id)).toEqual({
      ...FULL_REFUND,
      status: 'cancelled',
    });
  });

  test('when every visit is skipped', async ({ server }) => {
    const { customer, chef, booking } = await createConfirmedBooking(server, THREE_WEEKS);

    await sendSkip(customer, booking.id, [1, 3]);
    await sendSkip(chef, booking.id, [2]);

    expect(await getOutcome(server, customer, booking.id)).toEqual({
      ...FULL_REFUND,
      status: 'cancelled',
    });
  });
});

describe('a series that ends after a visit is completed', () => {
  const ONE_VISIT_KEPT = {
    status: 'completed',
    visits: ['done', 'skipped', 'skipped'],
    refundTotal: 2 * VISIT_PRICE,
    keptAmount: VISIT_PRICE,
  };

  async function createSeriesAfterFirstVisit(server: TestServer) {
    const series = await createConfirmedBooking(server, THREE_WEEKS);
    await completeNextVisit(server, series.chef, series.booking.id);
    return series;
  }

  test('when every visit is done', async ({ server }) => {
    const { customer, chef, booking } = await createSeriesAfterFirstVisit(server);

    await completeNextVisit(server, chef, booking.id);
    await completeNextVisit(server, chef, booking.id);

    expect(await getOutcome(server, customer, booking.id)).toEqual({
      status: 'completed',
      visits: ['done', 'done', 'done'],
      refundTotal: 0,
      keptAmount: 3 * VISIT_PRICE,
    });
  });

  test('when the customer skips the rest', async ({ server }) => {
    const { customer, booking } = await createSeriesAfterFirstVisit(server);

    await sendSkip(customer, booking.id, [2, 3]);

    expect(await getOutcome(server, customer, booking.id)).toEqual(ONE_VISIT_KEPT);
  });

  test('when the customer skips the rest during the visit', async ({ server }) => {
    const { customer, chef, booking } = await createConfirmedBooking(server, THREE_WEEKS);
    server.clock.setTime(FIRST_START_AT);
    await makeMoves(server, chef, booking.id, ['set_out', 'start_visit']);

    await sendSkip(customer, booking.id, [2, 3]);
    await makeMoves(server, chef, booking.id, ['finish_visit']);

    expect(await getOutcome(server, customer, booking.id)).toEqual(ONE_VISIT_KEPT);
  });

  test('when the customer cancels', async ({ server }) => {
    const { customer, booking } = await createSeriesAfterFirstVisit(server);

    await sendMove(customer, booking.id, 'cancel');

    expect(await getOutcome(server, customer, booking.id)).toEqual(ONE_VISIT_KEPT);
  });

  test('when the chef declines', async ({ server }) => {
    const { customer, chef, booking } = await createSeriesAfterFirstVisit(server);

    await sendMove(chef, booking.id, 'decline');

    expect(await getOutcome(server, customer, booking.id)).toEqual(ONE_VISIT_KEPT);
  });

  test('when an operator cancels', async ({ server }) => {
    const { customer, booking } = await createSeriesAfterFirstVisit(server);
    const operator = await createOperator(server);

    await operator.post(`/api/operator/engagements/${booking.id}/moves`, {
      action: 'cancel',
      reason: 'The chef is ill.',
    });

    expect(await getOutcome(server, customer, booking.id)).toEqual(ONE_VISIT_KEPT);
  });
});

const partyArbitrary = fc.constantFrom('customer', 'chef');
const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      party: partyArbitrary,
      weekNumbers: fc.subarray([1, 2, 3, 4], { minLength: 1, maxLength: 2 }),
    }),
  },
  { weight: 3, arbitrary: fc.record({ visitMoveCount: fc.integer({ min: 1, max: 3 }) }) },
  { weight: 1, arbitrary: fc.record({ endingParty: partyArbitrary }) },
);

test('after any steps, refunds plus what the provider keeps equal the total', async ({
  server,
}) => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 2, maxLength: 6 }),
    async (steps) => {
      server.clock.setTime(DEFAULT_START_TIME);
      const { booking, ...parties } = await createConfirmedBooking(server, { repeatWeeks: 4 });
      server.clock.setTime(addMilliseconds(FIRST_START_AT, -7 * DAY_MS));

      // The server may refuse any step. Settlement runs concurrently with the following steps.
      for (const step of steps) {
        if ('weekNumbers' in step) {
          await sendSkip(parties[step.party], booking.id, step.weekNumbers);
        } else if ('endingParty' in step) {
          await sendMove(
            parties[step.endingParty],
            booking.id,
            step.endingParty === 'chef' ? 'decline' : 'cancel',
          );
        } else {
          server.clock.advanceBy(7 * DAY_MS);
          const actions = ['set_out', 'start_visit', 'finish_visit'].slice(0, step.visitMoveCount);
          for (const action of actions) await sendMove(parties.chef, booking.id, action);
        }
      }

      const { visits, refundTotal, keptAmount } = await getOutcome(
        server,
        parties.customer,
        booking.id,
      );
      expect(refundTotal + keptAmount).toBe(booking.total);
      expect(refundTotal).toBe(
        visits.filter((status) => status === 'skipped').length * VISIT_PRICE,
      );
    },
  );

  await fc.assert(property, { numRuns: 20 });
});
