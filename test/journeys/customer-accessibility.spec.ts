import {
  createParties,
  placeBooking,
  placeDeliveredOrder,
  saveOrderDraft,
} from '../support/engagements';
import type { TestServer } from '../support/test-server';
import { addMeal } from './steps/customer-steps';
import { listAppRoutes } from './support/app-routes';
import { expect, expectAccessible, test } from './support/journey-test';

type SeededIds = Awaited<ReturnType<typeof seedScreens>>['ids'];

interface ScreenCase {
  /** Visible only once the screen's data has loaded. */
  loadedText: string;
  /** The seeded id that fills the route's parameter. */
  idName?: keyof SeededIds;
}

const SMALLEST_VIEWPORT = { width: 320, height: 844 };
const SIGN_IN_ROUTE = '/sign-in';

const SCREENS_BY_ROUTE: Record<string, ScreenCase> = {
  '/': { loadedText: 'Test Kitchen' },
  '/+not-found': { loadedText: "This page isn't on the menu" },
  '/addresses/[id]': { loadedText: 'Delete address', idName: 'address' },
  '/addresses/new': { loadedText: 'Save address' },
  '/blocked': { loadedText: "You haven't blocked anyone" },
  '/book/[chefId]': { loadedText: 'Estimate', idName: 'chef' },
  '/cart': { loadedText: 'Subtotal' },
  '/checkout/[id]': { loadedText: 'Pay by card', idName: 'draft' },
  '/chefs/[id]': { loadedText: 'Silky tofu.', idName: 'chef' },
  '/chefs/[id]/reviews': { loadedText: 'Silky tofu.', idName: 'chef' },
  '/favourites': { loadedText: 'Test Kitchen' },
  '/orders': { loadedText: 'Test Kitchen' },
  '/orders/[id]': { loadedText: 'Waiting for the chef', idName: 'booking' },
  '/orders/[id]/messages': { loadedText: 'Do you have a wok?', idName: 'booking' },
  '/orders/[id]/problem': { loadedText: 'What went wrong?', idName: 'order' },
  '/orders/[id]/receipt': { loadedText: 'Subtotal', idName: 'order' },
  '/orders/[id]/review': { loadedText: 'How was your meal?', idName: 'order' },
  '/profile': { loadedText: 'Add an address' },
  '/profile/edit': { loadedText: 'Save profile' },
  '/reviews/[id]/report': { loadedText: 'Send report', idName: 'review' },
  '/welcome': { loadedText: 'Save and continue' },
};

/** The customer's diet and allergy conflict with Mapo tofu, so that the warnings are on screen too. */
async function seedScreens(server: TestServer) {
  const parties = await createParties(server, {
    customer: { dietaryTags: ['vegan'], allergens: ['soy'] },
  });
  const { customer, kitchen, chef } = parties;
  const reviewedOrder = await placeDeliveredOrder(server, parties);
  const review = await customer.post(`/api/engagements/${reviewedOrder.id}/review`, {
    stars: 4,
    text: 'Silky tofu.',
  });
  const booking = await placeBooking(parties, { repeatWeeks: 2 });
  await chef.post(`/api/engagements/${booking.id}/messages`, {
    id: crypto.randomUUID(),
    text: 'Do you have a wok?',
  });
  await customer.put(`/api/me/favourites/${kitchen.id}`);

  const ids = {
    address: customer.addressId,
    chef: kitchen.id,
    review: review.id,
    booking: booking.id,
    order: (await placeDeliveredOrder(server, parties)).id,
    draft: (await saveOrderDraft(parties)).id,
  };
  return { customer, ids };
}

test('every route of the customer app has an accessibility check', () => {
  const checkedRoutes = [SIGN_IN_ROUTE, ...Object.keys(SCREENS_BY_ROUTE)];

  expect(checkedRoutes.sort()).toEqual(listAppRoutes('customer'));
});

test("axe finds no violation on the customer's sign-in", async ({ openCustomerApp }) => {
  const page = await openCustomerApp(null, SIGN_IN_ROUTE);
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();

  await expectAccessible(page);
});

test("each of a signed-in customer's screens passes axe and fits 320 points", async ({
  server,
  openCustomerApp,
}) => {
  test.slow();
  const { customer, ids } = await seedScreens(server);
  const page = await openCustomerApp(customer, `/chefs/${ids.chef}`, {
    viewport: SMALLEST_VIEWPORT,
  });
  await addMeal(page, 'Mapo tofu');

  await test.step("a meal's sheet", async () => {
    await page.getByRole('button', { name: /^Mapo tofu/ }).click();
    await expect(page.getByRole('dialog', { name: 'Mapo tofu' })).toBeVisible();
    await expectAccessible(page);
  });

  for (const [route, { loadedText, idName }] of Object.entries(SCREENS_BY_ROUTE)) {
    await test.step(route, async () => {
      await page.goto(idName ? route.replace(/\[\w+\]/, ids[idName]) : route);
      await expect(page.getByRole('main')).toContainText(loadedText);
      await expectAccessible(page);
      await expect(page.getByRole('main')).toHaveJSProperty('scrollWidth', SMALLEST_VIEWPORT.width);
    });
  }
});
