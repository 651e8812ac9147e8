import { MINUTE_MS } from '@chef-hire/core/common/durations';
import { PAGE_SIZE } from '@chef-hire/core/common/pagination';
import type { QueueItem } from '@chef-hire/core/operations/queue';
import { describe, expect, onTestFinished } from 'vitest';
import type { ApiClient } from '../../support/api-client';
import { test } from '../../support/api-test';
import {
  createParties,
  placeDeliveredOrder,
  placeOrder,
  saveOrderDraft,
} from '../../support/engagements';
import { listPushes, registerDevice } from '../../support/push-devices';
import { openSocket } from '../../support/socket-client';
import type { TestServer } from '../../support/test-server';
import { createOperator, createUser } from '../../support/users';
import { dumpDatabase } from '../accounts/dump-database';
import { getPhotoStatus, insertPhoto } from '../photos/photo-fixtures';
import {
  buildProblem,
  listActions,
  listAllItems,
  listQueueKinds,
  reportProblem,
  sendReviewDecision,
} from './desk-steps';

describe('problem reports', () => {
  const ALLERGIC_REACTION = { category: 'allergic_reaction', text: 'Hives from the peanuts.' };

  async function createOrder(server: TestServer) {
    const parties = await createParties(server);
    return { ...parties, order: await placeOrder(parties), operator: await createOperator(server) };
  }

  async function listOwnReports(reporter: ApiClient, engagementId: string) {
    const { items } = await reporter.get(`/api/engagements/${engagementId}/problems`);
    return items;
  }

  function sendProblem(reporter: ApiClient, engagementId: string, fields = {}) {
    return reporter.send('POST', `/api/engagements/${engagementId}/problems`, buildProblem(fields));
  }

  function sendResolution(operator: ApiClient, reportId: string, reason = 'We refunded it.') {
    return operator.send('POST', `/api/operator/problems/${reportId}/resolution`, { reason });
  }

  test('a report that is sent twice is queued once', async ({ server }) => {
    const { order, customer, operator } = await createOrder(server);

    const id = await reportProblem(customer, order.id);
    await reportProblem(customer, order.id, { id });

    expect(await listQueueKinds(operator, order.id)).toEqual(['problem']);
  });

  test('a report id cannot be reused for other text', async ({ server }) => {
    const { order, customer } = await createOrder(server);
    const id = await reportProblem(customer, order.id);

    const response = await sendProblem(customer, order.id, { id, text: 'It was also cold.' });

    expect(response.body.code).toBe('already_reported');
  });

  test('a draft cannot be reported', async ({ server }) => {
    const parties = await createParties(server);
    const draft = await saveOrderDraft(parties);

    const response = await sendProblem(parties.customer, draft.id);

    expect(response.body.code).toBe('not_placed');
  });

  test('a person can send 20 reports on an order, but not 21', async ({ server }) => {
    const { order, customer } = await createOrder(server);
    await Promise.all(Array.from({ length: 20 }, () => reportProblem(customer, order.id)));

    const response = await sendProblem(customer, order.id);

    expect(response.body.code).toBe('too_many_reports');
  });

  test("neither party sees the other's report", async ({ server }) => {
    const { order, customer, chef } = await createOrder(server);

    await reportProblem(customer, order.id);
    await reportProblem(chef, order.id, { category: 'customer_absent' });

    expect(await listOwnReports(customer, order.id)).toMatchObject([{ reporterRole: 'customer' }]);
    expect(await listOwnReports(chef, order.id)).toMatchObject([{ reporterRole: 'chef' }]);
  });

  test("a report's photo is readable by its sender and operators only", async ({ server }) => {
    const { order, customer, chef, operator } = await createOrder(server);
    const photoId = await insertPhoto(server, customer.id);

    await reportProblem(customer, order.id, { photoIds: [photoId] });

    expect(await getPhotoStatus(customer, photoId)).toBe(200);
    expect(await getPhotoStatus(operator, photoId)).toBe(200);
    expect(await getPhotoStatus(chef, photoId)).toBe(404);
  });

  test('an allergic reaction comes before a full page of older reports', async ({ server }) => {
    const { order, customer, chef, operator } = await createOrder(server);
    const olderIds: string[] = [];
    for (let index = 0; index < PAGE_SIZE; index += 1) {
      olderIds.push(await reportProblem(chef, order.id));
      server.clock.advanceBy(MINUTE_MS);
    }

    const reactionId = await reportProblem(customer, order.id, ALLERGIC_REACTION);

    const queue = await listAllItems<QueueItem>(operator, '/api/operator/queue');
    const orderItems = queue.filter(({ engagement }) => engagement.id === order.id);
    expect(orderItems.map(({ id }) => id)).toEqual([reactionId, ...olderIds]);
  });

  test('an allergic reaction alerts operators by push and e-mail, without naming it', async ({
    server,
  }) => {
    const { order, customer, operator } = await createOrder(server);
    const pushToken = await registerDevice(operator, 'partner');
    const title = `Urgent report on ${order.shortCode}`;

    await reportProblem(customer, order.id, ALLERGIC_REACTION);
    await server.waitForJobs();

    expect(listPushes(server, pushToken)).toMatchObject([
      { title, body: expect.not.stringMatching(/allerg|peanut/i) },
    ]);
    expect(server.messages).toContainEqual(
      expect.objectContaining({ to: operator.contact, subject: title }),
    );
  });

  test('an ordinary problem sends operators no push', async ({ server }) => {
    const { order, customer, operator } = await createOrder(server);
    const pushToken = await registerDevice(operator, 'partner');

    await reportProblem(customer, order.id);
    await server.waitForJobs();

    expect(listPushes(server, pushToken)).toEqual([]);
  });

  test("a new report makes an operator's open desk refetch", async ({ server }) => {
    const { order, customer, operator } = await createOrder(server);
    const { socket, events } = await openSocket(server.url, operator.token);
    onTestFinished(() => socket.close());

    await reportProblem(customer, order.id);

    await expect.poll(() => events).toEqual([{ type: 'account' }]);
  });

  test('a resolved report leaves the queue and shows the reporter its outcome', async ({
    server,
  }) => {
    const { order, customer, operator } = await createOrder(server);

    await sendResolution(operator, await reportProblem(customer, order.id));

    expect(await listQueueKinds(operator, order.id)).toEqual([]);
    expect(await listOwnReports(customer, order.id)).toMatchObject([
      { outcome: 'We refunded it.' },
    ]);
  });

  test('an outcome cannot be overwritten', async ({ server }) => {
    const { order, customer, operator } = await createOrder(server);
    const reportId = await reportProblem(customer, order.id);
    await sendResolution(operator, reportId);

    const response = await sendResolution(operator, reportId, 'No refund.');

    expect(response.body.code).toBe('already_resolved');
  });

  test("a customer's download holds their own report, but not the chef's", async ({ server }) => {
    const { order, customer, chef } = await createOrder(server);
    await reportProblem(customer, order.id, { text: 'From the customer' });
    await reportProblem(chef, order.id, { text: 'From the chef' });

    const download = JSON.stringify(await customer.get('/api/me/data'));

    expect(download).toContain('From the customer');
    expect(download).not.toContain('From the chef');
  });

  test('deleting an account erases what it, the chef and the operator wrote about its orders', async ({
    server,
  }) => {
    const parties = await createParties(server);
    const order = await placeDeliveredOrder(server, parties);
    const text = 'Zebulon has a kiwi allergy.';
    const reportId = await reportProblem(parties.customer, order.id, { text });
    await reportProblem(parties.chef, order.id, { text });
    await sendResolution(await createOperator(server), reportId, text);

    await parties.customer.delete('/api/me');

    expect((await dumpDatabase(server)).filter((row) => row.includes(text))).toEqual([]);
  });
});

describe('review reports', () => {
  function sendReport(reporter: ApiClient, reviewId: string) {
    return reporter.send('POST', `/api/reviews/${reviewId}/reports`, { reason: 'It is spam.' });
  }

  async function createReportedReview(server: TestServer) {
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
    const { order, review, operator } = await createReportedReview(server);

    await sendReport(await createUser(server), review.id);

    const { openReports } = await operator.get(`/api/operator/reviews/${review.id}`);
    expect(openReports).toHaveLength(2);
    expect(await listQueueKinds(operator, order.id)).toEqual(['reported_review']);
  });

  test('a repeated report by one person counts once', async ({ server }) => {
    const { chef, review, operator } = await createReportedReview(server);

    await sendReport(chef, review.id);

    const { openReports } = await operator.get(`/api/operator/reviews/${review.id}`);
    expect(openReports).toMatchObject([{ reason: 'It is spam.', isFromChef: true }]);
  });

  test("a review that is kept stays in the chef's rating", async ({ server }) => {
    const { kitchen, review, operator } = await createReportedReview(server);

    await sendReviewDecision(operator, review.id, 'keep');

    expect(await server.anonymous.get(`/api/chefs/${kitchen.id}`)).toMatchObject({
      ratingCount: 1,
    });
  });

  test.for(['hide', 'keep'])(
    '%s moves the review from the queue to the log',
    async (decision, { server }) => {
      const { order, review, operator } = await createReportedReview(server);

      await sendReviewDecision(operator, review.id, decision);

      expect(await listQueueKinds(operator, order.id)).toEqual([]);
      expect(await listActions(operator, { engagementId: order.id })).toMatchObject([
        { kind: `${decision}_review`, reason: 'I read it.' },
      ]);
    },
  );

  test('a hidden review cannot be reported', async ({ server }) => {
    const { chef, review, operator } = await createReportedReview(server);
    await sendReviewDecision(operator, review.id, 'hide');

    expect(await sendReport(chef, review.id)).toMatchObject({ status: 404 });
  });

  test("a chef's private rating of a customer cannot be reported", async ({ server }) => {
    const { order, chef, customer } = await createReportedReview(server);
    const rating = await chef.post(`/api/engagements/${order.id}/review`, { stars: 2 });

    expect(await sendReport(customer, rating.id)).toMatchObject({ status: 404 });
  });
});
