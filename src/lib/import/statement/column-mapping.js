// A mapping is { columns, isSignReversed, dateOrder }. `columns` holds the column index of each
// role that the file has.

export const COLUMN_ROLE_OPTIONS = [
  { value: 'unused', label: 'Not used' },
  { value: 'date', label: 'Date' },
  { value: 'description', label: 'Description' },
  { value: 'amount', label: 'Amount' },
  { value: 'debit', label: 'Money out' },
  { value: 'credit', label: 'Money in' },
  { value: 'balance', label: 'Balance' },
  { value: 'payee', label: 'Payee' },
  { value: 'type', label: 'Transaction type' },
  { value: 'indicator', label: 'In or out (CR or DR)' },
  { value: 'fee', label: 'Fee to take off the amount' },
  { value: 'gst', label: 'GST to add to the amount' },
  { value: 'currency', label: 'Currency' },
];

export const DATE_ORDER_OPTIONS = [
  { value: 'dayFirst', label: 'Day, month, year' },
  { value: 'monthFirst', label: 'Month, day, year' },
  { value: 'yearFirst', label: 'Year, month, day' },
];

const CONFLICTING_ROLES = { amount: ['debit', 'credit'], debit: ['amount'], credit: ['amount'] };

export function getColumnRole({ columns }, columnIndex) {
  return Object.keys(columns).find(role => columns[role] === columnIndex) ?? 'unused';
}

/** Returns a mapping in which only `columnIndex` has `role`, and no conflicting role remains. */
export function assignColumnRole(mapping, columnIndex, role) {
  const keptEntries = Object.entries(mapping.columns).filter(
    ([otherRole, index]) => index !== columnIndex && !CONFLICTING_ROLES[role]?.includes(otherRole),
  );
  const entries = role === 'unused' ? keptEntries : [...keptEntries, [role, columnIndex]];
  return { ...mapping, columns: Object.fromEntries(entries) };
}

/** Exchanges money in and money out. Separate columns exchange roles, so their labels stay true. */
export function swapDirection(mapping) {
  if (mapping.columns.amount !== undefined) {
    return { ...mapping, isSignReversed: !mapping.isSignReversed };
  }
  const { debit, credit } = mapping.columns;
  return { ...mapping, columns: { ...mapping.columns, debit: credit, credit: debit } };
}

/** Returns the indexes of the amount column, or of the money out and money in columns. */
export function listAmountIndexes({ amount, debit, credit }) {
  return [amount, debit, credit].filter(index => index !== undefined);
}
