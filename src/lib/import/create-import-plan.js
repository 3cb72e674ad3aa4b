import { isDateInRange } from '../period-dates';
import { listKeysWithFees } from './apply-answer';
import { categoriseRow } from './categorise';
import { createDraft, createFeeDraft } from './draft-transactions';
import { createImportKeyGenerator, getFeeKey } from './import-keys';
import { FEE_PAYEE_NAME } from './payees';
import { findPossibleDuplicates } from './possible-duplicates';
import { createPayeeIdentifier, identifyPayee, suggestRules } from './suggested-rules';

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

function createDrafts(entries, { period, importId, rulesByGroupKey, feePayee, existingKeys }) {
  const needsInvoiceDate = period.gstBasis === 'accrual';
  const fieldsByPayee = new Map();
  const drafts = [];

  function categorisePayee({ direction, suggestion: { feeCategoryId }, groupKey }, hasKnownFees) {
    const facts = { direction, feeCategoryId, hasKnownFees, needsInvoiceDate };
    return categoriseRow(facts, rulesByGroupKey.get(groupKey));
  }

  entries.forEach(({ row, importKey, payee }) => {
    if (!fieldsByPayee.has(payee)) {
      fieldsByPayee.set(payee, categorisePayee(payee, false));
    }
    const hasFee = row.feeCents !== undefined;
    const fields = hasFee ? categorisePayee(payee, true) : fieldsByPayee.get(payee);
    const draft = createDraft(row, { importId, importKey, payeeKey: payee.payeeKey }, fields);
    drafts.push(draft);
    if (hasFee && !existingKeys.has(getFeeKey(importKey))) {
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
