import { parseStatement } from '../../../src/lib/import/parse-statement';
import {
  answerImportPlan,
  isRowIncluded,
  summariseImportPlan,
} from '../../../src/lib/import/plan/import-plan';
import { buildPeriod, buildPurchase, buildSale } from '../../builders';
import {
  answerLargestGroup,
  buildCategoryAnswer,
  buildPlan,
  buildRow,
  buildStoredLines,
  calculateLabels,
  COFFEE_ROW,
  INCLUDE_ANSWER,
} from './import-builders';
import { readSample } from './statement-samples';

describe('groups', () => {
  test('rows group by payee and direction, largest total first', () => {
    const plan = buildPlan([
      buildRow('BOLTWATTLE 0417 Card xx0001', -60_00),
      buildRow('REFUND BOLTWATTLE', 20_00),
      buildRow('QUOLLBROOK INV 1041', 100_00),
      buildRow('V0002 03/10 BOLTWATTLE', -50_00),
    ]);

    expect(summariseImportPlan(plan).groups).toMatchObject([
      { payeeName: 'Boltwattle', totalCents: -110_00 },
      { payeeName: 'Quollbrook', totalCents: 100_00 },
      { payeeName: 'Boltwattle', totalCents: 20_00 },
    ]);
  });

  test('transfers from different accounts are separate groups', () => {
    const plan = buildPlan([
      buildRow('TRANSFER FROM XX0002', 1_00),
      buildRow('TRANSFER FROM XX9876', 1_00),
    ]);

    expect(summariseImportPlan(plan).groups).toHaveLength(2);
  });

  test('the summary counts the rows and payees of a statement', () => {
    const plan = buildPlan(parseStatement(readSample('commbank.csv')).rows);

    expect(summariseImportPlan(plan)).toMatchObject({
      rowCount: 12,
      categorisedCount: 5,
      uncategorisedPayeeCount: 6,
      firstDate: '2026-10-01',
      lastDate: '2026-12-31',
    });
  });

  test('the summary counts a fee line that alone awaits its invoice date', () => {
    const period = buildPeriod({ gstBasis: 'accrual' });
    const plan = buildPlan([buildRow('J SMITH', 500_00, { feeCents: 5_00 })], { period });

    const answeredPlan = answerLargestGroup(plan, buildCategoryAnswer('loanProceeds'));

    expect(summariseImportPlan(answeredPlan).invoiceDateCount).toBe(1);
  });
});

describe('defaults', () => {
  test('an uncategorised payment claims no GST', () => {
    expect(buildStoredLines(buildPlan([COFFEE_ROW]))).toMatchObject([
      { kind: 'purchase', gstCents: 0, reviewReasons: ['category'] },
    ]);
  });

  test('an uncategorised deposit is a taxable sale, even when it says transfer', () => {
    const plan = buildPlan([buildRow('TRANSFER FROM J SMITH', 110_00)]);

    expect(calculateLabels(plan)).toMatchObject({ G1: 110_00, '1A': 10_00 });
  });

  test('a payment that needs its receipt claims no GST', () => {
    expect(buildStoredLines(buildPlan([buildRow('WOOLWORTHS 1234', -110_00)]))).toMatchObject([
      { gstCents: 0, reviewReasons: ['receiptGst'] },
    ]);
  });

  test('a refund that needs its receipt takes the full GST off the claim', () => {
    const plan = buildPlan([buildRow('AMPOL', -220_00), buildRow('REFUND WOOLWORTHS', 55_00)]);

    expect(calculateLabels(plan)).toMatchObject({ G1: 0, '1B': 15_00 });
  });

  test('rows outside the period are left out and counted', () => {
    const dates = ['2026-09-30', '2026-10-01', '2026-12-31', '2027-01-01'];
    const plan = buildPlan(dates.map(date => ({ ...COFFEE_ROW, date })));

    expect(summariseImportPlan(plan)).toMatchObject({ rowCount: 2, outsidePeriodCount: 2 });
  });

  test('a long description is cut to the 120 characters that a line holds', () => {
    const [line] = buildStoredLines(buildPlan([buildRow('Galah '.repeat(50), -5_50)]));

    expect(line.description).toHaveLength(120);
  });
});

describe('possible duplicates', () => {
  const typedLine = buildPurchase({ amount: 5_50 });

  test('one typed line leaves out one of two identical rows', () => {
    const plan = buildPlan([COFFEE_ROW, COFFEE_ROW], { existingTransactions: [typedLine] });

    expect(summariseImportPlan(plan)).toMatchObject({
      rowCount: 1,
      possibleDuplicates: [{ existingLine: typedLine }],
    });
  });

  test('the user can include a possible duplicate', () => {
    const plan = buildPlan([COFFEE_ROW], { existingTransactions: [typedLine] });
    const [{ transaction }] = summariseImportPlan(plan).possibleDuplicates;

    const answeredPlan = answerImportPlan(
      plan,
      { importKey: transaction.importKey },
      INCLUDE_ANSWER,
    );

    expect(isRowIncluded(answeredPlan, transaction)).toBe(true);
  });

  test.each([
    [
      'typed without its GST',
      1,
      buildPurchase({ amount: 5_00, includesGst: false, businessUsePercent: 50 }),
    ],
    ['in the other direction', 0, buildSale({ amount: 5_50 })],
    ['on another date', 0, buildPurchase({ amount: 5_50, date: '2026-11-17' })],
  ])('a line %s gives %i', (_, expectedCount, line) => {
    const plan = buildPlan([COFFEE_ROW], { existingTransactions: [line] });

    expect(summariseImportPlan(plan).possibleDuplicates).toHaveLength(expectedCount);
  });

  test('a row imported earlier under other wording is a possible duplicate', () => {
    const existingTransactions = buildStoredLines(buildPlan([COFFEE_ROW]));

    const plan = buildPlan([buildRow('VISA PURCHASE GALAHGRIND ESPRESSO', -5_50)], {
      existingTransactions,
    });

    expect(summariseImportPlan(plan).possibleDuplicates).toHaveLength(1);
  });
});
