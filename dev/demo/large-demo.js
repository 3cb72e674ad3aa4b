import { buildPeriods } from './build-periods';
import { generatePayRuns, generateTransactions } from './generate-lines';

function buildLargePeriod({ range, seed, isLatest }) {
  return {
    lines: {
      transactions: generateTransactions({ range, seed, count: isLatest ? 10_000 : 300 }),
      payRuns: generatePayRuns(range, { employeeLabel: 'Cabinetmaker', gross: 1_450_00 }),
    },
  };
}

/** One business with 10,000 transactions in its latest quarter. */
export function buildLargeDemo() {
  return [
    {
      business: { name: 'Karri Commercial Interiors', abn: '11111111106' },
      periods: buildPeriods({ cycle: 'quarterly', count: 2 }, buildLargePeriod),
    },
  ];
}
