import { importRuleFormSchema } from '../../../src/lib/schemas/import-rule-form';

test('resets business use and full GST under a category that claims no GST', () => {
  const formValues = { categoryId: 'ownerDrawings', businessUsePercent: '', chargesFullGst: true };

  expect(importRuleFormSchema.parse(formValues)).toEqual({
    categoryId: 'ownerDrawings',
    businessUsePercent: 100,
    chargesFullGst: false,
  });
});
