import rateTable from '../../../src/data/rate-table.json';
import { calculateLineGst, isReceiptGstTooHigh, splitGstAmount } from '../../../src/lib/tax/gst';
import fixtureRateTable from '../../fixtures/rate-table.json';

const PURCHASE = {
  kind: 'purchase',
  amount: 110_00,
  includesGst: true,
  gstStatus: 'taxable',
  date: '2026-11-16',
};
const CAR = { ...PURCHASE, amount: 110_000_00, categoryId: 'carPurchase' };

test.each([
  [110_00, true, 10_00],
  [200_00, false, 20_00],
  [5, true, 0],
  [6, true, 1],
  [1_04, false, 10],
  [1_05, false, 11],
  [999_999_999_99, true, 90_909_090_91],
  [999_999_999_99, false, 100_000_000_00],
])('%i cents with includesGst %p has %i cents of GST', (amount, includesGst, expectedCents) => {
  expect(calculateLineGst({ ...PURCHASE, amount, includesGst }, rateTable)).toBe(expectedCents);
});

test.each(['gstFree', 'inputTaxed', 'excluded'])(
  'status %s has no GST, even with receipt GST',
  gstStatus => {
    expect(calculateLineGst({ ...PURCHASE, gstStatus, invoiceGstCents: 5_00 }, rateTable)).toBe(0);
  },
);

test('receipt GST of zero claims nothing', () => {
  expect(calculateLineGst({ ...PURCHASE, invoiceGstCents: 0 }, rateTable)).toBe(0);
});

test('rounds the business share half-up', () => {
  expect(
    calculateLineGst({ ...PURCHASE, invoiceGstCents: 1_01, businessUsePercent: 50 }, rateTable),
  ).toBe(51);
});

test('never reduces a sale by business use or the car limit', () => {
  expect(calculateLineGst({ ...CAR, kind: 'sale', businessUsePercent: 50 }, rateTable)).toBe(
    10_000_00,
  );
});

test.each([
  ['2023-06-30', 5885_55],
  ['2023-07-01', 6191_64],
  ['2024-06-30', 6191_64],
  ['2024-07-01', 6334_00],
  ['2026-06-30', 6334_00],
  ['2026-07-01', 6353_00],
])('caps a car bought on %s at %i cents', (date, expectedCents) => {
  expect(calculateLineGst({ ...CAR, date }, rateTable)).toBe(expectedCents);
});

test('uses the earliest car limit before the table', () => {
  expect(calculateLineGst({ ...CAR, date: '2020-01-01' }, rateTable)).toBe(5885_55);
});

test('uses the latest car limit after the table', () => {
  expect(calculateLineGst({ ...CAR, date: '2027-07-01' }, fixtureRateTable)).toBe(6353_00);
});

test('does not cap a commercial vehicle', () => {
  expect(calculateLineGst({ ...CAR, categoryId: 'commercialVehiclePurchase' }, rateTable)).toBe(
    10_000_00,
  );
});

test.each([
  [110_00, true],
  [100_00, false],
])('splits %i cents with includesGst %p', (amount, includesGst) => {
  expect(splitGstAmount({ amount, includesGst }, rateTable)).toEqual({
    exclusiveCents: 100_00,
    gstCents: 10_00,
    inclusiveCents: 110_00,
  });
});

test.each([
  [null, 55_00, true, false],
  [5_05, 55_00, true, false],
  [5_06, 55_00, true, true],
  [5_50, 55_00, true, true],
  [5_50, 55_00, false, false],
  // 5,000 coffees at $4.50, each rounded to 41 cents of GST.
  [2050_00, 22_500_00, true, false],
])(
  'receipt GST of %p on %i cents with includesGst %p is too high: %p',
  (invoiceGstCents, amount, includesGst, expectedResult) => {
    expect(isReceiptGstTooHigh({ amount, includesGst, invoiceGstCents }, rateTable)).toBe(
      expectedResult,
    );
  },
);
