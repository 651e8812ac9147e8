import type { PostalAddress } from '@chef-hire/core/places/address';
import type { Settings } from '@chef-hire/server/platform/settings';
import type { PaymentProvider } from '@chef-hire/server/ports/payment-provider';
import { startServer, type RunningServer } from '@chef-hire/server/server';
import type { Pool } from 'pg';
import { Temporal } from 'temporal-polyfill';
import { createRecordingSenders } from '../stand-ins/recording-senders';
import { waitForJobs } from '../wait-for-jobs';
import {
  CHEF_EMAIL,
  CHICAGO,
  COURIER_EMAIL,
  CUSTOMER_ADDRESS,
  CUSTOMER_EMAIL,
  REVIEWERS,
} from './accounts';
import { createDemoClient, readBody, upsertUser, type DemoClient } from './demo-client';
import { DEMO_KITCHENS } from './kitchens';
import { seedDeliveredOrder, seedVisitToday } from './seed-history';
import { seedKitchen } from './seed-kitchens';

const REVIEW_TEXTS_BY_STARS: Record<number, string[]> = {
  3: ['Good flavour, but it arrived later than promised.'],
  4: [
    'Generous portions and well packed. A little salty for us.',
    'Very good. The leftovers made lunch the next day.',
  ],
  5: [
    'Tastes like somebody cooked it for their own family.',
    'The chef read our allergy note and messaged to check one ingredient.',
    'Still hot when it arrived, and the children ate everything.',
    'Our third order this month. Better than any restaurant near us.',
    'Asked for mild and got mild. Lovely, careful cooking.',
    'Fresh, light and exactly as described.',
  ],
};

type SetClock = (time: Temporal.ZonedDateTime) => void;

async function saveAddress(customer: DemoClient, address: PostalAddress): Promise<string> {
  return (
    await readBody(customer.POST('/api/me/addresses', { body: { ...address, label: 'Home' } }))
  ).id;
}

/** Saturday evening, when every demo kitchen is open. */
function getPastSaturdayEvening(
  now: Temporal.ZonedDateTime,
  weeksAgo: number,
): Temporal.ZonedDateTime {
  return now.subtract({ weeks: weeksAgo, days: (now.dayOfWeek % 7) + 1 }).withPlainTime('18:30');
}

async function seedReviews(
  server: RunningServer,
  setClock: SetClock,
  now: Temporal.ZonedDateTime,
): Promise<void> {
  for (const [reviewerIndex, { email, name }] of REVIEWERS.entries()) {
    setClock(getPastSaturdayEvening(now, REVIEWERS.length - reviewerIndex));
    const customer = await createDemoClient(server, email, name);

    for (const [kitchenIndex, kitchen] of DEMO_KITCHENS.entries()) {
      const stars = kitchen.reviewStars[reviewerIndex];
      if (stars === undefined) continue;
      const addressId = await saveAddress(customer, {
        ...kitchen.address,
        line1: '100 Demo Avenue',
      });
      const id = await seedDeliveredOrder({
        server,
        customer,
        addressId,
        chefEmail: kitchen.email,
      });
      const texts = REVIEW_TEXTS_BY_STARS[stars] ?? [];
      const text = texts[(reviewerIndex + kitchenIndex) % texts.length];
      await customer.POST('/api/engagements/{id}/review', {
        params: { path: { id } },
        body: { stars, text },
      });
    }
  }
}

async function seedCustomer(
  server: RunningServer,
  setClock: SetClock,
  now: Temporal.ZonedDateTime,
): Promise<void> {
  const customer = await createDemoClient(server, CUSTOMER_EMAIL, 'Demo Customer');
  const request = { server, customer, addressId: await saveAddress(customer, CUSTOMER_ADDRESS) };
  for (const [index, { email }] of DEMO_KITCHENS.slice(0, 2).entries()) {
    setClock(now.subtract({ days: 4 - index }));
    await seedDeliveredOrder({ ...request, chefEmail: email });
  }
  await seedVisitToday({ ...request, chefEmail: CHEF_EMAIL }, now);
}

/** Fills the database once. It runs a private server, whose clock it sets back and whose mail goes nowhere. */
export async function seedDemo(
  pool: Pool,
  settings: Settings,
  payments: PaymentProvider,
): Promise<void> {
  await pool.query(
    'create schema if not exists dev; create table if not exists dev.seed_runs (finished_at timestamptz)',
  );
  if ((await pool.query('select from dev.seed_runs')).rowCount) return;
  console.log('Creating the demo. This happens once.');

  const now = Temporal.Now.zonedDateTimeISO(CHICAGO.timeZone);
  let clockTime = now.subtract({ months: 3 });
  const setClock: SetClock = (time) => {
    clockTime = time;
  };
  const server = await startServer({
    settings: { ...settings, host: '127.0.0.1', port: 0 },
    clock: { now: () => new Date(clockTime.epochMilliseconds) },
    payments,
    roads: null,
    ...createRecordingSenders(),
  });
  try {
    await upsertUser(server.context, COURIER_EMAIL, 'Demo Courier');
    await Promise.all(DEMO_KITCHENS.map((kitchen) => seedKitchen(server.context, kitchen)));
    await seedReviews(server, setClock, now);
    await seedCustomer(server, setClock, now);
    await pool.query('insert into dev.seed_runs values (now())');
    await waitForJobs(server.context.db);
  } finally {
    await server.stop();
  }
}
