import { areArraysEqual, groupBy, sumBy } from '../../arrays';
import { REVIEW_REASONS } from '../../schemas/line-fields';
import { getDirection } from '../rules/categorise';
import { findSharedValue, getGroupKey, getTransactionGroupKey } from '../rules/import-rules';
import { formatPayeeName } from '../rules/payees';

const REASON_LABELS = {
  category: 'Needs a category',
  receiptGst: 'Needs the GST on the receipt',
  fees: 'Needs the fees taken out',
  invoiceDate: 'Invoiced in this period?',
};

const cacheByFirstTransaction = new WeakMap();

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

function createGroup(key, transactions, { rule, oppositeRule, source, omittedKeys }) {
  const included = omittedKeys?.size
    ? transactions.filter(({ importKey }) => !omittedKeys.has(importKey))
    : transactions;
  const displayed = included.length > 0 ? included : transactions;
  const { payeeKey } = transactions[0];
  const direction = getDirection(transactions[0]);
  const categoryId = findSharedValue(displayed, 'categoryId');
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
    oppositeCategoryId: oppositeRule?.categoryId ?? null,
    businessUsePercent: findSharedValue(displayed, 'businessUsePercent'),
    source: (followsRule && source) || null,
    questions,
    status: included.length > 0 ? getGroupStatus(questions) : 'omitted',
  };
}

function loadGroup(key, transactions, { rulesByGroupKey, sourcesByGroupKey, omittedKeys }) {
  const firstTransaction = transactions[0];
  const oppositeDirection = getDirection(firstTransaction) === 'in' ? 'out' : 'in';
  const groupChoices = {
    rule: rulesByGroupKey.get(key),
    oppositeRule: rulesByGroupKey.get(getGroupKey(oppositeDirection, firstTransaction.payeeKey)),
    source: sourcesByGroupKey?.get(key),
    omittedKeys,
  };
  const inputs = Object.values(groupChoices).concat(transactions);
  const cacheEntry = cacheByFirstTransaction.get(firstTransaction);
  if (cacheEntry && areArraysEqual(cacheEntry.inputs, inputs)) {
    return cacheEntry.group;
  }
  const group = createGroup(key, transactions, groupChoices);
  cacheByFirstTransaction.set(firstTransaction, { inputs, group });
  return group;
}

/**
 * Groups `transactions` by payee and direction, largest total first. A group's `categoryId` and
 * `businessUsePercent` are null when its rows differ. `totalCents` is negative for money out.
 * A group keeps its identity until its rows or its `choices` change.
 */
export function listPayeeGroups(transactions, choices) {
  return [...groupBy(transactions, getTransactionGroupKey)]
    .map(([key, groupTransactions]) => loadGroup(key, groupTransactions, choices))
    .sort((first, second) => Math.abs(second.totalCents) - Math.abs(first.totalCents));
}

/** Returns a group of only the row with `importKey`, or undefined when `group` lacks that row. */
export function narrowGroup(group, importKey) {
  const transaction = group.transactions.find(candidate => candidate.importKey === importKey);
  if (!transaction) {
    return undefined;
  }
  const omittedKeys = new Set(group.includedTransactions.includes(transaction) ? [] : [importKey]);
  return createGroup(group.key, [transaction], { omittedKeys });
}
