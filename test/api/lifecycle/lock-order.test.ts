import { expect, vi } from 'vitest';
import { test } from '../../support/api-test';
import { createParties, saveOrderDraft, sendPayment } from '../../support/engagements';
import { holdRowLock, waitForBlockedSessions } from '../../support/row-locks';
import type { TestServer } from '../../support/test-server';

async function isEngagementLocked({ db }: TestServer, id: string) {
  const query = db.selectFrom('engagements').select('id').where('id', '=', id);
  return (await query.forNoKeyUpdate().skipLocked().execute()).length === 0;
}

test('starting a payment waits for the chef before it locks the draft', async ({ server }) => {
  const parties = await createParties(server);
  const draft = await saveOrderDraft(parties);
  const releaseChef = await holdRowLock(server, { table: 'chefs', id: draft.chef.id });

  const payment = sendPayment(parties.customer, draft);
  await waitForBlockedSessions(server, 1);
  const wasDraftLocked = await isEngagementLocked(server, draft.id);
  await releaseChef();

  expect(wasDraftLocked).toBe(false);
  expect((await payment).body.status).toBe('paid');
});

test('completing a payment waits for the chef before it locks the draft', async ({ server }) => {
  const parties = await createParties(server);
  const draft = await saveOrderDraft(parties);
  const chefLock = new Promise<() => Promise<void>>((resolve) => {
    vi.spyOn(server.payments, 'confirm').mockImplementationOnce(async (...args) => {
      resolve(await holdRowLock(server, { table: 'chefs', id: draft.chef.id }));
      return server.payments.confirm(...args);
    });
  });

  const payment = sendPayment(parties.customer, draft);
  const releaseChef = await chefLock;
  await waitForBlockedSessions(server, 1);
  const wasDraftLocked = await isEngagementLocked(server, draft.id);
  await releaseChef();

  expect(wasDraftLocked).toBe(false);
  expect((await payment).body.status).toBe('paid');
});
