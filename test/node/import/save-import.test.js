import rateTable from '../../../src/data/rate-table.json';
import { parseStatement } from '../../../src/lib/import/parse-statement';
import { answerImportPlan, buildImportChanges } from '../../../src/lib/import/plan/import-plan';
import { answerStoredLines } from '../../../src/lib/import/review/stored-review';
import { summariseTotals } from '../../../src/lib/tax/summary';
import { openWithPeriod } from '../storage/repository-setup';
import {
  answerLargestGroup,
  buildCategoryAnswer,
  buildPlan,
  buildRow,
  FULL_GST_ANSWER,
  OMIT_ANSWER,
} from './import-builders';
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

  for (const answer of [{ type: 'fees', feeCents: 33_00 }, FULL_GST_ANSWER]) {
    const review = { transactions: await setup.readTransactions(), rules: [], period, rateTable };
    await saveChanges(setup, answerStoredLines(review, {}, answer));
  }

  expect(getSummary(setup)).toMatchObject({
    labels: { G1: 110_00, '1A': 10_00, '1B': 3_00 },
    isComplete: true,
  });
});

describe('an $80 payout imported again after its sale was deleted and its $30 fee line kept', () => {
  const rows = [buildRow('UBER BV', 80_00)];
  let setup, feeLine;

  function buildFeesAnswer(feeCents) {
    return { type: 'fees', feeCents };
  }

  async function importRows(existingTransactions, ...answers) {
    const plan = buildPlan(rows, { period: setup.getPeriod(), existingTransactions });
    await saveChanges(setup, buildImportChanges(answerLargestGroup(plan, ...answers)));
    return setup.readTransactions();
  }

  beforeEach(async () => {
    setup = await openWithPeriod();
    const lines = await importRows([], buildFeesAnswer(30_00));
    feeLine = lines[1];
    await setup.saveTransactions([], { removedIds: [lines[0].id] });
  });

  test.each([
    ['the same fees', [30_00], [110_00, 30_00]],
    ['other fees', [40_00], [120_00, 40_00]],
    ['no fees', [0], [80_00]],
    ['no fees and then other fees', [0, 40_00], [120_00, 40_00]],
  ])('replaces the fee line when given %s', async (_, fees, expectedAmounts) => {
    const lines = await importRows([feeLine], ...fees.map(buildFeesAnswer));

    expect(lines.map(line => line.amount)).toEqual(expectedAmounts);
  });

  test('keeps the fee line when the payout is left out after its fees are given', async () => {
    expect(await importRows([feeLine], buildFeesAnswer(40_00), OMIT_ANSWER)).toEqual([feeLine]);
  });

  test('refuses new fees when the fee line has moved to another period', async () => {
    const movedLine = { ...feeLine, periodId: 'other-period' };

    await expect(importRows([movedLine], buildFeesAnswer(40_00))).rejects.toMatchObject({
      code: 'feeInOtherPeriod',
    });
  });
});
