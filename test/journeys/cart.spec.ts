import { DAY_MS, HOUR_MS } from '@chef-hire/core/common/durations';
import { createParties, placeDeliveredOrder } from '../support/engagements';
import { createKitchen } from '../support/kitchens';
import { FIXED_ROAD_ROUTER, LUNCH_HOURS, updateMeal } from '../support/orders';
import { createAddress } from '../support/users';
import {
  addMeal,
  expectPriceLine,
  getMealRow,
  getPayButton,
  goToCheckout,
  openCart,
  orderMeal,
  payByCard,
} from './steps/customer-steps';
import { expect, test } from './support/journey-test';

test.use({ serverOptions: { roads: FIXED_ROAD_ROUTER } });

test('check 4: a cart groups its lines by category and adds them up, also after a restart', async ({
  server,
  openCustomerApp,
}) => {
  const { customer, kitchen } = await createParties(server);
  const page = await openCustomerApp(customer, `/chefs/${kitchen.id}`);

  await addMeal(page, 'Mapo tofu', 2);
  await addMeal(page, 'Garlic water spinach');
  await openCart(page);
  await page.reload();

  await expect(page.getByRole('group', { name: 'Mains' })).toContainText('Mapo tofu');
  await expect(page.getByRole('group', { name: 'Vegetables' })).toContainText(
    'Garlic water spinach',
  );
  await expectPriceLine(page, 'Subtotal', '$38.00');
  await expectPriceLine(page, 'Service fee (5%)', '$1.90');
  await expectPriceLine(page, 'Total', '$46.30');
});

test('check 5: a meal from a second chef asks to replace the cart', async ({
  server,
  openCustomerApp,
}) => {
  const { customer, kitchen } = await createParties(server);
  const secondKitchen = await createKitchen(server, { displayName: 'Second Kitchen' });
  const page = await openCustomerApp(customer, `/chefs/${kitchen.id}`);
  const prompt = page.getByRole('dialog', { name: 'Replace cart?' });
  const cartBar = page.getByRole('link', { name: 'View cart' });
  await addMeal(page, 'Mapo tofu');
  await page.goto(`/chefs/${secondKitchen.id}`);

  await addMeal(page, 'Garlic water spinach');
  await prompt.getByRole('button', { name: 'Keep my cart' }).click();
  await expect(cartBar).toContainText('$15.00');

  await addMeal(page, 'Garlic water spinach');
  await prompt.getByRole('button', { name: 'Replace' }).click();
  await expect(cartBar).toContainText('$8.00');
});

test('check 6: a vegan is warned of a meat dish, and can order it with the note prefilled', async ({
  server,
  openCustomerApp,
}) => {
  const { customer, kitchen, chef } = await createParties(server, {
    customer: { dietaryTags: ['vegan'] },
  });
  const page = await openCustomerApp(customer, `/chefs/${kitchen.id}`);
  await expect(getMealRow(page, 'Mapo tofu')).toContainText('Not vegan');

  await addMeal(page, 'Mapo tofu');
  await openCart(page);
  await expect(getMealRow(page, 'Mapo tofu')).toContainText('Not vegan');
  await expect(page.getByRole('textbox', { name: 'Diet and allergies' })).toHaveValue(
    'Diet: vegan',
  );
  await goToCheckout(page);
  const orderId = await payByCard(page);

  expect((await chef.get(`/api/engagements/${orderId}`)).dietary.note).toBe('Diet: vegan');
});

test("after paying, the browser's Back leads to Orders, and the cart is empty", async ({
  server,
  openCustomerApp,
}) => {
  const { customer, kitchen } = await createParties(server);
  const page = await openCustomerApp(customer);
  await page.getByRole('link', { name: kitchen.displayName }).click();
  await orderMeal(page, 'Mapo tofu');

  await page.goBack();

  await expect(page).toHaveURL('/orders');
  await page.getByRole('tab', { name: 'Discover' }).click();
  await expect(page.getByRole('searchbox', { name: 'Chef, dish or specialty' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'View cart' })).toBeHidden();
});

test('an address outside the radius is refused in the cart', async ({
  server,
  openCustomerApp,
}) => {
  const { customer, kitchen } = await createParties(server);
  await createAddress(server, customer.id, { label: 'Work', lat: 42.05, lng: -87.68 });
  const page = await openCustomerApp(customer, `/chefs/${kitchen.id}`);
  await addMeal(page, 'Mapo tofu');
  await openCart(page);

  await page.getByRole('button', { name: /^Home/ }).click();
  await page.getByRole('radio', { name: /^Work/ }).click();

  await expect(page.getByRole('alert')).toHaveText("This chef doesn't deliver here");
  await expect(page.getByRole('button', { name: 'Go to checkout' })).toBeDisabled();
});

test("ahead: a closed kitchen takes an order for tomorrow, and it reaches that day's cook list", async ({
  server,
  openCustomerApp,
  openPartnerApp,
  advanceClock,
}) => {
  const { customer, kitchen, chef } = await createParties(server, {
    kitchen: { openingHours: LUNCH_HOURS },
  });
  const page = await openCustomerApp(customer, `/chefs/${kitchen.id}`);
  await addMeal(page, 'Mapo tofu', 2);
  await openCart(page);

  await expect(page.getByRole('alert')).toContainText('The kitchen is closed');
  await page.getByRole('button', { name: 'Choose Tomorrow, 12:00 PM – 12:30 PM' }).click();
  await page.getByRole('button', { name: /^Tomorrow, 12:00/ }).click();
  await page.getByRole('radio', { name: '1:00 PM' }).click();
  await goToCheckout(page);
  await payByCard(page);
  await expect(page.getByRole('main')).toContainText('has until Sat, Feb 13, 11:15 AM to answer');

  await advanceClock(17 * HOUR_MS);
  const chefPage = await openPartnerApp(chef, '/cook-list');
  await expect(chefPage.getByRole('radio', { name: 'Today · 2' })).toBeChecked();
  await expect(chefPage.getByRole('heading', { name: '2 × Mapo tofu' })).toBeVisible();
});

test("reorder: four taps lead from opening the app to the card form for last week's order", async ({
  server,
  openCustomerApp,
  advanceClock,
}) => {
  const parties = await createParties(server);
  await placeDeliveredOrder(server, parties);
  await advanceClock(7 * DAY_MS);
  await updateMeal(server, parties.kitchen.main.id, { price: 1700 });
  const page = await openCustomerApp(parties.customer);

  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByRole('article', { name: 'Test Kitchen' })).toContainText(
    /Delivered.*\$46\.30/,
  );
  await page.getByRole('button', { name: 'Order again' }).click();
  await expect(page.getByRole('main')).toContainText('Mapo tofu is now $17.00 (was $15.00).');
  await page.getByRole('button', { name: 'Go to checkout' }).click();

  await expect(page.getByRole('textbox', { name: 'Card number' })).toBeInViewport();
  await expect(getPayButton(page)).toHaveText('Pay $50.50');
});
