// History is made through the real API while the server's clock is set back, so its money,
// timelines and ratings are consistent.
import { randomUUID } from 'node:crypto';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { RunningServer } from '@chef-hire/server/server';
import type { Temporal } from 'temporal-polyfill';
import { APPROVED_CARD_NUMBER } from '../stand-ins/fake-payment-provider';
import { createDemoClient, readBody, type DemoClient } from './demo-client';

const LAST_SLOT_MINUTE = 23 * 60 + 30;

export interface DemoRequest {
  server: RunningServer;
  customer: DemoClient;
  addressId: string;
  chefEmail: string;
}

async function signInAsChef({
  server,
  chefEmail,
}: DemoRequest): Promise<{ chef: DemoClient; chefId: string }> {
  const chef = await createDemoClient(server, chefEmail, 'Demo Chef');
  return { chef, chefId: (await readBody(chef.GET('/api/kitchen'))).id };
}

async function payAndAccept(
  { server, customer }: DemoRequest,
  chef: DemoClient,
  { id, revision }: Engagement,
): Promise<void> {
  const params = { path: { id } };
  const card = { number: APPROVED_CARD_NUMBER, expiry: '12/99', cvc: '123' };
  await customer.POST('/api/engagements/{id}/payment', { params, body: { card, revision } });
  await chef.POST('/api/engagements/{id}/moves', { params, body: { action: 'accept' } });
  // The sweep captures the payment, which the next move requires.
  await server.runSweeps();
}

/** Returns the order's id. */
export async function seedDeliveredOrder(request: DemoRequest): Promise<string> {
  const { customer, addressId } = request;
  const { chef, chefId } = await signInAsChef(request);
  const { categories } = await readBody(
    customer.GET('/api/chefs/{id}/menu', { params: { path: { id: chefId } } }),
  );
  const lines = categories
    .slice(0, 2)
    .flatMap(({ meals }) => meals.slice(0, 1).map(({ id }) => ({ mealId: id, quantity: 1 })));

  const params = { path: { id: randomUUID() } };
  const draft = await readBody(
    customer.PUT('/api/orders/{id}', { params, body: { chefId, addressId, lines, tip: 300 } }),
  );
  await payAndAccept(request, chef, draft);
  for (const action of ['prepare', 'pick_up', 'deliver'] as const) {
    await chef.POST('/api/engagements/{id}/moves', { params, body: { action } });
  }
  return draft.id;
}

/** Books a dinner two hours after `now`, or in the day's last slot if that comes first. */
export async function seedVisitToday(
  request: DemoRequest,
  now: Temporal.ZonedDateTime,
): Promise<void> {
  const { chef, chefId } = await signInAsChef(request);
  const draft = await readBody(
    request.customer.PUT('/api/bookings/{id}', {
      params: { path: { id: randomUUID() } },
      body: {
        chefId,
        addressId: request.addressId,
        occasion: 'dinner',
        startDate: now.toPlainDate().toString(),
        startMinute: Math.min((now.hour + 2) * 60, LAST_SLOT_MINUTE),
        hours: 3,
        guests: 6,
        menuWish: 'A birthday dinner. Two of the guests like it very hot.',
      },
    }),
  );
  await payAndAccept(request, chef, draft);
}
