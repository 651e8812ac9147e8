import { randomUUID } from 'node:crypto';
import { OPERATOR_EMAIL } from '@chef-hire/dev/local-settings';
import { describe, expect } from 'vitest';
import type { ApiClient } from '../../support/api-client';
import { startPeerServer, test } from '../../support/api-test';
import { createParties, placeDeliveredOrder } from '../../support/engagements';
import { createKitchen } from '../../support/kitchens';
import type { TestServer } from '../../support/test-server';
import { signInAs } from '../../support/users';
import { listQueueKinds, reportProblem, sendChefDecision } from './desk-steps';

const KITCHEN_REFUSAL = { status: 403, body: { code: 'own_kitchen' } };
const ENGAGEMENT_REFUSAL = { status: 403, body: { code: 'own_engagement' } };
const ROLES = ['customer', 'chef'] as const;

async function signInAsOperator(
  server: TestServer,
  user: { id: string; contact: string },
  otherOperatorEmails: string[],
) {
  const peer = await startPeerServer(server, {
    variables: { OPERATOR_EMAILS: [user.contact, ...otherOperatorEmails].join() },
  });
  return signInAs(peer, user.id);
}

function createApplicant(server: TestServer) {
  return createKitchen(server, {
    active: false,
    verifiedAt: null,
    submittedAt: server.clock.now(),
  });
}

async function createReportedOrder(server: TestServer) {
  const parties = await createParties(server);
  const order = await placeDeliveredOrder(server, parties);
  return { parties, order, reportId: await reportProblem(parties.customer, order.id) };
}

function sendResolution(operator: ApiClient, reportId: string) {
  return operator.send('POST', `/api/operator/problems/${reportId}/resolution`, {
    reason: 'It was found.',
  });
}

describe('an operator with an impartial colleague', () => {
  test('cannot decide about their own kitchen', async ({ server }) => {
    const { id, chef } = await createApplicant(server);
    const operator = await signInAsOperator(server, chef, [OPERATOR_EMAIL]);

    expect(await sendChefDecision(operator, id, 'admit')).toMatchObject(KITCHEN_REFUSAL);
  });

  test('cannot record a payout to their own kitchen', async ({ server }) => {
    const { id, chef } = await createKitchen(server);
    const operator = await signInAsOperator(server, chef, [OPERATOR_EMAIL]);
    const payout = { id: randomUUID(), amount: 100, reference: 'Transfer 1' };

    const response = await operator.send('POST', `/api/operator/chefs/${id}/payouts`, payout);

    expect(response).toMatchObject(KITCHEN_REFUSAL);
  });

  test('cannot refund their own order', async ({ server }) => {
    const { parties, order } = await createReportedOrder(server);
    const operator = await signInAsOperator(server, parties.customer, [OPERATOR_EMAIL]);
    const refund = { id: randomUUID(), reason: 'It was missing.', target: { scope: 'all' } };

    const response = await operator.send(
      'POST',
      `/api/operator/engagements/${order.id}/refunds`,
      refund,
    );

    expect(response).toMatchObject(ENGAGEMENT_REFUSAL);
  });

  test('cannot resolve a report about their own kitchen', async ({ server }) => {
    const { parties, reportId } = await createReportedOrder(server);
    const operator = await signInAsOperator(server, parties.chef, [OPERATOR_EMAIL]);

    expect(await sendResolution(operator, reportId)).toMatchObject(ENGAGEMENT_REFUSAL);
  });
});

describe("a deployment's only operator", () => {
  test('can admit their own kitchen', async ({ server }) => {
    const { id, chef } = await createApplicant(server);
    const operator = await signInAsOperator(server, chef, []);

    await sendChefDecision(operator, id, 'admit');

    expect((await operator.get('/api/kitchen')).status).toBe('admitted');
  });

  test.for(ROLES)(
    'can resolve a report on an order whose %s they are',
    async (role, { server }) => {
      const { parties, order, reportId } = await createReportedOrder(server);
      const operator = await signInAsOperator(server, parties[role], []);

      await sendResolution(operator, reportId);

      expect(await listQueueKinds(operator, order.id)).toEqual([]);
    },
  );
});

test('an operator can resolve a report when their only colleague is the other party', async ({
  server,
}) => {
  const { parties, order, reportId } = await createReportedOrder(server);
  const operator = await signInAsOperator(server, parties.chef, [parties.customer.contact]);

  await sendResolution(operator, reportId);

  expect(await listQueueKinds(operator, order.id)).toEqual([]);
});
