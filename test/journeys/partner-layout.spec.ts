import type { Page } from '@playwright/test';
import { createParties, makeMoves, placeDeliveredOrder, placeOrder } from '../support/engagements';
import { createOperator } from '../support/users';
import { DESK_VIEWPORT } from './steps/desk-steps';
import { openTab } from './steps/kitchen-steps';
import { openTicket } from './steps/partner-steps';
import { expect, test } from './support/journey-test';

async function turnTabletUpright(page: Page) {
  await page.setViewportSize({ width: 820, height: 1180 });
  // Only the side bar has this heading.
  await expect(page.getByRole('navigation').getByRole('heading')).toBeHidden();
}

test('the side bar stays on a detail screen and marks its tab', async ({
  server,
  openPartnerApp,
}) => {
  const parties = await createParties(server);
  await placeOrder(parties);
  const page = await openPartnerApp(parties.chef, '/orders', DESK_VIEWPORT);

  await openTicket(page);

  await expect(page.getByRole('tab', { name: 'Orders, 1 new', selected: true })).toBeVisible();
});

test('the side bar opens one tab after another from a deep link', async ({
  server,
  openPartnerApp,
}) => {
  const { chef } = await createParties(server);
  const page = await openPartnerApp(chef, '/earnings', DESK_VIEWPORT);

  for (const name of ['Menu', 'Calendar']) {
    await openTab(page, name);
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
  }
});

test('the side bar leaves a changed form only after Discard', async ({
  server,
  openPartnerApp,
}) => {
  const { chef } = await createParties(server);
  const page = await openPartnerApp(chef, '/menu', DESK_VIEWPORT);
  await page.getByRole('link', { name: 'Add a meal' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Dumplings');

  await openTab(page, 'Calendar');
  await page.getByRole('button', { name: 'Discard' }).click();

  await expect(page.getByRole('heading', { name: 'Calendar', level: 1 })).toBeVisible();
});

test("turning a tablet keeps the text in an inbox card's sheet", async ({
  server,
  openPartnerApp,
}) => {
  const parties = await createParties(server);
  await placeOrder(parties);
  const page = await openPartnerApp(parties.chef, '/orders', DESK_VIEWPORT);
  await page.getByRole('button', { name: 'Decline' }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Out of tofu');

  await turnTabletUpright(page);

  await expect(page.getByRole('textbox', { name: 'Reason' })).toHaveValue('Out of tofu');
});

test("turning a tablet keeps the text in a payout's sheet", async ({ server, openPartnerApp }) => {
  await placeDeliveredOrder(server, await createParties(server));
  const operator = await createOperator(server);
  const page = await openPartnerApp(operator, '/desk?section=payouts', DESK_VIEWPORT);
  await page.getByRole('button', { name: 'Record a payout' }).click();
  await page.getByRole('textbox', { name: 'Reference' }).fill('Transfer 41');

  await turnTabletUpright(page);

  await expect(page.getByRole('textbox', { name: 'Reference' })).toHaveValue('Transfer 41');
});

test("a new request takes over the inbox only once a card's sheet has closed", async ({
  server,
  openPartnerApp,
}) => {
  const parties = await createParties(server);
  await makeMoves(server, parties.chef, (await placeOrder(parties)).id, ['accept']);
  const page = await openPartnerApp(parties.chef, '/orders');
  await page.getByRole('button', { name: 'Running late?' }).click();

  await placeOrder(parties);
  await expect(page.getByRole('tab', { name: 'New · 1', selected: false })).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
});
