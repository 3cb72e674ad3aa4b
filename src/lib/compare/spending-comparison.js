import { groupBy, sumBy } from '../arrays';
import { calculateBarFraction } from './bar-scale';

/**
 * Merges one result of `sumSpendingByCategory` for each period into `[{ categoryId, name, bars }]`,
 * largest combined spending first. `bars` has one `{ cents, fraction }` for each period.
 */
export function mergeSpending(spendingLists) {
  const items = spendingLists.flat();
  const maxCents = Math.max(...items.map(item => item.cents));
  const sumBars = row => sumBy(row.bars, bar => bar.cents);

  function buildBar(spending, categoryId) {
    const cents = spending.find(item => item.categoryId === categoryId)?.cents ?? 0;
    return { cents, fraction: calculateBarFraction(cents, maxCents) };
  }

  return [...groupBy(items, item => item.categoryId)]
    .map(([categoryId, [{ name }]]) => ({
      categoryId,
      name,
      bars: spendingLists.map(spending => buildBar(spending, categoryId)),
    }))
    .sort((first, second) => sumBars(second) - sumBars(first));
}

export function hasUnknownSpending(period) {
  return period.hasDamagedRecords || period.lineTotals.reviewCount > 0;
}
