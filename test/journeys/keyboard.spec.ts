import type { Page } from '@playwright/test';
import { APPROVED_CARD, createParties } from '../support/engagements';
import { getPayButton } from './steps/customer-steps';
import { pressByKeyboard, typeByKeyboard } from './steps/keyboard-steps';
import { expectStatus } from './steps/tracking-steps';
import { test } from './support/journey-test';

async function payByKeyboard(page: Page) {
  await pressByKeyboard(page.getByRole('button', { name: 'Go to checkout' }));
  await typeByKeyboard(page.getByRole('textbox', { name: 'Card number' }), APPROVED_CARD.number);
  await typeByKeyboard(page.getByRole('textbox', { name: 'Expiry date' }), APPROVED_CARD.expiry);
  await typeByKeyboard(page.getByRole('textbox', { name: 'Security code' }), APPROVED_CARD.cvc);
  await pressByKeyboard(getPayButton(page));
}

test('an order is placed by keyboard alone', async ({ server, openCustomerApp }) => {
  const { customer, kitchen } = await createParties(server);
  const page = await openCustomerApp(customer);

  await pressByKeyboard(page.getByRole('link', { name: kitchen.displayName }));
  await pressByKeyboard(page.getByRole('button', { name: 'Add Mapo tofu' }));
  await pressByKeyboard(page.getByRole('link', { name: 'View cart' }));
  await payByKeyboard(page);

  await expectStatus(page, 'Paid');
});

test('a booking is placed by keyboard alone', async ({ server, openCustomerApp }) => {
  const { customer, kitchen } = await createParties(server);
  const page = await openCustomerApp(customer);

  await pressByKeyboard(page.getByRole('link', { name: kitchen.displayName }));
  await pressByKeyboard(page.getByRole('tab', { name: 'Book this chef' }));
  await pressByKeyboard(page.getByRole('link', { name: 'Request a booking' }));
  await pressByKeyboard(page.getByRole('radio', { name: '7:00 PM' }), 'Space');
  await payByKeyboard(page);

  await expectStatus(page, 'Requested');
});
