import { listKeysWithFees } from '../import-keys';
import { selectFeeSales } from '../review/answer-selection';
import { applyAnswer, selectTransactions } from '../review/apply-answer';
import { listPayeeGroups } from '../review/payee-groups';
import {
  getGroupKey,
  getTransactionGroupKey,
  REMEMBERED_ANSWER_TYPES,
} from '../rules/import-rules';
import { findSuggestion } from '../rules/suggestions';
import { countRows } from './row-counts';
import { draftStoredFees, listReplacedFeeIds } from './stored-fees';

function excludeKeys(transactions, importKeys) {
  return importKeys.size === 0
    ? transactions
    : transactions.filter(({ importKey }) => !importKeys.has(importKey));
}

function listIncluded({ transactions, omittedKeys }) {
  return excludeKeys(transactions, omittedKeys);
}

/** A row that is already imported joins its payee's group only while the user includes it. */
function listGrouped({ transactions, alreadyImported, omittedKeys }) {
  const hiddenKeys = new Set(listKeysWithFees(alreadyImported).filter(key => omittedKeys.has(key)));
  return excludeKeys(transactions, hiddenKeys);
}

function setInclusion(plan, target, isIncluded) {
  const candidates = target.importKey ? plan.transactions : listGrouped(plan);
  const omittedKeys = new Set(plan.omittedKeys);
  listKeysWithFees(selectTransactions(candidates, target)).forEach(importKey =>
    isIncluded ? omittedKeys.delete(importKey) : omittedKeys.add(importKey),
  );
  return { ...plan, omittedKeys };
}

/** Omitted rows follow their group's category, but take no share of its fees or receipt GST. */
function answerOmittedRows(plan, target, answer) {
  const { transactions, omittedKeys } = plan;
  if (omittedKeys.size === 0 || !REMEMBERED_ANSWER_TYPES.includes(answer.type)) {
    return transactions;
  }
  const omitted = transactions.filter(({ importKey }) => omittedKeys.has(importKey));
  return applyAnswer(plan, omitted, target, answer).transactions;
}

/** Returns the answered plan, with the new rules recorded under `source`, and those rules. */
function recordAnswer(plan, target, answer, source) {
  const { rules, ...result } = applyAnswer(plan, listIncluded(plan), target, answer);
  const transactions = answerOmittedRows({ ...plan, ...result }, target, answer);
  const rulesByGroupKey = new Map(plan.rulesByGroupKey);
  const sourcesByGroupKey = new Map(plan.sourcesByGroupKey);
  rules.forEach(rule => {
    const groupKey = getGroupKey(rule.direction, rule.payeeKey);
    rulesByGroupKey.set(groupKey, rule);
    sourcesByGroupKey.set(groupKey, source);
  });
  return { plan: { ...plan, transactions, rulesByGroupKey, sourcesByGroupKey }, rules };
}

/** Refunds follow the choices for the same payee's payments, until they get one of their own. */
function updateLinkedRefunds(plan, target, answer, rules) {
  const linkedRefundKeys = new Set(plan.linkedRefundKeys);
  const answeredKeys =
    target.groupKeys ?? selectTransactions(plan.transactions, target).map(getTransactionGroupKey);
  answeredKeys.forEach(groupKey => linkedRefundKeys.delete(groupKey));
  const groupKeys = rules
    .map(({ payeeKey }) => getGroupKey('in', payeeKey))
    .filter(groupKey => linkedRefundKeys.has(groupKey));
  const nextPlan = { ...plan, linkedRefundKeys };
  return groupKeys.length > 0
    ? recordAnswer(nextPlan, { groupKeys }, answer, 'suggestion').plan
    : nextPlan;
}

/**
 * Returns the plan after `answer` for `target`; docs/statement-import.md lists both. Throws an
 * AppError when a typed amount is too high, or fees would replace a line of another period.
 */
export function answerImportPlan(plan, target, answer) {
  if (answer.type === 'inclusion') {
    return setInclusion(plan, target, answer.isIncluded);
  }
  if (answer.type === 'fees') {
    const sales = selectFeeSales(selectTransactions(listIncluded(plan), target));
    return recordAnswer(draftStoredFees(plan, sales), target, answer, 'user').plan;
  }
  const result = recordAnswer(plan, target, answer, 'user');
  return REMEMBERED_ANSWER_TYPES.includes(answer.type)
    ? updateLinkedRefunds(result.plan, target, answer, result.rules)
    : result.plan;
}

/** Returns everything that the review screen shows, with `countRows` of the rows to be imported. */
export function summariseImportPlan(plan) {
  const groups = listPayeeGroups(listGrouped(plan), plan);
  return {
    groups,
    ...countRows(listIncluded(plan)),
    uncategorisedPayeeCount: groups.filter(({ status }) => status === 'needsCategory').length,
    outsidePeriodCount: plan.outsidePeriodCount,
    alreadyImportedCount: plan.alreadyImported.length,
    possibleDuplicates: plan.possibleDuplicates,
  };
}

export function isRowIncluded(plan, { importKey }) {
  return !plan.omittedKeys.has(importKey);
}

/**
 * Importing accepts a suggestion as a rule only when the payee's name gave it: a payment's own
 * reference says nothing about the next payment. A linked refund needs no rule.
 */
function shouldSaveRule({ rulesByGroupKey, sourcesByGroupKey, linkedRefundKeys }, groupKey) {
  const source = sourcesByGroupKey.get(groupKey);
  if (source !== 'suggestion' || linkedRefundKeys.has(groupKey)) {
    return source === 'user';
  }
  const { payeeKey, direction, categoryId } = rulesByGroupKey.get(groupKey);
  return findSuggestion(payeeKey, direction, payeeKey).categoryId === categoryId;
}

/** Returns { inputs, removedIds, importRules } for one `saveLines` call. */
export function buildImportChanges(plan) {
  const inputs = listIncluded(plan);
  const importRules = [...new Set(inputs.map(getTransactionGroupKey))]
    .filter(groupKey => shouldSaveRule(plan, groupKey))
    .map(groupKey => plan.rulesByGroupKey.get(groupKey));
  return { inputs, removedIds: listReplacedFeeIds(plan), importRules };
}
