// A range is any object with inclusive ISO `startDate` and `endDate`, such as a period.
import { addDaysToDate, addMonthsToDate, compareDates, formatDate, splitDate } from './dates';

const MONTH_COUNT_BY_CYCLE = { monthly: 1, quarterly: 3 };
const FINANCIAL_YEAR_START_MONTH = 7;

/** Returns the quarter or month that contains `date`. `cycle` is 'quarterly' or 'monthly'. */
export function getRangeForDate(date, cycle) {
  const monthCount = MONTH_COUNT_BY_CYCLE[cycle];
  const { year, month } = splitDate(date);
  const startMonth = month - ((month - 1) % monthCount);
  const startDate = `${year}-${String(startMonth).padStart(2, '0')}-01`;
  return { startDate, endDate: addDaysToDate(addMonthsToDate(startDate, monthCount), -1) };
}

/** Returns 'monthly' or 'quarterly'. */
export function getRangeCycle({ startDate, endDate }) {
  return startDate.slice(0, 7) === endDate.slice(0, 7) ? 'monthly' : 'quarterly';
}

/** Returns the range of the same cycle that is `rangeCount` later, or earlier when negative. */
export function shiftRange(range, rangeCount) {
  const cycle = getRangeCycle(range);
  const monthCount = rangeCount * MONTH_COUNT_BY_CYCLE[cycle];
  return getRangeForDate(addMonthsToDate(range.startDate, monthCount), cycle);
}

/** Returns the one or three calendar months of `range`, earliest first. */
export function listMonthRanges(range) {
  const firstMonth = getRangeForDate(range.startDate, 'monthly');
  const monthCount = MONTH_COUNT_BY_CYCLE[getRangeCycle(range)];
  return Array.from({ length: monthCount }, (_, index) => shiftRange(firstMonth, index));
}

export function isDateInRange(date, { startDate, endDate }) {
  return date >= startDate && date <= endDate;
}

export function areRangesOverlapping(firstRange, secondRange) {
  return firstRange.startDate <= secondRange.endDate && secondRange.startDate <= firstRange.endDate;
}

/** Returns the date of `range` that is nearest to `date`. */
export function clampDateToRange(date, { startDate, endDate }) {
  if (date < startDate) {
    return startDate;
  }
  return date > endDate ? endDate : date;
}

/** Returns the calendar year in which the financial year containing `date` starts. */
export function getFinancialYearStart(date) {
  const { year, month } = splitDate(date);
  return month >= FINANCIAL_YEAR_START_MONTH ? year : year - 1;
}

/** Returns the quarter of the financial year, from 1 (July to September) to 4. */
export function getQuarterNumber(date) {
  const monthIndex = (splitDate(date).month - FINANCIAL_YEAR_START_MONTH + 12) % 12;
  return Math.floor(monthIndex / 3) + 1;
}

export function isQuarterEnd(date) {
  return date === getRangeForDate(date, 'quarterly').endDate;
}

/** Formats the financial year containing `date` as `2026–27`. */
export function formatFinancialYear(date) {
  const startYear = getFinancialYearStart(date);
  return `${startYear}–${String(startYear + 1).slice(2)}`;
}

/** Formats a range as `Oct–Dec` or `Dec`. */
export function formatShortPeriodName(range) {
  const endMonth = formatDate(range.endDate, 'shortMonth');
  return getRangeCycle(range) === 'monthly'
    ? endMonth
    : `${formatDate(range.startDate, 'shortMonth')}–${endMonth}`;
}

/** Formats a range as `Oct–Dec 2026` or `December 2026`. */
export function formatPeriodName(range) {
  return getRangeCycle(range) === 'monthly'
    ? formatDate(range.startDate, 'monthYear')
    : `${formatShortPeriodName(range)} ${splitDate(range.endDate).year}`;
}

/** Returns a new array. */
export function sortNewestFirst(ranges) {
  return [...ranges].sort((first, second) => compareDates(second.startDate, first.startDate));
}
