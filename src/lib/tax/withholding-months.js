import { getRangeForDate } from '../period-dates';
import { calculateDueDate } from './due-dates';
import { summariseTotals } from './summary';

/**
 * Returns `{ startDate, labels, dueDate, isOnBas }` for each month of a monthly withholder's
 * quarter. `labels` are the whole-dollar amounts to lodge, in cents.
 */
export function listWithholdingMonths(period, rateTable) {
  const summary = summariseTotals(period, period.lineTotals, { roundSummary: true });
  const statementMonths = summary.monthlyStatements.map(statement => ({
    startDate: statement.startDate,
    labels: statement.labels,
    dueDate: calculateDueDate(statement, rateTable),
    isOnBas: false,
  }));
  const basMonth = {
    startDate: getRangeForDate(period.endDate, 'monthly').startDate,
    labels: summary.labels,
    dueDate: calculateDueDate(period, rateTable),
    isOnBas: true,
  };
  return [...statementMonths, basMonth];
}

/** Returns the codes to report for a month's `labels`, in the order of the ATO's form. */
export function listMonthLabelCodes(labels) {
  return ['W1', 'W2', ...['W4', 'W3'].filter(code => labels[code] > 0), 'W5'];
}
