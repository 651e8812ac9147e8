import { expect } from 'vitest';
import { test } from '../../support/api-test';
import { createMeal } from '../../support/kitchens';
import { waitForBlockedSessions } from '../../support/row-locks';
import { createSearchArea } from './search-area';

test.for([
  ['creme brulee', 'Crème brûlée'],
  ['PHO', 'Phở'],
  ['dumplngs', 'Pork dumplings'],
  ['tiram', 'Tiramisu'],
  ['risotot', 'Risotto'],
  ['felafel', 'Falafel wrap'],
  ['gnoccchi', 'Gnocchi'],
  ['shepherds pie', 'Shepherd’s pie'],
  ['  stir   fry 🍜', 'Stir-fry'],
  ['\u202aram\u00aden\u200b', 'Ramen'],
  ['БОРЩ', 'Борщ'],
  ['豆腐', '麻婆豆腐'],
  ['찌개', '김치찌개'],
  ['डोसा', 'मसाला डोसा'],
])('"%s" finds the dish %s', async ([q, name], { server }) => {
  const area = createSearchArea(server);
  const kitchen = await area.addKitchen();
  await createMeal(server, kitchen.id, { name });

  expect((await area.searchChefs({ q })).items).toMatchObject([
    { id: kitchen.id, matchingDishes: [name] },
  ]);
});

test('punctuation, operators and emoji get an ordinary empty answer', async ({ server }) => {
  const area = createSearchArea(server);
  await area.addKitchen();

  for (const q of ['%', "'", 'a & !b', '🍕', '\\', 'z:* | <-> (', '#verified']) {
    expect(await area.searchChefs({ q })).toEqual({ items: [], nextCursor: null });
  }
});

test('a NUL character is ignored', async ({ server }) => {
  const area = createSearchArea(server);
  const kitchen = await area.addKitchen();

  expect(await area.searchIds({ q: '\0' })).toEqual([kitchen.id]);
});

test('a chef must match every word, in the name, a specialty or a dish', async ({ server }) => {
  const area = createSearchArea(server);
  const kitchen = await area.addKitchen({ displayName: 'Sunday Sauce', specialties: ['Italian'] });
  await area.addKitchen({ displayName: 'Sunday Roast' });

  expect(await area.searchIds({ q: 'sunday italian tofu' })).toEqual([kitchen.id]);
});

test('a short word that exists is not read as a typo', async ({ server }) => {
  const area = createSearchArea(server);
  const beefKitchen = await area.addKitchen({ specialties: ['Beef'] });
  await area.addKitchen({ specialties: ['Beet'] });

  expect(await area.searchIds({ q: 'beef' })).toEqual([beefKitchen.id]);
});

test('two typos find nothing', async ({ server }) => {
  const area = createSearchArea(server);
  await area.addKitchen({ specialties: ['Ethiopian'] });

  expect(await area.searchIds({ q: 'athiopiam' })).toEqual([]);
});

test('a plural finds its singular too', async ({ server }) => {
  const area = createSearchArea(server);
  await area.addKitchen({ specialties: ['Tacos'] });
  await area.addKitchen({ specialties: ['Taco'] });

  expect(await area.searchIds({ q: 'tacos' })).toHaveLength(2);
});

test('a prefix with many completions finds the last of them', async ({ server }) => {
  const area = createSearchArea(server);
  await area.addKitchen({ specialties: Array.from({ length: 20 }, (_, index) => `qua${index}`) });
  const kitchen = await area.addKitchen({ specialties: ['Quiche'] });

  expect(await area.searchIds({ q: 'qu' })).toContain(kitchen.id);
});

test('a dish with every word is shown instead of dishes with one', async ({ server }) => {
  const area = createSearchArea(server);
  const kitchen = await area.addKitchen();
  await createMeal(server, kitchen.id, { name: 'Tofu soup' });

  expect((await area.getFirstCard({ q: 'mapo tofu' })).matchingDishes).toEqual(['Mapo tofu']);
});

test.for([
  ['renamed', { name: 'Congee' }],
  ['sold out', { available: false }],
] as const)('a meal that is %s stops matching at once', async ([, columns], { server }) => {
  const area = createSearchArea(server);
  const { main } = await area.addKitchen();
  await server.db.updateTable('meals').set(columns).where('id', '=', main.id).execute();

  expect(await area.searchIds({ q: main.name })).toEqual([]);
});

test('a deleted meal stops matching at once', async ({ server }) => {
  const area = createSearchArea(server);
  const { main } = await area.addKitchen();
  await server.db.deleteFrom('meals').where('id', '=', main.id).execute();

  expect(await area.searchIds({ q: main.name })).toEqual([]);
});

test('overlapping edits of one menu are both indexed', async ({ server }) => {
  const area = createSearchArea(server);
  const { id, main, side } = await area.addKitchen();
  const renameMeal = (db: typeof server.db, mealId: string, name: string) =>
    db.updateTable('meals').set({ name }).where('id', '=', mealId).execute();

  const firstTransaction = await server.db.startTransaction().execute();
  await renameMeal(firstTransaction, main.id, 'Goulash');
  const secondEdit = renameMeal(server.db, side.id, 'Strudel');
  await waitForBlockedSessions(server, 1);
  await firstTransaction.commit().execute();
  await secondEdit;

  expect(await area.searchIds({ q: 'goulash strudel' })).toEqual([id]);
});

test("a dish that is added while its word's last kitchen is deleted stays searchable", async ({
  server,
}) => {
  const area = createSearchArea(server);
  const closingKitchen = await area.addKitchen({ specialties: ['Khachapuri'] });
  const { id, main } = await area.addKitchen();

  const transaction = await server.db.startTransaction().execute();
  await transaction
    .updateTable('meals')
    .set({ name: 'Khachapuri' })
    .where('id', '=', main.id)
    .execute();
  await closingKitchen.chef.delete('/api/me');
  await waitForBlockedSessions(server, 1).finally(() => transaction.commit().execute());
  await server.waitForJobs();

  expect(await area.searchIds({ q: 'khacha' })).toEqual([id]);
});
