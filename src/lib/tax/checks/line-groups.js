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
