import { CATEGORIES, findCategory } from '../categories';
import { listQueryWords, normaliseName } from '../text';

const RECENT_CATEGORY_COUNT = 5;

/** Words that users search for and that the category's names lack. */
const KEYWORDS_BY_CATEGORY_ID = {
  salesTaxable: 'income invoice services takings',
  rideshareFares: 'uber didi driver',
  preparedFoodSales: 'cafe coffee restaurant',
  tradingStock: 'supplies hardware packaging stationery',
  equipment: 'laptop furniture office',
  fuel: 'petrol diesel lpg charging car vehicle',
  vehicleRepairs: 'car service mechanic tyres wash cleaning maintenance',
  vehicleRegistration: 'registration ctp green slip car vehicle',
  tollsParking: 'car vehicle',
  equipmentLease: 'car hire rental',
  generalInsurance: 'car liability indemnity',
  electricityGas: 'power energy utilities',
  phoneInternet: 'mobile nbn data',
  governmentFees: 'licence',
  merchantFees: 'eftpos square stripe paypal',
  platformFees: 'uber didi rideshare service fees',
  softwareAdvertising: 'subscription marketing website',
  professionalFees: 'accountant bookkeeper tax agent',
  domesticTravel: 'accommodation',
  wages: 'salary payroll',
  superannuation: 'superannuation',
  ownerDrawings: 'personal',
};

function isCategoryMatch({ id, name, shortName }, queryWords) {
  const text = normaliseName(`${name} ${shortName} ${KEYWORDS_BY_CATEGORY_ID[id] ?? ''}`);
  return queryWords.every(word => text.includes(word));
}

/** Returns the distinct category ids of the first `transactions` of `kind`, in their order. */
export function listRecentCategoryIds(transactions, kind) {
  const categoryIds = transactions
    .filter(transaction => transaction.kind === kind && transaction.categoryId !== null)
    .map(transaction => transaction.categoryId);
  return [...new Set(categoryIds)];
}

/** Returns the non-empty `{ title, categories }` sections. A search omits the recent section. */
export function listCategorySections({ direction, recentCategoryIds = [], query }) {
  const queryWords = listQueryWords(query);
  const matches = CATEGORIES.filter(category => isCategoryMatch(category, queryWords));
  const createSection = (title, sectionDirection) => ({
    title,
    categories: matches.filter(category => category.direction === sectionDirection),
  });
  const income = createSection('Money in', 'income');
  const expense = createSection('Money out', 'expense');
  const recentCategories = queryWords.length > 0 ? [] : recentCategoryIds.map(findCategory);
  return [
    {
      title: 'Recent',
      categories: recentCategories.filter(Boolean).slice(0, RECENT_CATEGORY_COUNT),
    },
    direction === 'income' ? income : expense,
    createSection('In or out', 'both'),
    direction === 'income' ? expense : income,
  ].filter(section => section.categories.length > 0);
}
