import { CATEGORIES } from '../categories';
import { formatPlainAmount, parseAmount } from '../money';
import { listQueryWords } from '../text';

/** An optional filter is offered only while it has a match. */
const FILTERS = [
  { id: 'all', name: 'All', isMatch: () => true },
  { id: 'review', name: 'To review', isOptional: true, isMatch: line => line.needsReview },
  {
    id: 'sales',
    name: 'Sales',
    isMatch: line => line.kind === 'sale' && line.gstStatus !== 'excluded',
  },
  {
    id: 'purchases',
    name: 'Purchases',
    isMatch: line => line.kind === 'purchase' && line.gstStatus !== 'excluded',
  },
  {
    id: 'excluded',
    name: 'Not on BAS',
    isOptional: true,
    isMatch: line => line.gstStatus === 'excluded',
  },
];

/** Returns the `{ id, name, isMatch }` filters to offer. The first matches every transaction. */
export function listTransactionFilters(transactions) {
  return FILTERS.filter(({ isOptional, isMatch }) => !isOptional || transactions.some(isMatch));
}

/** Matches the amount that `word` spells, and any amount that starts with its digits. */
function createAmountMatcher(word) {
  const unsignedWord = word.replace(/^[-−+]/, '');
  const cents = parseAmount(unsignedWord);
  const digits = unsignedWord.replace(/[$,]/g, '');
  return amount =>
    cents !== null && (amount === cents || formatPlainAmount(amount).startsWith(digits));
}

function createWordMatcher(word) {
  const matchingCategories = CATEGORIES.filter(({ name, shortName }) =>
    `${name} ${shortName}`.toLowerCase().includes(word),
  );
  const categoryIds = new Set(matchingCategories.map(({ id }) => id));
  const isAmountMatch = createAmountMatcher(word);
  return line =>
    categoryIds.has(line.categoryId) ||
    line.description.toLowerCase().includes(word) ||
    isAmountMatch(line.amount);
}

/** Keeps the transactions whose description, category or amount matches each word of `query`. */
export function searchTransactions(transactions, query) {
  const words = listQueryWords(query);
  return words.reduce((matches, word) => matches.filter(createWordMatcher(word)), transactions);
}
