import { FEE_PAYEE_NAME, joinPayeeAndDetails } from '../rules/payees';
import { parseAmountCell } from './amount-cell';
import { filterByTitleRole } from './column-profiles';
import { scoreHeader } from './column-titles';
import { getCell } from './csv-records';
import { createDateParser, isDateCell } from './date-cell';
import { createAmountReader } from './read-amount';
import {
  isPendingHeading,
  isPendingDescription,
  isPendingStatus,
  isSummaryLabel,
} from './row-wording';
import { createSkippedRow } from './skip-reasons';

const TRIAL_RECORD_COUNT = 60;

function readDescription(cells, columns) {
  const details = getCell(cells, columns.description) || getCell(cells, columns.type);
  const payee = getCell(cells, columns.payee);
  const description = payee === '' ? details : joinPayeeAndDetails(payee, details);
  return description.replace(/\s{2,}|[^\S ]/g, ' ');
}

function getUndatedSkipCode(cells, dateCell) {
  if (scoreHeader(cells) > 0) {
    return 'header';
  }
  if (cells.some(cell => isSummaryLabel(cell.trim()))) {
    return 'summary';
  }
  if (dateCell === '') {
    return 'missingDate';
  }
  return isDateCell(dateCell) ? 'dateOrder' : 'invalidDate';
}

/** Returns a function from a record to { date, description, amountCents, feeCents } or { skipCode }. */
function createRecordReader(table, mapping) {
  const { profiles, columnCount } = table;
  const { columns, dateOrder } = mapping;
  const parseDate = createDateParser(dateOrder, /utc/i.test(profiles[columns.date]?.title ?? ''));
  const readAmount = createAmountReader(table, mapping);
  const statusIndexes = filterByTitleRole(profiles, ['status', 'type']).map(({ index }) => index);

  return ({ cells, hasQuoteError }) => {
    if (cells.length > columnCount || (hasQuoteError && cells.length < columnCount)) {
      return { skipCode: scoreHeader(cells) > 0 ? 'header' : 'cellCount' };
    }
    const dateCell = getCell(cells, columns.date);
    const date = parseDate(dateCell);
    if (date === null) {
      return { skipCode: getUndatedSkipCode(cells, dateCell) };
    }
    const description = readDescription(cells, columns);
    if (isSummaryLabel(description)) {
      return { skipCode: 'summary' };
    }
    if (
      isPendingDescription(description) ||
      statusIndexes.some(index => isPendingStatus(getCell(cells, index)))
    ) {
      return { skipCode: 'pending' };
    }
    // A record that ends before its balance may have been cut off in the middle of its amount.
    if (cells.length <= (columns.balance ?? 0)) {
      return { skipCode: 'cellCount' };
    }
    const { skipCode, amountCents, feeCents } = readAmount(cells);
    return skipCode ? { skipCode } : { date, description, amountCents, feeCents };
  };
}

/** A refunded fee, or a fee without a payment, becomes a row of its own. */
function appendRows(rows, { date, description, amountCents, feeCents }) {
  if (amountCents !== 0 && feeCents > 0) {
    rows.push({ date, amountCents, description, feeCents });
    return;
  }
  if (amountCents !== 0) {
    rows.push({ date, amountCents, description });
  }
  if (feeCents !== 0) {
    const feeDescription = joinPayeeAndDetails(FEE_PAYEE_NAME, description);
    rows.push({ date, amountCents: -feeCents, description: feeDescription });
  }
}

function isSameHeader(cells, profiles) {
  return profiles.every(
    ({ title, index }) => title.toLowerCase() === getCell(cells, index).toLowerCase(),
  );
}

/** A heading, such as `Posted transactions`, is a record whose only filled cell has no digit. */
function isSectionHeading({ text, cells }) {
  return !/\d/.test(text) && cells.filter(cell => cell.trim() !== '').length === 1;
}

/** Reads each record of `table` into `rows` or `skippedRows`. `balanceEntries` is for `checkBalance`. */
export function readRows(table, mapping) {
  const readRecord = createRecordReader(table, mapping);
  const balanceIndex = mapping.columns.balance;
  const rows = [];
  const skippedRows = table.strayRecords.map(record => createSkippedRow(record, 'aboveHeader'));
  const balanceEntries = [];
  let isInOtherTable = false;
  let isInPendingSection = isPendingHeading(table.sectionHeading);

  table.records.forEach(record => {
    const result = readRecord(record);
    if (result.skipCode === 'header') {
      isInOtherTable = !isSameHeader(record.cells, table.profiles);
      skippedRows.push(createSkippedRow(record, 'header'));
    } else if (result.skipCode && isSectionHeading(record)) {
      isInPendingSection = isPendingHeading(record.text);
      skippedRows.push(createSkippedRow(record, 'heading'));
    } else if (isInOtherTable) {
      skippedRows.push(createSkippedRow(record, 'otherTable'));
    } else if (result.skipCode || isInPendingSection) {
      skippedRows.push(createSkippedRow(record, result.skipCode ?? 'pending'));
    } else {
      appendRows(rows, result);
      if (balanceIndex !== undefined) {
        balanceEntries.push({
          lineNumber: record.lineNumber,
          netCents: result.amountCents - result.feeCents,
          balanceCents: parseAmountCell(getCell(record.cells, balanceIndex)),
        });
      }
    }
  });
  return { rows, skippedRows, balanceEntries };
}

/** Reads only the first records, to test a candidate mapping. */
export function readFirstRows(table, mapping) {
  return readRows({ ...table, records: table.records.slice(0, TRIAL_RECORD_COUNT) }, mapping);
}
