import { formatCount } from '../../text';
import { listAmountIndexes } from './column-mapping';
import { isUnreadableRow } from './skip-reasons';

const MESSAGES = {
  noRows: 'This file has no transactions. Check the date range and export it again.',
  noDateColumn: 'No column of dates was found. Choose the column that has the date.',
  noAmountColumn: 'No column of amounts was found. Choose the column that has the amount.',
  dateColumn: 'More than one column has dates. Check that the right one is used.',
  dateOrder: 'The dates can be read in more than one way. Check the order of day, month and year.',
  amountColumn: 'More than one column could be the amount. Check that the right one is used.',
  unusedAmounts: 'A column of amounts is not used. Check whether it should be.',
  unreadableAmounts: 'A column of amounts can’t be read. Check that the rows are right without it.',
  splitAmount: 'Some amounts seem to be split in two at a comma, like 1,250.00. Check them.',
  centsColumn:
    'These amounts seem to be in cents. If so, change them to dollars in the file first.',
  feeColumn: 'This file has a fee column. Check whether the fee still has to come off the amount.',
  excludesGst: 'These amounts seem to leave out GST. Check that each shows the full amount paid.',
  unsignedAmounts: 'Nothing in this file says whether the money went in or out. Check which it is.',
  direction: 'Check that money in and money out are the right way round.',
  ledger: 'This looks like an accounting ledger, where Debit is money in. Check the direction.',
};

/** A running balance that agrees with the rows resolves these ambiguities. */
const RESOLVED_BY_BALANCE = ['amountColumn', 'splitAmount', 'feeColumn'];
/** One such row suggests that the rows which were read may be wrong too. */
const STRUCTURAL_SKIP_CODES = ['dateOrder', 'otherTable', 'cellCount', 'unclearDirection'];
const MAX_UNREADABLE_RATIO = 0.25;

function createReason(code) {
  return { code, message: MESSAGES[code] };
}

function describeSkippedRows(skippedRows) {
  const [{ lineNumber, reason }] = skippedRows;
  const rowCount = formatCount(skippedRows.length, 'row');
  return {
    code: 'skippedRows',
    message: `${rowCount} can’t be used. Line ${lineNumber}: ${reason}`,
  };
}

function explainEmptyResult({ columns }, skippedRows) {
  if (skippedRows.length === 0) {
    return createReason('noRows');
  }
  if (columns.date === undefined) {
    return createReason('noDateColumn');
  }
  return listAmountIndexes(columns).length === 0
    ? createReason('noAmountColumn')
    : describeSkippedRows(skippedRows);
}

/** Returns { code, message } for each thing that the user must check before the rows are used. */
export function listConfirmationReasons({ mapping, ambiguities, rows, skippedRows, balanceCheck }) {
  if (rows.length === 0) {
    return [explainEmptyResult(mapping, skippedRows)];
  }
  const reasons = ambiguities
    .filter(code => balanceCheck.status !== 'verified' || !RESOLVED_BY_BALANCE.includes(code))
    .map(createReason);
  if (balanceCheck.status === 'mismatched') {
    reasons.push({ code: 'balance', message: balanceCheck.message });
  }
  const unreadableRows = skippedRows.filter(isUnreadableRow);
  if (
    unreadableRows.length > (rows.length + unreadableRows.length) * MAX_UNREADABLE_RATIO ||
    unreadableRows.some(({ code }) => STRUCTURAL_SKIP_CODES.includes(code))
  ) {
    reasons.push(describeSkippedRows(unreadableRows));
  }
  return reasons;
}
