import { randomUUID } from 'node:crypto';
import { addDays, getLocalDate, getWeekday } from '@chef-hire/core/hours/calendar-dates';
import { createTemporaryDatabase, dropDatabase } from '@chef-hire/dev/databases';
import { CHEF_EMAIL, CHICAGO, CUSTOMER_EMAIL } from '@chef-hire/dev/demo/accounts';
import { DEMO_KITCHENS } from '@chef-hire/dev/demo/kitchens';
import { createClient } from '@chef-hire/server/platform/database/connection';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, inject, test } from 'vitest';
import { createApiClient } from '../../support/api-client';
import { sendMove, sendPayment } from '../../support/engagements';
import { findFreePort } from '../../support/find-free-port';

const SEED_TIMEOUT_MS = 180_000;

function spawnDevServer(variables: Record<string, string>) {
  return execa('node', ['--import', 'tsx', 'dev/src/main.ts', '--server-only'], {
    env: variables,
    reject: false,
  });
}

test('without a database server, one sentence says what to do', async () => {
  const unusedPort = await findFreePort();

  const { stderr } = await spawnDevServer({
    PORT: String(await findFreePort()),
    DATABASE_URL: `postgres://127.0.0.1:${unusedPort}/chefhire_dev`,
  });

  expect(stderr).toMatch(/^No PostgreSQL server answers at 127\.0\.0\.1:\d+, so start one[^\n]+$/);
});

describe('the demo', () => {
  let variables;
  let devServer;
  let url;

  async function startDevServer() {
    devServer = spawnDevServer(variables);
    await new Promise((resolve, reject) => {
      devServer.stdout.on('data', (output) => output.includes('is running') && resolve());
      devServer.then(({ stderr }) => reject(new Error(stderr)));
    });
  }

  async function stopDevServer() {
    devServer.kill('SIGINT');
    await devServer;
  }

  async function signIn(contact: string) {
    const anonymous = createApiClient(url);
    const { challengeId } = await anonymous.post('/api/auth/codes', { contact });
    const { text } = (await anonymous.get('/dev/inbox.json')).find(
      ({ to, subject }) => to === contact && subject.includes('code'),
    );
    const { token } = await anonymous.post('/api/auth/sessions', {
      challengeId,
      code: text.slice(0, 6),
    });
    return createApiClient(url, token);
  }

  /** Skips the time that a demo kitchen waits before it answers. */
  async function backdateTimeline(engagementId: string) {
    const client = createClient(variables.DATABASE_URL);
    await client.connect();
    await client.query(
      "update status_events set at = at - interval '1 hour' where engagement_id = $1",
      [engagementId],
    );
    await client.end();
  }

  beforeAll(async () => {
    variables = {
      PORT: String(await findFreePort()),
      DATABASE_URL: await createTemporaryDatabase(inject('templateDatabaseUrl')),
    };
    url = `http://127.0.0.1:${variables.PORT}`;
    await startDevServer();
  }, SEED_TIMEOUT_MS);

  afterAll(async () => {
    await stopDevServer();
    await dropDatabase(variables.DATABASE_URL);
  });

  test('a second server on the same port says what to do', async () => {
    const { stderr } = await spawnDevServer(variables);

    expect(stderr).toMatch(/^Port \d+ is in use[^\n]+$/);
  });

  test('the demo customer has two delivered orders to review', async () => {
    const customer = await signIn(CUSTOMER_EMAIL);

    const { items } = await customer.get('/api/engagements?state=past');

    expect(items).toMatchObject(Array(2).fill({ status: 'delivered', reviewStars: null }));
  });

  test('the kitchen that a person runs has a visit for which the chef can set out', async () => {
    const chef = await signIn(CHEF_EMAIL);

    const { items } = await chef.get('/api/engagements/inbox?section=cooking');

    expect(items[0].allowedMoves[0]).toMatchObject({ action: 'set_out', disabledReason: null });
  });

  test('a demo kitchen confirms a booking by itself', async () => {
    const customer = await signIn(CUSTOMER_EMAIL);
    const [{ id: addressId, lat, lng }] = (await customer.get('/api/me/addresses')).items;
    const today = getLocalDate(new Date(), CHICAGO.timeZone);
    const nextSaturday = addDays(today, 13 - getWeekday(today));
    const { items: chefs } = await customer.get(`/api/chefs?lat=${lat}&lng=${lng}&mode=booking`);
    const manualKitchen = DEMO_KITCHENS.find(({ email }) => email === CHEF_EMAIL);
    const draft = await customer.put(`/api/bookings/${randomUUID()}`, {
      chefId: chefs.find(({ displayName }) => displayName !== manualKitchen?.displayName).id,
      addressId,
      occasion: 'dinner',
      startDate: nextSaturday,
      startMinute: 18 * 60,
      hours: 2,
      guests: 4,
    });
    await sendPayment(customer, draft);

    await backdateTimeline(draft.id);

    await expect
      .poll(() => customer.get(`/api/engagements/${draft.id}`))
      .toMatchObject({ status: 'confirmed' });
  });

  test('a hold that was placed before a restart is captured after it', async () => {
    const [customer, chef] = [await signIn(CUSTOMER_EMAIL), await signIn(CHEF_EMAIL)];
    const { id: chefId } = await chef.get('/api/kitchen');
    const [{ meals }] = (await customer.get(`/api/chefs/${chefId}/menu`)).categories;
    const [{ id: addressId }] = (await customer.get('/api/me/addresses')).items;
    const draft = await customer.put(`/api/orders/${randomUUID()}`, {
      chefId,
      addressId,
      lines: [{ mealId: meals[0].id, quantity: 1 }],
    });
    await sendPayment(customer, draft);

    await stopDevServer();
    await startDevServer();
    await sendMove(chef, draft.id, 'accept');

    await expect
      .poll(() => customer.get(`/api/engagements/${draft.id}`))
      .toMatchObject({ payment: { state: 'captured' } });
  });
});
