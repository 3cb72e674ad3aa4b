import { formatLabelName, groupBySection } from '../bas-labels';
import { calculateInstalment } from './instalments';
import { listStatementSections } from './statement-sections';
import { summariseTotals } from './summary';
import { listSummaryRows } from './summary-rows';

/** The labels that the ATO fills in before the user opens the form. */
const PREFILLED_LABEL_CODES = ['T7', 'T2'];

const CHOICE_TEXTS_BY_SOURCE_CODE = {
  T7: `If the form asks, choose the instalment amount (option 1) and don’t vary it. The same amount goes at ${formatLabelName('5A')}.`,
  T9: `If the form asks, choose the instalment amount (option 1), then vary it. Your varied amount goes at ${formatLabelName('5A')}.`,
  T11: `If the form asks, choose income times rate (option 2). The result goes at ${formatLabelName('5A')}.`,
};

function isTotal({ code, isCalculatedByForm }) {
  return isCalculatedByForm && !PREFILLED_LABEL_CODES.includes(code);
}

function isRequiredByForm({ code, section, isInUse }, { labels }) {
  const reportsWages = labels.W1 > 0 || labels.W2 > 0;
  const isAlwaysRequired = section === 'gst' || section === 'totals';
  return isAlwaysRequired || isInUse || (reportsWages && ['W1', 'W2'].includes(code));
}

function addCopyState(row, key, { copiedLabels }) {
  const isCopyable = !row.isCalculatedByForm && row.value !== null;
  const formValue = row.valueType === 'money' ? row.value / 100 : row.value;
  const copyText = isCopyable ? String(formValue) : null;
  const isCopied = copiedLabels[key] === copyText;
  return { ...row, key, copyText, isCopied, hasChanged: key in copiedLabels && !isCopied };
}

/**
 * Returns what this period needs on the ATO's online form, in whole dollars and in the form's order.
 *
 * - `basSections` and `statementSections`: `[{ id, title, rows }]`. Each row is a summary row plus its
 *   `key` in `period.copiedLabels`, `isCopied`, `hasChanged` when a different figure was copied, and
 *   `copyText`: plain digits, or null for a label that is prefilled or has not been entered.
 * - `totals`: the summary rows that the form calculates, to compare afterwards.
 * - `isNil`: there is nothing to report. A nil BAS must still be lodged.
 */
export function buildAtoForm(period, rateTable) {
  const summary = summariseTotals(period, period.lineTotals, { roundSummary: true });
  const rows = listSummaryRows(period, summary).filter(row => isRequiredByForm(row, summary));
  const inputRows = rows
    .filter(row => !isTotal(row))
    .map(row => addCopyState(row, row.code, period));
  const statementSections = listStatementSections(period, summary, rateTable).map(section => ({
    ...section,
    rows: section.rows
      .filter(row => !isTotal(row))
      .map(row => addCopyState(row, `${section.id}/${row.code}`, period)),
  }));
  return {
    basSections: groupBySection(inputRows),
    statementSections,
    totals: rows.filter(isTotal),
    isComplete: summary.isComplete,
    isNil: summary.isComplete && !rows.some(row => row.isInUse),
  };
}

/** Says which instalment option to choose on the form. Null for a period without an instalment. */
export function describeInstalmentChoice(period) {
  return CHOICE_TEXTS_BY_SOURCE_CODE[calculateInstalment(period).sourceLabelCode] ?? null;
}
