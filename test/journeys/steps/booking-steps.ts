import { expect, type Page } from '@playwright/test';

/** Selects an occasion, a day or a start time on the booking request. */
export async function selectOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

/** The booking request opens on the evening's times. */
export async function selectMorningTime(page: Page, name: string) {
  await page.getByRole('tab', { name: 'Morning' }).click();
  await selectOption(page, name);
}

export async function setStepper(page: Page, label: string, value: number) {
  const stepper = page.getByRole('group', { name: label, exact: true });
  const difference = value - Number(await stepper.getByRole('status').textContent());
  const button = stepper.getByRole('button', { name: difference > 0 ? 'Increase' : 'Decrease' });
  for (let pressCount = 0; pressCount < Math.abs(difference); pressCount += 1) await button.click();
  await expect(stepper.getByRole('status')).toHaveText(String(value));
}

/** A visit's row on Tracking or on the ticket. `date` is such as "Sun, Feb 21". */
export function getVisitRow(page: Page, date: string) {
  return page.getByRole('group', { name: `Visit on ${date}`, exact: true });
}
