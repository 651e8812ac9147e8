import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@chef-hire/core/common/durations';
import { notifyUser, type Notice } from '@chef-hire/server/features/notifications/index';
import { runTransaction } from '@chef-hire/server/platform/database/transaction';
import { sql } from 'kysely';
import { describe, expect, vi } from 'vitest';
import { test } from '../../support/api-test';
import { listPushes, registerDevice } from '../../support/push-devices';
import type { TestServer } from '../../support/test-server';
import { createUser, signInAs } from '../../support/users';

const ORDER_ID = randomUUID();
const DEAD_TOKEN = { status: 'failed', reason: 'DeviceNotRegistered', isTokenDead: true } as const;

async function sendNotice(server: TestServer, userId: string, overrides: Partial<Notice> = {}) {
  await runTransaction(server.context, async (tx) =>
    notifyUser(tx, userId, {
      app: 'customer',
      title: 'Accepted',
      body: 'Test Kitchen accepted your order.',
      data: { parentType: 'order', parentId: ORDER_ID, status: 'accepted' },
      channels: ['push'],
      ...overrides,
    }),
  );
  await server.waitForJobs();
}

/** Makes delayed jobs and retries due, and waits for them. */
async function runDelayedJobs(server: TestServer) {
  await sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at := now(), attempts := 0)
  `.execute(server.db);
  await sql`select pg_notify('jobs:insert', '{"count":4}')`.execute(server.db);
  await server.waitForJobs();
}

describe('push tokens', () => {
  test("a push reaches each of the user's devices with the engagement's data", async ({
    server,
  }) => {
    const user = await createUser(server);
    const tokens = [
      await registerDevice(user),
      await registerDevice(await signInAs(server, user.id)),
    ];

    await sendNotice(server, user.id);

    for (const token of tokens) {
      expect(listPushes(server, token)).toEqual([
        {
          to: token,
          title: 'Accepted',
          body: 'Test Kitchen accepted your order.',
          data: { parentType: 'order', parentId: ORDER_ID, status: 'accepted' },
        },
      ]);
    }
  });

  test("a customer's notice does not reach the partner tool", async ({ server }) => {
    const user = await createUser(server);
    const token = await registerDevice(user, 'partner');

    await sendNotice(server, user.id);

    expect(listPushes(server, token)).toEqual([]);
  });

  test('a token belongs to its latest sign-in, even if an earlier one registers it again', async ({
    server,
  }) => {
    const earlierUser = await createUser(server);
    const token = await registerDevice(earlierUser);
    server.clock.advanceBy(MINUTE_MS);
    const laterUser = await createUser(server);

    await registerDevice(laterUser, 'customer', token);
    await registerDevice(earlierUser, 'customer', token);

    await sendNotice(server, earlierUser.id, { title: 'Earlier' });
    await sendNotice(server, laterUser.id, { title: 'Later' });
    expect(listPushes(server, token)).toMatchObject([{ title: 'Later' }]);
  });

  test("a new token replaces the session's old one", async ({ server }) => {
    const user = await createUser(server);
    const oldToken = await registerDevice(user);
    const newToken = await registerDevice(user);

    await sendNotice(server, user.id);

    expect(listPushes(server, oldToken)).toHaveLength(0);
    expect(listPushes(server, newToken)).toHaveLength(1);
  });

  test('signing out drops the token', async ({ server }) => {
    const user = await createUser(server);
    const token = await registerDevice(user);

    await user.delete('/api/auth/sessions/current');

    await sendNotice(server, user.id);
    expect(listPushes(server, token)).toEqual([]);
  });

  test('an expired session gets no push', async ({ server }) => {
    const user = await createUser(server);
    const token = await registerDevice(user);

    server.clock.advanceBy(30 * DAY_MS);

    await sendNotice(server, user.id);
    expect(listPushes(server, token)).toEqual([]);
  });

  test('text that is no push token is refused by name', async ({ server }) => {
    const user = await createUser(server);

    const response = await user.send('PUT', '/api/me/push-token', {
      app: 'customer',
      token: 'hello',
    });

    expect(response).toMatchObject({
      status: 400,
      body: { fields: { token: expect.any(String) } },
    });
  });
});

describe('failed pushes', () => {
  test('a token that a ticket reports dead is dropped', async ({ server }) => {
    const user = await createUser(server);
    const token = await registerDevice(user);
    vi.spyOn(server.context.push, 'sendMessages').mockResolvedValueOnce([DEAD_TOKEN]);
    await sendNotice(server, user.id);

    await sendNotice(server, user.id);

    expect(listPushes(server, token)).toEqual([]);
  });

  test('a token survives any other failure', async ({ server }) => {
    const user = await createUser(server);
    const token = await registerDevice(user);
    vi.spyOn(server.context.push, 'sendMessages').mockResolvedValueOnce([
      { status: 'failed', reason: 'MessageRateExceeded', isTokenDead: false },
    ]);
    await sendNotice(server, user.id);

    await sendNotice(server, user.id);

    expect(listPushes(server, token)).toHaveLength(1);
  });

  test('a token that a late receipt reports dead is dropped', async ({ server }) => {
    const user = await createUser(server);
    const token = await registerDevice(user);
    await sendNotice(server, user.id, { title: 'First' });
    const getReceipts = vi.spyOn(server.context.push, 'getReceipts').mockResolvedValue(new Map());
    await runDelayedJobs(server);

    getReceipts.mockImplementation(async (ids) => new Map(ids.map((id) => [id, DEAD_TOKEN])));
    await runDelayedJobs(server);

    await sendNotice(server, user.id, { title: 'Second' });
    expect(listPushes(server, token)).toMatchObject([{ title: 'First' }]);
  });
});

describe('mail and SMS', () => {
  test('mail links to the screen in the right app', async ({ server }) => {
    const user = await createUser(server);

    await sendNotice(server, user.id, { app: 'partner', channels: ['contact'] });

    expect(server.messages.at(-1)).toEqual({
      to: user.contact,
      subject: 'Accepted',
      text: `Test Kitchen accepted your order.\n\nhttp://localhost/partner/orders/${ORDER_ID}`,
    });
  });

  test('an account that signs in by phone gets an SMS', async ({ server }) => {
    const user = await createUser(server, { authId: '+13125550142' });
    const sendMail = vi.spyOn(server.context.mail, 'sendMail');

    await sendNotice(server, user.id, { channels: ['contact'] });

    expect(server.messages.at(-1)).toEqual({
      to: '+13125550142',
      text: expect.stringContaining('accepted your order'),
    });
    expect(sendMail).not.toHaveBeenCalled();
  });

  test.for(['mail', 'push'])(
    'a failure of %s is retried without repeating the other channel',
    async (failingChannel, { server }) => {
      const user = await createUser(server);
      const token = await registerDevice(user);
      const send =
        failingChannel === 'mail'
          ? vi.spyOn(server.context.mail, 'sendMail')
          : vi.spyOn(server.context.push, 'sendMessages');
      send.mockRejectedValueOnce(new Error('Service unavailable'));

      await sendNotice(server, user.id, { channels: ['push', 'contact'] });
      await runDelayedJobs(server);

      expect(listPushes(server, token)).toHaveLength(1);
      expect(server.messages.filter(({ to }) => to === user.contact)).toHaveLength(1);
    },
  );
});
