import { expect, test } from '@playwright/test';
import { addTransaction, startFirstPeriod } from './support/entries';
import { fillField } from './support/fields';
import { clickButton, openWorkspace } from './support/navigation';
import { openApp } from './support/open-app';
import { swipeLeft } from './support/swipe';

function locateSale(page) {
  return page.getByRole('button', { name: /\+\$110\.00/ });
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await startFirstPeriod(page, { name: 'Wattle Lane Joinery' });
  await addTransaction(page, { received: '110' });
  await addTransaction(page, { received: '55' });
  await page.getByLabel('1A Collected, $15.00').waitFor();
});

test('deletes a line with a swipe', async ({ page }) => {
  await swipeLeft(locateSale(page));

  await clickButton(page, 'Delete');

  await expect(page.getByLabel('1A Collected, $5.00')).toBeVisible();
});

test('restores a swiped line on Undo', async ({ page }) => {
  await swipeLeft(locateSale(page));
  await clickButton(page, 'Delete');
  await page.getByLabel('1A Collected, $5.00').waitFor();

  await clickButton(page, 'Undo');

  await expect(page.getByLabel('1A Collected, $15.00')).toBeVisible();
});

test('ignores a swipe in a finalised period', async ({ page }) => {
  await clickButton(page, 'Mark finalised');
  await clickButton(page, 'Finalise');
  await page.getByText('Finalised and read-only').waitFor();
  await page.getByRole('button', { name: 'Add', exact: true }).waitFor({ state: 'hidden' });

  await swipeLeft(locateSale(page));

  await expect(page.getByRole('button', { name: 'Delete' })).toHaveCount(0);
});

test('keeps the lines after a reload', async ({ page }) => {
  await page.reload();

  await openWorkspace(page);

  await expect(locateSale(page)).toBeVisible();
  await expect(page.getByLabel('1A Collected, $15.00')).toBeVisible();
});

test('saves once on a double tap', async ({ page }) => {
  await clickButton(page, 'Add');
  await fillField(page, 'Amount received', '22');

  await page.getByRole('button', { name: 'Save', exact: true }).dblclick();

  await expect(page.getByRole('textbox', { name: 'Amount received' })).toBeHidden();
  await page.reload();
  await expect(page.getByRole('button', { name: /^Next BAS due.*\$17 payable/ })).toBeVisible();
});
