import { isBlankAmount, parseAmountCell } from './amount-cell';
import { classifyTitle } from './column-titles';
import { getCell } from './csv-records';
import { isDateCell } from './date-cell';

function detectContentType(filledCells, amountCount) {
  if (filledCells.length === 0) {
    return 'empty';
  }
  if (filledCells.filter(isDateCell).length * 2 >= filledCells.length) {
    return 'date';
  }
  return amountCount * 2 >= filledCells.length ? 'number' : 'text';
}

/**
 * Describes one column from its title and a sample of records. `cells` and `amounts` have one
 * entry per record; an amount is signed cents, or null. `usualSign` is that of most amounts.
 */
export function profileColumn(title, index, sampleRecords) {
  const cells = sampleRecords.map(record => getCell(record.cells, index));
  const filledCells = cells.filter(cell => !isBlankAmount(cell));
  const amounts = cells.map(cell => (/\d/.test(cell) ? parseAmountCell(cell) : null));
  const negativeCount = amounts.filter(cents => cents < 0).length;
  const positiveCount = amounts.filter(cents => cents > 0).length;
  return {
    index,
    title,
    ...classifyTitle(title),
    contentType: detectContentType(filledCells, amounts.filter(cents => cents !== null).length),
    cells,
    filledCells,
    amounts,
    negativeCount,
    positiveCount,
    usualSign: negativeCount > positiveCount ? -1 : 1,
  };
}

/** Returns the profiles whose title has one of `titleRoles`, in that order and then by rank. */
export function filterByTitleRole(profiles, titleRoles) {
  return titleRoles.flatMap(titleRole =>
    profiles
      .filter(profile => profile.titleRole === titleRole)
      .sort(
        (first, second) =>
          first.titleRank - second.titleRank || first.title.length - second.title.length,
      ),
  );
}

export function hasAmounts(profile) {
  return profile.contentType === 'number' && profile.negativeCount + profile.positiveCount > 0;
}
