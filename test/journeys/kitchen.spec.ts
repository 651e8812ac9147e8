import { createParties, placeDeliveredOrder } from '../support/engagements';
import { createKitchen } from '../support/kitchens';
import { selectOption, setStepper } from './steps/booking-steps';
import { addMeal } from './steps/kitchen-steps';
import { expect, test } from './support/journey-test';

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

test('a chef turns bookings on and saves every setting', async ({ server, openPartnerApp }) => {
  const { chef } = await createKitchen(server, {
    offersBooking: false,
    includesIngredients: false,
    bookingHours: [],
  });
  const page = await openPartnerApp(chef, '/kitchen/booking');

  await page.getByRole('switch', { name: 'Take bookings' }).click();
  await page.getByRole('textbox', { name: 'Hourly rate' }).fill('$55');
  await setStepper(page, 'Minimum hours', 2);
  await page.getByRole('textbox', { name: 'Guest fee' }).fill('7.50');
  await page.getByRole('switch', { name: 'Ingredients included' }).click();
  await page.getByRole('textbox', { name: 'Saturday' }).fill('4-11pm');
  await page.getByRole('textbox', { name: 'Travel limit' }).fill('10');
  await selectOption(page, '30 min');
  await page.getByRole('checkbox', { name: 'Saturday, February 20' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page).toHaveURL('/partner/kitchen');
  expect(await chef.get('/api/kitchen')).toMatchObject({
    offersBooking: true,
    hourlyRate: 5500,
    minHours: 2,
    guestFee: 750,
    includesIngredients: true,
    bookingHours: [{ weekday: 6, startMinute: 16 * 60, endMinute: 23 * 60 }],
    travelLimitMeters: 16_093,
    travelBufferMinutes: 30,
    daysOff: ['2027-02-20'],
  });
});

test('a chef replies to a review once', async ({ server, openPartnerApp }) => {
  const parties = await createParties(server);
  const order = await placeDeliveredOrder(server, parties);
  await parties.customer.post(`/api/engagements/${order.id}/review`, {
    stars: 4,
    text: 'Silky tofu, still hot.',
  });
  const page = await openPartnerApp(parties.chef, '/reviews');

  await page.getByRole('button', { name: 'Reply to' }).click();
  await page.getByRole('textbox', { name: 'Your reply' }).fill('Thank you!');
  await page.getByRole('button', { name: 'Post reply' }).click();

  await expect(page.getByRole('article')).toContainText('Thank you!');
  await expect(page.getByRole('button', { name: 'Reply to' })).toBeHidden();
});
