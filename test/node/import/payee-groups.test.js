import { summariseImportPlan } from '../../../src/lib/import/plan/import-plan';
import { answerLargestGroup, buildCategoryAnswer, buildPlan, buildRow } from './import-builders';

const LARGEST_ROW = buildRow('BOLTWATTLE', -220_00);
const ANSWER = buildCategoryAnswer('equipment');

function getSecondGroup(plan) {
  return summariseImportPlan(plan).groups[1];
}

test('a group keeps its identity when another payee is answered', () => {
  const plan = buildPlan([LARGEST_ROW, buildRow('NUMBAT MACHINERY', -110_00)]);
  const groupBeforeAnswer = getSecondGroup(plan);

  expect(getSecondGroup(answerLargestGroup(plan, ANSWER))).toBe(groupBeforeAnswer);
});

test('a payee’s deposits are updated when its payments are answered', () => {
  const plan = buildPlan([LARGEST_ROW, buildRow('BOLTWATTLE', 110_00)]);

  expect(getSecondGroup(answerLargestGroup(plan, ANSWER)).oppositeCategoryId).toBe('equipment');
});
