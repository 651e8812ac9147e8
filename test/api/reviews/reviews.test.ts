import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@chef-hire/core/common/durations';
import { describe, expect } from 'vitest';
import { test } from '../../support/api-test';
import { createParties, placeDeliveredOrder, placeOrder } from '../../support/engagements';
import { queueBehindLock } from '../../support/row-locks';
import { openSocket } from '../../support/socket-client';
import type { TestServer } from '../../support/test-server';
import { createCustomer, createOperator } from '../../support/users';
import { sendMessage } from '../messages/message-fixtures';
import { sendReviewDecision } from '../operations/desk-steps';
import { uploadPhoto } from '../photos/photo-fixtures';

const REVIEW = { stars: 4, text: 'Silky tofu, still hot.' };

async function createReviewableOrder(server: TestServer, customerColumns = {}) {
  const parties = await createParties(server, {
    customer: { name: 'Pat Lee', ...customerColumns },
  });
  const order = await placeDeliveredOrder(server, parties);
  const chefPath = `/api/chefs/${parties.kitchen.id}`;
  return {
    ...parties,
    order,
    reviewPath: `/api/engagements/${order.id}/review`,
    getChefProfile: () => server.anonymous.get(chefPath),
    listReviews: (query = '') => server.anonymous.get(`${chefPath}/reviews${query}`),
  };
}

async function createReviewedOrder(server: TestServer) {
  const scenario = await createReviewableOrder(server);
  const review = await scenario.customer.post(scenario.reviewPath, REVIEW);
  return { ...scenario, review, replyPath: `/api/kitchen/reviews/${review.id}/reply` };
}

describe('submitting', () => {
  test('a review is public at once, under a first name and initial', async ({ server }) => {
    const { listReviews } = await createReviewedOrder(server);

    expect((await listReviews()).items).toMatchObject([{ ...REVIEW, authorName: 'Pat L.' }]);
  });

  test('a request that is sent twice raises the count by 1', async ({ server }) => {
    const { customer, reviewPath, getChefProfile } = await createReviewableOrder(server);

    const [first, second] = await Promise.all([
      customer.post(reviewPath, REVIEW),
      customer.post(reviewPath, REVIEW),
    ]);

    expect(second).toEqual(first);
    expect(await getChefProfile()).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  });

  test('a different second review is refused', async ({ server }) => {
    const { customer, reviewPath } = await createReviewedOrder(server);

    expect((await customer.send('POST', reviewPath, { stars: 1 })).body.code).toBe(
      'already_reviewed',
    );
  });

  test('an order that is not delivered cannot be reviewed', async ({ server }) => {
    const parties = await createParties(server);
    const { id } = await placeOrder(parties);

    const { body } = await parties.customer.send('POST', `/api/engagements/${id}/review`, REVIEW);

    expect(body.code).toBe('not_reviewable');
  });

  test.for([
    ['no stars', { stars: undefined }],
    ['0 stars', { stars: 0 }],
    ['6 stars', { stars: 6 }],
    ['1,001 characters', { text: 'a'.repeat(1001) }],
    ['4 photos', { photoIds: Array.from({ length: 4 }, () => randomUUID()) }],
  ] as const)('a review with %s is refused by field', async ([, fields], { server }) => {
    const customer = await createCustomer(server);

    const { body } = await customer.send('POST', `/api/engagements/${randomUUID()}/review`, {
      ...REVIEW,
      ...fields,
    });

    expect(Object.keys(body.fields)).toEqual(Object.keys(fields));
  });

  test('a review at every limit is accepted', async ({ server }) => {
    const { customer, reviewPath } = await createReviewableOrder(server);
    const photos = await Promise.all(Array.from({ length: 3 }, () => uploadPhoto(customer)));
    const input = { stars: 5, text: 'a'.repeat(1000), photoIds: photos.map(({ id }) => id) };

    expect(await customer.post(reviewPath, input)).toMatchObject(input);
  });

  test('simultaneous reviews by different customers are all counted', async ({ server }) => {
    const { kitchen } = await createParties(server);
    const submissions = await Promise.all(
      [5, 5, 4, 1].map(async (stars) => {
        const customer = await createCustomer(server);
        const { id } = await placeDeliveredOrder(server, { kitchen, customer });
        return () => customer.post(`/api/engagements/${id}/review`, { stars });
      }),
    );

    await Promise.all(submissions.map((submitReview) => submitReview()));

    const expectedRating = { ratingAvg: 3.75, ratingCount: 4 };
    expect(await server.anonymous.get(`/api/chefs/${kitchen.id}`)).toMatchObject(expectedRating);
    expect(await server.anonymous.get(`/api/chefs/${kitchen.id}/rating`)).toEqual({
      ...expectedRating,
      breakdown: [2, 1, 0, 0, 1].map((count, index) => ({ stars: 5 - index, count })),
    });
  });
});

describe('editing', () => {
  test('an edit changes the average and not the count', async ({ server }) => {
    const { customer, reviewPath, getChefProfile } = await createReviewedOrder(server);
    await customer.put(reviewPath, { stars: 2 });

    expect(await getChefProfile()).toMatchObject({ ratingAvg: 2, ratingCount: 1 });
  });

  test('the 14 days run from the first submission, not from the last edit', async ({ server }) => {
    const { customer, reviewPath } = await createReviewedOrder(server);

    server.clock.advanceBy(14 * DAY_MS - 1);
    expect((await customer.send('PUT', reviewPath, { stars: 2 })).status).toBe(200);
    server.clock.advanceBy(1);
    expect((await customer.send('PUT', reviewPath, { stars: 3 })).body.code).toBe(
      'edit_period_over',
    );
  });

  test("an edit does not deadlock with an operator's decision to hide the review", async ({
    server,
  }) => {
    const { customer, kitchen, review, reviewPath } = await createReviewedOrder(server);
    const operator = await createOperator(server);

    const statuses = await queueBehindLock(server, { table: 'chefs', id: kitchen.id }, [
      () => customer.send('PUT', reviewPath, { stars: 2 }),
      () => sendReviewDecision(operator, review.id, 'hide'),
    ]);

    expect(statuses).toEqual([200, 204]);
  });

  test('a photo is public until an edit removes it', async ({ server }) => {
    const { customer, reviewPath } = await createReviewableOrder(server);
    const { id } = await uploadPhoto(customer);
    const getPhotoStatus = async () =>
      (await server.anonymous.send('GET', `/api/photos/${id}/full`)).status;

    await customer.post(reviewPath, { ...REVIEW, photoIds: [id] });
    expect(await getPhotoStatus()).toBe(200);
    await customer.put(reviewPath, REVIEW);
    expect(await getPhotoStatus()).toBe(404);
  });

  test('an edit keeps a removed photo that another review shows', async ({ server }) => {
    const parties = await createParties(server);
    const { customer } = parties;
    const { id } = await uploadPhoto(customer);
    const orders = [
      await placeDeliveredOrder(server, parties),
      await placeDeliveredOrder(server, parties),
    ];
    for (const order of orders) {
      await customer.post(`/api/engagements/${order.id}/review`, { ...REVIEW, photoIds: [id] });
    }

    await customer.put(`/api/engagements/${orders[0].id}/review`, REVIEW);

    expect((await server.anonymous.send('GET', `/api/photos/${id}/full`)).status).toBe(200);
  });
});

describe("the chef's rating of a customer", () => {
  test("it sets the customer's average and is not public", async ({ server }) => {
    const { chef, customer, reviewPath, listReviews } = await createReviewableOrder(server);
    await chef.post(reviewPath, { stars: 3 });

    expect(await customer.get('/api/me')).toMatchObject({ ratingAvg: 3, ratingCount: 1 });
    expect(await customer.get(reviewPath)).toEqual({ review: null });
    expect((await listReviews()).items).toEqual([]);
  });

  test('the customer is not told which order was rated', async ({ server }) => {
    const { chef, customer, order, reviewPath } = await createReviewableOrder(server);
    const { events } = await openSocket(server.url, customer.token);

    await chef.post(reviewPath, { stars: 1 });
    await sendMessage(chef, order.id, 'Enjoy!');

    await expect.poll(() => events.at(-1)?.type).toBe('message');
    expect(events.slice(0, -1)).toEqual([{ type: 'account' }]);
  });

  test('it does not deadlock with a message', async ({ server }) => {
    // Users are locked in id order, so the message locks this customer before the chef.
    const { chef, customer, order, reviewPath } = await createReviewableOrder(server, {
      id: '00000000-0000-4000-8000-000000000000',
    });

    const statuses = await queueBehindLock(server, { table: 'engagements', id: order.id }, [
      () => chef.send('POST', reviewPath, { stars: 5 }),
      () => sendMessage(customer, order.id, 'Thank you!'),
    ]);

    expect(statuses).toEqual([200, 200]);
  });

  test("it does not deadlock with the customer's account deletion", async ({ server }) => {
    const { chef, customer, order, reviewPath } = await createReviewableOrder(server);

    const statuses = await queueBehindLock(server, { table: 'engagements', id: order.id }, [
      () => chef.send('POST', reviewPath, { stars: 5 }),
      () => customer.send('DELETE', '/api/me'),
    ]);

    expect(statuses).toEqual([200, 204]);
  });

  test('it takes no text', async ({ server }) => {
    const { chef, reviewPath } = await createReviewableOrder(server);

    expect((await chef.send('POST', reviewPath, REVIEW)).body.fields).toHaveProperty('text');
  });
});

describe('replies', () => {
  test('a reply that is sent twice is shown under the review', async ({ server }) => {
    const { chef, replyPath, listReviews } = await createReviewedOrder(server);
    await chef.post(replyPath, { text: 'Thank you!' });
    await chef.post(replyPath, { text: 'Thank you!' });

    expect((await listReviews()).items).toMatchObject([{ reply: 'Thank you!' }]);
  });

  test('a different second reply is refused', async ({ server }) => {
    const { chef, replyPath } = await createReviewedOrder(server);
    await chef.post(replyPath, { text: 'Thank you!' });

    expect((await chef.send('POST', replyPath, { text: 'One more thing' })).body.code).toBe(
      'already_replied',
    );
  });
});

describe('hiding and personal data', () => {
  test('a hidden review leaves the list and the average', async ({ server }) => {
    const { review, listReviews, getChefProfile } = await createReviewedOrder(server);
    await sendReviewDecision(await createOperator(server), review.id, 'hide');

    expect((await listReviews()).items).toEqual([]);
    expect(await getChefProfile()).toMatchObject({ ratingAvg: null, ratingCount: 0 });
  });

  test('a hidden review cannot be edited', async ({ server }) => {
    const { review, customer, reviewPath } = await createReviewedOrder(server);
    await sendReviewDecision(await createOperator(server), review.id, 'hide');

    expect((await customer.send('PUT', reviewPath, { stars: 5 })).body.code).toBe('review_hidden');
  });

  test("a customer's deletion removes the text and the reply, and keeps the stars", async ({
    server,
  }) => {
    const { customer, chef, replyPath, listReviews } = await createReviewedOrder(server);
    await chef.post(replyPath, { text: 'Thank you, Pat!' });
    await customer.delete('/api/me');

    expect((await listReviews()).items).toMatchObject([{ stars: 4, text: '', reply: null }]);
  });

  test("a customer's export holds their review and not the chef's rating of them", async ({
    server,
  }) => {
    const { customer, chef, reviewPath } = await createReviewedOrder(server);
    await chef.post(reviewPath, { stars: 2 });

    expect((await customer.get('/api/me/data')).reviews).toMatchObject({
      reviewsOfChefs: [REVIEW],
      ratingsOfCustomers: [],
    });
  });
});

test('reviews are paged newest first', async ({ server }) => {
  const { customer, order, listReviews } = await createReviewableOrder(server);
  const engagement = await server.db
    .selectFrom('engagements')
    .selectAll()
    .where('id', '=', order.id)
    .executeTakeFirstOrThrow();
  const texts = Array.from({ length: 21 }, (_, index) => `Dinner ${index}`);
  for (const text of texts) {
    const id = randomUUID();
    await server.db
      .insertInto('engagements')
      .values({ ...engagement, id })
      .execute();
    await customer.post(`/api/engagements/${id}/review`, { stars: 5, text });
    server.clock.advanceBy(1);
  }

  const firstPage = await listReviews();
  const lastPage = await listReviews(`?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...lastPage.items].map(({ text }) => text)).toEqual(texts.reverse());
  expect(lastPage.nextCursor).toBeNull();
});
