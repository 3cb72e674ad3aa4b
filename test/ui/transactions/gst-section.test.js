import { screen } from '@testing-library/react-native';
import { ICON_BY_CATEGORY_ID } from '../../../src/components/categories/category-icons';
import { CATEGORIES } from '../../../src/lib/categories';
import { buildPurchase, buildSale } from '../../builders';
import { renderWorkspace } from '../../support/render-app';
import { enterText, pressButton, pressRadio } from '../../support/user-actions';

function renderSection(periodFields) {
  const transactions = [buildSale(), buildPurchase({ amount: 200_00, includesGst: false })];
  return renderWorkspace({ period: { transactions, ...periodFields } });
}

test('shows the running totals in cents', async () => {
  await renderSection();

  expect(screen.getByLabelText('G1 Sales, $110.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('1A Collected, $10.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('1B Paid, $20.00')).toBeOnTheScreen();
});

test('explains the labels of the totals', async () => {
  await renderSection();

  await pressButton('What these labels mean');

  expect(screen.getByText(/^The GST in your taxable sales/)).toBeOnTheScreen();
});

test('hides sales under the Purchases filter', async () => {
  await renderSection();

  await pressRadio('Purchases');

  expect(screen.getByText('Hardwood boards')).toBeOnTheScreen();
  expect(screen.queryByText('Kitchen shelves')).toBeNull();
});

test('hides the totals while the search is open', async () => {
  await renderSection();

  await pressButton('Search');

  expect(screen.queryByLabelText('G1 Sales, $110.00')).toBeNull();
});

test('says when a search matches nothing', async () => {
  await renderSection();

  await pressButton('Search');
  await enterText('Description, category or amount', 'piano');

  expect(screen.getByText('Nothing in this period matches “piano”.')).toBeOnTheScreen();
});

test('returns to All when the selected filter loses its last row', async () => {
  await renderSection({ transactions: [buildSale(), buildPurchase({ gstStatus: 'excluded' })] });
  await pressRadio('Not on BAS');

  await pressButton(/Hardwood boards/);
  await pressButton('Delete transaction');

  expect(screen.getByRole('radio', { name: 'All' })).toBeChecked();
});

test('offers no way to add to a finalised period', async () => {
  await renderSection({ status: 'finalised' });

  expect(screen.queryByRole('button', { name: /^(Add|Import bank statement)$/ })).toBeNull();
});

test('has an icon for every category', () => {
  expect(Object.keys(ICON_BY_CATEGORY_ID)).toEqual(CATEGORIES.map(({ id }) => id));
});
