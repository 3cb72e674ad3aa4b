import { sumLines } from '../lib/tax/line-totals';

function serialiseFigures({ lineCounts, labelCents, withholdingByMonth }) {
  return JSON.stringify([lineCounts, labelCents, Object.entries(withholdingByMonth).sort()]);
}

/** Returns true when `lines` have the counts and amounts that `period` stores for them. */
export function matchesLineTotals(period, lines) {
  return serialiseFigures(sumLines({ period, ...lines })) === serialiseFigures(period.lineTotals);
}
