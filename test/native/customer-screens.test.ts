import { beforeEach } from '@jest/globals';
import { startCart } from '../../customer/src/features/cart/cart-store';
import { seed } from './support/app-test';
import { testScreens } from './support/test-screens';

const { customer, kitchen, delivery, deliveredOrder } = seed;

beforeEach(() => {
  const line = { ...kitchen.main, mealId: kitchen.main.id, quantity: 2, note: 'Mild' };
  startCart({ chef: kitchen, lines: [line] });
});

testScreens('customer', customer, [
  { route: '/+not-found', expectedText: "This page isn't on the menu" },
  { route: '/sign-in', user: null, expectedText: 'Send code' },
  { route: '/welcome', user: seed.userWithoutProfile, expectedText: 'Add an address' },
  { route: '/', expectedText: 'Test Kitchen' },
  { route: '/favourites', expectedText: 'Test Kitchen' },
  { route: '/chefs/[id]', id: kitchen.id, expectedText: 'Garlic water spinach' },
  { route: '/chefs/[id]', id: kitchen.id, query: '?tab=book', expectedText: '$40.00 an hour' },
  { route: '/chefs/[id]/reviews', id: kitchen.id, user: null, expectedText: 'Silky and hot.' },
  { route: '/reviews/[id]/report', id: seed.review.id, expectedText: 'What is wrong with it?' },
  { route: '/cart', expectedText: '$30.00' },
  { route: '/book/[chefId]', id: kitchen.id, expectedText: '3 h × $40.00' },
  { route: '/checkout/[id]', id: seed.orderDraft.id, expectedText: '2 × Mapo tofu' },
  { route: '/checkout/[id]', id: seed.bookingDraft.id, expectedText: 'Pay $130.00' },
  { route: '/orders', expectedText: 'Out for delivery' },
  { route: '/orders/[id]', id: delivery.id, expectedText: 'On its way from Test Kitchen' },
  { route: '/orders/[id]', id: seed.booking.id, expectedText: 'Next visit' },
  { route: '/orders/[id]/messages', id: delivery.id, expectedText: 'It is on its way.' },
  { route: '/orders/[id]/problem', id: delivery.id, expectedText: 'What went wrong?' },
  { route: '/orders/[id]/receipt', id: deliveredOrder.id, expectedText: 'ending in 4242' },
  { route: '/orders/[id]/review', id: deliveredOrder.id, expectedText: 'Silky and hot.' },
  { route: '/profile', expectedText: 'Pat Lee' },
  { route: '/profile/edit', expectedText: 'Pat Lee' },
  { route: '/addresses/new', expectedText: 'Street and number' },
  { route: '/addresses/[id]', id: customer.addressId, expectedText: '1500 N Damen Ave' },
  { route: '/blocked', expectedText: 'Blocked Kitchen' },
]);
