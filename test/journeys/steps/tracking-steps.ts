import { expect, type Page } from '@playwright/test';

/** The steps of the timeline that have happened, oldest first. */
export function getReachedSteps(page: Page) {
  return page
    .getByRole('list', { name: 'Timeline' })
    .getByRole('listitem')
    .filter({ hasNot: page.getByRole('img', { name: 'Not yet' }) });
}

/** Works on Tracking and on the ticket. */
export async function expectStatus(page: Page, label: string, options?: { timeout: number }) {
  await expect(getReachedSteps(page).last()).toContainText(label, options);
}

export async function cancelEngagement(page: Page) {
  await page.getByRole('button', { name: /^Cancel (order|booking)$/ }).click();
  await page.getByRole('button', { name: 'Yes, cancel' }).click();
  await expectStatus(page, 'Cancelled');
}
