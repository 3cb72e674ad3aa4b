import { groupBy } from '../../arrays';
import { formatLineCount } from '../../line-count-text';
import { normaliseName } from '../../text';
import { listEmployeePays } from './employee-pays';
import { createFinding } from './finding';
import { listLineGroups } from './line-groups';

// A small item that keeps recurring, such as a toll or a haircut, can happen twice in a day.
const ROUTINE_ITEM_MAX_CENTS = 100_00;
const ROUTINE_ITEM_MIN_COUNT = 3;

/** Returns each group of two or more lines that share a key. */
function listRepeatedGroups(lines, getKey) {
  return [...groupBy(lines, getKey).values()].filter(group => group.length > 1);
}

function listRepeatedLines(lines, getKey) {
  return listRepeatedGroups(lines, getKey).flat();
}

function getItemKey({ amount, description }) {
  return `${amount}|${normaliseName(description)}`;
}

function isTyped(transaction) {
  return !transaction.importId;
}

function omitRoutineItems(duplicates, transactions) {
  const smallAmounts = new Set(
    duplicates.map(line => line.amount).filter(amount => amount <= ROUTINE_ITEM_MAX_CENTS),
  );
  const linesByItem = groupBy(
    transactions.filter(line => smallAmounts.has(line.amount)),
    getItemKey,
  );
  return duplicates.filter(
    line => (linesByItem.get(getItemKey(line))?.length ?? 0) < ROUTINE_ITEM_MIN_COUNT,
  );
}

/** Identical imported rows are separate payments, because an import never adds a row twice. */
function listDuplicateTransactions(transactions) {
  // Grouping one field at a time avoids building a string key for most lines.
  const matchingGroups = listRepeatedGroups(transactions, line => line.amount)
    .flatMap(group => listRepeatedGroups(group, line => line.date))
    .flatMap(group => listRepeatedGroups(group, line => `${line.kind}|${line.refundType}`))
    .filter(group => group.some(isTyped));
  // A bank words a payment differently from the user, so descriptions are not compared.
  const importedDuplicates = matchingGroups.filter(group => !group.every(isTyped)).flat();
  // Quick entries share a default date, so lines without a description are not compared.
  const typedDuplicates = matchingGroups
    .filter(group => group.every(isTyped))
    .map(group => group.filter(line => line.description))
    .flatMap(group => listRepeatedLines(group, getItemKey));
  return importedDuplicates.concat(omitRoutineItems(typedDuplicates, transactions));
}

function listDuplicatePayRuns(payRuns) {
  return listEmployeePays(payRuns).flatMap(pays =>
    listRepeatedLines(pays, ({ date, gross }) => `${date}|${gross}`),
  );
}

function listDuplicateFuelEntries(fuelEntries) {
  return listRepeatedLines(
    fuelEntries,
    ({ date, litres, category, fuelType }) => `${date}|${litres}|${category}|${fuelType}`,
  );
}

function listDuplicateManualEntries(manualEntries) {
  return listRepeatedLines(
    manualEntries,
    ({ date, label, amount, description }) => `${date}|${label}|${amount}|${description}`,
  );
}

const DUPLICATE_LISTERS = {
  transactions: listDuplicateTransactions,
  payRuns: listDuplicatePayRuns,
  fuelEntries: listDuplicateFuelEntries,
  manualEntries: listDuplicateManualEntries,
};

export function checkDuplicates(periodRecords) {
  return listLineGroups(periodRecords)
    .map(group => ({ ...group, lines: DUPLICATE_LISTERS[group.lineType](group.lines) }))
    .filter(({ lines }) => lines.length > 0)
    .map(group =>
      createFinding({
        ...group,
        kind: 'duplicates',
        title: `${formatLineCount(group.lineType, group.lines.length)} look like duplicates`,
        detail: 'Each has the same date and amount as another. Delete any that you entered twice.',
        isAdvisory: true,
      }),
    );
}
