import { randomUUID } from 'node:crypto';
import { placeOrder } from '../../support/engagements';
import { createKitchen, createMeal } from '../../support/kitchens';
import type { RequestTable } from './operations';

const reason = 'It was checked.';

/** Only an operator may call these. */
export const OPERATOR_REQUESTS: RequestTable = {
  listQueueItems: () => ({}),
  getQueueCounts: () => ({}),
  listOperatorActions: () => ({}),

  searchChefCases: ({ kitchen }) => ({ query: { q: kitchen.displayName } }),
  getChefCase: ({ kitchen }) => ({ id: kitchen.id }),
  async decideChef({ server }) {
    const { id } = await createKitchen(server);
    return { id, body: { decision: 'suspend', reason } };
  },
  listOpenBalances: () => ({}),
  recordPayout: ({ kitchen }) => ({
    id: kitchen.id,
    body: { id: randomUUID(), amount: 100, reference: 'Transfer 17' },
  }),

  searchEngagementCases: ({ order }) => ({ query: { q: order.shortCode } }),
  getEngagementCase: ({ order }) => ({ id: order.id }),
  async moveEngagementAsOperator(owners) {
    const { id } = await placeOrder(owners);
    return { id, body: { action: 'cancel', reason } };
  },
  skipVisitsAsOperator: ({ booking }) => ({ id: booking.id, body: { weekNumbers: [2], reason } }),
  refundEngagement: ({ order }) => ({
    id: order.id,
    body: { id: randomUUID(), target: { scope: 'amount', amount: 100 }, reason },
  }),
  retrySettlement: ({ order }) => ({ id: order.id, body: { reason } }),
  async withdrawMeal(owners) {
    const { id: mealId } = await createMeal(owners.server, owners.kitchen.id);
    const { id } = await placeOrder(owners, { lines: [{ mealId, quantity: 1 }] });
    return { id, body: { mealId, reason } };
  },
  resolveProblem: ({ problemId }) => ({ id: problemId, body: { reason } }),

  getReviewCase: ({ review }) => ({ id: review.id }),
  decideReview: ({ review }) => ({ id: review.id, body: { decision: 'keep', reason } }),
};
