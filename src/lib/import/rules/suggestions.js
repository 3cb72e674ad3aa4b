// An entry of payee-suggestions.json matches when one of its `payees` is the whole payee key or
// one of its `phrases` appears as whole words. The first matching entry wins.
import entriesByDirection from '../../../data/payee-suggestions.json';
import { groupBy } from '../../arrays';
import { findCategory } from '../../categories';
import { removeApostrophes } from '../../text';
import { getPayeeKey } from './payees';

const NO_SUGGESTION = { categoryId: null, likelyCategoryIds: [], feeCategoryId: null };
const DEFAULT_CATEGORY_IDS = {
  in: ['salesTaxable', 'accountTransfers', 'loanProceeds'],
  out: ['tradingStock', 'equipment', 'ownerDrawings'],
};
const QUICK_CATEGORY_COUNT = 3;

function indexEntries(entries) {
  const payeeMatchers = [];
  const phraseMatchers = [];
  entries.forEach(({ payees = [], phrases = [], ...fields }, rank) => {
    const suggestion = { ...NO_SUGGESTION, ...fields };
    payees.forEach(payeeKey => payeeMatchers.push([payeeKey, { rank, suggestion }]));
    phrases.forEach(phrase => phraseMatchers.push({ rank, suggestion, phrase }));
  });
  return {
    matcherByPayeeKey: new Map(payeeMatchers),
    matchersByFirstWord: groupBy(phraseMatchers, ({ phrase }) => phrase.split(' ')[0]),
  };
}

const INDEX_BY_DIRECTION = {
  in: indexEntries(entriesByDirection.in),
  out: indexEntries(entriesByDirection.out),
};

/**
 * Returns { categoryId, likelyCategoryIds, feeCategoryId }. `categoryId` is null unless the match
 * is reliable enough to apply. `feeCategoryId` is null unless the row may be a payout net of fees.
 */
export function findSuggestion(description, direction, payeeKey = getPayeeKey(description)) {
  const { matcherByPayeeKey, matchersByFirstWord } = INDEX_BY_DIRECTION[direction];
  const words = removeApostrophes(description.toLowerCase()).match(/[a-z0-9à-ÿ]+/g) ?? [];
  const text = ` ${words.join(' ')} `;
  let bestMatcher = matcherByPayeeKey.get(payeeKey);
  words.forEach(word => {
    matchersByFirstWord.get(word)?.forEach(matcher => {
      if (matcher.rank < (bestMatcher?.rank ?? Infinity) && text.includes(` ${matcher.phrase} `)) {
        bestMatcher = matcher;
      }
    });
  });
  return bestMatcher?.suggestion ?? NO_SUGGESTION;
}

export function isRefundDescription(description) {
  return /\b(refund(ed)?|reversal)\b|^return\b/i.test(description);
}

/** Returns the few categories to offer as chips for a payee group, the most likely first. */
export function listQuickCategories({ transactions, direction, oppositeCategoryId }) {
  const { categoryId, likelyCategoryIds } = findSuggestion(transactions[0].description, direction);
  const categoryIds = [
    categoryId,
    oppositeCategoryId,
    ...likelyCategoryIds,
    ...DEFAULT_CATEGORY_IDS[direction],
  ];
  return [...new Set(categoryIds)].map(findCategory).filter(Boolean).slice(0, QUICK_CATEGORY_COUNT);
}
