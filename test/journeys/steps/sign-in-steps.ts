import type { Page } from '@playwright/test';
import type { TestServer } from '../../support/test-server';
import { expect } from '../support/journey-test';

/** Starts on the sign-in screen of either app. Returns the code that the server sent. */
export async function requestCode(page: Page, server: TestServer, contact: string) {
  await page.getByRole('textbox', { name: 'Phone or e-mail' }).fill(contact);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('textbox', { name: 'Code', exact: true })).toBeFocused();
  return server.messages.findLast(({ text }) => /^\d{6} /.test(text)).text.slice(0, 6);
}

export async function enterCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Code', exact: true }).fill(code);
}

export async function signIn(page: Page, server: TestServer, contact: string) {
  await enterCode(page, await requestCode(page, server, contact));
}
