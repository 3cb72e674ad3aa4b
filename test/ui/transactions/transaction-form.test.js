import { screen } from '@testing-library/react-native';
import { buildPurchase, buildSale } from '../../builders';
import { renderWorkspace } from '../../support/render-app';
import {
  enterText,
  pickOption,
  pressButton,
  pressRadio,
  toggleSwitch,
} from '../../support/user-actions';

async function openPurchaseForm(amountText, options) {
  const app = await renderWorkspace(options);
  await pressButton('Add');
  await pressRadio('Purchase');
  await enterText('Amount paid', amountText);
  return app;
}

async function chooseCategory(name) {
  await pressButton(/^Category,/);
  await enterText('Search categories', name);
  await pressButton(name);
}

test('stores a taxable sale inside the period from Add, digits and Save', async () => {
  const app = await renderWorkspace();

  await pressButton('Add');
  await enterText('Amount received', '110');
  await pressButton('Save');

  expect(await app.readStoredLines('transactions')).toMatchObject([
    { kind: 'sale', gstCents: 10_00, date: '2026-12-31' },
  ]);
});

test('asks for the invoice date on the accrual basis', async () => {
  await renderWorkspace({ business: { gstBasis: 'accrual' } });

  await pressButton('Add');

  expect(screen.getByText('Invoice date')).toBeOnTheScreen();
});

test('shows the capped claim for a car before it is saved', async () => {
  await openPurchaseForm('77,000');

  await chooseCategory('Car purchase');
  await toggleSwitch('Whole amount has GST');
  await enterText('Business use', '60');

  expect(screen.getByLabelText(/\(1B\).*car limit.*\$3,811\.80$/)).toBeOnTheScreen();
});

test('saves nothing until the receipt GST is answered', async () => {
  const app = await openPurchaseForm('110');
  await chooseCategory('Supermarket and food suppliers');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Enter the GST on the receipt/);
  expect(await app.readStoredLines('transactions')).toEqual([]);
});

test('calculates the business use from kilometres', async () => {
  const app = await openPurchaseForm('1100');
  await chooseCategory('Fuel');

  await pressButton('Work it out from kilometres');
  await enterText('Business trips', '4,000');
  await enterText('Total driven', '40,000');
  await pressButton('Save');

  expect(await app.readStoredLines('transactions')).toMatchObject([
    { businessUsePercent: 10, gstCents: 10_00 },
  ]);
});

test('copies the settings of a description from an earlier period', async () => {
  const settings = {
    description: 'Mobile plan',
    categoryId: 'phoneInternet',
    businessUsePercent: 60,
  };
  const transactions = [buildPurchase({ ...settings, date: '2026-09-18' })];
  const app = await renderWorkspace({
    earlierPeriods: [{ startDate: '2026-07-01', endDate: '2026-09-30', transactions }],
  });
  await pressButton('Add');
  await enterText('Amount received', '88');

  await enterText('Description', 'mob');
  await pressButton('Use Mobile plan');
  await pressButton('Save');

  expect(await app.readStoredLines('transactions')).toMatchObject([
    { ...settings, kind: 'purchase', gstCents: 4_80 },
  ]);
});

test('claims the refund of an earlier sale at 1B', async () => {
  await renderWorkspace();
  await pressButton('Add');
  await enterText('Amount received', '220');

  await pressButton('More options');
  await pickOption('Refund', 'priorPeriod');
  await pressButton('Save');

  expect(screen.getByLabelText('1B Paid, $20.00')).toBeOnTheScreen();
});

test('keeps the category for the next entry', async () => {
  const app = await openPurchaseForm('55');
  await chooseCategory('Fuel');

  await pressButton('Save, add another');
  await enterText('Amount paid', '66');
  await pressButton('Save');

  expect(await app.readStoredLines('transactions')).toMatchObject([
    { categoryId: 'fuel', gstCents: 5_00 },
    { categoryId: 'fuel', gstCents: 6_00 },
  ]);
});

test('claims the GST of an imported payment once it has a category', async () => {
  const payment = buildPurchase({
    importKey: 'row-1',
    invoiceGstCents: 0,
    reviewReasons: ['category'],
  });
  const app = await renderWorkspace({ period: { transactions: [payment] } });
  await pressButton(/Hardwood boards/);

  await chooseCategory('Stock and materials');
  await pressButton('Save');

  expect(await app.readStoredLines('transactions')).toMatchObject([
    { gstCents: 10_00, needsReview: false, importKey: 'row-1' },
  ]);
});

test('closes the form before the fees of a payout are entered', async () => {
  const payout = buildSale({
    importKey: 'row-1',
    payeeKey: 'rides',
    categoryId: 'rideshareFares',
    reviewReasons: ['fees'],
  });
  await renderWorkspace({ period: { transactions: [payout] } });
  await pressButton(/Kitchen shelves/);

  await pressButton('Enter the fees taken out, unanswered');

  expect(screen.queryByText('Edit transaction', { includeHiddenElements: true })).toBeNull();
});

describe('a stored amount of $1,450', () => {
  beforeEach(async () => {
    await renderWorkspace({ period: { transactions: [buildSale({ amount: 1450_00 })] } });
    await pressButton(/Kitchen shelves/);
  });

  test('opens with a thousands separator', () => {
    expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('1,450.00');
  });

  test('loses the separator when a digit is deleted', async () => {
    await enterText('Amount received', '1,45.00');

    expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('145.00');
  });
});
