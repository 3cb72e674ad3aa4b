import rateTable from '../../../src/data/rate-table.json';
import { answerStoredLines, listReviewGroups } from '../../../src/lib/import/review/stored-review';
import { buildPeriod, buildPurchase, buildSale } from '../../builders';
import {
  buildCategoryAnswer,
  buildPlan,
  buildRow,
  buildStoredLines,
  FULL_GST_ANSWER,
  OMIT_ANSWER,
} from './import-builders';

function buildReview(rows) {
  const transactions = [...buildStoredLines(buildPlan(rows)), buildSale()];
  return { transactions, rules: [], period: buildPeriod(), rateTable };
}

function answerLargestReviewGroup(review, answer) {
  return answerStoredLines(review, { groupKeys: [listReviewGroups(review)[0].key] }, answer);
}

const HARDWARE_ROWS = [buildRow('BOLTWATTLE', -110_00), buildRow('BOLTWATTLE', -220_00)];

test('only lines that need review are grouped', () => {
  const review = buildReview([...HARDWARE_ROWS, buildRow('AMPOL', -900_00)]);

  expect(listReviewGroups(review)).toMatchObject([
    { payeeName: 'Boltwattle', status: 'needsCategory' },
  ]);
});

test('a retained line stays listed after it is answered', () => {
  const review = { ...buildReview([buildRow('AMPOL', -55_00)]), retainedIds: new Set(['line-0']) };

  expect(listReviewGroups(review)).toMatchObject([{ status: 'complete' }]);
});

test('an answer for a group updates its lines and creates a rule', () => {
  expect(
    answerLargestReviewGroup(buildReview(HARDWARE_ROWS), buildCategoryAnswer('tradingStock')),
  ).toMatchObject({
    inputs: [
      { id: 'line-0', categoryId: 'tradingStock', invoiceGstCents: null, reviewReasons: [] },
      { id: 'line-1', categoryId: 'tradingStock', invoiceGstCents: null, reviewReasons: [] },
    ],
    removedIds: [],
    importRules: [{ payeeKey: 'boltwattle', categoryId: 'tradingStock' }],
  });
});

test('an answer for one line updates only that line', () => {
  const review = buildReview(HARDWARE_ROWS);
  const target = { importKey: review.transactions[1].importKey };

  expect(answerStoredLines(review, target, buildCategoryAnswer('fuel')).inputs).toMatchObject([
    { id: 'line-1' },
  ]);
});

test('fees raise the stored sale and add a purchase that has no id yet', () => {
  const review = buildReview([buildRow('UBER BV', 80_00)]);

  const { inputs } = answerLargestReviewGroup(review, { type: 'fees', feeCents: 30_00 });

  expect(inputs.map(({ id, amount }) => [id, amount])).toEqual([
    ['line-0', 110_00],
    [undefined, 30_00],
  ]);
});

test('leaving a line out removes it with its fee', () => {
  const review = buildReview([buildRow('QUOLLBROOK', 110_00, { feeCents: 2_20 })]);

  expect(answerLargestReviewGroup(review, OMIT_ANSWER)).toEqual({
    inputs: [],
    removedIds: ['line-0', 'line-1'],
    importRules: [],
  });
});

test('a refund that the user moved to an earlier period stays there', () => {
  const review = buildReview([buildRow('REFUND WOOLWORTHS', 55_00)]);
  const transactions = [{ ...review.transactions[0], refundType: 'priorPeriod' }];

  const { inputs } = answerLargestReviewGroup({ ...review, transactions }, FULL_GST_ANSWER);

  expect(inputs).toMatchObject([{ refundType: 'priorPeriod', reviewReasons: [] }]);
});

test('a line without an import key can be answered', () => {
  const line = buildSale({ reviewReasons: ['invoiceDate'] });
  const review = { ...buildReview([]), transactions: [line] };

  expect(answerLargestReviewGroup(review, { type: 'invoiceDate' }).inputs).toMatchObject([
    { id: line.id, reviewReasons: [] },
  ]);
});

test.each([
  ['an import key and no payee key', { importKey: 'key', reviewReasons: ['category'] }],
  ['a question about fees', { categoryId: 'fuel', reviewReasons: ['fees'] }],
  ['no category for its receipt', { reviewReasons: ['receiptGst'] }],
  ['a category that is in question', { categoryId: 'fuel', reviewReasons: ['category'] }],
])('a category completes a purchase that has %s', (_, fields) => {
  const review = {
    ...buildReview([]),
    transactions: [buildPurchase({ invoiceGstCents: 0, ...fields })],
  };

  expect(listReviewGroups(review)).toMatchObject([{ status: 'needsCategory' }]);
  expect(answerLargestReviewGroup(review, buildCategoryAnswer('fuel')).inputs).toMatchObject([
    { invoiceGstCents: null, reviewReasons: [] },
  ]);
});
