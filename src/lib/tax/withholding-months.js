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
