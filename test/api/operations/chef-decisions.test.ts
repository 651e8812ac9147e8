import { PAGE_SIZE } from '@chef-hire/core/common/pagination';
import type { ChefListing } from '@chef-hire/core/operations/chef-cases';
import { expect } from 'vitest';
import type { ApiClient } from '../../support/api-client';
import { test } from '../../support/api-test';
import {
  createParties,
  listProviderPayments,
  makeMoves,
  placeBooking,
  placeDeliveredOrder,
  placeOrder,
} from '../../support/engagements';
import { createKitchen } from '../../support/kitchens';
import type { TestServer } from '../../support/test-server';
import { createOperator } from '../../support/users';
import { insertPhoto } from '../photos/photo-fixtures';
import { listActions, listAllItems, sendChefDecision } from './desk-steps';

async function createApplicant(server: TestServer) {
  const kitchen = await createKitchen(server, { active: false, verifiedAt: null, bio: 'Noodles.' });
  const { chef } = kitchen;
  const portraitPhotoId = await insertPhoto(server, chef.id);
  const idPhotoId = await insertPhoto(server, chef.id);
  const selfiePhotoId = await insertPhoto(server, chef.id);
  await chef.put('/api/kitchen/photos', { portraitPhotoId, photoIds: [] });
  await chef.put('/api/kitchen/documents', { permitNumber: 'P-1', idPhotoId, selfiePhotoId });
  await chef.post('/api/kitchen/application');
  return { ...kitchen, portraitPhotoId, idPhotoId, selfiePhotoId };
}

async function listChefIds(operator: ApiClient, searchText = '') {
  const chefs = await listAllItems<ChefListing>(operator, '/api/operator/chefs', { q: searchText });
  return chefs.map(({ id }) => id);
}

async function getProfileStatus(server: TestServer, chefId: string) {
  const { status } = await server.anonymous.send('GET', `/api/chefs/${chefId}`);
  return status;
}

test('the verification queue lists applicants oldest first, across pages', async ({ server }) => {
  const expectedIds: string[] = [];
  for (let index = 0; index <= PAGE_SIZE; index += 1) {
    server.clock.advanceBy(1);
    const { id } = await createKitchen(server, { active: false, submittedAt: server.clock.now() });
    expectedIds.push(id);
  }

  const queuedIds = await listChefIds(await createOperator(server));

  expect(queuedIds.filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
});

test("an applicant's case holds the ID, the selfie and the portrait", async ({ server }) => {
  const { id, idPhotoId, selfiePhotoId, portraitPhotoId } = await createApplicant(server);
  const operator = await createOperator(server);

  expect(await operator.get(`/api/operator/chefs/${id}`)).toMatchObject({
    idPhotoId,
    selfiePhotoId,
    portraitPhotoId,
  });
});

test('admitting and verifying publishes the chef with the badge', async ({ server }) => {
  const { id, portraitPhotoId } = await createApplicant(server);

  await sendChefDecision(await createOperator(server), id, 'admit_and_verify', { portraitPhotoId });

  expect(await server.anonymous.get(`/api/chefs/${id}`)).toMatchObject({
    verifiedAt: server.clock.now().toISOString(),
  });
});

test('admitting alone publishes the chef without the badge', async ({ server }) => {
  const { id } = await createApplicant(server);

  await sendChefDecision(await createOperator(server), id, 'admit');

  expect(await server.anonymous.get(`/api/chefs/${id}`)).toMatchObject({ verifiedAt: null });
});

test('a portrait that was replaced during the check rolls back the admission', async ({
  server,
}) => {
  const { id, chef, portraitPhotoId } = await createApplicant(server);
  await chef.put('/api/kitchen/photos', {
    portraitPhotoId: await insertPhoto(server, chef.id),
    photoIds: [],
  });

  const response = await sendChefDecision(await createOperator(server), id, 'admit_and_verify', {
    portraitPhotoId,
  });

  expect(response.body.code).toBe('portrait_changed');
  expect(await getProfileStatus(server, id)).toBe(404);
});

test('a decision takes the applicant out of the verification queue', async ({ server }) => {
  const { id } = await createApplicant(server);
  const operator = await createOperator(server);

  await sendChefDecision(operator, id, 'reject');

  expect(await listChefIds(operator)).not.toContain(id);
});

test('the chef is told of a decision by e-mail', async ({ server }) => {
  const { id, chef } = await createApplicant(server);

  await sendChefDecision(await createOperator(server), id, 'admit');
  await server.waitForJobs();

  expect(server.messages.filter(({ to }) => to === chef.contact)).toMatchObject([
    { subject: 'Your kitchen is approved' },
  ]);
});

test('a suspended chef is hidden until reinstated', async ({ server }) => {
  const { id } = await createKitchen(server);
  const operator = await createOperator(server);

  await sendChefDecision(operator, id, 'suspend');
  expect(await getProfileStatus(server, id)).toBe(404);

  await sendChefDecision(operator, id, 'reinstate');
  expect(await getProfileStatus(server, id)).toBe(200);
});

test('a suspension returns the money of active engagements only', async ({ server }) => {
  const parties = await createParties(server);
  const deliveredOrder = await placeDeliveredOrder(server, parties);
  const requestedBooking = await placeBooking(parties);
  const preparingOrder = await placeOrder(parties);
  await makeMoves(server, parties.chef, preparingOrder.id, ['accept', 'prepare']);

  await sendChefDecision(await createOperator(server), parties.kitchen.id, 'suspend');

  expect(await listProviderPayments(server, deliveredOrder.id)).toMatchObject([
    { refundedAmount: 0 },
  ]);
  expect(await listProviderPayments(server, requestedBooking.id)).toMatchObject([
    { status: 'released' },
  ]);
  expect(await listProviderPayments(server, preparingOrder.id)).toMatchObject([
    { refundedAmount: preparingOrder.total },
  ]);
});

test('a customer sees their order cancelled, but not why the chef was suspended', async ({
  server,
}) => {
  const parties = await createParties(server);
  const order = await placeOrder(parties);

  await sendChefDecision(await createOperator(server), parties.kitchen.id, 'suspend');

  const { timeline } = await parties.customer.get(`/api/engagements/${order.id}`);
  expect(timeline.at(-1)).toMatchObject({
    status: 'cancelled',
    reason: 'This kitchen is no longer available.',
  });
});

test('the log holds a suspension and each cancellation that it caused, newest first', async ({
  server,
}) => {
  const parties = await createParties(server);
  const order = await placeOrder(parties);
  const operator = await createOperator(server);

  await sendChefDecision(operator, parties.kitchen.id, 'suspend', {
    reason: 'The permit expired.',
  });

  expect(await listActions(operator, { chefId: parties.kitchen.id })).toMatchObject([
    { kind: 'move', detail: 'Cancelled', shortCode: order.shortCode },
    { kind: 'suspend', reason: 'The permit expired.', operatorEmail: operator.contact },
  ]);
});

test.for(['mamas creperie', 'CRÊPE', "mama's"])(
  '"%s" finds a suspended kitchen by name',
  async (searchText, { server }) => {
    const { id } = await createKitchen(server, {
      displayName: 'Mama’s Crêperie',
      active: false,
      suspensionReason: 'No permit.',
    });

    expect(await listChefIds(await createOperator(server), searchText)).toContain(id);
  },
);

test("a chef's contact finds their kitchen", async ({ server }) => {
  const { id, chef } = await createKitchen(server);

  expect(await listChefIds(await createOperator(server), chef.contact.toUpperCase())).toEqual([id]);
});

test.for(['%', '_', '\\'])(
  '"%s" is not a wildcard in a search for chefs',
  async (searchText, { server }) => {
    await createKitchen(server);

    expect(await listChefIds(await createOperator(server), searchText)).toEqual([]);
  },
);
