import { expect, test } from '@playwright/test';
import { buildQuarterStatement } from '../test/fixtures/quarter-statement';
import { clickButton, openBusiness } from './support/navigation';
import { openApp } from './support/open-app';
import { chooseStatement } from './support/statement-import';

test('takes a 200-row statement from the file picker to a complete summary', async ({ page }) => {
  await openApp(page, { demo: 'standard' });
  await openBusiness(page, 'Saltbush Studio');
  await clickButton(page, 'New period');
  await page.getByRole('radio', { name: /^Jan–Mar 2027/ }).click();
  await clickButton(page, 'Create draft');

  await chooseStatement(page, buildQuarterStatement({ startDate: '2027-01-01' }));
  for (const chipName of ['Sales', 'Materials', 'Equipment', 'Private']) {
    await clickButton(page, chipName);
  }
  await clickButton(page, 'Import 200 rows');
  await clickButton(page, 'Summary');

  // Each payee has 20 rows. G1 is 20 × (1,980 + 3), 1A is 20 × 180 and 1B is 20 × (20 + 10 + 7 + 4 + 3).
  await expect(page.getByLabel('G1 Total sales, $39,660', { exact: true })).toBeVisible();
  await expect(page.getByLabel('1A GST on sales, $3,600', { exact: true })).toBeVisible();
  await expect(page.getByLabel('1B GST on purchases, $880', { exact: true })).toBeVisible();
});
