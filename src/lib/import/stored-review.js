import { applyAnswer, listKeysWithFees, selectTransactions } from './apply-answer';
import { indexRules } from './import-rules';
import { listPayeeGroups } from './payee-groups';

/** `retainedIds` is a Set of lines to keep although they are answered, so they can be adjusted. */
function listReviewLines({ transactions, retainedIds }) {
  return transactions.filter(
    ({ id, importKey, needsReview }) => importKey && (needsReview || retainedIds?.has(id)),
  );
}

/** Groups the stored lines that need review. `review` is { transactions, rules, retainedIds? }. */
export function listReviewGroups(review) {
  return listPayeeGroups(listReviewLines(review), { rulesByGroupKey: indexRules(review.rules) });
}

function answerLines(state, candidates, target, answer) {
  if (answer.type !== 'inclusion') {
    return applyAnswer(state, candidates, target, answer);
  }
  const omittedLines = answer.isIncluded ? [] : selectTransactions(candidates, target);
  const omittedKeys = new Set(listKeysWithFees(omittedLines));
  const transactions = state.transactions.filter(({ importKey }) => !omittedKeys.has(importKey));
  return { transactions, rules: [] };
}

/**
 * Returns { inputs, removedIds, importRules } for the `saveLines` call that stores `answer`.
 * `review` is { transactions, rules, period, rateTable, retainedIds? }, with all the period's
 * transactions. `target` and `answer` are as for `answerImportPlan`; leaving a line out deletes it.
 */
export function answerStoredLines(review, target, answer) {
  const importedLines = review.transactions.filter(({ importKey }) => importKey);
  const state = {
    transactions: importedLines,
    period: review.period,
    rateTable: review.rateTable,
    rulesByGroupKey: indexRules(review.rules),
  };
  const { transactions, rules } = answerLines(state, listReviewLines(review), target, answer);
  const storedLines = new Set(importedLines);
  const keptIds = new Set(transactions.map(({ id }) => id));
  return {
    inputs: transactions.filter(transaction => !storedLines.has(transaction)),
    removedIds: importedLines.map(({ id }) => id).filter(id => !keptIds.has(id)),
    importRules: rules,
  };
}
