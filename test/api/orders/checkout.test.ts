import fc from 'fast-check';
import { describe, expect } from 'vitest';
import { startPeerServer, test } from '../../support/api-test';
import {
  APPROVED_CARD,
  createParties,
  listProviderPayments,
  makeMoves,
  placeOrder,
  saveOrderDraft,
  sendMove,
  sendPayment,
} from '../../support/engagements';
import { FIXED_ROAD_ROUTER, updateMeal } from '../../support/orders';
import type { TestServer } from '../../support/test-server';

/** Saves a draft, and then changes its first meal. */
async function createOutdatedDraft(
  server: TestServer,
  mealColumns: Record<string, unknown>,
  customerColumns = {},
) {
  const parties = await createParties(server, { customer: customerColumns });
  const draft = await saveOrderDraft(parties);
  await updateMeal(server, parties.kitchen.main.id, mealColumns);
  return {
    ...parties,
    draft,
    reloadDraft: () => parties.customer.get(`/api/engagements/${draft.id}`),
  };
}

test("a right-to-left meal name is isolated in the order's description", async ({ server }) => {
  const parties = await createParties(server);
  await updateMeal(server, parties.kitchen.main.id, { name: 'كبسة' });
  await placeOrder(parties);

  const { items } = await parties.customer.get('/api/engagements?state=active');

  expect(items[0].description).toBe(`2 × \u200E\u2068كبسة\u2069, 1 × ${parties.kitchen.side.name}`);
});

describe('when 1,500 becomes 1,700 before paying', () => {
  test('nothing is charged and the new total is shown', async ({ server }) => {
    const peer = await startPeerServer(server, { roads: FIXED_ROAD_ROUTER });
    const { customer, draft, reloadDraft } = await createOutdatedDraft(peer, { price: 1700 });

    const { body } = await sendPayment(customer, draft);

    expect(body.fields).toEqual({
      'lines.0': 'Mapo tofu is now $17.00 (was $15.00).',
      total: 'The total is now $50.50 (was $46.30).',
    });
    expect(await reloadDraft()).toMatchObject({ status: 'draft', total: 5050 });
    expect(await listProviderPayments(server, draft.id)).toEqual([]);
  });

  test('repeating the same request is not consent', async ({ server }) => {
    const { customer, draft } = await createOutdatedDraft(server, { price: 1700 });
    await sendPayment(customer, draft);

    expect((await sendPayment(customer, draft)).body.code).toBe('draft_changed');
  });

  test('paying the revised draft holds the new total', async ({ server }) => {
    const { customer, draft, reloadDraft } = await createOutdatedDraft(server, { price: 1700 });
    await sendPayment(customer, draft);

    await sendPayment(customer, await reloadDraft());

    expect(await listProviderPayments(server, draft.id)).toMatchObject([
      { status: 'held', amount: draft.total + 420 },
    ]);
  });
});

describe('payment', () => {
  test('a meal that became unavailable is named by its line, with no hold', async ({ server }) => {
    const { customer, draft } = await createOutdatedDraft(server, { available: false });

    const { body } = await sendPayment(customer, draft);

    expect(body.fields).toEqual({
      'lines.0': 'This meal is no longer available. Remove it to continue.',
    });
    expect(await listProviderPayments(server, draft.id)).toEqual([]);
  });

  test('a delivery radius that shrank is checked again', async ({ server }) => {
    const parties = await createParties(server);
    const draft = await saveOrderDraft(parties);
    await server.db
      .updateTable('chefs')
      .set({ deliveryRadiusMeters: 1000 })
      .where('id', '=', parties.kitchen.id)
      .execute();

    expect((await sendPayment(parties.customer, draft)).body.code).toBe('outside_delivery_area');
  });

  test('a prep time that grew is used without asking for consent', async ({ server }) => {
    const { customer, draft } = await createOutdatedDraft(server, { prepMinutes: 60 });

    expect((await sendPayment(customer, draft)).body).toMatchObject({
      status: 'paid',
      order: { prepMinutes: 60 },
    });
  });

  test.for([
    ['4242 4242 4242 4242', '4/29'],
    ['4242-4242-4242-4242', '04/2029'],
  ])('the card %s with the expiry %s is accepted', async ([number, expiry], { server }) => {
    const parties = await createParties(server);

    const { body } = await sendPayment(parties.customer, await saveOrderDraft(parties), {
      card: { ...APPROVED_CARD, number, expiry },
    });

    expect(body.status).toBe('paid');
  });

  test.for(['=1+1', '<b>Pie</b>'])(
    'a meal named %s is plain text in the e-mailed receipt',
    async (name, { server }) => {
      const parties = await createParties(server);
      await updateMeal(server, parties.kitchen.main.id, { name });

      await makeMoves(server, parties.chef, (await placeOrder(parties)).id, ['accept']);

      expect(server.messages).toContainEqual({
        to: parties.customer.contact,
        subject: expect.stringMatching(/^Receipt/),
        text: expect.stringContaining(`2 × ${name}: $30.00`),
      });
    },
  );
});

describe('allergies', () => {
  const PEANUT_ALLERGY = { customer: { allergens: ['peanuts'], allergies: 'kiwi' } };

  test("the chef gets the profile's allergies when the note is overwritten", async ({ server }) => {
    const parties = await createParties(server, PEANUT_ALLERGY);

    const { id } = await placeOrder(parties, { dietaryNote: 'ring twice' });

    expect((await parties.chef.get(`/api/engagements/${id}`)).dietary).toMatchObject({
      note: 'ring twice',
      allergens: ['peanuts'],
      allergies: 'kiwi',
    });
  });

  test('accepting without confirming the allergies is refused and the order stays paid', async ({
    server,
  }) => {
    const parties = await createParties(server, PEANUT_ALLERGY);
    const { id } = await placeOrder(parties);

    const { body } = await sendMove(parties.chef, id, 'accept');

    expect(body.code).toBe('allergies_not_confirmed');
    expect((await parties.customer.get(`/api/engagements/${id}`)).status).toBe('paid');
  });

  test('the customer sees when the chef confirmed the allergies', async ({ server }) => {
    const parties = await createParties(server, PEANUT_ALLERGY);
    const { id } = await placeOrder(parties);
    server.clock.setTime('2027-02-13T00:02:00.000Z');

    await sendMove(parties.chef, id, 'accept', { allergiesConfirmed: true });

    expect((await parties.customer.get(`/api/engagements/${id}`)).dietary.confirmedAt).toBe(
      '2027-02-13T00:02:00.000Z',
    );
  });

  test("sesame added to a sesame-allergic customer's meal is charged only once they confirm it", async ({
    server,
  }) => {
    const { customer, draft, reloadDraft } = await createOutdatedDraft(
      server,
      { containsAllergens: ['soy', 'sesame'] },
      { allergens: ['sesame'] },
    );
    const confirmation = { allergenMatchesConfirmed: true };

    const outdatedResponse = await sendPayment(customer, draft, confirmation);
    const unconfirmedResponse = await sendPayment(customer, await reloadDraft());

    expect(outdatedResponse.body.fields).toEqual({
      'lines.0': 'The allergens of Mapo tofu have changed. Contains soy and sesame.',
    });
    expect(unconfirmedResponse.body.code).toBe('allergen_match_not_confirmed');
    expect(await listProviderPayments(server, draft.id)).toEqual([]);
    expect((await sendPayment(customer, await reloadDraft(), confirmation)).body.status).toBe(
      'paid',
    );
  });

  test('an allergy added to the profile after the draft was saved joins the draft before any charge', async ({
    server,
  }) => {
    const parties = await createParties(server);
    const draft = await saveOrderDraft(parties);
    await parties.customer.patch('/api/me', { allergens: ['soy'] });

    await sendPayment(parties.customer, draft);

    expect(await parties.customer.get(`/api/engagements/${draft.id}`)).toMatchObject({
      status: 'draft',
      dietary: { allergens: ['soy'] },
    });
  });

  test('a paid order keeps its allergies when the profile changes', async ({ server }) => {
    const parties = await createParties(server, PEANUT_ALLERGY);
    const { id } = await placeOrder(parties);

    await parties.customer.patch('/api/me', { allergens: ['milk'] });

    expect((await parties.chef.get(`/api/engagements/${id}`)).dietary.allergens).toEqual([
      'peanuts',
    ]);
  });

  test("no order with an allergen match is paid without the customer's confirmation, nor accepted without the chef's", async ({
    server,
  }) => {
    const parties = await createParties(server);
    const { customer, chef, kitchen } = parties;
    const allergensArbitrary = fc.subarray(['peanuts', 'milk', 'sesame']);
    const stateArbitrary = fc.record({
      allergens: allergensArbitrary,
      containsAllergens: allergensArbitrary,
      mayContainAllergens: allergensArbitrary,
    });
    const historyArbitrary = fc.record({
      stateAtDraft: stateArbitrary,
      changedState: fc.option(stateArbitrary, { freq: 2 }),
      allergenMatchesConfirmed: fc.boolean(),
      allergiesConfirmed: fc.boolean(),
    });

    async function applyState({ allergens, ...mealColumns }: { allergens: string[] }) {
      await customer.patch('/api/me', { allergens });
      await updateMeal(server, kitchen.side.id, mealColumns);
    }

    const property = fc.asyncProperty(historyArbitrary, async (history) => {
      const { stateAtDraft, changedState, allergenMatchesConfirmed, allergiesConfirmed } = history;
      const state = changedState ?? stateAtDraft;
      await applyState(stateAtDraft);
      const draft = await saveOrderDraft(parties);
      const getOrder = () => customer.get(`/api/engagements/${draft.id}`);
      await applyState(state);

      // After a change, the first request only revises the draft.
      await sendPayment(customer, draft, { allergenMatchesConfirmed });
      await sendPayment(customer, await getOrder(), { allergenMatchesConfirmed });
      await sendMove(chef, draft.id, 'accept', { allergiesConfirmed });

      const declaredAllergens = [...state.containsAllergens, ...state.mayContainAllergens];
      const hasMatch = state.allergens.some((allergen) => declaredAllergens.includes(allergen));
      const isPaid = !hasMatch || allergenMatchesConfirmed;
      const isAccepted = isPaid && (state.allergens.length === 0 || allergiesConfirmed);
      const { status } = await getOrder();
      expect({ isPaid: status !== 'draft', isAccepted: status === 'accepted' }).toEqual({
        isPaid,
        isAccepted,
      });
    });
    await fc.assert(property, { numRuns: 40 });
  });
});
