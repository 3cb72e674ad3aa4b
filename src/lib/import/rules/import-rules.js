import { getDirection } from './categorise';
import { formatPayeeName, isAnonymousPayee } from './payees';

/** Answers that describe the payee and not only the rows at hand. */
export const REMEMBERED_ANSWER_TYPES = ['category', 'businessUse', 'fullGst'];

export function getGroupKey(direction, payeeKey) {
  return `${direction}|${payeeKey}`;
}

export function getTransactionGroupKey(transaction) {
  return getGroupKey(getDirection(transaction), transaction.payeeKey);
}

export function indexRules(rules) {
  return new Map(rules.map(rule => [getGroupKey(rule.direction, rule.payeeKey), rule]));
}

/** Returns a rule input for the repositories, which upsert by `payeeKey` and `direction`. */
export function createRule(
  { businessId, payeeKey, direction },
  { categoryId, businessUsePercent = 100, chargesFullGst = false },
) {
  const payeeName = formatPayeeName(payeeKey);
  return {
    businessId,
    payeeKey,
    payeeName,
    direction,
    categoryId,
    businessUsePercent,
    chargesFullGst,
  };
}

/** Returns the value of `field` that all `transactions` share, or null when they differ. */
export function findSharedValue(transactions, field) {
  const value = transactions[0][field];
  return transactions.every(transaction => transaction[field] === value) ? value : null;
}

/** Whether treating an unrelated row like `transaction` could never lower the BAS. */
function isSafeForAnyPayee(transaction) {
  const isTaxable = transaction.gstStatus === 'taxable';
  return !transaction.refundType && isTaxable === (transaction.kind === 'sale');
}

/**
 * Returns the rule that remembers `answer` for one group's answered `transactions`, or null when
 * the group has no category, or names nobody and could match unrelated rows in the user's favour.
 */
export function deriveRule({ businessId, previousRule, transactions, answer }) {
  const categoryId =
    answer.categoryId ?? findSharedValue(transactions, 'categoryId') ?? previousRule?.categoryId;
  const categoryRows = transactions.filter(candidate => candidate.categoryId === categoryId);
  const [transaction] = categoryRows;
  if (!transaction || (isAnonymousPayee(transaction.payeeKey) && !isSafeForAnyPayee(transaction))) {
    return null;
  }
  const keptRule = previousRule?.categoryId === categoryId ? previousRule : undefined;
  return createRule(
    { businessId, payeeKey: transaction.payeeKey, direction: getDirection(transaction) },
    {
      categoryId,
      businessUsePercent:
        findSharedValue(categoryRows, 'businessUsePercent') ?? keptRule?.businessUsePercent,
      chargesFullGst: answer.type === 'fullGst' ? answer.chargesFullGst : keptRule?.chargesFullGst,
    },
  );
}
