import { openWithPeriod, RULE_INPUT } from './repository-setup';

let repositories, businessId, storedRule;

beforeEach(async () => {
  ({ repositories, businessId } = await openWithPeriod());
  await repositories.loadImportRules(businessId);
  storedRule = await repositories.saveImportRule({ ...RULE_INPUT, businessId });
});

function getRules() {
  return repositories.getState().importRulesByBusinessId[businessId];
}

test('replaces the rule of the same payee and direction', async () => {
  await repositories.saveImportRule({ ...RULE_INPUT, businessId, categoryId: 'equipment' });

  expect(getRules()).toMatchObject([{ id: storedRule.id, categoryId: 'equipment' }]);
});

test('keeps a separate rule for each direction', async () => {
  await repositories.saveImportRule({ ...RULE_INPUT, businessId, direction: 'in' });

  expect(getRules()).toMatchObject([{ direction: 'out' }, { direction: 'in' }]);
});

test('deletes a rule', async () => {
  await repositories.deleteImportRule(businessId, storedRule.id);

  expect(getRules()).toEqual([]);
});
