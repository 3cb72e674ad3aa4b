import rateTable from '../../../src/data/rate-table.json';
import { listWithholdingMonths } from '../../../src/lib/tax/withholding-months';
import { buildPayRun, buildPeriodRecords } from '../../builders';

const { period } = buildPeriodRecords({
  period: { withholdingCycle: 'monthly' },
  payRuns: [
    buildPayRun({ date: '2026-10-09', withheldOverride: 100_90 }),
    buildPayRun({ date: '2026-12-04', withheldOverride: 300_00 }),
  ],
});
const months = listWithholdingMonths(period, rateTable);

test('gives each month its own whole-dollar amount', () => {
  expect(months.map(month => month.labels.W2)).toEqual([100_00, 0, 300_00]);
});

test('gives two monthly due dates and then the due date of the BAS', () => {
  expect(months.map(month => month.dueDate)).toEqual(['2026-11-23', '2026-12-21', '2027-03-02']);
});
