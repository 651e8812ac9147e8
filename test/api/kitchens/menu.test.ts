import type { Menu } from '@chef-hire/core/menus/menu';
import { takeMealOffSale } from '@chef-hire/server/features/menus/index';
import { runTransaction } from '@chef-hire/server/platform/database/transaction';
import { expect } from 'vitest';
import { test } from '../../support/api-test';
import { createParties, placeOrder } from '../../support/engagements';
import { createKitchen, type TestKitchen } from '../../support/kitchens';
import type { TestServer } from '../../support/test-server';
import { getPhotoStatus, insertPhoto } from '../photos/photo-fixtures';

const FRIDAY_NIGHT = [{ weekday: 5, startMinute: 18 * 60, endMinute: 26 * 60 }];

async function listPublicMeals(server: TestServer, chefId: string, query = '') {
  const menu: Menu = await server.anonymous.get(`/api/chefs/${chefId}/menu${query}`);
  return menu.categories.flatMap((category) => category.meals);
}

async function listPublicMealNames(server: TestServer, chefId: string) {
  return (await listPublicMeals(server, chefId)).map((meal) => meal.name);
}

function sendMainUpdate({ chef, main }: TestKitchen, fields: object) {
  return chef.send('PUT', `/api/kitchen/meals/${main.id}`, { ...main, ...fields });
}

/** Open on Friday night only. Two of the main's five daily portions are sold. */
async function createKitchenWithSoldPortions(server: TestServer) {
  const parties = await createParties(server, { kitchen: { openingHours: FRIDAY_NIGHT } });
  await sendMainUpdate(parties.kitchen, { dailyPortions: 5 });
  await placeOrder(parties);
  return parties.kitchen;
}

test('a visitor reads the menu grouped by category, with allergens', async ({ server }) => {
  const { id } = await createKitchen(server);
  expect((await server.anonymous.get(`/api/chefs/${id}/menu`)).categories).toMatchObject([
    {
      name: 'Mains',
      meals: [{ name: 'Mapo tofu', price: 1500, containsAllergens: ['soy'], portionsLeft: null }],
    },
    { name: 'Vegetables', meals: [{ price: 800, dietaryTags: ['vegan'] }] },
  ]);
});

test('portions sold before midnight still count after it', async ({ server }) => {
  const { id } = await createKitchenWithSoldPortions(server);
  server.clock.setTime('2027-02-13T01:59-06:00');
  expect((await listPublicMeals(server, id))[0]?.portionsLeft).toBe(3);
});

test('a closed kitchen shows the portions of the day on which it next opens', async ({
  server,
}) => {
  const { id } = await createKitchenWithSoldPortions(server);
  server.clock.setTime('2027-02-13T02:00-06:00');
  expect((await listPublicMeals(server, id))[0]?.portionsLeft).toBe(5);
});

test("a requested service date shows that day's portions", async ({ server }) => {
  const { id } = await createKitchenWithSoldPortions(server);
  expect((await listPublicMeals(server, id, '?serviceDate=2027-02-19'))[0]?.portionsLeft).toBe(5);
});

test('lowering daily portions below those sold leaves none', async ({ server }) => {
  const kitchen = await createKitchenWithSoldPortions(server);
  await sendMainUpdate(kitchen, { dailyPortions: 1 });
  expect((await listPublicMeals(server, kitchen.id))[0]?.portionsLeft).toBe(0);
});

test('a sold-out meal stays on the menu as unavailable', async ({ server }) => {
  const { id, chef, main } = await createKitchen(server);
  await chef.put(`/api/kitchen/meals/${main.id}/availability`, { available: false });
  expect((await listPublicMeals(server, id))[0]).toMatchObject({ id: main.id, available: false });
});

test('a meal cannot be saved on sale without an allergen answer', async ({ server }) => {
  const { body } = await sendMainUpdate(await createKitchen(server), { containsAllergens: null });
  expect(Object.keys(body.fields)).toEqual(['containsAllergens']);
});

test('a meal without an allergen answer is hidden from customers', async ({ server }) => {
  const kitchen = await createKitchen(server);
  await sendMainUpdate(kitchen, { containsAllergens: null, available: false });
  expect(await listPublicMealNames(server, kitchen.id)).toEqual(['Garlic water spinach']);
});

test('a meal that an operator took off sale needs a new allergen answer', async ({ server }) => {
  const { chef, main } = await createKitchen(server);
  await runTransaction(server.context, (tx) => takeMealOffSale(tx, main.id));
  const { body } = await chef.send('PUT', `/api/kitchen/meals/${main.id}/availability`, {
    available: true,
  });
  expect(body.code).toBe('allergens_undeclared');
});

test('an allergen that a meal contains is dropped from those that it may contain', async ({
  server,
}) => {
  const kitchen = await createKitchen(server);
  await sendMainUpdate(kitchen, {
    containsAllergens: ['soy'],
    mayContainAllergens: ['soy', 'sesame'],
  });
  expect((await listPublicMeals(server, kitchen.id))[0]?.mayContainAllergens).toEqual(['sesame']);
});

test.for([
  ['dietaryTags', { dietaryTags: ['vegan'], containsAllergens: ['milk'] }],
  ['dietaryTags', { dietaryTags: null }],
  ['mayContainAllergens', { mayContainAllergens: 7 }],
  ['price', { price: 0 }],
  ['price', { price: 12.5 }],
  ['name', { name: ' \u0000 ' }],
  ['prepMinutes', { prepMinutes: 481 }],
] as const)('a refused meal names the field %s for %j', async ([field, fields], { server }) => {
  const { status, body } = await sendMainUpdate(await createKitchen(server), fields);
  expect([status, ...Object.keys(body.fields)]).toEqual([400, field]);
});

test('a new meal comes last in its category', async ({ server }) => {
  const { id, chef, main } = await createKitchen(server);
  await chef.post('/api/kitchen/meals', { ...main, name: 'Dumplings' });
  expect(await listPublicMealNames(server, id)).toEqual([
    'Mapo tofu',
    'Dumplings',
    'Garlic water spinach',
  ]);
});

test("meals follow the chef's order", async ({ server }) => {
  const { id, chef, main } = await createKitchen(server);
  const dumplings = await chef.post('/api/kitchen/meals', { ...main, name: 'Dumplings' });
  await chef.put(`/api/kitchen/categories/${main.categoryId}/meal-order`, {
    ids: [dumplings.id, main.id],
  });
  expect(await listPublicMealNames(server, id)).toEqual([
    'Dumplings',
    'Mapo tofu',
    'Garlic water spinach',
  ]);
});

test("categories follow the chef's order", async ({ server }) => {
  const { id, chef, main, side } = await createKitchen(server);
  await chef.put('/api/kitchen/category-order', { ids: [side.categoryId, main.categoryId] });
  expect(await listPublicMealNames(server, id)).toEqual(['Garlic water spinach', 'Mapo tofu']);
});

test("a sort order that names another kitchen's category is refused", async ({ server }) => {
  const { chef, main } = await createKitchen(server);
  const otherKitchen = await createKitchen(server);
  const { body } = await chef.send('PUT', '/api/kitchen/category-order', {
    ids: [otherKitchen.main.categoryId, main.categoryId],
  });
  expect(body.code).toBe('menu_changed');
});

test('two categories cannot share a name in any letter case', async ({ server }) => {
  const { chef } = await createKitchen(server);
  const { body } = await chef.send('POST', '/api/kitchen/categories', { name: ' mains ' });
  expect(body.fields).toHaveProperty('name');
});

test('a category can be deleted only once it is empty', async ({ server }) => {
  const { chef, main } = await createKitchen(server);
  const path = `/api/kitchen/categories/${main.categoryId}`;
  expect((await chef.send('DELETE', path)).status).toBe(409);
  await chef.delete(`/api/kitchen/meals/${main.id}`);
  expect((await chef.send('DELETE', path)).status).toBe(204);
});

test("a meal cannot move to another kitchen's category", async ({ server }) => {
  const { categoryId } = (await createKitchen(server)).main;
  const { body } = await sendMainUpdate(await createKitchen(server), { categoryId });
  expect(body.fields).toHaveProperty('categoryId');
});

test('changing or deleting a meal never changes a past order', async ({ server }) => {
  const parties = await createParties(server);
  const { id } = await placeOrder(parties);
  const expectedOrder = await parties.customer.get(`/api/engagements/${id}`);
  await sendMainUpdate(parties.kitchen, { name: 'Renamed', price: 9900, containsAllergens: [] });
  await parties.chef.delete(`/api/kitchen/meals/${parties.kitchen.side.id}`);
  expect(await parties.customer.get(`/api/engagements/${id}`)).toEqual(expectedOrder);
});

test('a photo is erased with the last meal that uses it', async ({ server }) => {
  const { chef, main } = await createKitchen(server);
  const photoId = await insertPhoto(server, chef.id);
  const first = await chef.post('/api/kitchen/meals', { ...main, photoId });
  const second = await chef.post('/api/kitchen/meals', { ...main, photoId });
  await chef.delete(`/api/kitchen/meals/${first.id}`);
  expect(await getPhotoStatus(server.anonymous, photoId)).toBe(200);
  await chef.delete(`/api/kitchen/meals/${second.id}`);
  expect(await getPhotoStatus(server.anonymous, photoId)).toBe(404);
});

test("a renamed category stays in the chef's menu while it is empty", async ({ server }) => {
  const { chef } = await createKitchen(server);
  const { id } = await chef.post('/api/kitchen/categories', { name: 'Sweets' });
  await chef.put(`/api/kitchen/categories/${id}`, { name: 'Desserts' });
  expect((await chef.get('/api/kitchen/menu')).categories.at(-1)).toEqual({
    id,
    name: 'Desserts',
    meals: [],
  });
});
