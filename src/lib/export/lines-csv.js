import Papa from 'papaparse';
import { groupBy } from '../arrays';
import { formatLabelName } from '../bas-labels';
import { formatPlainAmount } from '../money';
import { calculateInstalment } from '../tax/instalments';
import { listLineRows, listUsedLabels } from './line-rows';
import { formatExportStatus } from './summary-report';

// Papa's default pattern also escapes negative amounts, and misses a formula with a line break.
const FORMULA_PATTERN = /^(?!-\d+\.\d\d$)\s*[=+\-@]/;

const LINE_COLUMNS = [
  { title: 'Date', getCell: row => row.date },
  { title: 'Type', getCell: row => row.type },
  { title: 'Description', getCell: row => row.description },
  { title: 'Category', getCell: row => row.category },
  { title: 'GST status', getCell: row => row.gstStatus },
  { title: 'Details', getCell: row => row.details },
  { title: 'Amount', getCell: row => formatPlainAmount(row.amountCents) },
];

function buildLabelColumn({ code, name }, statementName) {
  return {
    title: statementName ? `${code} ${name} (${statementName})` : `${code} ${name}`,
    getCell: row =>
      row.statementName === statementName && code in row.labelCents
        ? formatPlainAmount(row.labelCents[code])
        : null,
  };
}

/** Each instalment activity statement has its own columns, so that every column sums to one label. */
function listLabelColumns(rows) {
  return [...groupBy(rows, row => row.statementName)].flatMap(([statementName, statementRows]) =>
    listUsedLabels(statementRows).map(label => buildLabelColumn(label, statementName)),
  );
}

/** The instalment is not a line, but the net amount cannot be reconciled without it. */
function listInstalmentRows({ period, summary }) {
  const { sourceLabelCode, missingLabelCodes } = calculateInstalment(period);
  if (sourceLabelCode === null) {
    return [];
  }
  const isFinished = missingLabelCodes.length === 0;
  const amountCents = isFinished ? summary.labels['5A'] : null;
  const row = {
    date: period.endDate,
    type: 'PAYG instalment',
    description: formatLabelName(sourceLabelCode),
    amountCents,
    labelCents: { '5A': amountCents },
    statementName: null,
    problem: isFinished ? null : 'Not finished',
  };
  return [row];
}

/** Returns a header row, each line and any instalment. The byte order mark makes Excel read UTF-8. */
export function buildLinesCsv(exportInput) {
  const rows = listLineRows(exportInput).concat(listInstalmentRows(exportInput));
  const statusText = formatExportStatus(exportInput);
  const columns = [
    ...LINE_COLUMNS,
    ...listLabelColumns(rows),
    { title: 'To fix', getCell: row => row.problem },
    { title: 'BAS status', getCell: () => statusText },
  ];
  const table = [columns.map(column => column.title)].concat(
    rows.map(row => columns.map(column => column.getCell(row))),
  );
  return Papa.BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN });
}
