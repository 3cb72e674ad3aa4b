import Papa from 'papaparse';

import { sumBy } from '../../arrays';
import { checkLineLengths, checkRowCount } from './file-checks';
import { parseAmountCell } from './amount-cell';
import { isDateCell } from './date-cell';

const DELIMITERS = [',', ';', '\t', '|'];
/**
 * Under Hermes, Papa.parse takes quadratic time on long quoted text, and its `chunkSize` option
 * takes quadratic memory. It is therefore given a few lines at a time.
 */
const BATCH_LINE_COUNT = 64;

/** The number of records at the top of a file that may be titles and the header. */
export const MAX_PREAMBLE_COUNT = 40;

/** Returns the trimmed cell, or '' when the column is not mapped or the record is too short. */
export function getCell(cells, index) {
  return index === undefined || index >= cells.length ? '' : cells[index].trim();
}

export function hasDateAndAmount(cells) {
  const dateIndex = cells.findIndex(cell => isDateCell(cell.trim()));
  return (
    dateIndex >= 0 &&
    cells.some((cell, index) => index !== dateIndex && parseAmountCell(cell.trim()) !== null)
  );
}

function hasContent(line) {
  return /[^\s,;|"]/.test(line);
}

/** Drops trailing empty lines, of which a spreadsheet can save a million. */
function splitLines(text) {
  const lines = text.replace(/\r\n?/g, '\n').split('\n');
  return lines.slice(0, lines.findLastIndex(hasContent) + 1);
}

function parseCsv(text, delimiter) {
  // Papa reads a quote as text when a space separates it from the delimiter.
  const csvText = text.split(`${delimiter} "`).join(`${delimiter}"`);
  return Papa.parse(csvText, { delimiter, newline: '\n' });
}

/** Papa's own guess counts cells only, so title rows and decimal commas mislead it. */
function detectDelimiter(lines) {
  const startIndex = lines.findIndex(hasContent);
  const prefix = lines.slice(startIndex, startIndex + MAX_PREAMBLE_COUNT).join('\n');
  const candidates = DELIMITERS.filter(delimiter => prefix.includes(delimiter)).map(delimiter => {
    const { data } = parseCsv(prefix, delimiter);
    return {
      delimiter,
      rowCount: data.filter(hasDateAndAmount).length,
      cellCount: sumBy(data, cells => cells.length),
    };
  });
  candidates.sort(
    (first, second) => second.rowCount - first.rowCount || second.cellCount - first.cellCount,
  );
  return candidates[0]?.delimiter ?? ',';
}

/** An unclosed quote joins the lines after it into one record. This separates them again. */
function splitJoinedRecord(record, delimiter) {
  const lines = record.text.split('\n');
  const isTransactionLine = line => hasDateAndAmount(line.replace(/"/g, '').split(delimiter));
  if (!record.hasQuoteError && lines.filter(isTransactionLine).length < 2) {
    return [record];
  }
  return lines.map((text, index) => {
    const { data, errors } = parseCsv(text, delimiter);
    const lineNumber = record.lineNumber + index;
    return { lineNumber, text, cells: data[0] ?? [], hasQuoteError: errors.length > 0 };
  });
}

/** Returns the `records` of the batch that starts at `startIndex`, and the next batch's index. */
function parseBatch(lines, startIndex, delimiter) {
  const endIndex = startIndex + BATCH_LINE_COUNT;
  const { data, errors } = parseCsv(lines.slice(startIndex, endIndex).join('\n'), delimiter);
  // The last record may continue past the batch, so the next batch starts with it.
  const completeData = endIndex < lines.length && data.length > 1 ? data.slice(0, -1) : data;
  const errorIndexes = new Set(errors.map(error => error.row));
  const records = [];
  let nextIndex = startIndex;
  completeData.forEach((cells, index) => {
    const hasQuoteError = errorIndexes.has(index);
    const record = { lineNumber: nextIndex + 1, text: lines[nextIndex], cells, hasQuoteError };
    const lineCount = cells.join('').split('\n').length;
    if (lineCount === 1) {
      records.push(record);
    } else {
      const text = lines.slice(nextIndex, nextIndex + lineCount).join('\n');
      records.push(...splitJoinedRecord({ ...record, text }, delimiter));
    }
    nextIndex += lineCount;
  });
  return { records, nextIndex };
}

/**
 * Returns the non-empty records of CSV text as { lineNumber, text, cells, hasQuoteError }.
 * `lineNumber` is the physical line, from 1, on which the record starts.
 */
export function splitCsvRecords(text) {
  const lines = splitLines(text);
  checkLineLengths(lines);
  const delimiter = detectDelimiter(lines);
  const records = [];
  let lineIndex = 0;
  while (lineIndex < lines.length) {
    const batch = parseBatch(lines, lineIndex, delimiter);
    records.push(...batch.records.filter(record => hasContent(record.text)));
    checkRowCount(records.length - MAX_PREAMBLE_COUNT);
    lineIndex = batch.nextIndex;
  }
  return records;
}
