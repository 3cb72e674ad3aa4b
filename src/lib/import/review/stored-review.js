import { listKeysWithFees } from '../import-keys';
import { countRows } from '../plan/row-counts';
import { isClaimablePurchase, isReportedSale } from '../rules/categorise';
import { indexRules } from '../rules/import-rules';
import { getPayeeKey } from '../rules/payees';
import { applyAnswer, selectTransactions } from './apply-answer';
import { listPayeeGroups } from './payee-groups';

function isReasonAnswerable(reason, line) {
  if (reason === 'receiptGst') {
    return isClaimablePurchase(line);
  }
  return reason !== 'fees' || isReportedSale(line);
}

/**
 * Returns `line`, or a copy that every answer can handle: its id and description supply missing
 * keys, and a review reason that its other fields contradict becomes `category`.
 */
function toAnswerableLine(line) {
  const { id, description, importKey, payeeKey, reviewReasons } = line;
  if (importKey && payeeKey && reviewReasons.every(reason => isReasonAnswerable(reason, line))) {
    return line;
  }
  return {
    ...line,
    importKey: importKey || id,
    payeeKey: payeeKey || getPayeeKey(description),
    reviewReasons: reviewReasons.map(reason =>
      isReasonAnswerable(reason, line) ? reason : 'category',
    ),
  };
}

function listImportedLines(transactions) {
  return transactions
    .filter(({ importKey, needsReview }) => importKey || needsReview)
    .map(toAnswerableLine);
}

function filterReviewLines(lines, retainedIds) {
  return lines.filter(({ id, needsReview }) => needsReview || retainedIds?.has(id));
}

/**
 * Groups the stored lines that need review. `retainedIds` is an optional Set of lines to list
 * although they are answered, so that a category can be followed by its business use.
 */
export function listReviewGroups({ transactions, rules, retainedIds }) {
  const lines = filterReviewLines(listImportedLines(transactions), retainedIds);
  return listPayeeGroups(lines, { rulesByGroupKey: indexRules(rules) });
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
  const importedLines = listImportedLines(review.transactions);
  const state = {
    transactions: importedLines,
    period: review.period,
    rateTable: review.rateTable,
    rulesByGroupKey: indexRules(review.rules),
  };
  const candidates = filterReviewLines(importedLines, review.retainedIds);
  const { transactions, rules } = answerLines(state, candidates, target, answer);
  const storedLines = new Set(importedLines);
  const keptIds = new Set(transactions.map(({ id }) => id));
  return {
    inputs: transactions.filter(transaction => !storedLines.has(transaction)),
    removedIds: importedLines.map(({ id }) => id).filter(id => !keptIds.has(id)),
    importRules: rules,
  };
}

export function summariseReviewGroups(groups) {
  const lines = groups.flatMap(group => group.transactions);
  const { reviewCount, invoiceDateCount } = countRows(lines);
  return {
    lineCount: lines.length,
    answeredCount: lines.length - reviewCount,
    invoiceDateCount,
    pendingPayeeCount: groups.filter(group => group.questions.length > 0).length,
  };
}
