import { randomUUID } from 'node:crypto';
import {
  createParties,
  makeMoves,
  placeBooking,
  placeDeliveredOrder,
  placeOrder,
} from '../support/engagements';
import { createCourier } from '../support/kitchens';
import type { TestServer } from '../support/test-server';
import { createOperator } from '../support/users';
import { DESK_VIEWPORT } from './steps/desk-steps';
import { listAppRoutes } from './support/app-routes';
import { expect, expectAccessible, test } from './support/journey-test';

/** A kitchen with a request, a delivery, a series, and a reviewed order that has two reports. */
async function createBusyKitchen(server: TestServer) {
  const parties = await createParties(server, { customer: { allergens: ['soy'] } });
  const { customer, kitchen, chef } = parties;
  const courier = await createCourier(server, kitchen.id);

  const pastOrder = await placeDeliveredOrder(server, parties);
  const pastOrderPath = `/api/engagements/${pastOrder.id}`;
  await customer.post(`${pastOrderPath}/messages`, { id: randomUUID(), text: 'Is it spicy?' });
  await customer.post(`${pastOrderPath}/problems`, {
    id: randomUUID(),
    category: 'late',
    text: 'It was cold.',
  });
  const review = await customer.post(`${pastOrderPath}/review`, { stars: 2, text: 'Too salty.' });
  await chef.post(`/api/reviews/${review.id}/reports`, { reason: 'It is fake.' });

  const delivery = await placeOrder(parties);
  await makeMoves(server, chef, delivery.id, ['accept', 'prepare']);
  await chef.put(`/api/orders/${delivery.id}/courier`, { courierId: courier.courierId });
  const request = await placeOrder(parties);
  await placeBooking(parties, { repeatWeeks: 2 });

  return {
    users: {
      visitor: null,
      newcomer: customer,
      chef,
      courier,
      operator: await createOperator(server),
    },
    ids: {
      chef: kitchen.id,
      category: kitchen.main.categoryId,
      meal: kitchen.main.id,
      request: request.id,
      pastOrder: pastOrder.id,
      review: review.id,
    },
  };
}
type BusyKitchen = Awaited<ReturnType<typeof createBusyKitchen>>;

/** `loadedText` appears once the screen has its data. `idName` selects the value for `[id]`. */
type ScreenCase = [route: string, loadedText: string, idName?: keyof BusyKitchen['ids']];

// prettier-ignore
const AREAS: { name: string; role: keyof BusyKitchen['users']; screens: ScreenCase[] }[] = [
  { name: 'public', role: 'visitor', screens: [
    ['/sign-in', 'Send code'],
    ['/+not-found', 'Page not found'],
  ] },
  { name: 'application', role: 'newcomer', screens: [
    ['/', 'Start application'],
    ['/kitchen/new', 'Where you cook'],
    ['/account', 'Signed in as'],
    ['/blocked', "You haven't blocked anyone"],
  ] },
  { name: 'order', role: 'chef', screens: [
    ['/orders', 'Allergy: soy'],
    ['/orders/[id]', 'Allergy: soy', 'request'],
    ['/orders/[id]/messages', 'Is it spicy?', 'pastOrder'],
    ['/orders/[id]/problem', 'What went wrong?', 'pastOrder'],
    ['/orders/[id]/review', 'Save rating', 'pastOrder'],
    ['/past-orders', 'Mapo tofu'],
    ['/calendar', 'week 2 of 2'],
    ['/cook-list', 'Mapo tofu'],
    ['/earnings', 'Owed to you'],
  ] },
  { name: 'menu and review', role: 'chef', screens: [
    ['/menu', 'Mapo tofu'],
    ['/menu/categories', 'Vegetables'],
    ['/menu/categories/[id]', 'Mapo tofu', 'category'],
    ['/menu/meals/new', 'Save meal'],
    ['/menu/meals/[id]', 'Delete meal', 'meal'],
    ['/reviews', 'Too salty.'],
    ['/reviews/[id]/report', 'Send report', 'review'],
  ] },
  { name: 'kitchen', role: 'chef', screens: [
    ['/kitchen', 'Day to day'],
    ['/kitchen/address', 'Street and number'],
    ['/kitchen/booking', 'Hourly rate'],
    ['/kitchen/couriers', 'Test Courier'],
    ['/kitchen/documents', 'Permit number'],
    ['/kitchen/hours', 'Copy Monday'],
    ['/kitchen/photos', 'Food photos'],
    ['/kitchen/profile', 'Specialties'],
    ['/kitchen/service-area', 'Delivery radius'],
  ] },
  { name: 'courier', role: 'courier', screens: [
    ['/deliveries', 'Side door'],
  ] },
  { name: 'desk', role: 'operator', screens: [
    ['/desk', 'It was cold.'],
    ['/desk?section=payouts', 'Record a payout'],
    ['/desk/chefs/[id]', 'No actions yet', 'chef'],
    ['/desk/engagements/[id]', 'Is it spicy?', 'pastOrder'],
    ['/desk/reviews/[id]', 'It is fake.', 'review'],
  ] },
];

test('every route of the partner tool is checked by axe', () => {
  const checkedRoutes = AREAS.flatMap(({ screens }) => screens.map(([route]) => route));

  expect(listAppRoutes('partner').filter((route) => !checkedRoutes.includes(route))).toEqual([]);
});

for (const { name, role, screens } of AREAS) {
  test(`axe finds no violation on the partner tool's ${name} screens`, async ({
    server,
    openPartnerApp,
  }) => {
    const { users, ids } = await createBusyKitchen(server);
    const page = await openPartnerApp(users[role], '/', role === 'operator' ? DESK_VIEWPORT : {});

    for (const [route, loadedText, idName] of screens) {
      await test.step(route, async () => {
        await page.goto(`/partner${route.replace('[id]', ids[idName])}`);
        await expect(page.getByRole('main')).toContainText(loadedText);
        await expectAccessible(page);
      });
    }
  });
}
