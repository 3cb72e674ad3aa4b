import { BAS_LABELS, getLabel, groupBySection } from '../bas-labels';
import { formatCents, formatDollars } from '../money';
import { calculateInstalment, VARIATION_REASONS } from './instalments';
import { summariseTotals } from './summary';

/** The period field in which the user enters each instalment label. */
export const PERIOD_FIELDS_BY_CODE = {
  T1: 'instalmentIncome',
  T2: 'instalmentRate',
  T3: 'variedRate',
  T4: 'variationReason',
  T7: 'notionalAmount',
  T8: 'estimatedAnnualTax',
  T9: 'variedAmount',
};

function listInstalmentCodes(period) {
  const { isVaried } = calculateInstalment(period);
  switch (period.instalmentMethod) {
    case 'amount':
      return isVaried ? ['T7', 'T8', 'T9', 'T4'] : ['T7'];
    case 'rate':
      return isVaried ? ['T1', 'T2', 'T3', 'T11', 'T4'] : ['T1', 'T2', 'T11'];
    default:
      return [];
  }
}

/** Formats cents as `$1,250` when `summary` is rounded and as `$1,250.40` when it is not. */
export function formatSummaryAmount(cents, summary) {
  return summary.isRounded ? formatDollars(cents) : formatCents(cents);
}

/** Returns the word that follows the net amount. */
export function getNetDirection(netCents) {
  return netCents < 0 ? 'refund' : 'payable';
}

/** Any other incomplete label still has the sum of its known amounts. */
function isAmountUnknown(code, summary) {
  return ['T11', '5A'].includes(code) && summary.incompleteLabels.includes(code);
}

/** Formats a money label of `summary`, or gives `Not known` for an unfinished instalment. */
export function formatLabelAmount(code, summary) {
  return isAmountUnknown(code, summary)
    ? 'Not known'
    : formatSummaryAmount(summary.labels[code], summary);
}

function getLabelValue({ code, valueType }, period, summary, isInUse) {
  const field = PERIOD_FIELDS_BY_CODE[code];
  const dependsOnMethod = Boolean(field) || code === 'T11';
  const isEmpty = Boolean(field) && period[field] == null;
  if ((dependsOnMethod && !isInUse) || isEmpty || isAmountUnknown(code, summary)) {
    return null;
  }
  return valueType === 'money' ? summary.labels[code] : period[field];
}

function formatLabelValue({ code, valueType }, value, summary, isInUse) {
  if (value === null && !isAmountUnknown(code, summary)) {
    return isInUse ? 'Not entered' : 'Not used';
  }
  if (valueType === 'money') {
    return formatLabelAmount(code, summary);
  }
  return valueType === 'percent' ? `${value}%` : String(value);
}

function getExplanation({ code, explanation }, value) {
  const reason = code === 'T4' ? VARIATION_REASONS.find(other => other.code === value) : null;
  return reason?.name ?? explanation;
}

function buildSubRow(code, summary) {
  if (code === 'G1' && summary.salesExcludingInputTaxedCents !== null) {
    const displayText = formatSummaryAmount(summary.salesExcludingInputTaxedCents, summary);
    return { name: 'Excluding input-taxed sales', displayText };
  }
  if (code === '9' && !summary.isRounded) {
    const direction = getNetDirection(summary.netCentsToLodge);
    const displayText = `${formatDollars(summary.labelsToLodge['9'])} ${direction}`;
    return { name: 'To lodge, in whole dollars', displayText };
  }
  return null;
}

/**
 * Returns the label's fields from `BAS_LABELS`, plus:
 *
 * - `value`: cents, a percentage or a reason code, by `valueType`. Null when there is none.
 * - `valueText`: the formatted value.
 * - `direction`: `payable` or `refund` for label 9, and null for any other.
 * - `displayText`: `valueText`, followed by any `direction`.
 * - `isInUse`: the label is not zero, or the period's instalment method asks for it.
 * - `isIncomplete`: the label depends on an unknown amount.
 * - `subRow`: `{ name, displayText }` to show directly below the row, or null.
 */
export function buildSummaryRow(code, period, summary) {
  const label = getLabel(code);
  const isInUse = summary.labels[code] > 0 || listInstalmentCodes(period).includes(code);
  const value = getLabelValue(label, period, summary, isInUse);
  const valueText = formatLabelValue(label, value, summary, isInUse);
  const direction = code === '9' ? getNetDirection(summary.netCents) : null;
  return {
    ...label,
    explanation: getExplanation(label, value),
    value,
    valueText,
    direction,
    displayText: direction ? `${valueText} ${direction}` : valueText,
    isInUse,
    isIncomplete: summary.incompleteLabels.includes(code),
    subRow: buildSubRow(code, summary),
  };
}

function isRowShown({ code, isAlwaysShown, isInUse }, { labels }) {
  // Without W3 or W4, W5 would only repeat W2 and label 4.
  return code === 'W5' ? labels.W5 !== labels.W2 : isAlwaysShown || isInUse;
}

/** Returns the rows that the summary shows, in the order of the ATO's form. */
export function listSummaryRows(period, summary) {
  const rows = BAS_LABELS.map(({ code }) => buildSummaryRow(code, period, summary));
  return rows.filter(row => isRowShown(row, summary));
}

/** Returns the result of `listSummaryRows` as `[{ id, title, rows }]`. */
export function listSummarySections(period, summary) {
  return groupBySection(listSummaryRows(period, summary));
}

/** Returns the rows of one of `summary.monthlyStatements`, in the shape of the summary's rows. */
export function listStatementRows(statement, period, summary) {
  const statementSummary = { ...summary, labels: statement.labels };
  return BAS_LABELS.filter(({ code }) => code in statement.labels)
    .map(({ code }) => buildSummaryRow(code, period, statementSummary))
    .filter(row => isRowShown(row, statementSummary));
}

/** Returns the rows of the T labels that the period's instalment uses, with their cents. */
export function listInstalmentRows(period) {
  const summary = summariseTotals(period, period.lineTotals, { roundSummary: false });
  return listSummaryRows(period, summary).filter(row => row.isInUse && row.code.startsWith('T'));
}

/** 5B is the only label of the instalments section that comes from lines. */
export function isInstalmentFormLabel(code) {
  return getLabel(code).section === 'instalments' && code !== '5B';
}
