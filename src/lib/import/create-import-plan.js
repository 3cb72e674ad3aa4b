import { groupBy } from '../arrays';
import { findCategory } from '../categories';
import { isDateInRange } from '../period-dates';
import { listKeysWithFees } from './apply-answer';
import { categoriseRow } from './categorise';
import { createDraft, createFeeDraft } from './draft-transactions';
import { createImportKeyGenerator, getFeeKey } from './import-keys';
import { createRule, getGroupKey, indexRules } from './import-rules';
import { FEE_PAYEE_NAME, getPayeeKey, maskReferences } from './payees';
import { findPossibleDuplicates } from './possible-duplicates';
import { findSuggestion, isRefundDescription } from './suggestions';

function identifyPayee(description, direction) {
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

function createPayeeIdentifier() {
  const cacheByDirection = { in: new Map(), out: new Map() };
  return ({ description, amountCents }) => {
    const direction = amountCents > 0 ? 'in' : 'out';
    const cache = cacheByDirection[direction];
    const cacheKey = maskReferences(description);
    if (!cache.has(cacheKey)) {
      cache.set(cacheKey, identifyPayee(description, direction));
    }
    return cache.get(cacheKey);
  };
}

/** Separates the new rows, as `entries` of { row, importKey, payee }, from those not to import. */
function partitionRows(rows, period, existingKeys) {
  const generateImportKey = createImportKeyGenerator();
  const identifyRowPayee = createPayeeIdentifier();
  const partition = { entries: [], matchedKeys: new Set(), outsidePeriodCount: 0 };
  rows.forEach(row => {
    if (!isDateInRange(row.date, period)) {
      partition.outsidePeriodCount += 1;
      return;
    }
    const importKey = generateImportKey(row);
    if (existingKeys.has(importKey)) {
      partition.matchedKeys.add(importKey);
    } else {
      partition.entries.push({ row, importKey, payee: identifyRowPayee(row) });
    }
  });
  return partition;
}

/**
 * Adds a suggested rule for each group that has no saved one and whose rows all agree. The groups
 * in `linkedRefundKeys` are refunds that follow the choice for the same payee's payments.
 */
function suggestRules(payees, savedRules, businessId) {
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

function createDrafts(entries, { period, importId, rulesByGroupKey, feePayee, existingKeys }) {
  const drafts = [];
  entries.forEach(({ row, importKey, payee }) => {
    const facts = {
      direction: payee.direction,
      feeCategoryId: payee.suggestion.feeCategoryId,
      hasKnownFees: row.feeCents !== undefined,
      needsInvoiceDate: period.gstBasis === 'accrual',
    };
    const fields = categoriseRow(facts, rulesByGroupKey.get(payee.groupKey));
    const draft = createDraft(row, { importId, importKey, payeeKey: payee.payeeKey }, fields);
    drafts.push(draft);
    if (facts.hasKnownFees && !existingKeys.has(getFeeKey(importKey))) {
      const choice = rulesByGroupKey.get(feePayee.groupKey);
      const { payeeKey } = feePayee;
      drafts.push(createFeeDraft(draft, { feeCents: row.feeCents, payeeKey, choice }));
    }
  });
  return drafts;
}

/**
 * Returns the immutable plan for importing a statement's `rows` into `period`. Screens read it
 * with `summariseImportPlan`, change it with `answerImportPlan` and save `buildImportChanges`.
 */
export function createImportPlan({
  rows,
  period,
  existingTransactions,
  rules,
  importId,
  rateTable,
}) {
  const existingKeys = new Set(existingTransactions.map(({ importKey }) => importKey));
  const { entries, matchedKeys, outsidePeriodCount } = partitionRows(rows, period, existingKeys);
  const feePayee = identifyPayee(FEE_PAYEE_NAME, 'out');
  const payees = new Set(entries.map(({ payee }) => payee));
  if (entries.some(({ row }) => row.feeCents !== undefined)) {
    payees.add(feePayee);
  }
  const choices = suggestRules([...payees], rules, period.businessId);
  const { rulesByGroupKey } = choices;
  const drafts = createDrafts(entries, {
    period,
    importId,
    rulesByGroupKey,
    feePayee,
    existingKeys,
  });
  const unmatchedLines = existingTransactions.filter(line => !matchedKeys.has(line.importKey));
  const possibleDuplicates = findPossibleDuplicates(drafts, unmatchedLines, rateTable);
  return {
    period,
    rateTable,
    ...choices,
    transactions: drafts,
    possibleDuplicates,
    omittedKeys: new Set(listKeysWithFees(possibleDuplicates.map(pair => pair.transaction))),
    outsidePeriodCount,
    alreadyImportedCount: matchedKeys.size,
  };
}
