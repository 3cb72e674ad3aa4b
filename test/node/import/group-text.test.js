import rateTable from '../../../src/data/rate-table.json';
import { describeGroup, describeGroupGst } from '../../../src/lib/import/review/group-text';
import { buildPlan, buildRow, getLargestGroup } from './import-builders';

function buildGroup(description, amountCents) {
  const row = buildRow(description, amountCents);
  return getLargestGroup(buildPlan([row, row]));
}

test.each([
  ['BOLTWATTLE', -55_00, '2 payments'],
  ['AMPOL', -55_00, '2 rows · Fuel\n100% business'],
  ['AAMI', -55_00, '2 rows · Insurance\nSuggested'],
  ['REFUND BUNNINGS', 55_00, '2 refunds · Stock, materials'],
])('the group of %s for %i cents is described as %j', (description, amountCents, expectedText) => {
  const text = describeGroup(buildGroup(description, amountCents));

  expect(text.replaceAll('\u00a0', ' ')).toBe(expectedText);
});

test.each([
  ['AMPOL', 'GST $10.00'],
  ['MONTHLY ACCOUNT FEE', 'No GST'],
  ['WAGES', 'Not on BAS'],
  ['AAMI', null],
])('the GST of two $55 payments to %s is described as %j', (description, expectedText) => {
  expect(describeGroupGst(buildGroup(description, -55_00), rateTable)).toBe(expectedText);
});
