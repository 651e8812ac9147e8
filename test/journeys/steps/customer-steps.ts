import { expect, type Page } from '@playwright/test';
import { APPROVED_CARD } from '../../support/engagements';

const TRACKING_URL_PATTERN = /\/orders\/[\da-f-]{36}$/;

/** On Checkout or Tracking. */
function getEngagementId(page: Page) {
  return page.url().slice(page.url().lastIndexOf('/') + 1);
}

/** A meal's row on the menu, in the cart, at checkout or on the receipt. */
export function getMealRow(page: Page, mealName: string) {
  return page.getByRole('article', { name: mealName, exact: true });
}

/** Starts on a chef's profile. */
export async function addMeal(page: Page, mealName: string, quantity = 1) {
  await page.getByRole('button', { name: `Add ${mealName}`, exact: true }).click();
  for (let portionCount = 1; portionCount < quantity; portionCount += 1) {
    await page.getByRole('button', { name: `Increase ${mealName}`, exact: true }).click();
  }
}

export async function openCart(page: Page) {
  await page.getByRole('link', { name: 'View cart' }).click();
  await expect(page.getByRole('heading', { name: 'Your cart' })).toBeVisible();
}

/** Starts in the cart or on the booking request. Returns the draft's id. */
export async function goToCheckout(page: Page) {
  await page.getByRole('button', { name: 'Go to checkout' }).click();
  await expect(page).toHaveURL(/\/checkout\//);
  return getEngagementId(page);
}

export function getPayButton(page: Page) {
  return page.getByRole('button', { name: /^Pay / });
}

export async function fillCard(page: Page, card = APPROVED_CARD) {
  await page.getByRole('textbox', { name: 'Card number' }).fill(card.number);
  await page.getByRole('textbox', { name: 'Expiry date' }).fill(card.expiry);
  await page.getByRole('textbox', { name: 'Security code' }).fill(card.cvc);
}

export async function expectTracking(page: Page) {
  await expect(page).toHaveURL(TRACKING_URL_PATTERN);
}

/** Starts on Checkout and ends on Tracking. Returns the engagement's id. */
export async function payByCard(page: Page) {
  await fillCard(page);
  await getPayButton(page).click();
  await expectTracking(page);
  return getEngagementId(page);
}

/** Starts on a chef's profile and ends on Tracking. Returns the order's id. */
export async function orderMeal(page: Page, mealName: string, quantity = 1) {
  await addMeal(page, mealName, quantity);
  await openCart(page);
  await goToCheckout(page);
  return payByCard(page);
}

export async function expectPriceLine(page: Page, label: string, price: string) {
  const priceLine = page
    .getByRole('listitem')
    .filter({ has: page.getByText(label, { exact: true }) });
  await expect(priceLine).toHaveText(label + price);
}

/** The cookies, local storage, session storage and IndexedDB of the page's origin, as JSON. */
export async function readBrowserStorage(page: Page) {
  const storageState = await page.context().storageState({ indexedDB: true });
  return JSON.stringify([storageState, await page.evaluate(() => JSON.stringify(sessionStorage))]);
}
