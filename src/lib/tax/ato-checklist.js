import { BAS_SECTIONS } from '../bas-labels';
import { buildAtoForm, formatCopyText } from './ato-form';
import { listStatementSections } from './statement-sections';
import { summariseTotals } from './summary';

function buildEntry(row, key, { copiedLabels }) {
  const copyText = formatCopyText(row);
  const isCopied = copiedLabels[key] === copyText;
  return { ...row, key, copyText, isCopied, hasChanged: key in copiedLabels && !isCopied };
}

/**
 * Returns the `totals` and `isNil` of `buildAtoForm`, the whole-dollar `summary`, and the labels to
 * type as `basSections` and `statementSections`, each `[{ id, title, entries }]`.
 *
 * An entry is a summary row plus its `key` in `period.copiedLabels`, its `copyText`, `isCopied`,
 * and `hasChanged` when a different figure was copied.
 */
export function buildAtoChecklist(period, rateTable) {
  const summary = summariseTotals(period, period.lineTotals, { roundSummary: true });
  const { entries, totals, isNil } = buildAtoForm(period, summary);
  const basSections = BAS_SECTIONS.map(section => ({
    ...section,
    entries: entries
      .filter(row => row.section === section.id)
      .map(row => buildEntry(row, row.code, period)),
  })).filter(section => section.entries.length > 0);
  const statementSections = listStatementSections(period, summary, rateTable).map(
    ({ id, title, rows }) => ({
      id,
      title,
      entries: rows
        .filter(row => !row.isCalculatedByForm)
        .map(row => buildEntry(row, `${id}/${row.code}`, period)),
    }),
  );
  return { summary, basSections, statementSections, totals, isNil };
}
