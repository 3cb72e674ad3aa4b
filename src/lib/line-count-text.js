import { formatCount } from './text';

const NOUNS_BY_LINE_TYPE = {
  transactions: ['transaction', 'transactions'],
  payRuns: ['pay', 'pays'],
  fuelEntries: ['fuel entry', 'fuel entries'],
  manualEntries: ['manual entry', 'manual entries'],
};

export function formatLineCount(lineType, lineCount) {
  return formatCount(lineCount, ...NOUNS_BY_LINE_TYPE[lineType]);
}

/** Formats a count of lines of any type. */
export function formatEntryCount(lineCount) {
  return formatCount(lineCount, 'entry', 'entries');
}
