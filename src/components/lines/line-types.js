/** The form route of each type of line, and the noun that users know it by. */
export const LINE_TYPE_DETAILS = {
  transactions: { formRoute: 'TransactionForm', noun: 'transaction' },
  payRuns: { formRoute: 'PayRunForm', noun: 'pay run' },
  fuelEntries: { formRoute: 'FuelEntryForm', noun: 'fuel entry' },
  manualEntries: { formRoute: 'ManualEntryForm', noun: 'manual entry' },
};
