import { randomUUID } from 'node:crypto';
import { OPERATOR_EMAIL } from '@chef-hire/dev/local-settings';
import { expect } from 'vitest';
import { startPeerServer, test } from '../../support/api-test';
import { createKitchen } from '../../support/kitchens';
import type { TestServer } from '../../support/test-server';
import { signInAs } from '../../support/users';
import { sendChefDecision } from './desk-steps';

const REFUSAL = { status: 403, body: { code: 'own_kitchen' } };

/** An operator whose own kitchen waits for admission. */
async function createApplyingOperator(server: TestServer, otherOperatorEmails: string[]) {
  const { id, chef } = await createKitchen(server, {
    active: false,
    verifiedAt: null,
    submittedAt: server.clock.now(),
  });
  const peer = await startPeerServer(server, {
    variables: { OPERATOR_EMAILS: [chef.contact, ...otherOperatorEmails].join() },
  });
  return { chefId: id, operator: await signInAs(peer, chef.id) };
}

test('an operator with a colleague cannot decide about their own kitchen', async ({ server }) => {
  const { chefId, operator } = await createApplyingOperator(server, [OPERATOR_EMAIL]);

  expect(await sendChefDecision(operator, chefId, 'admit')).toMatchObject(REFUSAL);
});

test('an operator with a colleague cannot record a payout to their own kitchen', async ({
  server,
}) => {
  const { chefId, operator } = await createApplyingOperator(server, [OPERATOR_EMAIL]);
  const payout = { id: randomUUID(), amount: 100, reference: 'Transfer 1' };

  const response = await operator.send('POST', `/api/operator/chefs/${chefId}/payouts`, payout);

  expect(response).toMatchObject(REFUSAL);
});

test("a deployment's only operator can admit their own kitchen", async ({ server }) => {
  const { chefId, operator } = await createApplyingOperator(server, []);

  await sendChefDecision(operator, chefId, 'admit');

  expect((await operator.get('/api/kitchen')).status).toBe('admitted');
});
