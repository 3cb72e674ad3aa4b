import categories from '../data/categories.json';

export const CATEGORIES = categories;

const CATEGORIES_BY_ID = new Map(CATEGORIES.map(category => [category.id, category]));

/** Returns null when `categoryId` is null or unknown. */
export function findCategory(categoryId) {
  return CATEGORIES_BY_ID.get(categoryId) ?? null;
}

export function getCategoryShortName(categoryId) {
  return findCategory(categoryId)?.shortName ?? 'No category';
}
