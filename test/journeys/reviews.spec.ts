import { createParties, placeDeliveredOrder } from '../support/engagements';
import { readBrowserStorage } from './steps/customer-steps';
import { expect, test } from './support/journey-test';

const REVIEW_TEXT = 'Silky tofu, still hot.';

test("check 11: a review appears on the chef's profile, and a second one is blocked", async ({
  server,
  openCustomerApp,
}) => {
  const parties = await createParties(server, { customer: { name: 'Pat Lee' } });
  const order = await placeDeliveredOrder(server, parties);
  const page = await openCustomerApp(parties.customer, `/orders/${order.id}/review`);

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'Your review' }).fill(REVIEW_TEXT);
  await page.getByRole('button', { name: 'Submit review' }).click();
  await page.getByRole('link', { name: "See the chef's page" }).click();

  await expect(page.getByRole('link', { name: '1 review' })).toBeVisible();
  const review = page.getByRole('article', { name: 'Review by Pat L.' });
  await expect(review).toContainText(REVIEW_TEXT);
  await expect(review.getByRole('img', { name: '4 out of 5 stars' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Edit review' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Submit review' })).toBeHidden();
  const reviewPath = `/api/engagements/${order.id}/review`;
  expect((await parties.customer.send('POST', reviewPath, { stars: 1 })).status).toBe(409);
});

test('check 12: offline, Orders shows the cached list with a banner, and Review cannot be submitted', async ({
  server,
  openCustomerApp,
}) => {
  const parties = await createParties(server);
  const order = await placeDeliveredOrder(server, parties);
  const page = await openCustomerApp(parties.customer, '/');
  const banner = page.getByRole('alert').filter({ hasText: "You're offline" });
  await expect.poll(() => readBrowserStorage(page)).toContain(order.id);

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByRole('article', { name: 'Test Kitchen' })).toContainText('Delivered');
  await expect(banner).toBeVisible();
  await page.getByRole('link', { name: 'Review', exact: true }).click();

  const submitButton = page.getByRole('button', { name: 'Submit review' });
  await expect(submitButton).toBeDisabled();
  await expect(page.getByText('Reconnect to submit your review.')).toBeVisible();

  await page.context().setOffline(false);
  await expect(submitButton).toBeEnabled();
  await expect(banner).toBeHidden();
});

test('a file that is no photo is refused, and the review keeps its text', async ({
  server,
  openCustomerApp,
}) => {
  const parties = await createParties(server);
  const order = await placeDeliveredOrder(server, parties);
  const page = await openCustomerApp(parties.customer, `/orders/${order.id}/review`);
  const textField = page.getByRole('textbox', { name: 'Your review' });
  await textField.fill(REVIEW_TEXT);

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Add photo' }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('notes') });

  await expect(page.getByRole('alert')).toContainText('photo');
  await expect(textField).toHaveValue(REVIEW_TEXT);
});
