import { findCategory } from '../../../src/lib/categories';
import { calculateDistancePercent } from '../../../src/lib/transactions/business-use';
import {
  getChangesForCategory,
  getChangesForKind,
  getChangesForSuggestion,
  getNextTransactionValues,
  toTransactionFormValues,
} from '../../../src/lib/transactions/form-values';
import { buildPurchase, buildSale } from '../../builders';

const fuelPurchase = buildPurchase({ categoryId: 'fuel', businessUsePercent: 60 });

function chooseCategory(categoryId, line, recentTransactions) {
  return getChangesForCategory(findCategory(categoryId), toTransactionFormValues(line), {
    line,
    recentTransactions,
  });
}

test('a category sets the kind and GST status', () => {
  expect(chooseCategory('bankFeesInterest', buildSale())).toMatchObject({
    kind: 'purchase',
    gstStatus: 'inputTaxed',
  });
});

test('a category copies the business use of its latest line', () => {
  expect(chooseCategory('fuel', buildPurchase(), [fuelPurchase]).businessUsePercent).toBe('60');
});

test('a category that hides business use resets that of the previous category', () => {
  expect(chooseCategory('tradingStock', fuelPurchase).businessUsePercent).toBe('100');
});

test('an expense category makes a bank deposit a refund', () => {
  expect(chooseCategory('fuel', buildSale({ importKey: 'row-1' }))).toMatchObject({
    kind: 'purchase',
    refundType: 'samePeriod',
  });
});

test('changing the kind clears a category of the other kind', () => {
  const values = toTransactionFormValues(
    buildPurchase({ categoryId: 'wages', gstStatus: 'excluded' }),
  );

  expect(getChangesForKind({ ...values, kind: 'sale' })).toMatchObject({
    categoryId: null,
    gstStatus: 'taxable',
  });
});

test('a suggestion does not repeat the answer that a receipt had full GST', () => {
  expect(getChangesForSuggestion(buildPurchase({ categoryId: 'groceries' })).hasFullGst).toBe(
    false,
  );
});

test('the next entry keeps the category and clears the receipt and refund', () => {
  const values = toTransactionFormValues({
    ...fuelPurchase,
    invoiceGstCents: 5_00,
    refundType: 'samePeriod',
  });

  expect(getNextTransactionValues(values)).toMatchObject({
    categoryId: 'fuel',
    businessUsePercent: '60',
    amount: '',
    receiptGst: '',
    refundType: 'none',
  });
});

test.each([
  ['4,000', '40,000', 10],
  ['2000', '3000', 66],
  ['500', '400', null],
  ['500', '', null],
  ['0', '0', null],
])('%s of %s km is %s per cent business use', (businessText, totalText, expectedPercent) => {
  expect(calculateDistancePercent(businessText, totalText)).toBe(expectedPercent);
});
