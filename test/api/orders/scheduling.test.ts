import { MINUTE_MS } from '@chef-hire/core/common/durations';
import { describe, expect } from 'vitest';
import { test } from '../../support/api-test';
import {
  createParties,
  DECLINED_CARD,
  listProviderPayments,
  makeMoves,
  placeOrder,
  saveOrderDraft,
  sendPayment,
} from '../../support/engagements';
import { LUNCH_HOURS, requestQuote, updateMeal } from '../../support/orders';
import type { TestServer } from '../../support/test-server';
import { createCustomer } from '../../support/users';

/** `localTime` is in Chicago, in February 2027: `13T12:00` is Saturday noon. */
function getInstant(localTime: string) {
  return new Date(`2027-02-${localTime}-06:00`).toISOString();
}

const SATURDAY_NOON = getInstant('13T12:00');
const LUNCH_KITCHEN = { kitchen: { openingHours: LUNCH_HOURS } };
const FRIDAY_NIGHT_KITCHEN = {
  kitchen: { openingHours: [{ weekday: 5, startMinute: 18 * 60, endMinute: 26 * 60 }] },
};

/** The default order takes one portion of the side dish, and so the whole day's supply. */
async function createPartiesWithOnePortion(server: TestServer, columns = {}) {
  const parties = await createParties(server, columns);
  await updateMeal(server, parties.kitchen.side.id, { dailyPortions: 1 });
  return parties;
}

describe('opening hours', () => {
  test.for([
    ['01:35', { status: 'paid' }],
    ['01:36', { code: 'kitchen_closed' }],
  ] as const)(
    'paying at %s for 25 minutes of cooking, with closing at 02:00, gives %o',
    async ([time, expectedBody], { server }) => {
      const parties = await createParties(server, FRIDAY_NIGHT_KITCHEN);
      const draft = await saveOrderDraft(parties);
      server.clock.setTime(getInstant(`13T${time}`));

      expect((await sendPayment(parties.customer, draft)).body).toMatchObject(expectedBody);
    },
  );

  test('a paused kitchen takes no order for now', async ({ server }) => {
    const parties = await createParties(server);
    await parties.chef.put('/api/kitchen/pause', { minutes: 30 });

    expect((await requestQuote(parties)).problems).toMatchObject([{ code: 'kitchen_closed' }]);
  });
});

describe('ordering ahead', () => {
  test('a closed kitchen offers its next window', async ({ server }) => {
    const quote = await requestQuote(await createParties(server, LUNCH_KITCHEN));

    expect(quote).toMatchObject({ asapMinutes: null, problems: [{ code: 'kitchen_closed' }] });
    expect(quote.windowStarts[0]).toBe(SATURDAY_NOON);
  });

  test("the ETA is the window's start, also after acceptance", async ({ server }) => {
    const parties = await createParties(server, LUNCH_KITCHEN);
    const { id } = await placeOrder(parties, { windowStartAt: SATURDAY_NOON });

    expect((await makeMoves(server, parties.chef, id, ['accept'])).order.etaAt).toBe(SATURDAY_NOON);
  });

  test.for([
    ['in the past', '12T12:00'],
    ['outside opening hours', '13T15:00'],
    ['not on the half hour', '13T12:10'],
    ['more than 7 days ahead', '20T12:00'],
  ] as const)('a window %s is refused', async ([, localTime], { server }) => {
    const quote = await requestQuote(await createParties(server, LUNCH_KITCHEN), {
      windowStartAt: getInstant(localTime),
    });

    expect(quote.problems).toMatchObject([{ code: 'window_unavailable', field: 'windowStartAt' }]);
  });

  test('a window that passes before payment is refused with no hold', async ({ server }) => {
    const parties = await createParties(server, LUNCH_KITCHEN);
    const draft = await saveOrderDraft(parties, { windowStartAt: SATURDAY_NOON });
    server.clock.setTime(getInstant('13T11:45'));

    expect((await sendPayment(parties.customer, draft)).body.code).toBe('window_unavailable');
    expect(await listProviderPayments(server, draft.id)).toEqual([]);
  });

  test('an open kitchen has 15 minutes from payment to answer', async ({ server }) => {
    const order = await placeOrder(await createParties(server), { windowStartAt: SATURDAY_NOON });

    expect(order.deadlineAt).toBe(getInstant('12T18:15'));
  });

  test('a closed kitchen has 15 minutes from its next opening to answer', async ({ server }) => {
    const order = await placeOrder(await createParties(server, LUNCH_KITCHEN), {
      windowStartAt: SATURDAY_NOON,
    });

    expect(order.deadlineAt).toBe(getInstant('13T11:15'));
  });

  test.for([
    ['11:14', 'paid'],
    ['11:16', 'declined'],
  ])(
    'at %s, an unanswered order from a kitchen that opened at 11:00 is %s',
    async ([time, expectedStatus], { server }) => {
      const parties = await createParties(server, LUNCH_KITCHEN);
      const { id } = await placeOrder(parties, { windowStartAt: SATURDAY_NOON });
      server.clock.setTime(getInstant(`13T${time}`));

      await server.runSweeps();

      expect((await parties.customer.get(`/api/engagements/${id}`)).status).toBe(expectedStatus);
    },
  );
});

describe('portions', () => {
  test('of two simultaneous checkouts for the last portion, one is paid and the other is told with no hold', async ({
    server,
  }) => {
    const { kitchen } = await createPartiesWithOnePortion(server);
    const customers = [await createCustomer(server), await createCustomer(server)];
    const drafts = await Promise.all(
      customers.map((customer) => saveOrderDraft({ customer, kitchen })),
    );

    const responses = await Promise.all(
      customers.map((customer, index) => sendPayment(customer, drafts[index])),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
    const refusedIndex = responses.findIndex(({ status }) => status === 409);
    expect(responses[refusedIndex]?.body.message).toBe(
      'Garlic water spinach is sold out for today.',
    );
    expect(await listProviderPayments(server, drafts[refusedIndex].id)).toEqual([]);
  });

  test("a meal's lines count together against its portions", async ({ server }) => {
    const parties = await createPartiesWithOnePortion(server);
    const lines = ['mild', 'hot'].map((note) => ({
      mealId: parties.kitchen.side.id,
      quantity: 1,
      note,
    }));

    const { problems } = await requestQuote(parties, { lines });

    expect(problems[0].message).toBe('Garlic water spinach has only 1 portion left for today.');
  });

  test('a declined card frees the portions', async ({ server }) => {
    const parties = await createPartiesWithOnePortion(server);

    await sendPayment(parties.customer, await saveOrderDraft(parties), { card: DECLINED_CARD });

    expect((await requestQuote(parties)).problems).toEqual([]);
  });

  test.for([
    ['customer', 'cancel'],
    ['chef', 'decline'],
  ] as const)("the %s's %s frees the portions", async ([role, action], { server }) => {
    const parties = await createPartiesWithOnePortion(server);
    const { id } = await placeOrder(parties);

    await makeMoves(server, parties[role], id, [action]);

    expect((await requestQuote(parties)).problems).toEqual([]);
  });

  test("a day that has filled is refused, and the next day's windows are offered", async ({
    server,
  }) => {
    const parties = await createPartiesWithOnePortion(server, LUNCH_KITCHEN);
    await placeOrder(parties, { windowStartAt: SATURDAY_NOON });

    const quote = await requestQuote(parties, { windowStartAt: getInstant('13T13:00') });

    expect(quote.problems).toMatchObject([{ code: 'not_enough_portions', field: 'lines.1' }]);
    expect(quote.windowStarts[0]).toBe(getInstant('14T12:00'));
  });

  test("an order after midnight uses the evening's portions", async ({ server }) => {
    const parties = await createPartiesWithOnePortion(server, FRIDAY_NIGHT_KITCHEN);
    await placeOrder(parties);
    server.clock.setTime(getInstant('13T00:30'));

    expect((await requestQuote(parties)).problems).toMatchObject([{ code: 'not_enough_portions' }]);
  });
});

describe('the cook list', () => {
  const COOK_LIST_PATH = '/api/kitchen/cook-list';

  test('each day has a total for each meal', async ({ server }) => {
    const parties = await createParties(server);
    await placeOrder(parties, { windowStartAt: SATURDAY_NOON });
    await placeOrder(parties, { windowStartAt: SATURDAY_NOON });
    await placeOrder(parties);

    expect((await parties.chef.get(COOK_LIST_PATH)).days).toMatchObject([
      {
        date: '2027-02-12',
        meals: [
          { name: 'Mapo tofu', quantity: 2 },
          { name: 'Garlic water spinach', quantity: 1 },
        ],
      },
      {
        date: '2027-02-13',
        meals: [
          { name: 'Mapo tofu', quantity: 4 },
          { name: 'Garlic water spinach', quantity: 2 },
        ],
      },
    ]);
  });

  test('a renamed meal is listed under each name that was ordered', async ({ server }) => {
    const parties = await createParties(server);
    const lines = [{ mealId: parties.kitchen.main.id, quantity: 1 }];
    await placeOrder(parties, { lines });
    await updateMeal(server, parties.kitchen.main.id, { name: 'Vegan mapo tofu' });
    await placeOrder(parties, { lines });

    const { days } = await parties.chef.get(COOK_LIST_PATH);

    expect(days[0].meals.map(({ name }) => name).sort()).toEqual(['Mapo tofu', 'Vegan mapo tofu']);
  });

  test('a line has its note, the allergies and the time at which it must leave', async ({
    server,
  }) => {
    const parties = await createParties(server, { customer: { allergens: ['peanuts'] } });
    const lines = [{ mealId: parties.kitchen.main.id, quantity: 1, note: 'mild' }];
    const { id, order } = await placeOrder(parties, { lines, windowStartAt: SATURDAY_NOON });

    const { days } = await parties.chef.get(COOK_LIST_PATH);

    const readyAt = new Date(
      Date.parse(SATURDAY_NOON) - order.travelMinutes * MINUTE_MS,
    ).toISOString();
    expect(days[0].meals[0].lines).toMatchObject([
      { orderId: id, isAccepted: false, note: 'mild', allergens: ['peanuts'], readyAt },
    ]);
  });

  test("drafts, ended orders, orders on their way and other kitchens' orders are left out", async ({
    server,
  }) => {
    const parties = await createParties(server);
    await saveOrderDraft(parties);
    await makeMoves(server, parties.chef, (await placeOrder(parties)).id, ['decline']);
    await makeMoves(server, parties.chef, (await placeOrder(parties)).id, [
      'accept',
      'prepare',
      'pick_up',
    ]);
    await placeOrder(await createParties(server));

    expect((await parties.chef.get(COOK_LIST_PATH)).days).toEqual([]);
  });

  test('an ordered meal stays listed after it is deleted from the menu', async ({ server }) => {
    const parties = await createParties(server);
    await placeOrder(parties);

    await parties.chef.delete(`/api/kitchen/meals/${parties.kitchen.main.id}`);

    expect((await parties.chef.get(COOK_LIST_PATH)).days[0].meals[0].name).toBe('Mapo tofu');
  });

  test('a draft saved one day and paid the next is listed on the day of payment', async ({
    server,
  }) => {
    const parties = await createParties(server);
    const draft = await saveOrderDraft(parties);
    server.clock.setTime(SATURDAY_NOON);

    await sendPayment(parties.customer, draft);

    expect((await parties.chef.get(COOK_LIST_PATH)).days).toMatchObject([{ date: '2027-02-13' }]);
  });
});
