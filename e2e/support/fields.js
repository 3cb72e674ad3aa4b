import { expect } from '@playwright/test';
import { clickButton } from './navigation';

export function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function pickOption(page, label, value) {
  return page.getByRole('combobox', { name: label, exact: true }).selectOption(value);
}

/** Picks an ISO `date` in the DateField labelled `label`. */
export async function pickDate(page, label, date) {
  await clickButton(page, new RegExp(`^${label},`));
  await page.getByLabel('Date picker').fill(date);
  await clickButton(page, 'Done');
}

export async function pickCategory(page, name) {
  await clickButton(page, /^Category,/);
  await page.getByRole('searchbox').fill(name);
  // The rows move when the deferred search applies. It leaves the sheet's title and one section.
  await expect(page.getByRole('dialog').getByRole('heading')).toHaveCount(2);
  await clickButton(page, name);
}
