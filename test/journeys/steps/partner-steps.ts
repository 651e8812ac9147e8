import { expect, type Locator, type Page } from '@playwright/test';

/** The card of an order or booking in the inbox or in Deliveries. Without `shortCode`, the only one. */
export function getCard(page: Page, shortCode?: string) {
  return page.getByRole('article', { name: shortCode });
}

export async function openTicket(page: Page, shortCode?: string) {
  await getCard(page, shortCode).getByRole('link').click();
  await expect(page.getByRole('button', { name: 'Print ticket' })).toBeVisible();
}

/** `scope` is a card, or a page that shows a ticket. */
export async function confirmAllergies(scope: Page | Locator) {
  await scope.getByRole('checkbox', { name: 'I have read this and can cook for it' }).click();
}

/** Presses each button in turn, such as "Accept", "Start cooking", "Picked up" and "Delivered". */
export async function pressMoveButtons(scope: Page | Locator, labels: string[]) {
  for (const name of labels) {
    const button = scope.getByRole('button', { name, exact: true });
    await button.click();
    await expect(button).toBeHidden();
  }
}

export async function submitSheet(page: Page, buttonName: string) {
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: buttonName }).click();
  await expect(sheet).toBeHidden();
}

/** Presses an action's button, gives the reason and confirms. */
export async function takeAction(page: Page, name: string, reason: string) {
  await page.getByRole('button', { name }).first().click();
  await page.getByRole('textbox', { name: 'Reason' }).fill(reason);
  await submitSheet(page, name);
}

export function dismissAlert(page: Page, title: string) {
  return page.getByRole('dialog', { name: title }).getByRole('button', { name: 'OK' }).click();
}

/** `page` shows one accepted order. */
export async function assignCourier(page: Page, courierName: string) {
  await page.getByRole('button', { name: 'Who delivers?' }).click();
  await page.getByRole('radio', { name: courierName }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
