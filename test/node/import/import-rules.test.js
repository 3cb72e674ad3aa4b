import { answerImportPlan, buildImportChanges } from '../../../src/lib/import/plan/import-plan';
import {
  answerLargestGroup,
  buildCategoryAnswer,
  buildPlan,
  buildRow,
  buildStoredLines,
  FULL_GST_ANSWER,
  getLargestGroup,
} from './import-builders';

const INSURANCE_RULE = {
  businessId: 'business-1',
  payeeKey: 'wombat mutual',
  payeeName: 'Wombat Mutual',
  direction: 'out',
  categoryId: 'generalInsurance',
  businessUsePercent: 60,
  chargesFullGst: true,
};
const INSURANCE_ROW = buildRow('WOMBAT MUTUAL 7731', -110_00);

test('a group’s answers become one rule', () => {
  const plan = answerLargestGroup(
    buildPlan([INSURANCE_ROW]),
    buildCategoryAnswer('generalInsurance'),
    FULL_GST_ANSWER,
    { type: 'businessUse', businessUsePercent: 60 },
  );

  expect(buildImportChanges(plan).importRules).toEqual([INSURANCE_RULE]);
});

test('a rule answers the next file', () => {
  const plan = buildPlan([INSURANCE_ROW], { rules: [INSURANCE_RULE] });

  expect(buildStoredLines(plan)).toMatchObject([{ gstCents: 6_00, needsReview: false }]);
});

test('a rule outranks a built-in suggestion', () => {
  const rule = { ...INSURANCE_RULE, payeeKey: 'ampol', categoryId: 'ownerDrawings' };

  expect(getLargestGroup(buildPlan([buildRow('AMPOL', -55_00)], { rules: [rule] }))).toMatchObject({
    categoryId: 'ownerDrawings',
    source: 'rule',
  });
});

test('a rule for payments does not apply to a deposit from the same payee', () => {
  const plan = buildPlan([buildRow('WOMBAT MUTUAL', 110_00)], { rules: [INSURANCE_RULE] });

  expect(getLargestGroup(plan).status).toBe('needsCategory');
});

test('a rule for payments applies to the payee’s refund', () => {
  const plan = buildPlan([buildRow('REFUND WOMBAT MUTUAL', 110_00)], { rules: [INSURANCE_RULE] });

  expect(buildStoredLines(plan)).toMatchObject([{ refundType: 'samePeriod', gstCents: 6_00 }]);
});

test('an imported suggestion becomes a rule', () => {
  expect(buildImportChanges(buildPlan([buildRow('AMPOL', -55_00)])).importRules).toMatchObject([
    { payeeKey: 'ampol', categoryId: 'fuel' },
  ]);
});

test('an unchanged rule is not saved again', () => {
  const plan = buildPlan([INSURANCE_ROW], { rules: [INSURANCE_RULE] });

  expect(buildImportChanges(plan).importRules).toEqual([]);
});

test('a choice for a single row is not remembered', () => {
  const plan = buildPlan([INSURANCE_ROW, INSURANCE_ROW]);
  const target = { importKey: plan.transactions[0].importKey };

  const answeredPlan = answerImportPlan(plan, target, buildCategoryAnswer('ownerDrawings'));

  expect(buildImportChanges(answeredPlan).importRules).toEqual([]);
});

test.each(['DEPOSIT 998877', 'TRANSFER', ''])(
  'leaving the unnamed deposit "%s" off the BAS is not remembered',
  description => {
    const plan = answerLargestGroup(
      buildPlan([buildRow(description, 110_00)]),
      buildCategoryAnswer('accountTransfers'),
    );

    expect(buildImportChanges(plan).importRules).toEqual([]);
  },
);

test('anonymous deposits are remembered as taxable sales', () => {
  const plan = answerLargestGroup(
    buildPlan([buildRow('DEPOSIT 998877', 110_00)]),
    buildCategoryAnswer('salesTaxable'),
  );

  expect(buildImportChanges(plan).importRules).toMatchObject([{ payeeKey: 'deposit' }]);
});

test('a suggestion from the reference of a payment does not become a rule for its payee', () => {
  const plan = buildPlan([buildRow('Transfer To J Smith CommBank App Bunnings', -110_00)]);

  expect(buildImportChanges(plan)).toMatchObject({
    inputs: [{ categoryId: 'tradingStock' }],
    importRules: [],
  });
});
