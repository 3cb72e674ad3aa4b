import { buildPeriods } from './build-periods';
import { generatePayRuns, generateTransactions } from './generate-lines';

/** One business with `transactionCount` transactions in its latest quarter. */
export function buildSizedDemo(transactionCount) {
  function buildContent({ range, seed, isLatest }) {
    const count = isLatest ? transactionCount : 300;
    return {
      lines: {
        transactions: generateTransactions({ range, seed, count }),
        payRuns: generatePayRuns(range, { employeeLabel: 'Cabinetmaker', gross: 1_450_00 }),
      },
    };
  }

  return [
    {
      business: { name: 'Karri Commercial Interiors', abn: '11111111106' },
      periods: buildPeriods({ cycle: 'quarterly', count: 2 }, buildContent),
    },
  ];
}
