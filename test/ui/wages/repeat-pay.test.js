// In the ATO’s 2026–27 samples, $1,282 a week with the tax-free threshold has $229 withheld.
import { screen } from '@testing-library/react-native';
import { renderWorkspace } from '../../support/render-app';
import { dispatchEvent, enterText, pickDate, pressButton } from '../../support/user-actions';

async function fillWeeklyPay() {
  const app = await renderWorkspace({ tab: 'Wages' });
  await pressButton('Repeat a pay');
  await enterText('Employee', 'Mia');
  await pickDate('First pay date', '2026-10-02');
  await enterText('Gross pay', '1282');
  return app;
}

test('shows the totals before the pays are saved', async () => {
  await fillWeeklyPay();

  expect(screen.getByLabelText(/13 pays.*\$16,666\.00, \$2,977\.00$/s)).toBeOnTheScreen();
});

test('adds 13 weekly pays from one form', async () => {
  await fillWeeklyPay();

  await pressButton('Save 13 pays');

  expect(screen.getByLabelText('W2 Withheld, $2,977.00')).toBeOnTheScreen();
});

test('removes all the pays with one Undo', async () => {
  const app = await fillWeeklyPay();
  await pressButton('Save 13 pays');

  await pressButton('Undo');

  expect(await app.readStoredLines('payRuns')).toEqual([]);
});

test('omits an unchecked date', async () => {
  const app = await fillWeeklyPay();

  await dispatchEvent(screen.getByRole('checkbox', { name: 'Fri 25 Dec' }), 'press');
  await pressButton('Save 12 pays');

  expect((await app.readStoredLines('payRuns')).at(-1).date).toBe('2026-12-18');
});

test('keeps the schedule for the next employee', async () => {
  const app = await fillWeeklyPay();
  await pressButton('Save, add another');

  await enterText('Employee', 'Liam');
  await enterText('Gross pay', '900');
  await pressButton('Save 13 pays');

  expect(await app.readStoredLines('payRuns')).toHaveLength(26);
});

test('refuses to add the same employee’s pays twice', async () => {
  const app = await fillWeeklyPay();
  await pressButton('Save, add another');

  await enterText('Employee', 'mia');
  await enterText('Gross pay', '1282');
  await pressButton('Save');

  expect(screen.getByText('mia already has a pay on each of these dates')).toBeOnTheScreen();
  expect(await app.readStoredLines('payRuns')).toHaveLength(13);
});
