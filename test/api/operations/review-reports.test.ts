import { expect } from 'vitest';
import { test } from '../../support/api-test';
import { createParties, placeDeliveredOrder } from '../../support/engagements';
import type { TestServer } from '../../support/test-server';
import { createOperator, createUser } from '../../support/users';
import { listActions, listQueueKinds, type Client } from './desk-steps';

function sendReport(reporter: Client, reviewId: string) {
  return reporter.send('POST', `/api/reviews/${reviewId}/reports`, { reason: 'It is spam.' });
}

function decideReview(operator: Client, reviewId: string, decision: string) {
  return operator.post(`/api/operator/reviews/${reviewId}/decisions`, {
    decision,
    reason: 'I read it.',
  });
}

async function setUpReportedReview(server: TestServer) {
  const parties = await createParties(server);
  const order = await placeDeliveredOrder(server, parties);
  const review = await parties.customer.post(`/api/engagements/${order.id}/review`, {
    stars: 1,
    text: 'Visit my shop.',
  });
  await sendReport(parties.chef, review.id);
  return { ...parties, order, review, operator: await createOperator(server) };
}

test('reports from several people make one queue item', async ({ server }) => {
  const { order, review, operator } = await setUpReportedReview(server);

  await sendReport(await createUser(server), review.id);

  const { openReports } = await operator.get(`/api/operator/reviews/${review.id}`);
  expect(openReports).toHaveLength(2);
  expect(await listQueueKinds(operator, order.id)).toEqual(['reported_review']);
});

test('a repeated report by one person counts once', async ({ server }) => {
  const { chef, review, operator } = await setUpReportedReview(server);

  await sendReport(chef, review.id);

  const { openReports } = await operator.get(`/api/operator/reviews/${review.id}`);
  expect(openReports).toMatchObject([{ reason: 'It is spam.', isFromChef: true }]);
});

test.for([
  { decision: 'hide', ratingCount: 0 },
  { decision: 'keep', ratingCount: 1 },
])(
  "the chef's rating follows the decision to $decision",
  async ({ decision, ratingCount }, { server }) => {
    const { kitchen, review, operator } = await setUpReportedReview(server);

    await decideReview(operator, review.id, decision);

    expect(await server.anonymous.get(`/api/chefs/${kitchen.id}`)).toMatchObject({ ratingCount });
  },
);

test.for(['hide', 'keep'])(
  '%s moves the review from the queue to the log',
  async (decision, { server }) => {
    const { order, review, operator } = await setUpReportedReview(server);

    await decideReview(operator, review.id, decision);

    expect(await listQueueKinds(operator, order.id)).toEqual([]);
    expect(await listActions(operator, { engagementId: order.id })).toMatchObject([
      { kind: `${decision}_review`, reason: 'I read it.' },
    ]);
  },
);

test('a hidden review cannot be reported', async ({ server }) => {
  const { chef, review, operator } = await setUpReportedReview(server);
  await decideReview(operator, review.id, 'hide');

  expect(await sendReport(chef, review.id)).toMatchObject({ status: 404 });
});

test("a chef's private rating of a customer cannot be reported", async ({ server }) => {
  const { order, chef, customer } = await setUpReportedReview(server);
  const rating = await chef.post(`/api/engagements/${order.id}/review`, { stars: 2 });

  expect(await sendReport(customer, rating.id)).toMatchObject({ status: 404 });
});
