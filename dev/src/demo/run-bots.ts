import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@chef-hire/core/common/durations';
import { memoize } from '@chef-hire/core/common/memoize';
import type { Engagement } from '@chef-hire/core/engagements/schemas';
import type { Database } from '@chef-hire/server/platform/database/connection';
import type { RunningServer } from '@chef-hire/server/server';
import { BOT_COURIER_EMAIL, CHEF_EMAIL } from './accounts';
import { computeCourierPosition, getNextMoveMs } from './bot-schedule';
import { createDemoClient, readBody, type DemoClient } from './demo-client';
import { DEMO_KITCHENS } from './kitchens';

const POLL_INTERVAL_MS = 1.5 * SECOND_MS;
const BOT_CHEF_EMAILS = DEMO_KITCHENS.map(({ email }) => email).filter(
  (email) => email !== CHEF_EMAIL,
);

async function listBusyBotEmails(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom('engagements')
    .innerJoin('chefs', 'chefs.id', 'engagements.chefId')
    .innerJoin('users', 'users.id', 'chefs.userId')
    .select('users.authId')
    .distinct()
    .where('paidAt', 'is not', null)
    .where('endedAt', 'is', null)
    .execute();
  return BOT_CHEF_EMAILS.filter((email) => rows.some(({ authId }) => authId === email));
}

async function advanceEngagement(
  chef: DemoClient,
  courier: DemoClient,
  engagement: Engagement,
): Promise<void> {
  const params = { path: { id: engagement.id } };
  const { order, address } = engagement;

  if (order?.canAssignCourier && !order.courier) {
    const { items } = await readBody(chef.GET('/api/kitchen/couriers'));
    await chef.PUT('/api/orders/{id}/courier', {
      params,
      body: { courierId: items[0]?.id ?? null },
    });
  }
  if (order?.canSharePosition && order.courier && order.pickupAddress && address) {
    const position = computeCourierPosition(engagement, order.pickupAddress, address, Date.now());
    await courier.PUT('/api/orders/{id}/position', { params, body: position });
  }

  const nextMove = engagement.allowedMoves.find((move) => !move.endsEarly && !move.disabledReason);
  if (!nextMove || Date.now() < getNextMoveMs(engagement)) return;
  await chef.POST('/api/engagements/{id}/moves', {
    params,
    body: { action: nextMove.action, allergiesConfirmed: true },
  });
  if (nextMove.action === 'deliver') {
    await chef.POST('/api/engagements/{id}/review', { params, body: { stars: 5 } });
  }
}

/** Answers and advances the demo kitchens' engagements through the partner API, until the server stops. */
export async function runBots(server: RunningServer): Promise<void> {
  const { db, stopSignal } = server.context;
  const getClient = memoize((email: string) => createDemoClient(server, email, 'Demo'));
  const logFailure = (error: unknown): void => {
    if (!stopSignal.aborted) console.warn(`Demo kitchen: ${String(error)}`);
  };

  async function advanceAllKitchens(): Promise<void> {
    for (const email of await listBusyBotEmails(db)) {
      const [chef, courier] = await Promise.all([getClient(email), getClient(BOT_COURIER_EMAIL)]);
      const { items } = await readBody(chef.GET('/api/engagements/inbox/entries'));
      for (const { id } of items) {
        const engagement = await readBody(
          chef.GET('/api/engagements/{id}', { params: { path: { id } } }),
        );
        await advanceEngagement(chef, courier, engagement).catch(logFailure);
      }
    }
  }

  while (!stopSignal.aborted) {
    await advanceAllKitchens().catch(logFailure);
    await sleep(POLL_INTERVAL_MS);
  }
}
