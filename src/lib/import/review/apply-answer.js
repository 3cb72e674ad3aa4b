import { groupBy } from '../../arrays';
import { getFeeKey, indexByImportKey, isFeeKey } from '../import-keys';
import { deriveRule, getTransactionGroupKey, REMEMBERED_ANSWER_TYPES } from '../rules/import-rules';
import { ANSWER_HANDLERS } from './answers';

/** `target` is { importKey } for one row, { groupKeys } for whole groups, or {} for every row. */
export function selectTransactions(transactions, { importKey, groupKeys }) {
  if (importKey !== undefined) {
    return transactions.filter(transaction => transaction.importKey === importKey);
  }
  if (groupKeys === undefined) {
    return transactions;
  }
  const selectedKeys = new Set(groupKeys);
  return transactions.filter(transaction => selectedKeys.has(getTransactionGroupKey(transaction)));
}

function replaceChanged(transactions, changesByKey) {
  return transactions.map(transaction => changesByKey.get(transaction.importKey) ?? transaction);
}

function deriveGroupRules({ period, rulesByGroupKey }, answeredTransactions, answer) {
  return [...groupBy(answeredTransactions, getTransactionGroupKey)]
    .map(([groupKey, transactions]) =>
      deriveRule({
        businessId: period.businessId,
        previousRule: rulesByGroupKey.get(groupKey),
        transactions,
        answer,
      }),
    )
    .filter(Boolean);
}

/**
 * Applies `answer` to those of `candidates` that `target` selects. `state` is { transactions,
 * period, rulesByGroupKey, rateTable }, where every transaction has an `importKey`. Returns all the
 * `transactions`, unchanged ones by identity, and the `rules` that an answer for groups creates.
 */
export function applyAnswer(state, candidates, target, answer) {
  const selection = selectTransactions(candidates, target);
  const feeLines = state.transactions.filter(({ importKey }) => isFeeKey(importKey));
  const feeLinesByKey = indexByImportKey(feeLines);
  const changes = ANSWER_HANDLERS[answer.type](selection, answer, {
    gstBasis: state.period.gstBasis,
    rateTable: state.rateTable,
    rulesByGroupKey: state.rulesByGroupKey,
    findFeeLine: ({ importKey }) => feeLinesByKey.get(getFeeKey(importKey)),
  });
  const changesByKey = indexByImportKey(changes);
  const newFeeLines = changes.filter(
    ({ importKey }) => isFeeKey(importKey) && !feeLinesByKey.has(importKey),
  );
  const isRemembered = target.groupKeys && REMEMBERED_ANSWER_TYPES.includes(answer.type);
  return {
    transactions: replaceChanged(state.transactions, changesByKey)
      .concat(newFeeLines)
      .filter(({ amount, importKey }) => amount > 0 || !isFeeKey(importKey)),
    rules: isRemembered
      ? deriveGroupRules(state, replaceChanged(selection, changesByKey), answer)
      : [],
  };
}
