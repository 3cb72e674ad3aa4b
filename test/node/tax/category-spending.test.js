import { sumSpendingByCategory } from '../../../src/lib/tax/category-spending';
import { buildPurchase, buildSale } from '../../builders';
import rateTable from '../../fixtures/rate-table.json';

test('totals each category net of refunds, largest first', () => {
  const transactions = [
    buildPurchase({ amount: 50_00 }),
    buildPurchase({ amount: 110_00, categoryId: 'fuel' }),
    buildPurchase({ amount: 22_00, categoryId: 'fuel', refundType: 'samePeriod' }),
  ];

  expect(sumSpendingByCategory(transactions, rateTable)).toEqual([
    { categoryId: 'fuel', name: 'Fuel', cents: 88_00 },
    { categoryId: null, name: 'No category', cents: 50_00 },
  ]);
});

test('counts the business share of the price with GST', () => {
  const purchase = buildPurchase({ amount: 100_00, includesGst: false, businessUsePercent: 60 });

  expect(sumSpendingByCategory([purchase], rateTable)).toMatchObject([{ cents: 66_00 }]);
});

test('leaves out sales and lines that are not on the BAS', () => {
  expect(
    sumSpendingByCategory([buildSale(), buildPurchase({ gstStatus: 'excluded' })], rateTable),
  ).toEqual([]);
});
