import { addMilliseconds, DAY_MS } from '@chef-hire/core/common/durations';
import { isFinalStatus } from '@chef-hire/core/engagements/statuses';
import { addDays, getLocalDate } from '@chef-hire/core/hours/calendar-dates';
import type { Random } from 'random-js';
import {
  APPROVED_CARD,
  buildBookingDraft,
  buildOrderDraft,
  DECLINED_CARD,
} from '../support/engagements';
import { createKitchen } from '../support/kitchens';
import { createCustomer, createOperator, HOME_ADDRESS } from '../support/users';
import type { Cluster } from './cluster';
import { startLiveClient } from './live-client';

const KITCHEN_COUNT = 40;
const CUSTOMER_COUNT = 100;
/** Low enough for kitchens to sell out. */
const DAILY_PORTIONS = 8;
/** How many engagements are being worked on at a time. */
const OPEN_ENGAGEMENT_TARGET = 40;
const MAX_STEPS_PER_ENGAGEMENT = 8;

const NEXT_CHEF_ACTIONS = {
  paid: 'accept',
  accepted: 'prepare',
  preparing: 'pick_up',
  out_for_delivery: 'deliver',
  requested: 'accept',
  confirmed: 'set_out',
  chef_en_route: 'start_visit',
  in_service: 'finish_visit',
};

/** Random histories of orders and bookings, in which the parties race each other. */
export async function createWorkload(cluster: Cluster, random: Random) {
  // Sessions must outlast a run that covers months on the fast clock.
  const fixtureServer = {
    db: cluster.db,
    clock: { now: () => addMilliseconds(cluster.clock.now(), 3650 * DAY_MS) },
  };
  const operator = await createOperator(fixtureServer);
  const kitchens = await Promise.all(
    Array.from({ length: KITCHEN_COUNT }, () => createKitchen(fixtureServer)),
  );
  const limitedMealIds = kitchens.slice(0, KITCHEN_COUNT / 2).map(({ main }) => main.id);
  await cluster.db
    .updateTable('meals')
    .set({ dailyPortions: DAILY_PORTIONS })
    .where('id', 'in', limitedMealIds)
    .execute();
  const accounts = await Promise.all(
    Array.from({ length: CUSTOMER_COUNT }, () => createCustomer(fixtureServer)),
  );
  const customers = accounts.map((account) => ({
    ...account,
    liveClient: startLiveClient(cluster, account.token),
  }));

  const openEngagements = new Set();
  const dormantBookings = [];
  let engagementCount = 0;

  const sendPost = ({ token }, path, body) => cluster.sendRequest(token, 'POST', path, body);
  const sendMove = (user, { id }, action) =>
    sendPost(user, `/api/engagements/${id}/moves`, { action });
  const operations = {
    pay: ({ id, customer }) =>
      sendPost(customer, `/api/engagements/${id}/payment`, {
        card: random.bool(0.05) ? DECLINED_CARD : APPROVED_CARD,
        revision: 1,
      }),
    advance: (engagement) =>
      sendMove(engagement.chef, engagement, NEXT_CHEF_ACTIONS[engagement.status] ?? 'accept'),
    decline: (engagement) => sendMove(engagement.chef, engagement, 'decline'),
    cancel: (engagement) => sendMove(engagement.customer, engagement, 'cancel'),
    skip: ({ id, customer, chef }) =>
      sendPost(random.pick([customer, chef]), `/api/bookings/${id}/skips`, {
        weekNumbers: [random.integer(1, 3)],
      }),
    refund: ({ id }) =>
      sendPost(operator, `/api/operator/engagements/${id}/refunds`, {
        id: random.uuid4(),
        target: { scope: 'amount', amount: random.integer(1, 2000) },
        reason: 'Goodwill',
      }),
    deleteAccount: ({ customer }) => cluster.sendRequest(customer.token, 'DELETE', '/api/me'),
  };

  function buildDraftRequest(parties) {
    if (random.bool(0.7)) return { collection: 'orders', body: buildOrderDraft(parties) };
    const startDate = addDays(
      getLocalDate(cluster.clock.now(), HOME_ADDRESS.timeZone),
      random.integer(2, 6),
    );
    const fields = {
      startDate,
      startMinute: random.integer(0, 23) * 60,
      repeatWeeks: random.integer(1, 3),
    };
    return { collection: 'bookings', body: buildBookingDraft(parties, fields) };
  }

  async function createEngagement() {
    // Only an account without other engagements can win the race between deletion and payment.
    const isLeaving = random.bool(0.05);
    const customer = isLeaving ? await createCustomer(fixtureServer) : random.pick(customers);
    const kitchen = random.pick(kitchens);
    const id = random.uuid4();
    const { collection, body } = buildDraftRequest({ customer, kitchen });

    const response = await cluster.sendRequest(
      customer.token,
      'PUT',
      `/api/${collection}/${id}`,
      body,
    );
    if (response?.status !== 200) return;
    engagementCount++;
    customer.liveClient?.showDraft(id);
    openEngagements.add({
      id,
      customer,
      chef: kitchen.chef,
      isLeaving,
      status: 'draft',
      stepCount: 0,
    });
  }

  function chooseOperations({ status, isLeaving }) {
    if (status === 'draft') {
      return isLeaving
        ? ['pay', 'deleteAccount']
        : random.pick([['pay'], ['pay'], ['pay', 'pay'], ['pay', 'cancel']]);
    }
    if (random.bool(0.6)) return ['advance'];
    return random.sample(
      ['advance', 'advance', 'cancel', 'decline', 'skip', 'skip', 'refund', 'refund'],
      3,
    );
  }

  async function advanceEngagement(engagement) {
    const responses = await Promise.all(
      chooseOperations(engagement).map((name) => operations[name](engagement)),
    );
    const repliedStatus = responses.find((response) => response?.body.status)?.body.status;
    engagement.status =
      repliedStatus ??
      engagement.customer.liveClient?.shownEngagements.get(engagement.id)?.status ??
      engagement.status;

    if (++engagement.stepCount < MAX_STEPS_PER_ENGAGEMENT && !isFinalStatus(engagement.status)) {
      return;
    }
    const wasOpen = openEngagements.delete(engagement);
    if (wasOpen && engagement.status === 'confirmed') {
      dormantBookings.push({ ...engagement, stepCount: 0 });
    }
  }

  return {
    liveClients: customers.map(({ liveClient }) => liveClient),
    getEngagementCount: () => engagementCount,
    async runStep() {
      if (openEngagements.size >= OPEN_ENGAGEMENT_TARGET) {
        await advanceEngagement(random.pick([...openEngagements]));
      }
      // A booking is taken up again later, when the clock may have reached its visit.
      else if (dormantBookings.length > 0 && random.bool(0.05)) {
        openEngagements.add(dormantBookings.shift());
      } else await createEngagement();
    },
    /** Gives every open engagement a last status change. */
    async closeOpenEngagements() {
      for (const engagement of openEngagements) {
        await operations.pay(engagement);
        await operations.decline(engagement);
      }
    },
  };
}
