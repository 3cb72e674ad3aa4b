import rateTable from '../../../src/data/rate-table.json';
import { createImportPlan } from '../../../src/lib/import/plan/create-import-plan';
import {
  answerImportPlan,
  buildImportChanges,
  summariseImportPlan,
} from '../../../src/lib/import/plan/import-plan';
import { deriveLine } from '../../../src/lib/tax/derive-line';
import { calculateSummary } from '../../../src/lib/tax/summary';
import { buildPeriod } from '../../builders';

export const COFFEE_ROW = buildRow('GALAHGRIND ESPRESSO', -5_50);
export const INCLUDE_ANSWER = { type: 'inclusion', isIncluded: true };
export const OMIT_ANSWER = { type: 'inclusion', isIncluded: false };
export const FULL_GST_ANSWER = { type: 'fullGst', chargesFullGst: true };

export function buildRow(description, amountCents, overrides) {
  return { date: '2026-11-16', description, amountCents, ...overrides };
}

export function buildPlan(rows, overrides) {
  return createImportPlan({
    rows,
    period: buildPeriod(),
    existingTransactions: [],
    rules: [],
    importId: 'import-1',
    rateTable,
    ...overrides,
  });
}

export function getLargestGroup(plan) {
  return summariseImportPlan(plan).groups[0];
}

export function answerLargestGroup(plan, ...answers) {
  const target = { groupKeys: [getLargestGroup(plan).key] };
  return answers.reduce((previous, answer) => answerImportPlan(previous, target, answer), plan);
}

export function buildCategoryAnswer(categoryId) {
  return { type: 'category', categoryId };
}

/** Returns the plan's transactions as the repositories would store them. */
export function buildStoredLines(plan) {
  return buildImportChanges(plan).inputs.map((input, index) =>
    deriveLine('transactions', { ...input, id: `line-${index}` }, rateTable),
  );
}

export function calculateLabels(plan) {
  const records = { period: plan.period, transactions: buildStoredLines(plan) };
  return calculateSummary(records, { roundSummary: false }).labels;
}
