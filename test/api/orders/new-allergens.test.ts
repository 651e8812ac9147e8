import { expect } from 'vitest';
import { test } from '../../support/api-test';
import {
  createParties,
  placeDeliveredOrder,
  placeOrder,
  type Parties,
} from '../../support/engagements';
import { updateMeal } from '../../support/orders';
import type { TestServer } from '../../support/test-server';

const SESAME_ALLERGY = { allergens: ['sesame'] };
const WITH_SESAME = { containsAllergens: ['soy', 'sesame'], mayContainAllergens: [] };

/** Saves `changes` to the main dish as its chef, and returns the warnings that were mailed. */
async function editMainDish(server: TestServer, { chef, kitchen }: Parties, changes: object) {
  const earlierCount = server.messages.length;
  await chef.put(`/api/kitchen/meals/${kitchen.main.id}`, { ...kitchen.main, ...changes });
  await server.waitForJobs();
  return server.messages
    .slice(earlierCount)
    .filter(({ subject }) => subject?.endsWith('has changed'));
}

test.for([
  ['a new allergen that the customer named', SESAME_ALLERGY, WITH_SESAME],
  ['a new "may contain"', SESAME_ALLERGY, { mayContainAllergens: ['sesame'] }],
  ['any new allergen, for an allergy in free text,', { allergies: 'Tahini' }, WITH_SESAME],
])('%s warns both parties of a paid order', async ([, customer, changes], { server }) => {
  const parties = await createParties(server, { customer });
  await placeOrder(parties);

  const warnings = await editMainDish(server, parties, changes);

  expect(warnings.map(({ to }) => to).sort()).toEqual(
    [parties.customer.contact, parties.chef.contact].sort(),
  );
});

test('"may contain" that becomes "contains" warns both parties', async ({ server }) => {
  const parties = await createParties(server, { customer: SESAME_ALLERGY });
  await placeOrder(parties);
  await updateMeal(server, parties.kitchen.main.id, { mayContainAllergens: ['sesame'] });

  expect(await editMainDish(server, parties, WITH_SESAME)).toHaveLength(2);
});

test('a warning names the meal and not the allergy', async ({ server }) => {
  const parties = await createParties(server, { customer: SESAME_ALLERGY });
  await placeOrder(parties);

  const warningsJson = JSON.stringify(await editMainDish(server, parties, WITH_SESAME));

  expect(warningsJson).toContain('Mapo tofu');
  expect(warningsJson).not.toMatch(/sesame/i);
});

test.for([
  ['an allergen that the customer did not name', { containsAllergens: ['soy', 'celery'] }],
  ['a new price', { price: 1700 }],
])('%s warns nobody', async ([, changes], { server }) => {
  const parties = await createParties(server, { customer: SESAME_ALLERGY });
  await placeOrder(parties);

  expect(await editMainDish(server, parties, changes)).toEqual([]);
});

test('a delivered order gets no warning', async ({ server }) => {
  const parties = await createParties(server, { customer: SESAME_ALLERGY });
  await placeDeliveredOrder(server, parties);

  expect(await editMainDish(server, parties, WITH_SESAME)).toEqual([]);
});
