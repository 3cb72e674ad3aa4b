import { groupBy } from '../../arrays';
import { findCategory } from '../../categories';
import { createRule, getGroupKey, indexRules } from './import-rules';
import { getPayeeKey, isAccountPayee } from './payees';
import { findSuggestion, isRefundDescription } from './suggestions';

export function identifyPayee(description, direction) {
  const payeeKey = getPayeeKey(description);
  const isRefund = direction === 'in' && isRefundDescription(description);
  return {
    payeeKey,
    direction,
    groupKey: getGroupKey(direction, payeeKey),
    isRefund,
    // A supplier's refund takes the category of a purchase from that supplier.
    suggestion: findSuggestion(
      isRefund ? payeeKey : description,
      isRefund ? 'out' : direction,
      payeeKey,
    ),
  };
}

/** Returns `identifyPayee` for rows, memoised across their dates and reference numbers. */
export function createPayeeIdentifier() {
  const cacheByDirection = { in: new Map(), out: new Map() };
  return ({ description, amountCents }) => {
    const direction = amountCents > 0 ? 'in' : 'out';
    const cache = cacheByDirection[direction];
    const maskedDescription = description.replace(/\d\d[\d/]+/g, '###');
    let payee = cache.get(maskedDescription) ?? cache.get(description);
    if (payee === undefined) {
      payee = identifyPayee(description, direction);
      cache.set(isAccountPayee(payee.payeeKey) ? description : maskedDescription, payee);
    }
    return payee;
  };
}

/**
 * Adds a suggested rule for each group that has no saved one and whose rows all agree. The groups
 * in `linkedRefundKeys` are refunds that follow the choice for the same payee's payments.
 */
export function suggestRules(payees, savedRules, businessId) {
  const rulesByGroupKey = indexRules(savedRules.filter(rule => findCategory(rule.categoryId)));
  const sourcesByGroupKey = new Map([...rulesByGroupKey.keys()].map(key => [key, 'rule']));
  const linkedRefundKeys = new Set();
  groupBy(payees, payee => payee.groupKey).forEach((variants, groupKey) => {
    if (rulesByGroupKey.has(groupKey)) {
      return;
    }
    const [{ payeeKey, direction, suggestion }] = variants;
    const isAgreed = variants.every(payee => payee.suggestion.categoryId === suggestion.categoryId);
    let choice = isAgreed && suggestion.categoryId ? suggestion : undefined;
    if (variants.every(payee => payee.isRefund)) {
      linkedRefundKeys.add(groupKey);
      choice = rulesByGroupKey.get(getGroupKey('out', payeeKey)) ?? choice;
    }
    if (choice) {
      rulesByGroupKey.set(groupKey, createRule({ businessId, payeeKey, direction }, choice));
      sourcesByGroupKey.set(groupKey, 'suggestion');
    }
  });
  return { rulesByGroupKey, sourcesByGroupKey, linkedRefundKeys };
}
