import { seed } from './support/app-test';
import { testScreens } from './support/test-screens';

const { chef, courier, operator, kitchen, delivery, deliveredOrder, review } = seed;

testScreens('partner', chef, [
  { route: '/+not-found', expectedText: "This page isn't on the menu" },
  { route: '/sign-in', user: null, expectedText: 'Send code' },
  { route: '/account', expectedText: chef.contact },
  { route: '/blocked', user: seed.customer, expectedText: 'Blocked Kitchen' },

  { route: '/', expectedText: '2 × Mapo tofu' },
  { route: '/orders', expectedText: 'Allergy: Soy' },
  { route: '/orders/[id]', id: delivery.id, expectedText: '1500 N Damen Ave' },
  { route: '/orders/[id]', id: seed.booking.id, expectedText: 'Next visit' },
  { route: '/orders/[id]/messages', id: delivery.id, expectedText: 'It is on its way.' },
  { route: '/orders/[id]/problem', id: delivery.id, expectedText: 'What went wrong?' },
  { route: '/orders/[id]/review', id: deliveredOrder.id, expectedText: 'cooking for Pat' },
  { route: '/past-orders', expectedText: 'Delivered' },
  { route: '/calendar', expectedText: 'week 1 of 3' },
  { route: '/cook-list', expectedText: '2 × Mapo tofu' },
  { route: '/deliveries', user: courier, expectedText: '1500 N Damen Ave' },

  { route: '/menu', expectedText: 'Garlic water spinach' },
  { route: '/menu/categories', expectedText: 'Vegetables' },
  { route: '/menu/categories/[id]', id: kitchen.main.categoryId, expectedText: 'Mapo tofu' },
  { route: '/menu/meals/new', expectedText: 'Vegetables' },
  { route: '/menu/meals/[id]', id: kitchen.main.id, expectedText: 'Mapo tofu' },

  { route: '/kitchen', expectedText: 'Test Kitchen' },
  { route: '/kitchen', user: seed.applicant, expectedText: 'Applicant Kitchen' },
  { route: '/kitchen', user: seed.userWithoutProfile, expectedText: 'Start application' },
  { route: '/kitchen/new', user: seed.userWithoutProfile, expectedText: 'Kitchen name' },
  { route: '/kitchen/address', expectedText: '500 W Armitage Ave' },
  { route: '/kitchen/booking', expectedText: '40.00' },
  { route: '/kitchen/couriers', expectedText: 'Test Courier' },
  { route: '/kitchen/documents', expectedText: 'TEST-1' },
  { route: '/kitchen/hours', expectedText: 'Copy Monday to every day' },
  { route: '/kitchen/photos', expectedText: 'Food photos' },
  { route: '/kitchen/profile', expectedText: 'Test Kitchen' },
  { route: '/kitchen/service-area', expectedText: 'Illinois' },
  { route: '/earnings', expectedText: '$38.00' },
  { route: '/reviews', expectedText: 'Silky and hot.' },
  { route: '/reviews/[id]/report', id: review.id, expectedText: 'What is wrong with it?' },

  { route: '/desk', user: operator, expectedText: 'The spinach is missing.' },
  { route: '/desk', query: '?section=payouts', user: operator, expectedText: 'Record a payout' },
  { route: '/desk/chefs/[id]', id: kitchen.id, user: operator, expectedText: 'TEST-1' },
  { route: '/desk/engagements/[id]', id: delivery.id, user: operator, expectedText: 'Pat Lee' },
  { route: '/desk/reviews/[id]', id: review.id, user: operator, expectedText: 'Not my customer.' },
]);
