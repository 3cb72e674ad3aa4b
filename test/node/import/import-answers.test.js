import fc from 'fast-check';

import { sumBy } from '../../../src/lib/arrays';
import { listAnswerTypes } from '../../../src/lib/import/review/answers';
import { answerImportPlan, summariseImportPlan } from '../../../src/lib/import/plan/import-plan';
import { buildPeriod } from '../../builders';
import {
  answerLargestGroup,
  buildCategoryAnswer,
  buildPlan,
  buildRow,
  buildStoredLines,
  calculateLabels,
  FULL_GST_ANSWER,
  getLargestGroup,
  OMIT_ANSWER,
} from './import-builders';

function answerFirstRow(plan, answer) {
  return answerImportPlan(plan, { importKey: plan.transactions[0].importKey }, answer);
}

function listValues(plan, field) {
  return buildStoredLines(plan).map(line => line[field]);
}

describe('category', () => {
  const plan = buildPlan([buildRow('BOLTWATTLE', -110_00), buildRow('BOLTWATTLE', -220_00)]);

  test('one choice categorises the whole group', () => {
    expect(
      calculateLabels(answerLargestGroup(plan, buildCategoryAnswer('tradingStock')))['1B'],
    ).toBe(30_00);
  });

  test('a single row can differ from its group', () => {
    const groupPlan = answerLargestGroup(plan, buildCategoryAnswer('tradingStock'));

    expect(
      calculateLabels(answerFirstRow(groupPlan, buildCategoryAnswer('ownerDrawings')))['1B'],
    ).toBe(20_00);
  });

  test('business use reduces the claim', () => {
    const businessUse = { type: 'businessUse', businessUsePercent: 60 };

    expect(
      calculateLabels(answerLargestGroup(plan, buildCategoryAnswer('fuel'), businessUse))['1B'],
    ).toBe(18_00);
  });

  test.each([
    ['in', 55_00, 'tradingStock', 'purchase'],
    ['out', -55_00, 'salesTaxable', 'sale'],
  ])('money %s under the opposite kind of category is a refund', (_, cents, categoryId, kind) => {
    const refundPlan = answerLargestGroup(
      buildPlan([buildRow('QUOLLBROOK', cents)]),
      buildCategoryAnswer(categoryId),
    );

    expect(buildStoredLines(refundPlan)).toMatchObject([
      { kind, refundType: 'samePeriod', gstCents: 5_00 },
    ]);
  });

  test('an uncategorised payment takes no other answer', () => {
    expect(listAnswerTypes(getLargestGroup(plan).transactions)).toEqual(['category']);
  });
});

describe('a supplier’s refund', () => {
  const plan = buildPlan([buildRow('REFUND BOLTWATTLE', 55_00), buildRow('BOLTWATTLE', -220_00)]);

  test('follows the choice for the supplier’s payments', () => {
    const answer = { ...buildCategoryAnswer('equipment'), businessUsePercent: 50 };

    expect(calculateLabels(answerLargestGroup(plan, answer))).toMatchObject({ G1: 0, '1B': 7_50 });
  });

  test('keeps a choice of its own', () => {
    const refundPlan = answerFirstRow(plan, buildCategoryAnswer('ownerDrawings'));

    expect(
      listValues(answerLargestGroup(refundPlan, buildCategoryAnswer('equipment')), 'categoryId'),
    ).toEqual(['ownerDrawings', 'equipment']);
  });
});

describe('receipt GST', () => {
  const plan = buildPlan([buildRow('WOOLWORTHS', -110_00), buildRow('WOOLWORTHS', -220_00)]);
  const typedGst = { type: 'receiptGst', gstCents: 3_00 };

  test('a typed amount answers its own row only', () => {
    expect(buildStoredLines(answerFirstRow(plan, typedGst))).toMatchObject([
      { gstCents: 3_00, needsReview: false },
      { gstCents: 0, needsReview: true },
    ]);
  });

  test('a group’s total is shared in proportion', () => {
    expect(listValues(answerLargestGroup(plan, typedGst), 'gstCents')).toEqual([1_00, 2_00]);
  });

  test('confirming full GST keeps an amount already typed', () => {
    expect(
      listValues(answerLargestGroup(answerFirstRow(plan, typedGst), FULL_GST_ANSWER), 'gstCents'),
    ).toEqual([3_00, 20_00]);
  });

  test('withdrawing the confirmation asks for the receipts again', () => {
    const withdrawnPlan = answerLargestGroup(plan, FULL_GST_ANSWER, {
      ...FULL_GST_ANSWER,
      chargesFullGst: false,
    });

    expect(getLargestGroup(withdrawnPlan).questions).toMatchObject([
      { reason: 'receiptGst', rowCount: 2 },
    ]);
  });

  test('more than one eleventh is refused', () => {
    expect(() => answerFirstRow(plan, { ...typedGst, gstCents: 11_00 })).toThrow(
      expect.objectContaining({ userMessage: 'The GST in $110.00 can’t be more than $10.00.' }),
    );
  });
});

describe('fees', () => {
  const plan = buildPlan([buildRow('UBER BV', 80_00), buildRow('UBER BV', 160_00)]);
  const fees = { type: 'fees', feeCents: 90_00 };

  test('a payout asks for its fees', () => {
    expect(getLargestGroup(plan).questions).toMatchObject([{ reason: 'fees', totalCents: 240_00 }]);
  });

  test('fees become gross sales and separate purchases', () => {
    expect(buildStoredLines(answerLargestGroup(plan, fees))).toMatchObject([
      { kind: 'sale', amount: 110_00, needsReview: false },
      { kind: 'sale', amount: 220_00, needsReview: false },
      {
        kind: 'purchase',
        amount: 30_00,
        categoryId: 'platformFees',
        reviewReasons: ['receiptGst'],
      },
      {
        kind: 'purchase',
        amount: 60_00,
        categoryId: 'platformFees',
        reviewReasons: ['receiptGst'],
      },
    ]);
  });

  test('a second answer replaces the first', () => {
    expect(listValues(answerLargestGroup(plan, fees, { ...fees, feeCents: 0 }), 'amount')).toEqual([
      80_00, 160_00,
    ]);
  });

  test('a row that is left out takes no share', () => {
    expect(
      listValues(answerLargestGroup(answerFirstRow(plan, OMIT_ANSWER), fees), 'amount'),
    ).toEqual([250_00, 90_00]);
  });

  test('leaving a row out leaves out its fee', () => {
    expect(
      listValues(answerFirstRow(answerLargestGroup(plan, fees), OMIT_ANSWER), 'amount'),
    ).toEqual([220_00, 60_00]);
  });

  test('a change of category does not ask for them again', () => {
    const changedPlan = answerLargestGroup(plan, fees, buildCategoryAnswer('salesTaxable'));

    expect(getLargestGroup(changedPlan).status).toBe('complete');
  });

  test('a fee column gives both lines without asking', () => {
    const feePlan = buildPlan([buildRow('STRIPE', 110_00, { feeCents: 2_20 })]);

    expect(buildStoredLines(feePlan)).toMatchObject([
      { kind: 'sale', amount: 110_00, reviewReasons: [] },
      { kind: 'purchase', amount: 2_20, categoryId: 'merchantFees' },
    ]);
  });

  test('the fee lines add up to exactly the fees given', () => {
    const deposits = fc.array(fc.integer({ min: 1, max: 9_000_000_00 }), { minLength: 1 });

    fc.assert(
      fc.property(deposits, fc.nat(1_000_000_00), (amounts, feeCents) => {
        const payoutPlan = buildPlan(amounts.map(cents => buildRow('UBER BV', cents)));
        const lines = buildStoredLines(answerLargestGroup(payoutPlan, { type: 'fees', feeCents }));
        expect(sumBy(lines, line => (line.kind === 'purchase' ? line.amount : 0))).toBe(feeCents);
      }),
      { seed: 5 },
    );
  });
});

describe('accrual basis', () => {
  const plan = buildPlan([buildRow('WAGES', -900_00), buildRow('AMPOL', -110_00)], {
    period: buildPeriod({ gstBasis: 'accrual' }),
  });

  test('only rows on the BAS need their invoice date confirmed', () => {
    expect(listValues(plan, 'reviewReasons')).toEqual([[], ['invoiceDate']]);
  });

  test('one answer confirms every row', () => {
    const confirmedPlan = answerImportPlan(plan, {}, { type: 'invoiceDate' });

    expect(summariseImportPlan(confirmedPlan).reviewCount).toBe(0);
  });

  test('a row that moves onto the BAS needs confirming', () => {
    const changedPlan = answerFirstRow(plan, buildCategoryAnswer('professionalFees'));

    expect(summariseImportPlan(changedPlan).invoiceDateCount).toBe(2);
  });
});
