import { expect, test } from '@playwright/test';
import { fillField, pickDate, pickOption } from './support/fields';
import { clickButton, openWorkspace } from './support/navigation';
import { openApp } from './support/open-app';

// The ATO's 2026–27 weekly samples withhold $229, $339, $247 and $385. With no TFN, 47% is $470.
const EMPLOYEES = [
  { name: 'Mia', gross: '1282' },
  { name: 'Liam', gross: '1282', toggledSwitch: 'Claims the tax-free threshold' },
  { name: 'Priya', gross: '1337', toggledSwitch: 'Has a study loan' },
  { name: 'Hugo', gross: '1282', payeeType: 'foreignResident' },
  { name: 'Sam', gross: '1000', payeeType: 'noTfnResident' },
];

async function addRepeatedPay(page, { name, gross, toggledSwitch, payeeType }) {
  await fillField(page, 'Employee', name);
  await fillField(page, 'Gross pay', gross);
  await clickButton(page, 'More options');
  if (toggledSwitch) {
    await page.getByRole('switch', { name: toggledSwitch }).click();
  }
  if (payeeType) {
    await pickOption(page, 'Tax status', payeeType);
  }
  await clickButton(page, 'Save, add another');
  await page.getByText(`Added 13 pays for ${name}`).waitFor();
}

test('totals a five-employee quarter from one form for each employee', async ({ page }) => {
  await openApp(page, { demo: 'extreme' });
  await openWorkspace(page, { businessName: 'Dormant', tab: 'Wages' });
  await clickButton(page, 'Repeat a pay');
  await pickDate(page, 'First pay date', '2026-10-02');

  for (const employee of EMPLOYEES) {
    await addRepeatedPay(page, employee);
  }
  await clickButton(page, 'Close');

  await expect(page.getByLabel('W1 Gross wages, $80,379.00')).toBeVisible();
  await expect(page.getByLabel('W2 Withheld, $21,710.00')).toBeVisible();
});
