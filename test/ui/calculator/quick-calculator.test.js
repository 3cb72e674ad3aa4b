// In the ATO’s 2026–27 samples, $1,282 a week with the tax-free threshold has $229 withheld.
import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/create-fake-services';
import { renderApp } from '../../support/render-app';
import {
  enterText,
  pickDate,
  pickOption,
  pressButton,
  pressRadio,
  pressTab,
} from '../../support/user-actions';

const ONE_DRAFT = { businesses: [{ periods: [{}] }] };

async function openCalculator(calculatorName, options) {
  const app = await renderApp(options);
  await pressTab('Quick calculator');
  await pressRadio(calculatorName);
  return app;
}

async function addToDraft() {
  await pressButton('Add to period');
  await pressButton('Wattle Lane Joinery, Oct–Dec 2026');
}

test.each([
  ['Includes GST', 'Excluding GST, $1,250.00'],
  ['Excludes GST', 'Including GST, $1,512.50'],
])('converts an amount that %s', async (direction, expectedLabel) => {
  await openCalculator('GST');

  await enterText('Amount', '1,375');
  await pressRadio(direction);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('shows an error as an invalid amount is typed', async () => {
  await openCalculator('GST');

  await enterText('Amount', '1.005');

  expect(screen.getByText('Use at most 2 decimal places')).toBeOnTheScreen();
});

test('shows no error when the amount is cleared for the next calculation', async () => {
  await openCalculator('GST');
  await enterText('Amount', '110');
  await pressButton('Add to period');
  await pressButton('Close');

  await pressButton('Clear');

  expect(screen.queryByText('Enter an amount')).toBeNull();
});

test('asks for an amount before adding to a period', async () => {
  await openCalculator('GST');

  await pressButton('Add to period');

  expect(screen.getByText('Enter an amount')).toBeOnTheScreen();
});

test('copies the result as plain digits', async () => {
  const { services } = await openCalculator('GST');
  await enterText('Amount', '13,750');

  await pressButton('Copy result');

  expect(services.copyText).toHaveBeenCalledWith('1250.00');
});

test('keeps a calculator’s values while another is shown', async () => {
  await openCalculator('GST');
  await enterText('Amount', '110');

  await pressRadio('Fuel');
  await pressRadio('GST');

  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('110');
  expect(screen.getByLabelText('Excluding GST, $100.00')).toBeOnTheScreen();
});

test('withholds 47% from a resident with no TFN', async () => {
  await openCalculator('Withholding');
  await enterText('Gross pay', '1000');

  await pressButton('More options');
  await pickOption('Tax status', 'noTfnResident');

  expect(screen.getByLabelText('Take-home pay, $530.00')).toBeOnTheScreen();
});

describe('a gross pay below the typed tax', () => {
  beforeEach(async () => {
    await openCalculator('Withholding');
    await enterText('Gross pay', '5000');
    await pressButton('More options');
    await enterText('Tax withheld', '1500');
    await enterText('Gross pay', '1282');
  });

  test('says why there is no result', () => {
    expect(screen.getByText('Tax is more than the pay')).toBeOnTheScreen();
  });

  test('returns to the tax table when the typed tax is cleared', async () => {
    await pressButton('Clear it');

    expect(screen.getByLabelText('$229.00')).toBeOnTheScreen();
  });
});

test('offers the last rates when today is past the table', async () => {
  const services = createFakeServices({ now: new Date(2027, 7, 10, 12).getTime() });
  await openCalculator('Fuel', { services });
  await enterText('Litres', '100');

  await pressButton('Work it out at 31 Jan 2027');

  expect(screen.getByLabelText('$21.30')).toBeOnTheScreen();
});

test('stores nothing until the line’s form is saved', async () => {
  const app = await openCalculator('Fuel', ONE_DRAFT);
  await enterText('Litres', '100');

  await addToDraft();

  expect(await app.readStoredLines('fuelEntries')).toEqual([]);
});

test('does not carry the default date into a period that has ended', async () => {
  await openCalculator('Fuel', ONE_DRAFT);
  await enterText('Litres', '100');

  await addToDraft();

  expect(screen.getByLabelText('Date bought, Choose')).toBeOnTheScreen();
});

test('adds a GST-exclusive amount to the chosen period', async () => {
  const app = await openCalculator('GST', ONE_DRAFT);
  await enterText('Amount', '200');
  await pressRadio('Excludes GST');

  await addToDraft();
  await pressButton('Save');

  expect(await app.readStoredLines('transactions')).toMatchObject([
    { amount: 200_00, includesGst: false, gstCents: 20_00 },
  ]);
});

test('adds a pay to the chosen period on the date picked in the calculator', async () => {
  const app = await openCalculator('Withholding', ONE_DRAFT);
  await enterText('Gross pay', '1282');
  await pickDate('Date paid', '2026-12-18');

  await addToDraft();
  await enterText('Employee', 'Mia');
  await pressButton('Save');

  expect(await app.readStoredLines('payRuns')).toMatchObject([
    { gross: 1282_00, withheldCalc: 229_00, date: '2026-12-18' },
  ]);
});

test('opens the business form when there is no business', async () => {
  await openCalculator('GST');
  await enterText('Amount', '110');

  await pressButton('Add to period');
  await pressButton('Add business');

  expect(screen.getByLabelText('ABN')).toBeOnTheScreen();
});
