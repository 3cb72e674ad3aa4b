import { formatCount } from '../../text';

const NOUNS_BY_LINE_TYPE = {
  transactions: ['transaction', 'transactions'],
  payRuns: ['pay', 'pays'],
  fuelEntries: ['fuel entry', 'fuel entries'],
  manualEntries: ['manual entry', 'manual entries'],
};

export function formatLineCount(lineType, lineCount) {
  return formatCount(lineCount, ...NOUNS_BY_LINE_TYPE[lineType]);
}

/** Returns the lines that count on the BAS as `[{ lineType, lines }]`. */
export function listLineGroups({ transactions, payRuns, fuelEntries, manualEntries }) {
  const reportedTransactions = transactions.filter(({ gstStatus }) => gstStatus !== 'excluded');
  return [
    { lineType: 'transactions', lines: reportedTransactions },
    { lineType: 'payRuns', lines: payRuns },
    { lineType: 'fuelEntries', lines: fuelEntries },
    { lineType: 'manualEntries', lines: manualEntries },
  ];
}
