import { groupBy } from '../../arrays';
import { getLabel } from '../../bas-labels';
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

/** Splits the lines that count on the BAS into `[{ lineType, section, lines }]`. */
export function listLineGroups({ transactions, payRuns, fuelEntries, manualEntries }) {
  const reportedTransactions = transactions.filter(({ gstStatus }) => gstStatus !== 'excluded');
  const entriesBySection = groupBy(manualEntries, entry => getLabel(entry.label).section);
  return [
    { lineType: 'transactions', section: 'gst', lines: reportedTransactions },
    { lineType: 'payRuns', section: 'wages', lines: payRuns },
    { lineType: 'fuelEntries', section: 'fuel', lines: fuelEntries },
    ...[...entriesBySection].map(([section, lines]) => ({
      lineType: 'manualEntries',
      section,
      lines,
    })),
  ];
}
