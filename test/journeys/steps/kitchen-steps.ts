// Each step starts on any tab of the partner tool, and ends on a tab.
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

export function openTab(page: Page, name: string) {
  return page.getByRole('navigation').getByRole('tab', { name }).click();
}

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Waits for the form to close, which it does once the server has saved it. */
export async function submitForm(page: Page, buttonName: string) {
  const button = page.getByRole('button', { name: buttonName, exact: true });
  await button.click();
  await expect(button).toBeHidden();
}

export async function uploadPhoto(page: Page, fieldLabel: string) {
  const image = sharp({ create: { width: 64, height: 64, channels: 3, background: 'tan' } });
  const pendingChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: `Add photo: ${fieldLabel}` }).click();
  const chooser = await pendingChooser;
  await chooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await image.jpeg().toBuffer(),
  });
  await expect(page.getByRole('button', { name: `Remove Photo 1: ${fieldLabel}` })).toBeVisible();
}

/** Submits a complete application for a Chicago kitchen that delivers to `HOME_ADDRESS`. */
export async function applyAsChef(page: Page, kitchenName: string) {
  await openTab(page, 'Kitchen');
  await page.getByRole('link', { name: 'Start application' }).click();
  await fillField(page, 'Kitchen name', kitchenName);
  await fillField(page, 'Street and number', '500 W Armitage Ave');
  await page.getByRole('searchbox', { name: 'City or postcode' }).fill('60614');
  await page.getByRole('button', { name: '60614' }).click();
  await submitForm(page, 'Continue');

  await page.getByRole('link', { name: 'Profile, to do' }).click();
  await fillField(page, 'Bio', 'The meals I grew up with.');
  await fillField(page, 'Specialties', 'Sichuan, Noodles');
  await submitForm(page, 'Save');

  await page.getByRole('link', { name: 'Photos, to do' }).click();
  await uploadPhoto(page, 'Portrait');
  await submitForm(page, 'Save');

  await page.getByRole('link', { name: 'Permit and ID, to do' }).click();
  await fillField(page, 'Permit number', 'HK-2041');
  await uploadPhoto(page, 'Photo ID');
  await uploadPhoto(page, 'Selfie');
  await submitForm(page, 'Save');

  await submitForm(page, 'Send application');
}

interface TypedMeal {
  name: string;
  price: string;
  /** Creates this category. Without it the meal joins the first existing one. */
  newCategory?: string;
  /** Chip labels, such as "Soy". */
  allergens?: string[];
}

export async function addMeal(page: Page, { name, price, newCategory, allergens = [] }: TypedMeal) {
  await openTab(page, 'Menu');
  await page.getByRole('link', { name: 'Add a meal' }).click();
  await fillField(page, 'Name', name);
  await fillField(page, 'Price', price);
  if (newCategory) {
    await page.getByRole('button', { name: 'New category' }).click();
    await fillField(page, 'Category name', newCategory);
    await submitForm(page, 'Save category');
  }

  const containsGroup = page.getByRole('group', { name: 'Contains', exact: true });
  for (const allergen of allergens) {
    await containsGroup.getByRole('checkbox', { name: allergen }).click();
  }
  if (allergens.length === 0) await page.getByRole('checkbox', { name: 'None of these' }).click();
  await submitForm(page, 'Save meal');
}

/** Sets the same hours, such as "5-9pm", for every day. */
export async function setOpeningHours(page: Page, hoursText: string) {
  await openTab(page, 'Kitchen');
  await page.getByRole('link', { name: 'Opening hours' }).click();
  await fillField(page, 'Monday', hoursText);
  await page.getByRole('button', { name: 'Copy Monday to every day' }).click();
  await submitForm(page, 'Save');
}

export async function inviteCourier(
  page: Page,
  { name, contact }: { name: string; contact: string },
) {
  await openTab(page, 'Kitchen');
  await page.getByRole('link', { name: 'Couriers' }).click();
  await page.getByRole('button', { name: 'Invite a courier' }).click();
  await fillField(page, 'Name', name);
  await fillField(page, 'E-mail or phone', contact);
  await submitForm(page, 'Send invitation');
  await page.getByRole('button', { name: 'Back' }).click();
}
