import { screen } from '@testing-library/react-native';
import { buildPurchase, buildSale } from '../../builders';
import { openBusiness, renderApp } from '../../support/render-app';
import { pickOption, pressButton, pressTab } from '../../support/user-actions';

const SEPTEMBER_QUARTER = {
  startDate: '2026-07-01',
  endDate: '2026-09-30',
  transactions: [buildSale({ amount: 550_00, date: '2026-08-03' })],
};
const DECEMBER_QUARTER = {
  transactions: [buildSale({ amount: 1100_00 }), buildPurchase({ categoryId: 'commercialRent' })],
};

async function renderCompare(periods = [SEPTEMBER_QUARTER, DECEMBER_QUARTER]) {
  const app = await renderApp({ businesses: [{ periods }] });
  await openBusiness();
  await pressButton('Compare');
  return app;
}

test('compares the two newest periods', async () => {
  await renderCompare();

  expect(
    screen.getByLabelText('1A GST on sales, Jul–Sep 2026 $50, Oct–Dec 2026 $100, +$50'),
  ).toBeOnTheScreen();
});

test('does not start on a period in progress', async () => {
  const currentQuarter = { startDate: '2027-01-01', endDate: '2027-03-31' };

  await renderCompare([SEPTEMBER_QUARTER, DECEMBER_QUARTER, currentQuarter]);

  expect(screen.getByLabelText('$40 more to pay')).toBeOnTheScreen();
});

test('swaps the periods when one is chosen twice', async () => {
  const { readStoredRecords } = await renderCompare();
  const { periods } = await readStoredRecords();

  await pickOption('First period', periods[1].id);

  expect(screen.getByLabelText('$40 less to pay')).toBeOnTheScreen();
});

test('totals the financial year', async () => {
  await renderCompare();

  await pressTab('Year totals');

  expect(
    screen.getByLabelText('9 Net amount, $140 payable, 2 periods, 2 in draft'),
  ).toBeOnTheScreen();
});

test('shows the empty state with one period', async () => {
  await renderCompare([DECEMBER_QUARTER]);

  expect(screen.getByText('Nothing to compare yet')).toBeOnTheScreen();
});

test('shows the spending of a single period', async () => {
  await renderCompare([DECEMBER_QUARTER]);

  await pressTab('Spending');

  expect(screen.getByLabelText('Rent, Oct–Dec 2026 $110.00')).toBeOnTheScreen();
});

test('retries spending after a read error', async () => {
  const { services } = await renderCompare();
  services.keyValueStore.failReads();
  await pressTab('Spending');
  services.keyValueStore.clearFaults();

  await pressButton('Try again');

  expect(screen.getByLabelText('Rent, Jul–Sep 2026 $0.00, Oct–Dec 2026 $110.00')).toBeOnTheScreen();
});
