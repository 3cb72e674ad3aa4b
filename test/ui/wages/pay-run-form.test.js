// In the ATO’s 2026–27 samples, $1,282 a week with the tax-free threshold has $229 withheld.
import { screen } from '@testing-library/react-native';
import { buildPayRun } from '../../builders';
import { createFakeServices } from '../../fakes/create-fake-services';
import { renderWorkspace } from '../../support/render-app';
import {
  enterText,
  pickDate,
  pickOption,
  pressButton,
  pressRadio,
} from '../../support/user-actions';

const EXCESS_MESSAGE = 'Tax withheld can’t be more than the gross pay';

async function openNewPayRun(options) {
  const app = await renderWorkspace({ tab: 'Wages', ...options });
  await pressButton('Add');
  return app;
}

async function fillPayRun() {
  await enterText('Employee', 'Mia');
  await pickDate('Date paid', '2026-10-09');
  await enterText('Gross pay', '1282');
}

test('shows the take-home pay before a date is picked', async () => {
  await openNewPayRun();

  await enterText('Gross pay', '1282');

  expect(screen.getByLabelText('Date paid, Choose')).toBeOnTheScreen();
  expect(screen.getByText(/take-home pay of \$1,053\.00/)).toBeOnTheScreen();
});

test('defaults the date to today when today is inside the period', async () => {
  const services = createFakeServices({ now: new Date(2026, 10, 20, 9).getTime() });

  await openNewPayRun({ services });

  expect(screen.getByLabelText('Date paid, 20 Nov 2026')).toBeOnTheScreen();
});

test('adds a saved pay to the section totals', async () => {
  await openNewPayRun();
  await fillPayRun();

  await pressButton('Save');

  expect(screen.getByLabelText('W1 Gross wages, $1,282.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('W2 Withheld, $229.00')).toBeOnTheScreen();
});

test('marks an overridden amount as edited', async () => {
  await openNewPayRun();
  await fillPayRun();
  await pressButton('More options');
  await enterText('Tax withheld', '280');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /Edited/ })).toHaveTextContent(/\$280 withheld/);
});

test('clears the error on the withheld amount when the gross pay is corrected', async () => {
  await openNewPayRun();
  await fillPayRun();
  await pressButton('More options');
  await enterText('Tax withheld', '2000');
  await pressButton('Save');
  expect(screen.getByText(EXCESS_MESSAGE)).toBeOnTheScreen();

  await enterText('Gross pay', '12820');

  expect(screen.queryByText(EXCESS_MESSAGE)).toBeNull();
});

test('requires the withheld amount outside More options when no table applies', async () => {
  await openNewPayRun();
  await fillPayRun();
  await pressButton('More options');
  await pickOption('Tax status', 'other');
  await pressButton('More options');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'More options' })).toBeCollapsed();
  expect(screen.getByText('Enter the tax you withheld, or 0 if there was none')).toBeOnTheScreen();
});

test('prefills an earlier employee’s pay without its override', async () => {
  const lastPay = buildPayRun({
    date: '2026-09-25',
    gross: 1282_00,
    hasStudyLoan: true,
    withheldOverride: 400_00,
  });
  const earlierPeriods = [{ startDate: '2026-07-01', endDate: '2026-09-30', payRuns: [lastPay] }];
  const app = await openNewPayRun({ earlierPeriods });

  await pressButton('Use Cabinetmaker');
  await pickDate('Date paid', '2026-10-02');
  await pressButton('Save');

  expect(await app.readStoredLines('payRuns')).toMatchObject([
    { employeeLabel: 'Cabinetmaker', gross: 1282_00, hasStudyLoan: true, withheldOverride: null },
  ]);
});

test('keeps the typed amounts when an earlier employee is chosen', async () => {
  await openNewPayRun({ period: { payRuns: [buildPayRun()] } });
  await enterText('Gross pay', '640');
  await pressButton('More options');
  await enterText('Tax withheld', '75');

  await pressButton('Use Cabinetmaker');

  expect(screen.getByLabelText('Gross pay')).toHaveDisplayValue('640');
  expect(screen.getByLabelText('Tax withheld')).toHaveDisplayValue('75');
});

test('keeps only the date and frequency for the next employee', async () => {
  await openNewPayRun();
  await fillPayRun();
  await pressRadio('Fortnightly');

  await pressButton('Save, add another');

  expect(screen.getByLabelText('Date paid, 9 Oct 2026')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Fortnightly' })).toBeChecked();
  expect(screen.getByLabelText('Employee')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Gross pay')).toHaveDisplayValue('');
});
