import { fillField, pickCategory, pickDate } from './fields';
import { clickButton, clickRadio } from './navigation';

/** Goes from a fresh install to the workspace of October to December 2026. */
export async function startFirstPeriod(page, { name, withholdsMonthly = false }) {
  await clickButton(page, 'I understand');
  await clickButton(page, 'Add business');
  await fillField(page, 'Business name', name);
  if (withholdsMonthly) {
    const cycleGroup = page.getByRole('radiogroup', { name: 'PAYG withholding cycle' });
    await cycleGroup.getByRole('radio', { name: 'Monthly' }).click();
  }
  await clickButton(page, 'Save');
  await clickButton(page, /^Next BAS due/);
}

/** Adds a transaction to a cash-basis period. Amounts are typed text. */
export async function addTransaction(page, { received, paid, category, receiptGst, businessUse }) {
  await clickButton(page, 'Add');
  if (paid) {
    await clickRadio(page, 'Purchase');
  }
  await fillField(page, paid ? 'Amount paid' : 'Amount received', paid ?? received);
  if (category) {
    await pickCategory(page, category);
  }
  if (receiptGst) {
    if (received) {
      await clickButton(page, 'More options');
    }
    await fillField(page, 'GST on the receipt', receiptGst);
  }
  if (businessUse) {
    await fillField(page, 'Business use', businessUse);
  }
  await clickButton(page, 'Save');
  // The toolbar appears when the list replaces the empty state and its Add button.
  await page.getByRole('button', { name: 'Search', exact: true }).waitFor();
}

/** Adds a pay for each of the 13 Fridays of October to December 2026. */
export async function addWeeklyPays(page, { employee, gross, claimsThreshold = true }) {
  await clickButton(page, 'Repeat a pay');
  await fillField(page, 'Employee', employee);
  await pickDate(page, 'First pay date', '2026-10-02');
  await fillField(page, 'Gross pay', gross);
  await page
    .getByRole('switch', { name: 'Claims the tax-free threshold' })
    .setChecked(claimsThreshold);
  await clickButton(page, 'Save 13 pays');
}
