import { expect, type Locator } from '@playwright/test';

const MAX_TAB_COUNT = 200;

/** Presses Tab until `control` has the focus. */
async function focusByKeyboard(control: Locator) {
  await expect(control).toBeEnabled();
  const element = await control.elementHandle();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount += 1) {
    if (await element?.evaluate((node) => node.matches(':focus'))) return;
    await control.page().keyboard.press('Tab');
  }
  throw new Error(`${String(control)} has no focus after ${MAX_TAB_COUNT} Tab presses`);
}

export async function pressByKeyboard(control: Locator, key: 'Enter' | 'Space' = 'Enter') {
  await focusByKeyboard(control);
  await control.page().keyboard.press(key);
}

export async function typeByKeyboard(field: Locator, text: string) {
  await focusByKeyboard(field);
  await field.page().keyboard.type(text);
}
