import type { ApiClient } from '../../support/api-client';
import {
  createParties,
  listProviderPayments,
  makeMoves,
  placeBooking,
} from '../../support/engagements';
import type { TestServer } from '../../support/test-server';
import type { TestCustomer } from '../../support/users';

/** The price and first start of `buildBookingDraft`. */
export const VISIT_PRICE = 13_000;
export const FIRST_START_AT = new Date('2027-02-21T10:00-06:00');

export const THREE_WEEKS = { repeatWeeks: 3 };

/** A paid booking that the chef has yet to answer. `fields` override those of the draft. */
export async function createRequestedBooking(server: TestServer, fields = {}, columns = {}) {
  const parties = await createParties(server, columns);
  return { ...parties, booking: await placeBooking(parties, fields) };
}

export async function createConfirmedBooking(server: TestServer, fields = {}, columns = {}) {
  const { booking, ...parties } = await createRequestedBooking(server, fields, columns);
  return { ...parties, booking: await makeMoves(server, parties.chef, booking.id, ['accept']) };
}

/** Moves the clock to the next planned visit, and takes the chef through it. */
export async function completeNextVisit(server: TestServer, chef: ApiClient, bookingId: string) {
  const { booking } = await chef.get(`/api/engagements/${bookingId}`);
  const nextVisit = booking.visits.find(({ status }: { status: string }) => status === 'planned');
  server.clock.setTime(nextVisit.startAt);
  return makeMoves(server, chef, bookingId, ['set_out', 'start_visit', 'finish_visit']);
}

/** Returns the response, whatever its status. */
export function sendSkip(client: ApiClient, bookingId: string, weekNumbers: number[]) {
  return client.send('POST', `/api/bookings/${bookingId}/skips`, { weekNumbers });
}

export function listVisitStatuses(engagement: { booking: { visits: { status: string }[] } }) {
  return engagement.booking.visits.map(({ status }) => status);
}

/** The booking's state, with the amount that the provider's ledger says the customer has paid. */
export async function getOutcome(server: TestServer, customer: TestCustomer, bookingId: string) {
  const [payment] = await listProviderPayments(server, bookingId);
  const engagement = await customer.get(`/api/engagements/${bookingId}`);
  return {
    status: engagement.status,
    visits: listVisitStatuses(engagement),
    refundTotal: engagement.refundTotal,
    keptAmount: payment.status === 'released' ? 0 : payment.amount - payment.refundedAmount,
  };
}
