import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import Papa from 'papaparse';
import { toIsoDate } from '../src/lib/dates';
import { parseDecimal } from '../src/lib/decimal';
import { parseAmount } from '../src/lib/money';

const DELIMITERS = [',', ';', '\t', '|'];
// Two-digit years come first, because yyyy would read `26` as the year 26.
const DATE_FORMATS = ['d-M-yy', 'd-MMMM-yy', 'd-M-yyyy', 'd-MMMM-yyyy', 'MMMM-d-yyyy', 'yyyy-M-d'];
const FREQUENCIES = ['weekly', 'fortnightly', 'monthly'];
const PAYEES_BY_SCALE = new Map([
  [1, { payeeType: 'resident', taxFreeThreshold: false }],
  [2, { payeeType: 'resident', taxFreeThreshold: true }],
  [3, { payeeType: 'foreignResident', taxFreeThreshold: false }],
]);

function parseDate(text) {
  const dateText = text.replace(/[t\s]\d+:.*$/, '').replace(/[\s,./]+/g, '-');
  const date = DATE_FORMATS.map(format => parse(dateText, format, new Date())).find(isValid);
  return date ? toIsoDate(date) : null;
}

function parseBoolean(text) {
  if (/^(true|yes|y|1)$/.test(text)) {
    return true;
  }
  return /^(false|no|n|0)$/.test(text) ? false : null;
}

/** Each `parseCell` takes trimmed, lower-case text and returns null when it is invalid. */
const COLUMNS = [
  { name: 'payment_date', expectation: 'a year-first or day-first date', parseCell: parseDate },
  {
    name: 'frequency',
    expectation: 'weekly, fortnightly or monthly',
    parseCell: text => (FREQUENCIES.includes(text) ? text : null),
  },
  { name: 'gross', expectation: 'an amount in dollars', parseCell: parseAmount },
  {
    name: 'scale',
    expectation: '1, 2 or 3',
    parseCell: text => PAYEES_BY_SCALE.get(parseDecimal(text, 2)) ?? null,
  },
  { name: 'has_study_loan', expectation: 'true or false', parseCell: parseBoolean },
  { name: 'withheld', expectation: 'an amount in dollars', parseCell: parseAmount },
];

function findColumnIndexes({ cells }) {
  const headings = cells.map(cell => cell.replace(/[^a-z]/g, ''));
  return COLUMNS.map(({ name }) => headings.indexOf(name.replaceAll('_', '')));
}

function parseRows(text, delimiter) {
  return Papa.parse(text.replace(/\r\n?/g, '\n'), { delimiter })
    .data.map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.map(cell => cell.trim().toLowerCase()),
    }))
    .filter(({ cells }) => cells.some(Boolean));
}

function parseSample({ rowNumber, cells }, columnIndexes) {
  const [date, frequency, gross, payee, hasStudyLoan, expectedCents] = COLUMNS.map(
    ({ name, expectation, parseCell }, index) => {
      const text = cells[columnIndexes[index]] ?? '';
      const value = parseCell(text);
      if (value === null) {
        throw new Error(`row ${rowNumber}: ${name} must be ${expectation}, received "${text}"`);
      }
      return value;
    },
  );
  return { rowNumber, payRun: { date, frequency, gross, hasStudyLoan, ...payee }, expectedCents };
}

/** Returns `[{ rowNumber, payRun, expectedCents }]`. Throws on the first row that it cannot read. */
export function parseWithholdingSamples(text) {
  for (const delimiter of DELIMITERS) {
    const rows = parseRows(text, delimiter);
    const headerIndex = rows.findIndex(row => !findColumnIndexes(row).includes(-1));
    if (headerIndex >= 0 && headerIndex < rows.length - 1) {
      const columnIndexes = findColumnIndexes(rows[headerIndex]);
      return rows.slice(headerIndex + 1).map(row => parseSample(row, columnIndexes));
    }
  }
  const columnNames = COLUMNS.map(({ name }) => name).join(', ');
  throw new Error(`expected a UTF-8 CSV with sample rows under the columns ${columnNames}`);
}
