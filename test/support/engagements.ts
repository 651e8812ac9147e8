import { randomUUID } from 'node:crypto';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import {
  APPROVED_CARD_NUMBER,
  DECLINED_CARD_NUMBER,
} from '@chef-hire/dev/stand-ins/fake-payment-provider';
import { createKitchen, type TestKitchen } from './kitchens';
import type { TestServer } from './test-server';
import { createCustomer, type TestCustomer } from './users';

export const APPROVED_CARD = { number: APPROVED_CARD_NUMBER, expiry: '04/39', cvc: '123' };
export const DECLINED_CARD = { ...APPROVED_CARD, number: DECLINED_CARD_NUMBER };

export interface Parties {
  customer: TestCustomer;
  kitchen: TestKitchen;
}

export async function createParties(
  server: TestServer,
  columns: { customer?: object; kitchen?: Record<string, unknown> } = {},
) {
  const [customer, kitchen] = await Promise.all([
    createCustomer(server, columns.customer),
    createKitchen(server, columns.kitchen),
  ]);
  return { customer, kitchen, chef: kitchen.chef };
}

/** 2 × 1,500 and 1 × 800. */
export function buildOrderDraft({ customer, kitchen }: Parties, fields = {}) {
  const lines = [
    { mealId: kitchen.main.id, quantity: 2 },
    { mealId: kitchen.side.id, quantity: 1 },
  ];
  return { chefId: kitchen.id, addressId: customer.addressId, lines, ...fields };
}

/** Sunday 2027-02-21 at 10:00: 2 hours for 6 guests, which costs 13,000 a visit. */
export function buildBookingDraft({ customer, kitchen }: Parties, fields = {}) {
  return {
    chefId: kitchen.id,
    addressId: customer.addressId,
    occasion: 'meal_prep',
    startDate: '2027-02-21',
    startMinute: 600,
    hours: 2,
    guests: 6,
    ...fields,
  };
}

export function saveOrderDraft(parties: Parties, fields = {}): Promise<Engagement> {
  return parties.customer.put(`/api/orders/${randomUUID()}`, buildOrderDraft(parties, fields));
}

export function saveBookingDraft(parties: Parties, fields = {}) {
  return parties.customer.put(`/api/bookings/${randomUUID()}`, buildBookingDraft(parties, fields));
}

/** Returns the response, whatever its status. */
export function sendPayment(
  customer: TestCustomer,
  draft: { id: string; revision: number },
  fields = {},
) {
  return customer.send('POST', `/api/engagements/${draft.id}/payment`, {
    card: APPROVED_CARD,
    revision: draft.revision,
    ...fields,
  });
}

function payDraft(customer: TestCustomer, draft: { id: string; revision: number }) {
  return customer.post(`/api/engagements/${draft.id}/payment`, {
    card: APPROVED_CARD,
    revision: draft.revision,
    allergenMatchesConfirmed: true,
  });
}

export async function placeOrder(parties: Parties, fields = {}): Promise<Engagement> {
  return payDraft(parties.customer, await saveOrderDraft(parties, fields));
}

export async function placeBooking(parties: Parties, fields = {}): Promise<Engagement> {
  return payDraft(parties.customer, await saveBookingDraft(parties, fields));
}

/** Returns the response, whatever its status. */
export function sendMove(
  client: Pick<TestCustomer, 'send'>,
  engagementId: string,
  action: string,
  fields = {},
) {
  return client.send('POST', `/api/engagements/${engagementId}/moves`, { action, ...fields });
}

/** Makes each move, waits for its money to settle, and returns the engagement as `client` then sees it. */
export async function makeMoves(
  server: TestServer,
  client: Pick<TestCustomer, 'get' | 'post'>,
  engagementId: string,
  actions: string[],
) {
  for (const action of actions) {
    await client.post(`/api/engagements/${engagementId}/moves`, {
      action,
      allergiesConfirmed: true,
    });
    await server.waitForJobs();
  }
  return client.get(`/api/engagements/${engagementId}`);
}

export async function placeDeliveredOrder(
  server: TestServer,
  parties: Parties,
  fields = {},
): Promise<Engagement> {
  const order = await placeOrder(parties, fields);
  return makeMoves(server, parties.kitchen.chef, order.id, [
    'accept',
    'prepare',
    'pick_up',
    'deliver',
  ]);
}

/** The provider's record of each payment attempt on an engagement, once due jobs have run. */
export async function listProviderPayments(server: TestServer, engagementId: string) {
  await server.waitForJobs();
  const attempts = await server.db
    .selectFrom('paymentAttempts')
    .select('providerPaymentId')
    .where('engagementId', '=', engagementId)
    .execute();
  return Object.values(server.payments.ledger.payments).filter(({ id }) =>
    attempts.some(({ providerPaymentId }) => providerPaymentId === id),
  );
}
