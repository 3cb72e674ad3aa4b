import { listSummaryRows } from './summary-rows';

function isRequiredByForm({ code, section, isInUse }, { labels }) {
  const reportsWages = labels.W1 > 0 || labels.W2 > 0;
  return section === 'gst' || isInUse || (reportsWages && ['W1', 'W2'].includes(code));
}

export function formatCopyText({ valueType, value }) {
  return String(valueType === 'money' ? value / 100 : value);
}

/**
 * Returns what this period needs on the ATO's online form, in whole dollars for either value of
 * `summary.isRounded`. Both lists hold summary rows in the form's order, plus `copyText` (digits).
 *
 * - `entries`: the labels that the user types.
 * - `totals`: the labels that the form prefills or calculates, to compare afterwards.
 * - `isNil`: there is nothing to report. A nil BAS must still be lodged.
 */
export function buildAtoForm(period, summary) {
  const summaryToLodge = {
    ...summary,
    labels: summary.labelsToLodge,
    netCents: summary.netCentsToLodge,
    isRounded: true,
  };
  const rows = listSummaryRows(period, summaryToLodge)
    .filter(row => row.value !== null)
    .map(row => ({ ...row, copyText: formatCopyText(row) }));
  return {
    entries: rows.filter(row => !row.isCalculatedByForm && isRequiredByForm(row, summaryToLodge)),
    totals: rows.filter(row => row.isCalculatedByForm && (row.isInUse || row.section === 'totals')),
    isNil: summary.isComplete && !rows.some(row => row.isInUse),
  };
}
