import type { Page } from '@playwright/test';

export const DESK_VIEWPORT = { viewport: { width: 1280, height: 900 } };

export function openDeskSection(page: Page, name: string) {
  return page.getByRole('main').getByRole('tab', { name }).click();
}

export function returnToDesk(page: Page) {
  return page.getByRole('button', { name: 'Back' }).click();
}
