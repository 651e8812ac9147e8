import { createKitchen } from '../support/kitchens';
import { addMeal } from './steps/kitchen-steps';
import { expect, expectAccessible, test } from './support/journey-test';

test('a chef adds a meal with a price as typed, and sells it out in one tap', async ({
  server,
  openPartnerApp,
}) => {
  const kitchen = await createKitchen(server);
  const page = await openPartnerApp(kitchen.chef, '/menu');

  await addMeal(page, {
    name: '<b>Pie</b>',
    price: '12,50',
    newCategory: 'Desserts',
    allergens: ['Eggs'],
  });
  await expect(page.getByRole('link', { name: '<b>Pie</b>' })).toContainText('$12.50');
  await page.getByRole('checkbox', { name: 'Sold out: <b>Pie</b>' }).click();

  await expect
    .poll(async () =>
      (await server.anonymous.get(`/api/chefs/${kitchen.id}/menu`)).categories.at(-1),
    )
    .toMatchObject({
      name: 'Desserts',
      meals: [{ price: 1250, containsAllergens: ['eggs'], available: false }],
    });
  await expectAccessible(page);
});

test('unclear opening hours are refused beside their day, and saved once corrected', async ({
  server,
  openPartnerApp,
}) => {
  const kitchen = await createKitchen(server, { openingHours: [] });
  const page = await openPartnerApp(kitchen.chef, '/kitchen/hours');
  const fridayField = page.getByRole('textbox', { name: 'Friday' });

  await fridayField.fill('5-2');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText('Add am or pm to "5-2".');
  await expectAccessible(page);

  await fridayField.fill('noon-2pm, 5:30 p.m. to 02:00');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('link', { name: 'Opening hours' })).toContainText(
    /Open until.* 2(:00)?\sAM/,
  );
});

test('a menu of 300 meals stays virtualised after another screen has covered it', async ({
  server,
  openPartnerApp,
}) => {
  const kitchen = await createKitchen(server);
  const meals = Array.from({ length: 298 }, () => ({ ...kitchen.main, id: undefined }));
  await server.db.insertInto('meals').values(meals).execute();
  const page = await openPartnerApp(kitchen.chef, '/menu');
  const soldOutToggles = page.getByRole('checkbox');

  await page.getByRole('link', { name: 'Add a meal' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(soldOutToggles.first()).toBeVisible();
  expect(await soldOutToggles.count()).toBeLessThan(50);
});
