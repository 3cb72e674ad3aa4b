import { formatDate } from '../dates';
import { calculateDueDate } from './due-dates';
import { getWithholdingMonth } from './line-effects';
import { formatStatementName } from './summary-notes';
import { listStatementRows } from './summary-rows';

/** Returns `[{ id, title, range, rows }]`, one section for each instalment activity statement. */
export function listStatementSections(period, summary, rateTable) {
  return summary.monthlyStatements.map(statement => {
    const dueDate = calculateDueDate(statement, rateTable);
    return {
      id: statement.startDate,
      title: `${formatStatementName(statement)} · due ${formatDate(dueDate, 'dayMonth')}`,
      range: { startDate: statement.startDate, endDate: statement.endDate },
      rows: listStatementRows(statement, period, summary),
    };
  });
}

/** Returns the records of the instalment activity statement for `range`, as a monthly period. */
export function selectStatementRecords({ period, payRuns, manualEntries }, range) {
  const isOnStatement = line => range.startDate.startsWith(getWithholdingMonth(line.date, period));
  return {
    period: { ...period, ...range },
    payRuns: payRuns.filter(isOnStatement),
    manualEntries: manualEntries.filter(isOnStatement),
  };
}
