import {
  answerImportPlan,
  buildImportChanges,
  summariseImportPlan,
} from '../../../src/lib/import/plan/import-plan';
import { narrowGroup } from '../../../src/lib/import/review/payee-groups';
import { listReviewSections } from '../../../src/lib/import/review/review-sections';
import { buildPeriod } from '../../builders';
import {
  answerLargestGroup,
  buildCategoryAnswer,
  buildPlan,
  buildRow,
  getLargestGroup,
} from './import-builders';

function listSectionContents(plan) {
  return listReviewSections(summariseImportPlan(plan).groups)
    .filter(({ items }) => items.length > 0)
    .map(({ key, rowType, items }) => ({
      key,
      rowType,
      names: items.map(group => group.payeeName),
    }));
}

test('asks about only the largest payee without a category', () => {
  const plan = buildPlan([buildRow('NUMBAT', -10_00), buildRow('BOLTWATTLE', -90_00)]);

  expect(listSectionContents(plan)).toEqual([
    { key: 'needsCategory', rowType: 'question', names: ['Boltwattle'] },
    { key: 'needsCategory/remaining', names: ['Numbat'] },
  ]);
});

test('lists a suggestion that awaits only its invoice date as suggested', () => {
  const period = buildPeriod({ gstBasis: 'accrual' });
  const plan = buildPlan([buildRow('TELSTRA', -99_00)], { period });

  expect(listSectionContents(plan)).toEqual([{ key: 'suggested', names: ['Telstra'] }]);
});

describe('a payee with one row answered on its own', () => {
  const initialPlan = buildPlan([buildRow('BOLTWATTLE', -10_00), buildRow('BOLTWATTLE', -90_00)]);
  const [{ importKey }] = initialPlan.transactions;
  const plan = answerImportPlan(initialPlan, { importKey }, buildCategoryAnswer('ownerDrawings'));

  test('narrows to the answer and amount of that row', () => {
    expect(narrowGroup(getLargestGroup(plan), importKey)).toMatchObject({
      categoryId: 'ownerDrawings',
      totalCents: -10_00,
      status: 'complete',
    });
  });

  test('remembers the category chosen for its other rows', () => {
    const { importRules } = buildImportChanges(
      answerLargestGroup(plan, buildCategoryAnswer('equipment')),
    );

    expect(importRules).toMatchObject([{ categoryId: 'equipment' }]);
  });

  test('remembers the business use of the rows that the rule describes', () => {
    const { importRules } = buildImportChanges(
      answerLargestGroup(plan, { ...buildCategoryAnswer('equipment'), businessUsePercent: 60 }),
    );

    expect(importRules).toMatchObject([{ businessUsePercent: 60 }]);
  });
});
