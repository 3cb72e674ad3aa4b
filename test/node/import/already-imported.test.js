import { parseStatement } from '../../../src/lib/import/parse-statement';
import { answerImportPlan, summariseImportPlan } from '../../../src/lib/import/plan/import-plan';
import {
  answerLargestGroup,
  buildCategoryAnswer,
  buildPlan,
  buildRow,
  buildStoredLines,
  COFFEE_ROW,
  FULL_GST_ANSWER,
  INCLUDE_ANSWER,
  OMIT_ANSWER,
} from './import-builders';
import { readSample, SAMPLE_FILE_NAMES } from './statement-samples';

function buildSecondPlan(firstRows, secondRows) {
  const existingTransactions = buildStoredLines(buildPlan(firstRows));
  return buildPlan(secondRows, { existingTransactions, importId: 'import-2' });
}

function includeImportedRow(plan) {
  return answerImportPlan(plan, { importKey: plan.alreadyImported[0].importKey }, INCLUDE_ANSWER);
}

test.each(SAMPLE_FILE_NAMES)('importing %s again adds nothing', fileName => {
  const { rows } = parseStatement(readSample(fileName));
  const existingTransactions = buildStoredLines(buildPlan(rows));

  expect(buildStoredLines(buildPlan(rows, { existingTransactions }))).toEqual([]);
});

test('an overlapping file adds only its further identical rows', () => {
  const existingTransactions = buildStoredLines(buildPlan([COFFEE_ROW, COFFEE_ROW]));

  const plan = buildPlan([COFFEE_ROW, COFFEE_ROW, COFFEE_ROW], { existingTransactions });

  expect(summariseImportPlan(plan)).toMatchObject({ rowCount: 1, alreadyImportedCount: 2 });
});

test('an edited line is still recognised', () => {
  const [line] = buildStoredLines(buildPlan([COFFEE_ROW]));
  const editedLine = { ...line, amount: 4_00, date: '2026-11-01', description: 'Coffee' };

  const plan = buildPlan([COFFEE_ROW], { existingTransactions: [editedLine] });

  expect(summariseImportPlan(plan)).toMatchObject({ rowCount: 0, alreadyImportedCount: 1 });
});

test('a row that is already imported is in no payee group', () => {
  expect(summariseImportPlan(buildSecondPlan([COFFEE_ROW], [COFFEE_ROW])).groups).toEqual([]);
});

test('including a group again does not include its rows that are already imported', () => {
  const plan = buildSecondPlan([COFFEE_ROW], [COFFEE_ROW, COFFEE_ROW]);

  expect(buildStoredLines(answerLargestGroup(plan, OMIT_ANSWER, INCLUDE_ANSWER))).toHaveLength(1);
});

test('a row that is imported anyway has the category chosen for its payee', () => {
  const plan = answerLargestGroup(
    buildSecondPlan([COFFEE_ROW], [COFFEE_ROW, COFFEE_ROW]),
    buildCategoryAnswer('entertainment'),
  );

  expect(buildStoredLines(includeImportedRow(plan))).toMatchObject([
    { categoryId: 'entertainment' },
    { categoryId: 'entertainment' },
  ]);
});

test('a row that is imported anyway includes its fee line', () => {
  const rows = [buildRow('QUOLLBROOK', 110_00, { feeCents: 2_20 })];

  const plan = includeImportedRow(buildSecondPlan(rows, rows));

  expect(buildStoredLines(plan)).toMatchObject([{ amount: 110_00 }, { amount: 2_20 }]);
});

test('a deleted payout whose fee line was kept returns as the gross sale', () => {
  const rows = [buildRow('UBER BV', 80_00)];
  const [, feeLine] = buildStoredLines(
    answerLargestGroup(buildPlan(rows), { type: 'fees', feeCents: 30_00 }),
  );

  const plan = buildPlan(rows, { existingTransactions: [feeLine] });

  expect(buildStoredLines(plan)).toMatchObject([{ amount: 110_00, reviewReasons: [] }]);
});

describe('two accounts with an identical row', () => {
  const feeRow = buildRow('MONTHLY ACCOUNT FEE', -10_00);
  const firstRows = [feeRow, buildRow('AMPOL', -55_00)];
  const secondRows = [feeRow, COFFEE_ROW];
  const existingTransactions = [
    ...buildStoredLines(buildPlan(firstRows)),
    ...buildStoredLines(includeImportedRow(buildSecondPlan(firstRows, secondRows))),
  ];

  test('store both rows under different keys when the second is imported anyway', () => {
    expect(new Set(existingTransactions.map(line => line.importKey)).size).toBe(4);
  });

  test.each([
    ['first', firstRows],
    ['second', secondRows],
  ])('add nothing when the %s is imported again', (_, rows) => {
    const plan = buildPlan(rows, { existingTransactions, importId: 'import-3' });

    expect(buildStoredLines(plan)).toEqual([]);
  });
});

test('an answer can be corrected while a row that is already imported lacks it', () => {
  const row = buildRow('WOOLWORTHS', -110_00);

  const plan = answerLargestGroup(
    buildSecondPlan([row], [row, row]),
    { type: 'receiptGst', gstCents: 0 },
    FULL_GST_ANSWER,
  );

  expect(buildStoredLines(plan)).toMatchObject([{ gstCents: 10_00 }]);
});
