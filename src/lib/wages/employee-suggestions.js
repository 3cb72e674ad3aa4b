import { groupBy } from '../arrays';
import { normaliseName } from '../text';

const MAX_SUGGESTION_COUNT = 3;

/** Returns `{ name, lastPay, payDates }` for each employee of `payRuns`, which are newest first. */
export function listEmployees(payRuns) {
  const paysByName = groupBy(payRuns, payRun => normaliseName(payRun.employeeLabel));
  return [...paysByName].map(([name, pays]) => ({
    name,
    lastPay: pays[0],
    payDates: new Set(pays.map(pay => pay.date)),
  }));
}

/**
 * Returns the last pays of the `employees` whose name contains `text`, or none once `text` is the
 * chosen label. Employees with no pay on `date` come first, so a pay day works through the staff.
 */
export function suggestLastPays(employees, { text, chosenLabel, date }) {
  if (text === chosenLabel) {
    return [];
  }
  const query = normaliseName(text);
  const matches = employees.filter(({ name }) => name.includes(query));
  const unpaid = matches.filter(({ payDates }) => !payDates.has(date));
  const paid = query === '' ? [] : matches.filter(({ payDates }) => payDates.has(date));
  return [...unpaid, ...paid].slice(0, MAX_SUGGESTION_COUNT).map(({ lastPay }) => lastPay);
}
