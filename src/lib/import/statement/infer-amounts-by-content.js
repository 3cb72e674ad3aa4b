import { checkBalance } from './balance-check';
import { listAmountIndexes } from './column-mapping';
import { filterByTitleRole, hasAmounts } from './column-profiles';
import { findIndicatorIndex } from './infer-direction';
import { readFirstRows } from './read-rows';

const MAX_CANDIDATE_COUNT = 5;
/** Account and cheque numbers have a leading zero, or more digits than a likely whole amount. */
const IDENTIFIER = /^(0\d+|\d{7,})$/;

function isIdentifierColumn({ titleRole, filledCells }) {
  return titleRole === 'identifier' || filledCells.every(cell => IDENTIFIER.test(cell));
}

function scoreAmountColumn({ filledCells, negativeCount, positiveCount }) {
  const hasCents = filledCells.some(cell => /[.,$]/.test(cell));
  return Number(hasCents) + Number(negativeCount > 0) + Number(negativeCount * positiveCount > 0);
}

function isDebitCreditPair(debitProfile, creditProfile) {
  return (
    debitProfile.titleRole !== 'credit' &&
    creditProfile.titleRole !== 'debit' &&
    creditProfile.usualSign >= debitProfile.usualSign &&
    debitProfile.amounts.every((cents, index) => !cents || !creditProfile.amounts[index])
  );
}

/** Returns each way in which `candidates` could hold the amounts, the most likely first. */
function listLayouts(candidates, profiles) {
  const pairLayouts = candidates.flatMap(debitProfile =>
    candidates
      .filter(creditProfile => isDebitCreditPair(debitProfile, creditProfile))
      .map(creditProfile => ({ debit: debitProfile.index, credit: creditProfile.index })),
  );
  const singleLayouts = candidates.map(profile => ({
    amount: profile.index,
    indicator: findIndicatorIndex(profiles, profile),
  }));
  return [...pairLayouts, ...singleLayouts];
}

/** Returns the layout, with its balance column, that most running balances agree with. */
function findBalancedLayout(table, baseMapping, layouts, balanceProfiles) {
  const trials = layouts.flatMap(layout =>
    balanceProfiles
      .filter(({ index }) => !listAmountIndexes(layout).includes(index))
      .map(({ index }) => {
        const columns = { ...baseMapping.columns, ...layout, balance: index };
        const { balanceEntries } = readFirstRows(table, { ...baseMapping, columns });
        const { status, matchCount } = checkBalance(balanceEntries);
        return { columns, score: matchCount * 2 + Number(status === 'verified') };
      }),
  );
  trials.sort((first, second) => second.score - first.score);
  return trials[0]?.score > 0 ? trials[0].columns : null;
}

/** Returns { columns, ambiguities } for the money columns of a file whose titles do not name them. */
export function inferAmountsByContent(table, baseMapping) {
  const { profiles } = table;
  const numberProfiles = profiles
    .filter(profile => hasAmounts(profile) && !isIdentifierColumn(profile))
    .filter(({ index }) => index !== baseMapping.columns.date)
    .sort(
      (first, second) =>
        scoreAmountColumn(second) - scoreAmountColumn(first) || first.index - second.index,
    )
    .slice(0, MAX_CANDIDATE_COUNT);
  const candidates = numberProfiles.filter(
    ({ titleRole }) => !['balance', 'foreign', 'gst'].includes(titleRole),
  );
  const layouts = listLayouts(candidates, profiles);
  if (layouts.length === 0) {
    // Mapping a titled column of unreadable cells lets each row report its own cause.
    const amount = filterByTitleRole(profiles, ['amount'])[0]?.index;
    return { columns: { amount }, ambiguities: [] };
  }
  const balancedColumns = findBalancedLayout(table, baseMapping, layouts, numberProfiles);
  if (balancedColumns) {
    // Another column with cents may be the gross amount of which the balance follows the net.
    const mappedIndexes = Object.values(balancedColumns);
    const hasUnmappedAmounts = candidates.some(
      profile => !mappedIndexes.includes(profile.index) && scoreAmountColumn(profile) > 0,
    );
    return { columns: balancedColumns, ambiguities: hasUnmappedAmounts ? ['unusedAmounts'] : [] };
  }
  const [columns] = layouts;
  const hasOtherCandidates = candidates.length > listAmountIndexes(columns).length;
  return { columns, ambiguities: hasOtherCandidates ? ['amountColumn'] : [] };
}
