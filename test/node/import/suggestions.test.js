import entriesByDirection from '../../../src/data/payee-suggestions.json';
import { findCategory } from '../../../src/lib/categories';
import { findSuggestion, listQuickCategories } from '../../../src/lib/import/rules/suggestions';
import { buildPlan, buildRow, getLargestGroup } from './import-builders';

function getSuggestedCategoryId(description, amountCents) {
  return getLargestGroup(buildPlan([buildRow(description, amountCents)])).categoryId;
}

test('every suggested category exists', () => {
  const categoryIds = Object.values(entriesByDirection)
    .flat()
    .flatMap(entry => [entry.categoryId, entry.feeCategoryId, ...(entry.likelyCategoryIds ?? [])]);

  expect(categoryIds.filter(id => id !== undefined && findCategory(id) === null)).toEqual([]);
});

test.each([
  ['BPAY TAX OFFICE PAYMENTS 000000000000160', 'atoPayments'],
  ['WAGES EMPLOYEE 01 PAY RUN 15OCT', 'wages'],
  ['HOSTPLUS SUPER 12345', 'superannuation'],
  ['SUPER CHEAP AUTO PENRITH', 'vehicleRepairs'],
  ['MONTHLY ACCOUNT FEE', 'bankFeesInterest'],
  ['INTEREST CHARGES', 'bankFeesInterest'],
  ['INTERNATIONAL TRANSACTION FEE ADOBE', 'bankFeesInterest'],
  ['TRANSFER TO SAVINGS XX0002', 'accountTransfers'],
  ['COLES EXPRESS 1620', 'fuel'],
  ['COLES 0842 NEWTOWN', 'groceries'],
  ['GERALDINE POTATO SUPPLIES', null],
  ['SEWAGE PUMPS DIRECT', null],
  ['TRANSFER TO J SMITH', null],
])('the payment "%s" is suggested as %s', (description, expectedId) => {
  expect(getSuggestedCategoryId(description, -110_00)).toBe(expectedId);
});

test.each([
  ['CREDIT INTEREST', 'interestIncome'],
  ['Direct Credit 012721 ATO ATO0012345', 'atoPayments'],
  ['ATO REFUND', 'atoPayments'],
  ['REFUND BUNNINGS 402000', 'tradingStock'],
  ['UBER B.V. 55512', 'rideshareFares'],
  ['TRANSFER FROM J SMITH', null],
  ['TRANSFER FROM SAVINGS', null],
  ['SPECIAL INTEREST TOURS', null],
  ['J SMITH ATO LODGMENT', null],
  ['DIRECT CREDIT BUNNINGS INV 1041', null],
])('the deposit "%s" is suggested as %s', (description, expectedId) => {
  expect(getSuggestedCategoryId(description, 110_00)).toBe(expectedId);
});

test('a payee named after an object property has no suggestion', () => {
  expect(findSuggestion('constructor __proto__', 'out').categoryId).toBeNull();
});

test.each([
  ['BOLTWATTLE HARDWARE', -110_00, ['tradingStock', 'equipment', 'ownerDrawings']],
  ['NUMBATWAY FUEL STOP', -110_00, ['fuel', 'ownerDrawings', 'tradingStock']],
  ['QUOLLBROOK BUILDERS', 110_00, ['salesTaxable', 'accountTransfers', 'loanProceeds']],
])('offers three quick categories for %s', (description, amountCents, expectedIds) => {
  const group = getLargestGroup(buildPlan([buildRow(description, amountCents)]));

  expect(listQuickCategories(group).map(category => category.id)).toEqual(expectedIds);
});
