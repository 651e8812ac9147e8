import { DAY_MS } from '@chef-hire/core/common/durations';
import { expect } from 'vitest';
import { test } from '../../support/api-test';
import { createKitchen, KITCHEN_ADDRESS } from '../../support/kitchens';
import type { TestServer } from '../../support/test-server';
import { createOperator, createUser } from '../../support/users';
import { sendChefDecision } from '../operations/desk-steps';
import { getPhotoStatus, insertPhoto } from '../photos/photo-fixtures';

const NEW_KITCHEN = { displayName: 'Sunday Sauce', address: KITCHEN_ADDRESS };
const PROFILE = {
  displayName: 'Sunday Sauce',
  bio: 'Pasta by hand.',
  specialties: ['Italian'],
  dietaryTags: [],
};

async function startApplication(server: TestServer) {
  const chef = await createUser(server);
  return { chef, kitchen: await chef.post('/api/kitchen', NEW_KITCHEN) };
}

async function submitApplication(server: TestServer) {
  const { chef, kitchen } = await startApplication(server);
  const portraitPhotoId = await insertPhoto(server, chef.id);
  const idPhotoId = await insertPhoto(server, chef.id);
  const selfiePhotoId = await insertPhoto(server, chef.id);
  await chef.put('/api/kitchen/profile', PROFILE);
  await chef.put('/api/kitchen/photos', { portraitPhotoId, photoIds: [] });
  await chef.put('/api/kitchen/documents', { permitNumber: 'P-1', idPhotoId, selfiePhotoId });
  await chef.post('/api/kitchen/application');
  return { chef, chefId: kitchen.id, portraitPhotoId, idPhotoId };
}

async function createVerifiedChef(server: TestServer) {
  const application = await submitApplication(server);
  const { chefId, portraitPhotoId } = application;
  await sendChefDecision(await createOperator(server), chefId, 'admit_and_verify', {
    portraitPhotoId,
  });
  return application;
}

async function replacePortrait(server: TestServer, chef: Awaited<ReturnType<typeof createUser>>) {
  const portraitPhotoId = await insertPhoto(server, chef.id);
  return chef.put('/api/kitchen/photos', { portraitPhotoId, photoIds: [] });
}

async function countIdentityPhotosAfter(server: TestServer, ownerId: string, durationMs: number) {
  server.clock.advanceBy(durationMs);
  await server.runSweeps();
  const photos = await server.db
    .selectFrom('photos')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where('audience', '=', 'operators')
    .execute();
  return photos.length;
}

test('a new kitchen takes its region, zone and rounded position from its address', async ({
  server,
}) => {
  const { kitchen } = await startApplication(server);
  expect(kitchen).toMatchObject({
    status: 'draft',
    serviceRegions: [{ code: 'US-IL', name: 'Illinois' }],
    timeZone: 'America/Chicago',
    baseLat: 41.92,
    baseLng: -87.64,
  });
});

test('starting an application twice at once creates one kitchen', async ({ server }) => {
  const chef = await createUser(server);
  const [first, second] = await Promise.all([
    chef.post('/api/kitchen', NEW_KITCHEN),
    chef.post('/api/kitchen', NEW_KITCHEN),
  ]);
  expect(second.id).toBe(first.id);
});

test('an incomplete application is refused with the steps that remain', async ({ server }) => {
  const { chef } = await startApplication(server);
  const { status, body } = await chef.send('POST', '/api/kitchen/application');
  expect(status).toBe(409);
  expect(Object.keys(body.fields)).toEqual(['profile', 'photos', 'documents']);
});

test('an application that was never submitted cannot be admitted', async ({ server }) => {
  const { kitchen } = await startApplication(server);
  const { body } = await sendChefDecision(await createOperator(server), kitchen.id, 'admit');
  expect(body.code).toBe('invalid_chef_status');
});

test("an applicant's profile and menu are hidden", async ({ server }) => {
  const { chefId } = await submitApplication(server);
  expect((await server.anonymous.send('GET', `/api/chefs/${chefId}`)).status).toBe(404);
  expect((await server.anonymous.send('GET', `/api/chefs/${chefId}/menu`)).status).toBe(404);
});

test('a rejected applicant sees the reason and can submit again', async ({ server }) => {
  const { chef, chefId } = await submitApplication(server);
  await sendChefDecision(await createOperator(server), chefId, 'reject', {
    reason: 'The ID is blurred.',
  });
  expect(await chef.get('/api/kitchen')).toMatchObject({
    status: 'rejected',
    rejectionReason: 'The ID is blurred.',
  });
  expect(await chef.post('/api/kitchen/application')).toMatchObject({
    status: 'submitted',
    rejectionReason: null,
  });
});

test('a new portrait clears the badge and queues a check', async ({ server }) => {
  const { chef } = await createVerifiedChef(server);
  expect(await replacePortrait(server, chef)).toMatchObject({
    status: 'admitted',
    verifiedAt: null,
    submittedAt: server.clock.now().toISOString(),
  });
});

test('a new food photo keeps the badge', async ({ server }) => {
  const { chef, portraitPhotoId } = await createVerifiedChef(server);
  const photoIds = [await insertPhoto(server, chef.id)];
  expect(await chef.put('/api/kitchen/photos', { portraitPhotoId, photoIds })).toMatchObject({
    verifiedAt: server.clock.now().toISOString(),
    submittedAt: null,
  });
});

test('only an operator can read an ID photo', async ({ server }) => {
  const { chef, idPhotoId } = await submitApplication(server);
  expect(await getPhotoStatus(await createOperator(server), idPhotoId)).toBe(200);
  expect(await getPhotoStatus(chef, idPhotoId)).toBe(404);
  expect(await getPhotoStatus(server.anonymous, idPhotoId)).toBe(404);
});

test('a replaced ID photo is erased at once', async ({ server }) => {
  const { chef, idPhotoId } = await submitApplication(server);
  await chef.put('/api/kitchen/documents', {
    permitNumber: 'P-1',
    idPhotoId: await insertPhoto(server, chef.id),
  });
  expect(await getPhotoStatus(await createOperator(server), idPhotoId)).toBe(404);
});

test('the ID and selfie are erased 30 days after the decision', async ({ server }) => {
  const { chef } = await createVerifiedChef(server);
  expect(await countIdentityPhotosAfter(server, chef.id, 30 * DAY_MS - 1)).toBe(2);
  expect(await countIdentityPhotosAfter(server, chef.id, 1)).toBe(0);
});

test('the ID and selfie are kept while a new portrait waits for its check', async ({ server }) => {
  const { chef } = await createVerifiedChef(server);
  await replacePortrait(server, chef);
  expect(await countIdentityPhotosAfter(server, chef.id, 31 * DAY_MS)).toBe(2);
});

test('the ID and selfie are erased when a suspension ends the wait for a check', async ({
  server,
}) => {
  const { chef, chefId } = await createVerifiedChef(server);
  await replacePortrait(server, chef);
  await sendChefDecision(await createOperator(server), chefId, 'suspend');
  expect(await countIdentityPhotosAfter(server, chef.id, 30 * DAY_MS)).toBe(0);
});

test('a suspended chef cannot apply again', async ({ server }) => {
  const { id, chef } = await createKitchen(server);
  await sendChefDecision(await createOperator(server), id, 'suspend');
  const { body } = await chef.send('POST', '/api/kitchen/application');
  expect(body.code).toBe('kitchen_suspended');
});
