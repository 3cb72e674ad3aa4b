import { isDateInRange } from '../../period-dates';
import { createDraft, createFeeDraft } from '../draft-transactions';
import {
  createImportKeyGenerator,
  getCopyKey,
  getFeeKey,
  indexByImportKey,
  listKeysWithFees,
} from '../import-keys';
import { categoriseRow } from '../rules/categorise';
import { FEE_PAYEE_NAME } from '../rules/payees';
import { createPayeeIdentifier, identifyPayee, suggestRules } from '../rules/suggested-rules';
import { findPossibleDuplicates } from './possible-duplicates';

/**
 * Returns `entries` of { row, importKey, payee } for the rows in `period`. `matchedKeys` are the
 * stored keys among them, and `copyKeys` the keys that those entries take instead.
 */
function identifyRows(rows, { period, importId, existingLinesByKey }) {
  const generateImportKey = createImportKeyGenerator();
  const identifyRowPayee = createPayeeIdentifier();
  const matchedKeys = new Set();
  const copyKeys = new Set();
  const entries = rows
    .filter(row => isDateInRange(row.date, period))
    .map(row => {
      let importKey = generateImportKey(row);
      if (existingLinesByKey.has(importKey)) {
        matchedKeys.add(importKey);
        importKey = getCopyKey(importKey, importId);
        copyKeys.add(importKey);
      }
      return { row, importKey, payee: identifyRowPayee(row) };
    });
  return { entries, matchedKeys, copyKeys };
}

function createDrafts(
  entries,
  { period, importId, rulesByGroupKey, feePayee, existingLinesByKey },
) {
  const needsInvoiceDate = period.gstBasis === 'accrual';
  const fieldsByPayee = new Map();
  const drafts = [];
  const storedFeesBySaleKey = new Map();

  function categorisePayee({ direction, suggestion: { feeCategoryId }, groupKey }, hasKnownFees) {
    const facts = { direction, feeCategoryId, hasKnownFees, needsInvoiceDate };
    return categoriseRow(facts, rulesByGroupKey.get(groupKey));
  }

  entries.forEach(({ row, importKey, payee }) => {
    if (!fieldsByPayee.has(payee)) {
      fieldsByPayee.set(payee, categorisePayee(payee, false));
    }
    const hasFee = row.feeCents !== undefined;
    const storedFee = existingLinesByKey.get(getFeeKey(importKey));
    const fields = hasFee || storedFee ? categorisePayee(payee, true) : fieldsByPayee.get(payee);
    const draft = createDraft(row, { importId, importKey, payeeKey: payee.payeeKey }, fields);
    drafts.push(draft);
    if (storedFee) {
      storedFeesBySaleKey.set(importKey, storedFee);
    }
    if (storedFee && !hasFee) {
      // The payout's sale was deleted and its fee line was kept, so the sale returns gross.
      draft.amount += storedFee.amount;
    }
    if (hasFee && !storedFee) {
      const choice = rulesByGroupKey.get(feePayee.groupKey);
      const { payeeKey } = feePayee;
      drafts.push(createFeeDraft(draft, { feeCents: row.feeCents, payeeKey, choice }));
    }
  });
  return { drafts, storedFeesBySaleKey };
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
  const existingLinesByKey = indexByImportKey(existingTransactions);
  const source = { period, importId, existingLinesByKey };
  const { entries, matchedKeys, copyKeys } = identifyRows(rows, source);
  const feePayee = identifyPayee(FEE_PAYEE_NAME, 'out');
  const payees = new Set(entries.map(({ payee }) => payee));
  if (entries.some(({ row }) => row.feeCents !== undefined)) {
    payees.add(feePayee);
  }
  const choices = suggestRules([...payees], rules, period.businessId);
  const { rulesByGroupKey } = choices;
  const { drafts, storedFeesBySaleKey } = createDrafts(entries, {
    ...source,
    rulesByGroupKey,
    feePayee,
  });
  const alreadyImported = drafts.filter(({ importKey }) => copyKeys.has(importKey));
  const possibleDuplicates = findPossibleDuplicates(
    drafts.filter(({ importKey }) => !copyKeys.has(importKey)),
    existingTransactions.filter(({ importKey }) => !matchedKeys.has(importKey)),
    rateTable,
  );
  const duplicateDrafts = possibleDuplicates.map(pair => pair.transaction);
  return {
    period,
    rateTable,
    ...choices,
    transactions: drafts,
    possibleDuplicates,
    alreadyImported,
    storedFeesBySaleKey,
    replacedFeeSaleKeys: new Set(),
    omittedKeys: new Set(listKeysWithFees([...alreadyImported, ...duplicateDrafts])),
    outsidePeriodCount: rows.length - entries.length,
  };
}

/**
 * Returns the periods to search for rows that are already imported: `period` and its neighbours in
 * the sorted `businessPeriods`, to which a line may have moved when its date was edited.
 */
export function listSearchedPeriods(period, businessPeriods) {
  const periodIndex = businessPeriods.findIndex(({ id }) => id === period.id);
  return businessPeriods.slice(Math.max(periodIndex - 1, 0), periodIndex + 2);
}
