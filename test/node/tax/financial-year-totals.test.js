import { listFinancialYearTotals } from '../../../src/lib/tax/financial-year-totals';
import { buildPayRun, buildPeriod, buildPeriodRecords, buildSale } from '../../builders';

test('adds the lodged labels of each financial year, newest first', () => {
  const periods = [
    ['2026-04-01', '2026-06-30'],
    ['2026-07-01', '2026-09-30'],
    ['2026-10-01', '2026-12-31'],
  ].map(
    ([startDate, endDate]) =>
      buildPeriodRecords({
        period: { startDate, endDate },
        transactions: [buildSale({ gstCents: 10_90 })],
      }).period,
  );

  expect(listFinancialYearTotals(periods)).toMatchObject([
    { name: '2026–27', periodCount: 2, labels: { '1A': 20_00 }, netCents: 20_00 },
    { name: '2025–26', periodCount: 1, labels: { '1A': 10_00 }, netCents: 10_00 },
  ]);
});

test('includes the months reported on instalment activity statements', () => {
  const { period } = buildPeriodRecords({
    period: { withholdingCycle: 'monthly' },
    payRuns: ['2026-10-15', '2026-11-15', '2026-12-15'].map(date =>
      buildPayRun({ date, gross: 1000_00, withheldOverride: 200_00 }),
    ),
  });

  expect(listFinancialYearTotals([period])).toMatchObject([
    { labels: { W1: 3000_00, W2: 600_00, 4: 600_00 }, netCents: 600_00 },
  ]);
});

test('is incomplete when any period is', () => {
  expect(
    listFinancialYearTotals([buildPeriod(), buildPeriod({ hasDamagedRecords: true })]),
  ).toMatchObject([{ isComplete: false }]);
});
