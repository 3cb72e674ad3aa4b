// Generators of inputs for `saveLines`. They import no React Native, so benchmarks can use them.
import { addDaysToDate, compareDates, countDaysBetween } from '../../src/lib/dates';
import { listMonthRanges } from '../../src/lib/period-dates';
import { createRandom } from './create-random';
import { JOINERY_TEMPLATES } from './transaction-templates';

// A Thursday. Counting from one date keeps pays regular across period boundaries.
const REFERENCE_PAY_DATE = '2024-01-04';
const DAY_COUNT_BY_FREQUENCY = { weekly: 7, fortnightly: 14 };

function listDates({ startDate, endDate }) {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(startDate, index));
}

function listRecurringDates(range, frequency) {
  return listDates(range).filter(
    date => countDaysBetween(REFERENCE_PAY_DATE, date) % DAY_COUNT_BY_FREQUENCY[frequency] === 0,
  );
}

/** Returns a taxable, GST-inclusive purchase unless `fields` says otherwise. */
export function buildTransaction(fields) {
  return { kind: 'purchase', includesGst: true, gstStatus: 'taxable', ...fields };
}

/** Returns `count` transactions inside `range`, earliest first. `seed` is a positive integer. */
export function generateTransactions({ range, count, seed = 1, templates = JOINERY_TEMPLATES }) {
  const random = createRandom(seed);
  const rangeDates = listDates(range);
  const dates = Array.from({ length: count }, () => random.pickItem(rangeDates)).sort(compareDates);
  return dates.map((date, index) => {
    const { descriptions, minCents, maxCents, ...fields } = templates[index % templates.length];
    const invoiceSuffix = fields.kind === 'sale' ? `, inv ${1000 + seed * 100 + index}` : '';
    const description = random.pickItem(descriptions) + invoiceSuffix;
    const amount = random.pickInteger(minCents, maxCents);
    return buildTransaction({ ...fields, description, amount, date });
  });
}

/** Repeats each of `transactions` on its `dayOfMonth` in every month of `range`. */
export function generateMonthlyTransactions(range, transactions) {
  return listMonthRanges(range).flatMap(({ startDate }) =>
    transactions.map(({ dayOfMonth, ...fields }) =>
      buildTransaction({ ...fields, date: addDaysToDate(startDate, dayOfMonth - 1) }),
    ),
  );
}

/** Repeats a pay on Thursdays. `frequency` is 'weekly' or 'fortnightly'. */
export function generatePayRuns(range, { frequency = 'weekly', ...fields }) {
  return listRecurringDates(range, frequency).map(date => ({
    frequency,
    taxFreeThreshold: true,
    withheldOverride: null,
    ...fields,
    date,
  }));
}

/** Returns one diesel purchase a week. */
export function generateFuelEntries({ range, category, minLitres, maxLitres, seed = 1 }) {
  const random = createRandom(seed);
  return listRecurringDates(range, 'weekly').map(date => ({
    category,
    fuelType: 'diesel',
    litres: random.pickInteger(minLitres, maxLitres),
    date,
  }));
}
