import rateTable from '../../../src/data/rate-table.json';
import { calculateWithholding } from '../../../src/lib/tax/withholding';
import fixtureRateTable from '../../fixtures/rate-table.json';

const PAY = { date: '2026-11-16', frequency: 'weekly', gross: 1000_00, taxFreeThreshold: true };
const PAYEES_BY_SCALE = {
  1: { taxFreeThreshold: false },
  2: { taxFreeThreshold: true },
  3: { payeeType: 'foreignResident' },
};

/** From the sample data of Schedules 1 and 8: date, scale, study loan, frequency, gross, withheld. */
const PUBLISHED_SAMPLES = [
  ['2020-10-13', 1, false, 'weekly', 548_00, 126_00],
  ['2020-10-13', 2, false, 'fortnightly', 2564_00, 520_00],
  ['2020-10-13', 3, false, 'monthly', 1551_33, 503_00],
  ['2024-07-01', 1, false, 'fortnightly', 7304_00, 2460_00],
  ['2024-07-01', 2, false, 'monthly', 9732_67, 2349_00],
  ['2024-07-01', 3, false, 'weekly', 2119_00, 636_00],
  ['2026-07-01', 1, false, 'monthly', 1607_67, 286_00],
  ['2026-07-01', 2, false, 'weekly', 538_00, 27_00],
  ['2026-07-01', 3, false, 'fortnightly', 498_00, 150_00],
  ['2024-07-01', 1, true, 'weekly', 1007_00, 282_00],
  ['2024-07-01', 2, true, 'fortnightly', 5090_00, 1684_00],
  ['2024-07-01', 3, true, 'monthly', 11496_33, 4446_00],
  ['2025-07-01', 1, true, 'fortnightly', 3534_00, 1230_00],
  ['2025-07-01', 2, true, 'monthly', 6816_33, 1655_00],
  ['2025-07-01', 3, true, 'weekly', 1400_00, 455_00],
  ['2025-09-24', 1, true, 'monthly', 15829_67, 6916_00],
  ['2025-09-24', 2, true, 'weekly', 2491_00, 803_00],
  ['2025-09-24', 3, true, 'fortnightly', 4864_00, 1804_00],
  ['2026-07-01', 1, true, 'weekly', 2595_00, 1034_00],
  ['2026-07-01', 2, true, 'fortnightly', 7154_00, 2780_00],
  ['2026-07-01', 3, true, 'monthly', 9186_67, 3267_00],
];

function calculateForPay(overrides) {
  return calculateWithholding({ ...PAY, ...overrides }, rateTable);
}

test.each(PUBLISHED_SAMPLES)(
  'matches the sample of %s for scale %i, study loan %p, %s pay of %i cents',
  (date, scale, hasStudyLoan, frequency, gross, expectedCents) => {
    expect(
      calculateForPay({ date, hasStudyLoan, frequency, gross, ...PAYEES_BY_SCALE[scale] }),
    ).toBe(expectedCents);
  },
);

test('adds a cent to a monthly pay that ends in 33 cents', () => {
  expect(calculateForPay({ frequency: 'monthly', gross: 7583_33 })).toBe(1642_00);
});

// x is 1,000.99: 0.3477x − 186.2119, then 0.3227x − 180.0385, then 0.3227x − 185.1935.
test.each([
  ['2020-10-12', null],
  ['2020-10-13', 162_00],
  ['2024-06-30', 162_00],
  ['2024-07-01', 143_00],
  ['2026-06-30', 143_00],
  ['2026-07-01', 138_00],
])('selects the Schedule 1 edition in force on %s', (date, expectedCents) => {
  expect(calculateForPay({ date })).toBe(expectedCents);
});

// x is 1,450.99: 0.355x and 0.35x − 176.5769, then 0.47x − 369.8462, then 0.47x − 382.2935.
test.each([
  ['2024-06-30', null],
  ['2024-07-01', 339_00],
  ['2025-06-30', 339_00],
  ['2025-07-01', 331_00],
  ['2025-09-23', 331_00],
  ['2025-09-24', 312_00],
  ['2026-06-30', 312_00],
  ['2026-07-01', 300_00],
])('selects the Schedule 8 edition in force on %s', (date, expectedCents) => {
  expect(calculateForPay({ date, gross: 1450_00, hasStudyLoan: true })).toBe(expectedCents);
});

test.each([
  ['resident', '2027-06-30', 138_00],
  ['resident', '2027-07-01', null],
  ['noTfnResident', '2027-07-01', null],
])('covers a %s on %s only until the table ends', (payeeType, date, expectedCents) => {
  expect(calculateWithholding({ ...PAY, payeeType, date }, fixtureRateTable)).toBe(expectedCents);
});

// $1,002 × 47% is $470.94 and × 45% is $450.90. With its 99 cents, the pay would give a dollar more.
test.each([
  ['noTfnResident', 470_00],
  ['noTfnForeignResident', 450_00],
])('withholds a flat share of whole dollars from a %s', (payeeType, expectedCents) => {
  expect(
    calculateForPay({ payeeType, gross: 1002_99, frequency: 'monthly', hasStudyLoan: true }),
  ).toBe(expectedCents);
});

test('calculates nothing for a payee on another table', () => {
  expect(calculateForPay({ payeeType: 'other' })).toBeNull();
});

test('withholds nothing from a pay of zero', () => {
  expect(calculateForPay({ gross: 0, taxFreeThreshold: false })).toBe(0);
});

test('is exact at the maximum amount', () => {
  // 0.47 × 999,999,999.99 − 655.7704 = 469,999,344.2249
  expect(calculateForPay({ gross: 999_999_999_99 })).toBe(469_999_344_00);
});
