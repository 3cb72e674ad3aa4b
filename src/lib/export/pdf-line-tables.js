import { groupBy, sumBy } from '../arrays';
import { formatCount } from '../text';
import { listLineRows, listUsedLabels } from './line-rows';

/** expo-print draws every page in memory, on iOS on the main thread. This is about 50 pages. */
const MAX_LISTED_LINE_COUNT = 2000;

/** Returns the sums of `rows` in the shape of a row. */
function sumRows(rows, labels) {
  const labelSums = labels.map(({ code }) => [code, sumBy(rows, row => row.labelCents[code] ?? 0)]);
  return {
    amountCents: sumBy(rows, row => row.amountCents ?? 0),
    labelCents: Object.fromEntries(labelSums),
  };
}

function sumByCategory(rows, labels) {
  const rowsByCategory = groupBy(rows, row => `${row.category}|${row.gstStatus}|${row.problem}`);
  return [...rowsByCategory.keys()].sort().map(key => {
    const categoryRows = rowsByCategory.get(key);
    const { category = 'No category', gstStatus, problem } = categoryRows[0];
    const details = formatCount(categoryRows.length, 'line');
    return { description: category, gstStatus, details, problem, ...sumRows(categoryRows, labels) };
  });
}

function getTableTitle({ group, statementName }) {
  return statementName ? `${group}, ${statementName}` : group;
}

/** Returns the groups, largest first, that must be condensed to keep the rest within the limit. */
function selectCondensedGroups(rowGroups) {
  const listedGroups = [...rowGroups].sort((first, second) => first.length - second.length);
  const condensedGroups = [];
  while (sumBy(listedGroups, rows => rows.length) > MAX_LISTED_LINE_COUNT) {
    condensedGroups.push(listedGroups.pop());
  }
  return condensedGroups;
}

/**
 * Returns the PDF's supporting tables as `[{ title, labels, rows, totals, lineCount, isCondensed }]`.
 * The rows of a condensed table are totals by category, and have no `date`.
 */
export function listLineTables(exportInput) {
  const lineRows = listLineRows(exportInput);
  const isSale = row => row.type === 'Sale';
  const salesFirstRows = lineRows.filter(isSale).concat(lineRows.filter(row => !isSale(row)));
  const rowsByTitle = groupBy(salesFirstRows, getTableTitle);
  const condensedGroups = selectCondensedGroups(rowsByTitle.values());
  return [...rowsByTitle].map(([title, rows]) => {
    const labels = listUsedLabels(rows);
    const isCondensed = condensedGroups.includes(rows);
    return {
      title,
      labels,
      rows: isCondensed ? sumByCategory(rows, labels) : rows,
      totals: sumRows(rows, labels),
      lineCount: rows.length,
      isCondensed,
    };
  });
}
