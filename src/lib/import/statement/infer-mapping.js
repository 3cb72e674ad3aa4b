import { hasForeignCurrency, isAustralianCurrency, parseIndicatorCell } from './amount-cell';
import { listAmountIndexes } from './column-mapping';
import { filterByTitleRole } from './column-profiles';
import { inferAmountsByContent } from './infer-amounts-by-content';
import { hasUnreadableMoneyColumn, inferAmountsByTitle } from './infer-amounts-by-title';
import { inferDateColumn } from './infer-dates';
import { findIndicatorIndex, inferDirection } from './infer-direction';

function isCurrencyColumn({ titleRole, contentType, filledCells }) {
  const hasCurrencyCodes =
    filledCells.every(cell => cell.length === 3) &&
    filledCells.some(cell => isAustralianCurrency(cell) || hasForeignCurrency(cell));
  return (
    contentType === 'text' && (titleRole === 'currency' || (titleRole === null && hasCurrencyCodes))
  );
}

/** A currency column does not apply to an amount that the file has already converted to dollars. */
function findCurrencyIndex(profiles, amountIndexes) {
  const hasTitle = pattern => profiles.some(({ title }) => pattern.test(title));
  const isConverted =
    amountIndexes.some(index => /\bAUD\b/i.test(profiles[index].title)) ||
    (hasTitle(/(foreign|original).*amount/i) && !hasTitle(/(foreign|original).?currency$/i));
  const [currencyProfile] = filterByTitleRole(profiles.filter(isCurrencyColumn), [
    'currency',
    null,
  ]);
  return isConverted ? undefined : currencyProfile?.index;
}

function countDistinctLetters({ filledCells }) {
  return [...new Set(filledCells)].join('').replace(/[^a-z]/gi, '').length;
}

/** Without a title, the description is the column with the most varied wording. */
function inferTextColumns(profiles, dateIndex) {
  const textProfiles = profiles.filter(
    profile =>
      profile.contentType === 'text' && profile.index !== dateIndex && !isCurrencyColumn(profile),
  );
  const [description, payee, type] = ['description', 'payee', 'type'].map(
    titleRole => filterByTitleRole(textProfiles, [titleRole])[0]?.index,
  );
  if (description !== undefined || payee !== undefined) {
    return { description, payee, type };
  }
  const [firstProfile, secondProfile] = filterByTitleRole(textProfiles, [null, 'note', 'debit'])
    .filter(
      ({ filledCells }) => textProfiles.length === 1 || !filledCells.every(parseIndicatorCell),
    )
    .sort((first, second) => countDistinctLetters(second) - countDistinctLetters(first));
  return { description: firstProfile?.index, type: type ?? secondProfile?.index };
}

/** Whether an unquoted `1,250.00` seems to have become the cells `1` and `250.00`. */
function hasSplitAmounts(profiles, amountIndex) {
  const nextCells = profiles[amountIndex + 1]?.cells ?? [];
  return profiles[amountIndex].cells.some(
    (cell, index) => /^[-+($]*\d{1,3}$/.test(cell) && /^\d{3}(\.\d\d)?\)?$/.test(nextCells[index]),
  );
}

/** Drops unmapped roles. Where two roles share a column, the later one keeps it. */
function compactColumns(columns) {
  const roleByIndex = new Map(Object.entries(columns).map(([role, index]) => [index, role]));
  roleByIndex.delete(undefined);
  return Object.fromEntries([...roleByIndex].map(([index, role]) => [role, index]));
}

/** Returns the most likely mapping of `table`, and a code for each thing that it leaves open. */
export function inferMapping(table) {
  const { profiles } = table;
  const dates = inferDateColumn(profiles);
  const baseMapping = {
    columns: { date: dates.index, ...inferTextColumns(profiles, dates.index) },
    isSignReversed: false,
    dateOrder: dates.dateOrder,
  };
  const amounts = inferAmountsByTitle(profiles) ?? inferAmountsByContent(table, baseMapping);
  const amountIndexes = listAmountIndexes(amounts.columns);
  const amountProfile = profiles[amounts.columns.amount];
  const numberProfiles = profiles.filter(({ contentType }) => contentType === 'number');
  const columns = compactColumns({
    ...baseMapping.columns,
    balance: filterByTitleRole(numberProfiles, ['balance'])[0]?.index,
    currency: findCurrencyIndex(profiles, amountIndexes),
    indicator: amountProfile && findIndicatorIndex(profiles, amountProfile),
    ...amounts.columns,
  });
  if (amountIndexes.length === 0) {
    return { mapping: { ...baseMapping, columns }, ambiguities: [] };
  }

  const direction = inferDirection(table, { ...baseMapping, columns });
  const ambiguities = [...dates.ambiguities, ...amounts.ambiguities, ...direction.ambiguities];
  if (amountIndexes.some(index => hasSplitAmounts(profiles, index))) {
    ambiguities.push('splitAmount');
  }
  if (amountIndexes.some(index => /cents/i.test(profiles[index].title))) {
    ambiguities.push('centsColumn');
  }
  if (hasUnreadableMoneyColumn(profiles)) {
    ambiguities.push('unreadableAmounts');
  }
  return { mapping: direction.mapping, ambiguities };
}
