import { listCategorySections } from '../../../src/lib/transactions/category-sections';
import {
  indexDescriptions,
  suggestTransactions,
} from '../../../src/lib/transactions/description-suggestions';
import {
  listTransactionFilters,
  searchTransactions,
} from '../../../src/lib/transactions/filter-transactions';
import { buildPurchase, buildSale } from '../../builders';

const sale = buildSale({ description: 'Kitchen fit-out', amount: 1_250_50 });
const purchase = buildPurchase({
  description: 'Mobile plan',
  categoryId: 'phoneInternet',
  amount: 88_00,
});

test.each([
  ['KITCHEN', [sale]],
  ['internet', [purchase]],
  ['$1,250', [sale]],
  ['1250,50', [sale]],
  ['-88', [purchase]],
  [' plan  88 ', [purchase]],
  ['plan 1250', []],
  ['', [sale, purchase]],
])('searches transactions for "%s"', (query, expectedMatches) => {
  expect(searchTransactions([sale, purchase], query)).toEqual(expectedMatches);
});

test('offers an optional filter only when a transaction matches it', () => {
  const filters = listTransactionFilters([buildPurchase({ gstStatus: 'excluded' })]);

  expect(filters.map(({ name }) => name)).toEqual(['All', 'Sales', 'Purchases', 'Not on BAS']);
});

test('suggests only the latest line of a description', () => {
  const index = indexDescriptions([purchase, buildPurchase({ description: 'MOBILE  plan' })]);

  expect(suggestTransactions(index, 'pla')).toEqual([purchase]);
});

test('does not suggest a line that needs review', () => {
  const index = indexDescriptions([
    buildPurchase({ description: 'Mobil', reviewReasons: ['category'] }),
  ]);

  expect(suggestTransactions(index, 'mob')).toEqual([]);
});

test('lists recent categories first, then those of the direction', () => {
  const sections = listCategorySections({
    direction: 'expense',
    recentCategoryIds: ['fuel'],
    query: '',
  });

  expect(sections.map(({ title }) => title)).toEqual([
    'Recent',
    'Money out',
    'In or out',
    'Money in',
  ]);
});

test('finds a category by a keyword that its name lacks', () => {
  const sections = listCategorySections({ direction: 'expense', query: 'Petrol' });

  expect(sections).toMatchObject([{ categories: [{ id: 'fuel' }] }]);
});
