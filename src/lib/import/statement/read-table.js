import { groupBy } from '../../arrays';
import { parseAmountCell } from './amount-cell';
import { profileColumn } from './column-profiles';
import { scoreHeader } from './column-titles';
import { getCell, hasDateAndAmount, MAX_PREAMBLE_COUNT, splitCsvRecords } from './csv-records';
import { isDateCell } from './date-cell';
import { checkRowCount, checkStatementText } from './file-checks';

const SAMPLE_SIZE = 60;
const MIN_VALUE_COUNT = 5;
const MAX_PROFILE_COUNT = 100;

/** Returns the index of the header, or -1. Headings below most of the transactions are a footer. */
function findHeaderIndex(records) {
  const topRecords = records.slice(0, MAX_PREAMBLE_COUNT);
  const scores = topRecords.map(({ cells }) => scoreHeader(cells));
  const bestScore = Math.max(0, ...scores);
  if (bestScore === 0) {
    return -1;
  }
  const index = scores.indexOf(bestScore);
  const countTransactions = (start, end) =>
    records.slice(start, end).filter(({ cells }) => hasDateAndAmount(cells)).length;
  const isFooter =
    countTransactions(0, index) > countTransactions(index, index + MAX_PREAMBLE_COUNT);
  return isFooter ? -1 : index;
}

/** Without a header, the title rows are those above the first date or amount. */
function findFirstDataIndex(records) {
  const isValueCell = cell => isDateCell(cell.trim()) || parseAmountCell(cell.trim()) !== null;
  const index = records
    .slice(0, MAX_PREAMBLE_COUNT)
    .findIndex(({ cells, hasQuoteError }) => hasQuoteError || cells.some(isValueCell));
  return Math.max(index, 0);
}

function listColumnIndexes(columnCount) {
  return Array.from({ length: Math.min(columnCount, MAX_PROFILE_COUNT) }, (_, index) => index);
}

function isRarelyFilled(records, columnIndex) {
  const filledRecords = records.filter(({ cells }) =>
    /[1-9a-z]/i.test(getCell(cells, columnIndex)),
  );
  return filledRecords.length < MIN_VALUE_COUNT;
}

function filterByNonZeroCell(records, columnIndex) {
  return records.filter(({ cells }) => cells[columnIndex] && /[1-9]/.test(cells[columnIndex]));
}

/** Returns evenly spaced records, plus some for each column that is rarely filled. */
function selectSample(records) {
  const stride = Math.ceil(records.length / SAMPLE_SIZE);
  const spacedRecords = records.filter((_, index) => index % stride === 0);
  const rareRecords = listColumnIndexes(findUsualCellCount(spacedRecords))
    .filter(index => isRarelyFilled(spacedRecords, index))
    .flatMap(index => filterByNonZeroCell(records, index).slice(0, MIN_VALUE_COUNT));
  const sampleRecords = [...new Set([...spacedRecords, ...rareRecords])];
  const transactionRecords = sampleRecords.filter(({ cells }) => hasDateAndAmount(cells));
  return transactionRecords.length > 0 ? transactionRecords : sampleRecords;
}

function findUsualCellCount(records) {
  const groups = [...groupBy(records, ({ cells }) => cells.length)];
  groups.sort((first, second) => second[1].length - first[1].length || first[0] - second[0]);
  return groups[0]?.[0] ?? 0;
}

/** Records may be wider than their header only when all are, as with a trailing delimiter. */
function countColumns(titles, sampleRecords) {
  const isHeaderWidthUsed = sampleRecords.some(({ cells }) => cells.length === titles.length);
  return isHeaderWidthUsed
    ? titles.length
    : Math.max(titles.length, findUsualCellCount(sampleRecords));
}

/**
 * Splits CSV text into the `records` below its header and a profile of each column. `preambleText`
 * is the title rows and the header, `sectionHeading` is the last title row or '', and
 * `strayRecords` are title rows that resemble transactions.
 * Throws an AppError when the text is not CSV, is empty or is over a limit.
 */
export function readStatementTable(text) {
  checkStatementText(text);
  const allRecords = splitCsvRecords(text);
  const headerIndex = findHeaderIndex(allRecords);
  const startIndex = headerIndex >= 0 ? headerIndex + 1 : findFirstDataIndex(allRecords);
  const records = allRecords.slice(startIndex);
  checkRowCount(records.length);

  const titles = allRecords[headerIndex]?.cells ?? [];
  const sampleRecords = selectSample(records);
  const columnCount = countColumns(titles, sampleRecords);
  const alignedRecords = sampleRecords.filter(({ cells }) => cells.length <= columnCount);
  const preambleRecords = allRecords.slice(0, startIndex);
  return {
    records,
    columnCount,
    profiles: listColumnIndexes(columnCount).map(index =>
      profileColumn(getCell(titles, index), index, alignedRecords),
    ),
    strayRecords: preambleRecords.filter(({ cells }) => hasDateAndAmount(cells)),
    sectionHeading: preambleRecords.at(headerIndex >= 0 ? -2 : -1)?.text ?? '',
    preambleText: preambleRecords.map(record => record.text).join('\n'),
  };
}
