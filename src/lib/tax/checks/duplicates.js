import { groupBy } from '../../arrays';
import { normaliseName } from '../../text';
import { createFinding } from './finding';
import { formatLineCount, listLineGroups } from './line-groups';

// A small item that keeps recurring, such as a toll or a haircut, can happen twice in a day.
const ROUTINE_ITEM_MAX_CENTS = 100_00;
const ROUTINE_ITEM_MIN_COUNT = 3;

function listRepeatedLines(lines, getKey) {
  return [...groupBy(lines, getKey).values()].filter(group => group.length > 1).flat();
}

function getPaymentKey({ kind, refundType, date, amount }) {
  return `${kind}|${refundType}|${date}|${amount}`;
}

function isRoutineItem(itemLines) {
  return (
    itemLines.length >= ROUTINE_ITEM_MIN_COUNT && itemLines[0].amount <= ROUTINE_ITEM_MAX_CENTS
  );
}

/** Lines without a description are not compared, because quick entries share a default date. */
function listTypedDuplicates(typedLines) {
  const linesByItem = groupBy(
    typedLines.filter(line => line.description),
    line => `${line.amount}|${normaliseName(line.description)}`,
  );
  return [...linesByItem.values()]
    .filter(itemLines => itemLines.length > 1 && !isRoutineItem(itemLines))
    .flatMap(itemLines => listRepeatedLines(itemLines, getPaymentKey));
}

/** A bank words a payment differently from the user, so descriptions are not compared. */
function listTypedAndImportedDuplicates(transactions) {
  return [...groupBy(transactions, getPaymentKey).values()]
    .filter(group => group.some(line => line.importId) && group.some(line => !line.importId))
    .flat();
}

/** Identical imported rows are separate payments, because an import never adds a row twice. */
function listDuplicateTransactions(transactions) {
  // Grouping by a number first avoids building a string key for most lines.
  const candidates = [...groupBy(transactions, line => line.amount).values()]
    .filter(group => group.length > 1 && group.some(line => !line.importId))
    .flat();
  const typedDuplicates = listTypedDuplicates(candidates.filter(line => !line.importId));
  return [...new Set(typedDuplicates.concat(listTypedAndImportedDuplicates(candidates)))];
}

function listDuplicatePayRuns(payRuns) {
  return listRepeatedLines(
    payRuns.filter(payRun => payRun.employeeLabel),
    ({ date, gross, employeeLabel }) => `${date}|${gross}|${normaliseName(employeeLabel)}`,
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
