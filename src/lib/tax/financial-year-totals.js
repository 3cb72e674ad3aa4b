import { groupBy, sumBy } from '../arrays';
import { formatFinancialYear, getFinancialYearStart } from '../period-dates';
import { calculateNetCents } from './label-rules';
import { summariseTotals } from './summary';

/** Labels whose sum over a year means something. T7 to T9 and T11 only restate or estimate 5A. */
const YEAR_LABEL_CODES = [
  'G1',
  '1A',
  '1B',
  'W1',
  'W2',
  'W4',
  'W3',
  'W5',
  '4',
  'T1',
  '5A',
  '5B',
  '7C',
  '7D',
  '8A',
  '8B',
];

function sumFinancialYear(periods, options) {
  const summaries = periods.map(period => summariseTotals(period, period.lineTotals, options));
  const statementLabels = summaries
    .flatMap(summary => summary.monthlyStatements)
    .map(statement => ({ ...statement.labels, 4: statement.labels.W5, '8A': statement.labels.W5 }));
  const reportedLabels = [...summaries.map(summary => summary.labels), ...statementLabels];
  const labels = Object.fromEntries(
    YEAR_LABEL_CODES.map(code => [code, sumBy(reportedLabels, reported => reported[code] ?? 0)]),
  );
  const netCents = calculateNetCents(labels);
  return {
    startYear: getFinancialYearStart(periods[0].startDate),
    name: formatFinancialYear(periods[0].startDate),
    periodCount: periods.length,
    labels: { ...labels, 9: Math.abs(netCents) },
    netCents,
    isComplete: summaries.every(summary => summary.isComplete),
  };
}

/**
 * Returns the totals of each financial year of `periods`, newest first, from their `lineTotals`.
 * They include the instalment activity statements of a monthly withholder.
 */
export function listFinancialYearTotals(periods, options) {
  const periodsByYear = groupBy(periods, period => getFinancialYearStart(period.startDate));
  return [...periodsByYear.values()]
    .map(yearPeriods => sumFinancialYear(yearPeriods, options))
    .sort((first, second) => second.startYear - first.startYear);
}
