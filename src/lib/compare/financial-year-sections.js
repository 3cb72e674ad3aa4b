import { BAS_LABELS, getLabel } from '../bas-labels';
import { describeNetAmount } from '../periods/net-amount-text';
import { getFinancialYearStart } from '../period-dates';
import { listFinancialYearTotals } from '../tax/financial-year-totals';
import { formatSummaryAmount } from '../tax/summary-rows';
import { formatCount } from '../text';

/** The net amount has its own row, and the other totals only restate the rows beside them. */
const TOTAL_LABEL_CODES = ['W5', '4', '8A', '8B', '9'];

function describeCoverage({ startYear, periodCount }, periods) {
  const draftCount = periods.filter(
    period => period.status === 'draft' && getFinancialYearStart(period.startDate) === startYear,
  ).length;
  const periodText = formatCount(periodCount, 'period');
  return draftCount > 0 ? `${periodText}, ${draftCount} in draft` : periodText;
}

function listYearRows(year, periods, isRounded) {
  const netAmount = describeNetAmount({ ...year, isRounded });
  const netRow = {
    code: '9',
    name: getLabel('9').name,
    valueText: netAmount.fullText,
    netAmount,
    coverageText: describeCoverage(year, periods),
  };
  const labelRows = BAS_LABELS.filter(({ code }) => !TOTAL_LABEL_CODES.includes(code))
    .filter(({ code, section }) => section === 'gst' || year.labels[code] > 0)
    .map(({ code, name }) => ({
      code,
      name,
      valueText: formatSummaryAmount(year.labels[code], { isRounded }),
    }));
  return [netRow, ...labelRows].map(row => ({ id: `${year.name}/${row.code}`, ...row }));
}

/** Returns `[{ key, title, items }]`, newest year first: the net amount, then each label in use. */
export function listFinancialYearSections(periods, { roundSummary }) {
  return listFinancialYearTotals(periods, { roundSummary }).map(year => ({
    key: year.name,
    title: year.name,
    items: listYearRows(year, periods, roundSummary),
  }));
}
