import { normaliseName } from '../text';

const SUGGESTION_COUNT = 3;

/**
 * Returns `{ key, transaction }` for the first of `transactions` with each description. A line that
 * needs review has no settings worth copying, and is left out.
 */
export function indexDescriptions(transactions) {
  const entriesByKey = new Map();
  transactions.forEach(transaction => {
    const key = normaliseName(transaction.description);
    if (key !== '' && !transaction.needsReview && !entriesByKey.has(key)) {
      entriesByKey.set(key, { key, transaction });
    }
  });
  return [...entriesByKey.values()];
}

/** Returns the first few transactions of `index` in which `query` starts a word of the description. */
export function suggestTransactions(index, query) {
  const prefix = normaliseName(query);
  if (prefix === '') {
    return [];
  }
  return index
    .filter(({ key }) => key.startsWith(prefix) || key.includes(` ${prefix}`))
    .slice(0, SUGGESTION_COUNT)
    .map(({ transaction }) => transaction);
}
