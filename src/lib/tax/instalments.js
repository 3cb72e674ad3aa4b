import { sumBy } from '../arrays';
import {
  getFinancialYearStart,
  getQuarterNumber,
  isQuarterEnd,
  sortNewestFirst,
} from '../period-dates';
import { dropCents, multiplyByRatio, scaleToInteger } from '../rounding';
import { getLabelRounder } from './label-rules';

/** The ATO's reason codes for label T4. */
export const VARIATION_REASONS = [
  { code: '21', name: 'Change in investments' },
  { code: '22', name: 'Current business structure not continuing' },
  { code: '23', name: 'Significant change in trading conditions' },
  { code: '24', name: 'Internal business restructure' },
  { code: '25', name: 'Change in legislation or product mix' },
  { code: '26', name: 'Financial market changes' },
  { code: '27', name: 'Use of income tax losses' },
  { code: '33', name: 'Consolidations' },
];

/** The instalment fields of a period that has no instalment. */
export const NO_INSTALMENT = {
  instalmentMethod: 'none',
  notionalAmount: null,
  estimatedAnnualTax: null,
  instalmentsSoFar: null,
  variedAmount: null,
  instalmentIncome: null,
  instalmentRate: null,
  variedRate: null,
  variationReason: null,
  isInstalmentCarriedForward: false,
};

const UNUSED_LABELS = { T1: 0, T7: 0, T8: 0, T9: 0, T11: 0, '5A': 0 };

function calculateByAmount(period, roundSummary) {
  const roundLabel = getLabelRounder(roundSummary);
  const isVaried = period.variedAmount != null;
  const T7 = roundLabel(period.notionalAmount ?? 0);
  const T8 = isVaried ? roundLabel(period.estimatedAnnualTax ?? 0) : 0;
  const T9 = roundLabel(period.variedAmount ?? 0);
  return {
    labels: { ...UNUSED_LABELS, T7, T8, T9, '5A': isVaried ? T9 : T7 },
    sourceLabelCode: isVaried ? 'T9' : 'T7',
    isVaried,
    missingLabelCodes: isVaried || period.notionalAmount != null ? [] : ['T7'],
  };
}

/** Returns the percentage at T3 if varied, else at T2. Null when neither is entered. */
export function getAppliedRate({ variedRate, instalmentRate }) {
  return variedRate ?? instalmentRate ?? null;
}

/** Returns T11 before its cents are dropped. With `roundSummary` it never rounds up to a dollar. */
export function applyInstalmentRate(incomeCents, period, roundSummary) {
  const basisPoints = scaleToInteger(getAppliedRate(period) ?? 0, 2);
  return multiplyByRatio(incomeCents, basisPoints, 100_00, roundSummary ? 'down' : 'halfUp');
}

function calculateByRate(period, roundSummary) {
  const roundLabel = getLabelRounder(roundSummary);
  const T1 = roundLabel(period.instalmentIncome ?? 0);
  const T11 = roundLabel(applyInstalmentRate(T1, period, roundSummary));
  return {
    labels: { ...UNUSED_LABELS, T1, T11, '5A': T11 },
    sourceLabelCode: 'T11',
    isVaried: period.variedRate != null,
    missingLabelCodes: [
      ...(period.instalmentIncome == null ? ['T1'] : []),
      ...(getAppliedRate(period) === null ? ['T2'] : []),
    ],
  };
}

/**
 * Returns `{ labels, sourceLabelCode, isVaried, missingLabelCodes }`. `labels` has T1, T7, T8, T9,
 * T11 and 5A in cents. `sourceLabelCode` is the label that 5A copies, or null without a method.
 * `missingLabelCodes` lists the inputs that 5A needs and `period` lacks.
 */
export function calculateInstalment(period, { roundSummary = true } = {}) {
  switch (period.instalmentMethod) {
    case 'amount':
      return calculateByAmount(period, roundSummary);
    case 'rate':
      return calculateByRate(period, roundSummary);
    default:
      return {
        labels: UNUSED_LABELS,
        sourceLabelCode: null,
        isVaried: false,
        missingLabelCodes: [],
      };
  }
}

/** Returns the percentage of the year's tax that is due by the quarter that ends on `endDate`. */
export function getYearToDatePercent(endDate) {
  return 25 * getQuarterNumber(endDate);
}

/**
 * Returns the suggested T9 in whole-dollar cents for the period that ends on `endDate`.
 * `instalmentsSoFar` is net of 5B credits, as `sumEarlierInstalments` returns it.
 */
export function suggestVariedAmount({ endDate, estimatedAnnualTax, instalmentsSoFar }) {
  const percent = getYearToDatePercent(endDate);
  const yearToDateCents = multiplyByRatio(dropCents(estimatedAnnualTax), percent, 100, 'down');
  return dropCents(Math.max(yearToDateCents - instalmentsSoFar, 0));
}

function isSameFinancialYear(firstRange, secondRange) {
  return getFinancialYearStart(firstRange.endDate) === getFinancialYearStart(secondRange.endDate);
}

/** Returns the cents at 5A less those at 5B in the financial year's earlier periods, at least 0. */
export function sumEarlierInstalments(period, businessPeriods) {
  const earlierPeriods = businessPeriods.filter(
    other => other.endDate < period.startDate && isSameFinancialYear(other, period),
  );
  const paidCents = sumBy(earlierPeriods, other => calculateInstalment(other).labels['5A']);
  const creditCents = sumBy(earlierPeriods, other => dropCents(other.lineTotals.labelCents['5B']));
  return Math.max(paidCents - creditCents, 0);
}

/** Instalments are quarterly, so only a range that ends a quarter normally has one. */
export function isInstalmentPeriod({ endDate }) {
  return isQuarterEnd(endDate);
}

/** Returns the latest period before `range` that ends a quarter, or null. */
export function findPreviousInstalmentPeriod(range, businessPeriods) {
  const [latestPeriod] = sortNewestFirst(
    businessPeriods.filter(
      period => period.endDate < range.startDate && isInstalmentPeriod(period),
    ),
  );
  return latestPeriod ?? null;
}

/** Returns the instalment fields of a new period that covers `range`. */
export function carryForwardInstalment(range, businessPeriods) {
  const previous = findPreviousInstalmentPeriod(range, businessPeriods);
  if (!isInstalmentPeriod(range) || !previous || previous.instalmentMethod === 'none') {
    return NO_INSTALMENT;
  }
  const carriedFields = {
    ...NO_INSTALMENT,
    instalmentMethod: previous.instalmentMethod,
    isInstalmentCarriedForward: true,
  };
  if (previous.instalmentMethod === 'amount') {
    // T9 includes a catch-up for earlier quarters, so it does not predict the next T7.
    return { ...carriedFields, notionalAmount: previous.notionalAmount };
  }
  // A varied rate replaces T2 until the financial year ends.
  const variedRate = isSameFinancialYear(previous, range) ? previous.variedRate : null;
  return { ...carriedFields, instalmentRate: variedRate ?? previous.instalmentRate };
}
