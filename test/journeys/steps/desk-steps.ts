import { expect, type Page } from '@playwright/test';

export const DESK_VIEWPORT = { viewport: { width: 1280, height: 900 } };

export function openDeskSection(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

export function returnToDesk(page: Page) {
  return page.getByRole('button', { name: 'Back' }).click();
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
