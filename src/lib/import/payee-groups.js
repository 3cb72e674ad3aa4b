import { groupBy, sumBy } from '../arrays';
import { REVIEW_REASONS } from '../schemas/line-fields';
import { getDirection } from './categorise';
import { findSharedValue, getGroupKey, getTransactionGroupKey } from './import-rules';
import { formatPayeeName } from './payees';

const REASON_LABELS = {
  category: 'Needs a category',
  receiptGst: 'Needs the GST on the receipt',
  fees: 'Needs the fees taken out',
  invoiceDate: 'Invoiced in this period?',
};

function listQuestions(transactions) {
  const unanswered = transactions.filter(({ reviewReasons }) => reviewReasons.length > 0);
  return REVIEW_REASONS.map(reason => {
    const pending = unanswered.filter(({ reviewReasons }) => reviewReasons.includes(reason));
    const totalCents = sumBy(pending, ({ amount }) => amount);
    return { reason, label: REASON_LABELS[reason], rowCount: pending.length, totalCents };
  }).filter(({ rowCount }) => rowCount > 0);
}

function getGroupStatus(questions) {
  if (questions.length === 0) {
    return 'complete';
  }
  return questions[0].reason === 'category' ? 'needsCategory' : 'needsAnswer';
}

function createGroup(key, transactions, { rulesByGroupKey, sourcesByGroupKey, omittedKeys }) {
  const included = omittedKeys?.size
    ? transactions.filter(({ importKey }) => !omittedKeys.has(importKey))
    : transactions;
  const displayed = included.length > 0 ? included : transactions;
  const { payeeKey } = transactions[0];
  const direction = getDirection(transactions[0]);
  const oppositeKey = getGroupKey(direction === 'in' ? 'out' : 'in', payeeKey);
  const categoryId = findSharedValue(displayed, 'categoryId');
  const rule = rulesByGroupKey.get(key);
  const followsRule = rule?.categoryId === categoryId;
  const questions = listQuestions(included);
  return {
    key,
    payeeName: formatPayeeName(payeeKey),
    direction,
    transactions,
    includedTransactions: included,
    totalCents: (direction === 'in' ? 1 : -1) * sumBy(displayed, ({ amount }) => amount),
    categoryId,
    oppositeCategoryId: rulesByGroupKey.get(oppositeKey)?.categoryId ?? null,
    businessUsePercent: findSharedValue(displayed, 'businessUsePercent'),
    source: (followsRule && sourcesByGroupKey?.get(key)) || null,
    questions,
    status: included.length > 0 ? getGroupStatus(questions) : 'omitted',
  };
}

/**
 * Groups `transactions` by payee and direction, largest total first. A group's `categoryId` and
 * `businessUsePercent` are null when its rows differ. `totalCents` is negative for money out.
 */
export function listPayeeGroups(transactions, choices) {
  return [...groupBy(transactions, getTransactionGroupKey)]
    .map(([key, groupTransactions]) => createGroup(key, groupTransactions, choices))
    .sort((first, second) => Math.abs(second.totalCents) - Math.abs(first.totalCents));
}

/** Returns a group of only the row with `importKey`, or undefined when `group` lacks that row. */
export function narrowGroup(group, importKey) {
  const transaction = group.transactions.find(candidate => candidate.importKey === importKey);
  if (!transaction) {
    return undefined;
  }
  const omittedKeys = new Set(group.includedTransactions.includes(transaction) ? [] : [importKey]);
  return createGroup(group.key, [transaction], { rulesByGroupKey: new Map(), omittedKeys });
}
