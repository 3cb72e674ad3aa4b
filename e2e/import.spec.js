import { expect, test } from '@playwright/test';
import { buildQuarterStatement } from '../test/fixtures/quarter-statement';
import { clickButton, createDraft, openBusiness } from './support/navigation';
import { openApp } from './support/open-app';
import { chooseStatement } from './support/statement-import';

test('takes a 200-row statement from the file picker to a complete summary', async ({ page }) => {
  await openApp(page, { demo: 'standard' });
  await openBusiness(page, 'Saltbush Studio');
  await createDraft(page, 'Jan–Mar 2027');

  await chooseStatement(page, buildQuarterStatement({ startDate: '2027-01-01' }));
  const chipNames = ['Sales', 'Materials', 'Equipment', 'Private'];
  for (const [index, chipName] of chipNames.entries()) {
    await page.getByText(new RegExp(`^${chipNames.length - index} payees? left`)).waitFor();
    await clickButton(page, chipName);
  }
  await page.getByText('Ready to import').waitFor();
  await clickButton(page, 'Import 200 rows');
  await clickButton(page, 'Summary');

  // Each payee has 20 rows. G1 is 20 × (1,980 + 3), 1A is 20 × 180 and 1B is 20 × (20 + 10 + 7 + 4 + 3).
  await expect(page.getByLabel('G1 Total sales, $39,660', { exact: true })).toBeVisible();
  await expect(page.getByLabel('1A GST on sales, $3,600', { exact: true })).toBeVisible();
  await expect(page.getByLabel('1B GST on purchases, $880', { exact: true })).toBeVisible();
});
