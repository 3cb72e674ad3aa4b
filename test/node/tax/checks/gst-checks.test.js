import { buildFuelEntry, buildPurchase, buildSale } from '../../../builders';
import { listFindingKinds, runChecks } from './run-checks';

describe('doubtful GST claims', () => {
  function hasDoubtfulClaim(purchaseFields) {
    return listFindingKinds({ transactions: [buildPurchase(purchaseFields)] }).includes(
      'doubtfulGstClaims',
    );
  }

  test.each([
    'Wages - Mia',
    'SALARY J SMITH',
    'Payroll 14 Nov',
    'Super',
    'Super Q2',
    'Super - Mia',
    'Super October',
    'Mia super',
    'AUSTRALIANSUPER 8841',
    'Superannuation',
    'Bank fees',
    'MONTHLY ACCOUNT FEE',
    'Account-keeping fee',
    'International Transaction Fee',
    'BPAY ATO 5510',
    'TAX OFFICE PAYMENTS',
    'Transfer to xx1234 CommBank app Wages',
    'Super payments',
    'Account Fee',
    'GST payment',
    'PAYG installment',
  ])('reports GST claimed on "%s"', description => {
    expect(hasDoubtfulClaim({ description })).toBe(true);
  });

  test.each([
    'Supercheap Auto',
    'SUPER CHEAP AUTO',
    'IGA supermarket',
    'Super glue',
    'Super Amart',
    'Potato peeler',
    'Gelato',
    'Sewage pump',
    'Volkswagen service',
    'Merchant fee',
    'Bank fee merchant terminal',
    'Xero payroll subscription',
    'Payroll software',
    'Payroll app',
    'WorkCover premium on wages',
    'Linkt account fee',
    'Labour hire wages',
    'Accountant, ATO letter',
    'Optus PAYG recharge',
    'Power bank charger',
    '',
  ])('accepts GST claimed on "%s"', description => {
    expect(hasDoubtfulClaim({ description })).toBe(false);
  });

  test('reports a no-GST category that was switched to taxable', () => {
    expect(hasDoubtfulClaim({ categoryId: 'superannuation' })).toBe(true);
  });

  test('accepts a bank fee that is categorised as a merchant fee', () => {
    expect(hasDoubtfulClaim({ description: 'Bank fees', categoryId: 'merchantFees' })).toBe(false);
  });

  test('accepts a bank fee that claims no GST', () => {
    expect(hasDoubtfulClaim({ description: 'Bank fees', gstStatus: 'inputTaxed' })).toBe(false);
  });
});

test('reports refunds that exceed sales', () => {
  const refund = buildSale({ amount: 330_00, refundType: 'samePeriod' });

  expect(runChecks({ transactions: [buildSale(), refund] })).toMatchObject([
    { title: 'Refunds are $220.00 more than sales', lineIds: [refund.id] },
  ]);
});

describe('fuel credits without a fuel purchase', () => {
  const fuelEntries = [buildFuelEntry()];

  test('reports a period whose purchases are not fuel', () => {
    expect(listFindingKinds({ fuelEntries, transactions: [buildPurchase()] })).toEqual([
      'fuelWithoutPurchase',
    ]);
  });

  test.each([
    { categoryId: 'fuel' },
    { description: 'Bulk diesel' },
    { description: 'AMPOL DUBBO' },
    { description: 'AmpolCard' },
    { description: 'WEX Motorpass' },
    { description: 'EG FUELCO 1234' },
    { reviewReasons: ['category'] },
  ])('accepts a purchase with %j', purchaseFields => {
    const transactions = [buildPurchase(purchaseFields)];

    expect(listFindingKinds({ fuelEntries, transactions })).not.toContain('fuelWithoutPurchase');
  });

  test('accepts a late claim for fuel of an earlier period', () => {
    const kinds = listFindingKinds({ fuelEntries: [buildFuelEntry({ date: '2026-09-01' })] });

    expect(kinds).not.toContain('fuelWithoutPurchase');
  });
});
