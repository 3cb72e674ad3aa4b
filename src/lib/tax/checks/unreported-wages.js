import { formatLabelName } from '../../bas-labels';
import { getWithholdingMonth } from '../line-effects';
import { isWithholdingMonthOnBas, summariseTotals } from '../summary';
import { isWageDescription } from './description-patterns';
import { createFinding } from './finding';

/** A chosen category decides, so a sole trader's "wages" under drawings are not wages. */
function isWagePayment({ kind, refundType, categoryId, description }) {
  if (kind !== 'purchase' || refundType) {
    return false;
  }
  return categoryId ? categoryId === 'wages' : isWageDescription(description);
}

export function checkUnreportedWages({ period, transactions }, { lineTotals }) {
  if (summariseTotals(period, lineTotals).labels.W1 > 0) {
    return null;
  }
  const lines = transactions
    .filter(isWagePayment)
    .filter(({ date }) => isWithholdingMonthOnBas(getWithholdingMonth(date, period), period));
  if (lines.length === 0) {
    return null;
  }
  return createFinding({
    kind: 'unreportedWages',
    title: 'Wages paid, but none reported',
    detail: `${formatLabelName('W1')} is $0. Add each pay, or your payroll totals, under Wages.`,
    isAdvisory: true,
    lineType: 'transactions',
    lines,
  });
}
