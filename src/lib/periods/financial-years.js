import { addMonthsToDate } from '../dates';
import {
  formatFinancialYear,
  getFinancialYearStart,
  getRangeForDate,
  shiftRange,
} from '../period-dates';

const PAST_YEAR_COUNT = 5;
const FUTURE_YEAR_COUNT = 1;
const RANGE_COUNT_BY_CYCLE = { quarterly: 4, monthly: 12 };

/** Returns `{ value, label }` options, newest first. They always include the year of `startDate`. */
export function listFinancialYearOptions(today, startDate) {
  const latestYear = getFinancialYearStart(today) + FUTURE_YEAR_COUNT;
  const yearCount = PAST_YEAR_COUNT + 1 + FUTURE_YEAR_COUNT;
  const years = Array.from({ length: yearCount }, (_, index) => latestYear - index);
  return [...new Set([...years, getFinancialYearStart(startDate)])]
    .sort((first, second) => second - first)
    .map(year => ({ value: String(year), label: formatFinancialYear(`${year}-07-01`) }));
}

/** Returns the quarters or months of the financial year that contains `date`, earliest first. */
export function listFinancialYearRanges(date, cycle) {
  const firstRange = getRangeForDate(`${getFinancialYearStart(date)}-07-01`, cycle);
  return Array.from({ length: RANGE_COUNT_BY_CYCLE[cycle] }, (_, index) =>
    shiftRange(firstRange, index),
  );
}

/** Returns the same day and month as `date` in the financial year that starts in `startYear`. */
export function moveToFinancialYear(date, startYear) {
  return addMonthsToDate(date, 12 * (startYear - getFinancialYearStart(date)));
}
