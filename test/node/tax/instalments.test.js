import {
  calculateInstalment,
  carryForwardInstalment,
  suggestVariedAmount,
  sumEarlierInstalments,
} from '../../../src/lib/tax/instalments';
import { buildManualEntry, buildPeriod, buildPeriodRecords } from '../../builders';
import {
  DECEMBER,
  DECEMBER_QUARTER,
  JUNE_2026_QUARTER,
  NOVEMBER,
  SEPTEMBER_QUARTER,
} from '../../fixtures/period-ranges';
import { AMOUNT_METHOD } from './tax-builders';

const RATE_METHOD = { instalmentMethod: 'rate', instalmentIncome: 40_000_00, instalmentRate: 5 };

describe('calculateInstalment', () => {
  test.each([
    ['the ATO’s amount', AMOUNT_METHOD, 2500_00],
    ['a varied amount of zero', { ...AMOUNT_METHOD, variedAmount: 0 }, 0],
    ['income times the rate', RATE_METHOD, 2000_00],
    ['a varied rate of zero', { ...RATE_METHOD, variedRate: 0 }, 0],
    [
      '$3,000 × 2.3% without floating-point error',
      { ...RATE_METHOD, instalmentIncome: 3000_00, instalmentRate: 2.3 },
      69_00,
    ],
    [
      '$0.9999 dropped and not rounded up',
      { ...RATE_METHOD, instalmentIncome: 9999_00, instalmentRate: 0.01 },
      0,
    ],
    [
      '99.99% of the maximum amount',
      { ...RATE_METHOD, instalmentIncome: 999_999_999_99, instalmentRate: 99.99 },
      999_899_999_00,
    ],
    [
      'nothing from the fields of an unused method',
      { ...AMOUNT_METHOD, ...RATE_METHOD, instalmentMethod: 'none' },
      0,
    ],
  ])('5A is %s', (_, period, expectedCents) => {
    expect(calculateInstalment(period).labels['5A']).toBe(expectedCents);
  });

  test('rounds half-up to the cent when roundSummary is off', () => {
    const period = { ...RATE_METHOD, instalmentIncome: 100_10 };

    expect(calculateInstalment(period, { roundSummary: false }).labels['5A']).toBe(5_01);
  });
});

test.each([
  ['2026-09-30', 0, 3500_00],
  ['2026-12-31', 10_000_00, 0],
  ['2027-03-31', 10_000_00, 500_00],
  ['2027-06-30', 10_000_00, 4000_00],
])(
  'suggests T9 from T8 $14,000 on %s after %i cents',
  (endDate, instalmentsSoFar, expectedCents) => {
    expect(suggestVariedAmount({ endDate, estimatedAnnualTax: 14_000_00, instalmentsSoFar })).toBe(
      expectedCents,
    );
  },
);

describe('sumEarlierInstalments', () => {
  test('counts only earlier periods of the same financial year', () => {
    const periods = [JUNE_2026_QUARTER, SEPTEMBER_QUARTER, DECEMBER_QUARTER].map(range =>
      buildPeriod({ ...range, ...AMOUNT_METHOD }),
    );

    expect(sumEarlierInstalments(DECEMBER_QUARTER, periods)).toBe(2500_00);
  });

  test('subtracts credits claimed at 5B', () => {
    const { period } = buildPeriodRecords({
      period: { ...SEPTEMBER_QUARTER, ...AMOUNT_METHOD },
      manualEntries: [buildManualEntry({ label: '5B', amount: 400_00 })],
    });

    expect(sumEarlierInstalments(DECEMBER_QUARTER, [period])).toBe(2100_00);
  });
});

describe('carryForwardInstalment', () => {
  const septemberPeriod = buildPeriod({
    ...SEPTEMBER_QUARTER,
    ...AMOUNT_METHOD,
    variedAmount: 100_00,
    variationReason: '23',
  });

  test('carries the amount, unconfirmed and without its variation', () => {
    expect(carryForwardInstalment(DECEMBER_QUARTER, [septemberPeriod])).toMatchObject({
      ...AMOUNT_METHOD,
      variedAmount: null,
      variationReason: null,
      isInstalmentCarriedForward: true,
    });
  });

  test.each([
    ['the varied rate within a financial year', SEPTEMBER_QUARTER, 3],
    ['the ATO’s rate into a new financial year', JUNE_2026_QUARTER, 5],
  ])('carries %s, without the income', (_, range, instalmentRate) => {
    const previousPeriod = buildPeriod({ ...range, ...RATE_METHOD, variedRate: 3 });

    expect(carryForwardInstalment(DECEMBER_QUARTER, [previousPeriod])).toMatchObject({
      instalmentRate,
      instalmentIncome: null,
    });
  });

  test('carries past the months that have no instalment', () => {
    expect(
      carryForwardInstalment(DECEMBER, [buildPeriod(NOVEMBER), septemberPeriod]),
    ).toMatchObject(AMOUNT_METHOD);
  });

  test.each([
    ['a mid-quarter month', NOVEMBER],
    ['an earlier quarter', JUNE_2026_QUARTER],
  ])('carries nothing onto %s', (_, range) => {
    expect(carryForwardInstalment(range, [septemberPeriod]).instalmentMethod).toBe('none');
  });
});
