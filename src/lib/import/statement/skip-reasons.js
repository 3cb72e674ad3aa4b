import { formatCents, MAX_AMOUNT_CENTS } from '../../money';

/** Records that are correctly left out. */
const EXPECTED_REASONS = {
  pending: 'It is pending or did not go through.',
  zeroAmount: 'The amount is $0.00.',
  summary: 'It is a total or a balance, not a transaction.',
  header: 'It is a row of column headings.',
  heading: 'It is a heading or a note, not a transaction.',
  foreignCurrency: 'It is not in Australian dollars. Add it yourself with its value in dollars.',
};

/** Records that may be transactions and could not be read. */
const UNREADABLE_REASONS = {
  missingDate: 'It has no date.',
  invalidDate: 'The date can’t be read. It needs a day, month and year, like 31/12/2026.',
  dateOrder: 'The day and month are the other way round.',
  missingAmount: 'It has no amount.',
  invalidAmount: 'An amount can’t be read. It should be dollars and cents, like -110.50.',
  amountTooLarge: `The amount is over ${formatCents(MAX_AMOUNT_CENTS)}.`,
  unclearDirection: 'It is not clear whether the money went in or out.',
  cellCount: 'It doesn’t line up with the columns. Look for a stray comma or quotation mark.',
  aboveHeader: 'It is above the column headings.',
  otherTable: 'It is under different column headings. Import that part as its own file.',
};

export function createSkippedRow({ lineNumber, text }, code) {
  return { lineNumber, text, code, reason: EXPECTED_REASONS[code] ?? UNREADABLE_REASONS[code] };
}

export function isUnreadableRow(skippedRow) {
  return skippedRow.code in UNREADABLE_REASONS;
}
