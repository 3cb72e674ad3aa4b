import { CATEGORIES, findCategory } from '../../../src/lib/categories';

test('gives each category a unique id', () => {
  expect(new Set(CATEGORIES.map(category => category.id)).size).toBe(CATEGORIES.length);
});

test('asks for receipt GST or business use only in taxable categories', () => {
  const statuses = CATEGORIES.filter(
    category => category.needsReceiptGst || category.asksBusinessUse,
  ).map(category => category.gstStatus);

  expect([...new Set(statuses)]).toEqual(['taxable']);
});

test('finds a category by id', () => {
  expect(findCategory('groceries')).toMatchObject({ gstStatus: 'taxable', needsReceiptGst: true });
});

test.each([null, 'unknown', '__proto__'])('finds no category for %p', categoryId => {
  expect(findCategory(categoryId)).toBeNull();
});
