import rateTable from '../../../src/data/rate-table.json';
import { answerImportPlan, buildImportChanges } from '../../../src/lib/import/plan/import-plan';
import { parseStatement } from '../../../src/lib/import/parse-statement';
import { answerStoredLines } from '../../../src/lib/import/review/stored-review';
import { summariseTotals } from '../../../src/lib/tax/summary';
import { openWithPeriod } from '../storage/repository-setup';
import { buildCategoryAnswer, buildPlan, buildRow } from './import-builders';
import { readSample } from './statement-samples';

const CATEGORY_IDS_BY_GROUP_KEY = {
  'in|quollbrook builders': 'salesTaxable',
  'in|bilbyfield & co': 'salesTaxable',
  'out|boltwattle hardware': 'tradingStock',
  'out|numbatway fuel stop': 'fuel',
  'out|galahgrind espresso': 'ownerDrawings',
};

function saveChanges(setup, { inputs, ...options }) {
  return setup.saveTransactions(inputs, options);
}

function getSummary({ getPeriod }) {
  return summariseTotals(getPeriod(), getPeriod().lineTotals, { roundSummary: false });
}

test('a statement and one choice per payee give a complete summary', async () => {
  const setup = await openWithPeriod();
  const { rows } = parseStatement(readSample('commbank.csv'));
  const plan = Object.entries(CATEGORY_IDS_BY_GROUP_KEY).reduce(
    (previous, [groupKey, categoryId]) =>
      answerImportPlan(previous, { groupKeys: [groupKey] }, buildCategoryAnswer(categoryId)),
    buildPlan(rows, { period: setup.getPeriod() }),
  );

  await saveChanges(setup, buildImportChanges(plan));

  // 1A is 500.00 + 195.05, and 1B is 26.04 + 10.21 − 3.90.
  expect(getSummary(setup)).toMatchObject({
    labels: { G1: 7648_72, '1A': 695_05, '1B': 32_35 },
    isComplete: true,
  });
});

test('answering stored payouts completes the summary', async () => {
  const setup = await openWithPeriod();
  const period = setup.getPeriod();
  await saveChanges(setup, buildImportChanges(buildPlan([buildRow('UBER BV', 77_00)], { period })));

  for (const answer of [
    { type: 'fees', feeCents: 33_00 },
    { type: 'fullGst', chargesFullGst: true },
  ]) {
    const review = { transactions: await setup.readTransactions(), rules: [], period, rateTable };
    await saveChanges(setup, answerStoredLines(review, {}, answer));
  }

  expect(getSummary(setup)).toMatchObject({
    labels: { G1: 110_00, '1A': 10_00, '1B': 3_00 },
    isComplete: true,
  });
});
