import { sumBy } from '../arrays';
import { getRangeCycle, listMonthRanges } from '../period-dates';
import { listIncompleteLabels } from './incomplete-labels';
import { calculateInstalment } from './instalments';
import { calculateNetCents, getDeficit, getLabelRounder, sumComponents } from './label-rules';
import { getWithholdingMonth, WITHHOLDING_LABEL_CODES } from './line-effects';
import { sumLines } from './line-totals';

/** Returns true when the first two months' W amounts go on instalment activity statements. */
export function hasMonthlyStatements(period) {
  return period.withholdingCycle === 'monthly' && getRangeCycle(period) === 'quarterly';
}

/** Returns the months of `period` that have their own instalment activity statement. */
export function listStatementRanges(period) {
  return hasMonthlyStatements(period) ? listMonthRanges(period).slice(0, -1) : [];
}

/** Returns true when the BAS itself reports the W amounts of `month` (`YYYY-MM`). */
export function isWithholdingMonthOnBas(month, period) {
  return !hasMonthlyStatements(period) || period.endDate.startsWith(month);
}

function calculateWithholdingLabels({ withholdingByMonth }, months, roundLabel) {
  const labels = {};
  WITHHOLDING_LABEL_CODES.forEach(code => {
    labels[code] = roundLabel(sumBy(months, month => withholdingByMonth[month]?.[code] ?? 0));
  });
  labels.W5 = sumComponents('W5', labels);
  return labels;
}

function calculateLabels(period, lineTotals, roundSummary) {
  const roundLabel = getLabelRounder(roundSummary);
  const { labelCents, withholdingByMonth } = lineTotals;
  const basMonths = Object.keys(withholdingByMonth).filter(month =>
    isWithholdingMonthOnBas(month, period),
  );
  const labels = {
    G1: roundLabel(Math.max(labelCents.G1, 0)),
    '1A': roundLabel(Math.max(labelCents['1A'], 0) + getDeficit(labelCents['1B'])),
    '1B': roundLabel(Math.max(labelCents['1B'], 0) + getDeficit(labelCents['1A'])),
    ...calculateWithholdingLabels(lineTotals, basMonths, roundLabel),
    ...calculateInstalment(period, { roundSummary }).labels,
    '5B': roundLabel(labelCents['5B']),
    '7C': roundLabel(labelCents['7C']),
    '7D': roundLabel(labelCents['7D']),
  };
  labels['4'] = sumComponents('4', labels);
  labels['8A'] = sumComponents('8A', labels);
  labels['8B'] = sumComponents('8B', labels);
  labels['9'] = Math.abs(calculateNetCents(labels));
  return labels;
}

function listMonthlyStatements(period, lineTotals, roundLabel) {
  return listStatementRanges(period).map(range => {
    const month = getWithholdingMonth(range.startDate, period);
    return { ...range, labels: calculateWithholdingLabels(lineTotals, [month], roundLabel) };
  });
}

/**
 * Returns the BAS of `period` from the result of `sumLines`. All amounts are cents.
 *
 * A negative `netCents` is a refund. `labelsToLodge` and `netCentsToLodge` are whole dollars
 * for either value of `roundSummary`. `salesExcludingInputTaxedCents` is null when the period has
 * no input-taxed sale.
 */
export function summariseTotals(period, lineTotals, { roundSummary = true } = {}) {
  const roundLabel = getLabelRounder(roundSummary);
  const { labelCents, inputTaxedSalesCents } = lineTotals;
  const labels = calculateLabels(period, lineTotals, roundSummary);
  const labelsToLodge = roundSummary ? labels : calculateLabels(period, lineTotals, true);
  const incompleteLabels = listIncompleteLabels(period, lineTotals, calculateInstalment(period));
  return {
    labels,
    labelsToLodge,
    netCents: calculateNetCents(labels),
    netCentsToLodge: calculateNetCents(labelsToLodge),
    isRounded: roundSummary,
    isComplete: incompleteLabels.length === 0,
    incompleteLabels,
    hasNegativeSales: labelCents.G1 < 0,
    salesExcludingInputTaxedCents:
      inputTaxedSalesCents === null
        ? null
        : roundLabel(Math.max(labelCents.G1 - inputTaxedSalesCents, 0)),
    monthlyStatements: listMonthlyStatements(period, lineTotals, roundLabel),
  };
}

export function calculateSummary(periodRecords, options) {
  return summariseTotals(periodRecords.period, sumLines(periodRecords), options);
}
