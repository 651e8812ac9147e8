import { createParties, placeDeliveredOrder } from '../support/engagements';
import { expect, expectAccessible, test } from './support/journey-test';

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
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Submit review' }).click();
  await page.getByRole('link', { name: "See the chef's page" }).click();

  await expect(page.getByRole('link', { name: '1 review' })).toBeVisible();
  const review = page.getByRole('article', { name: 'Review by Pat L.' });
  await expect(review).toContainText(REVIEW_TEXT);
  await expect(review.getByRole('img', { name: '4 out of 5 stars' })).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Edit review' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Submit review' })).toBeHidden();
});

test('check 12: offline, Orders shows the cached list with a banner, and Review cannot be submitted', async ({
  server,
  openCustomerApp,
}) => {
  const parties = await createParties(server);
  const order = await placeDeliveredOrder(server, parties);
  const page = await openCustomerApp(parties.customer, '/');
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain(order.id);

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await page.getByRole('link', { name: 'Review', exact: true }).click();

  const submitButton = page.getByRole('button', { name: 'Submit review' });
  await expect(submitButton).toBeDisabled();
  await expect(page.getByText('Reconnect to submit your review.')).toBeVisible();

  await page.context().setOffline(false);
  await expect(submitButton).toBeEnabled();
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

test('a chef rates the customer', async ({ server, openPartnerApp }) => {
  const parties = await createParties(server);
  const order = await placeDeliveredOrder(server, parties);
  const page = await openPartnerApp(parties.chef, `/orders/${order.id}/review`);

  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('button', { name: 'Save rating' }).click();

  await expect(page.getByText('Rating saved')).toBeVisible();
  expect(await parties.customer.get('/api/me')).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
});

test('a chef replies to a review once', async ({ server, openPartnerApp }) => {
  const parties = await createParties(server);
  const order = await placeDeliveredOrder(server, parties);
  await parties.customer.post(`/api/engagements/${order.id}/review`, {
    stars: 4,
    text: REVIEW_TEXT,
  });
  const page = await openPartnerApp(parties.chef, '/reviews');

  await page.getByRole('button', { name: 'Reply to' }).click();
  await page.getByRole('textbox', { name: 'Your reply' }).fill('Thank you!');
  await page.getByRole('button', { name: 'Post reply' }).click();

  await expect(page.getByRole('article')).toContainText('Thank you!');
  await expect(page.getByRole('button', { name: 'Reply to' })).toBeHidden();
});
