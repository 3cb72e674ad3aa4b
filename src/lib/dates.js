// A date is a YYYY-MM-DD string in local time, so dates compare and sort as strings.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { groupBy } from './arrays';

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

const DATE_STYLES = {
  full: 'd MMM yyyy',
  dayMonth: 'd MMM',
  weekday: 'EEE d MMM',
  weekdayFull: 'EEE d MMM yyyy',
  month: 'MMMM',
  shortMonth: 'MMM',
  monthYear: 'MMMM yyyy',
};

/** Returns the numeric parts of an ISO date. `month` is 1 to 12. */
export function splitDate(date) {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function isIsoDate(text) {
  if (!ISO_DATE_PATTERN.test(text)) {
    return false;
  }
  const { year, month, day } = splitDate(text);
  return isExists(year, month - 1, day);
}

/** Returns the local calendar date of a Date or of a timestamp in milliseconds. */
export function toIsoDate(instant) {
  return formatISO(instant, { representation: 'date' });
}

/** Returns a Date at local noon, which no daylight saving change moves to another day. */
export function toLocalNoon(date) {
  const { year, month, day } = splitDate(date);
  return new Date(year, month - 1, day, 12);
}

export function addDaysToDate(date, dayCount) {
  return toIsoDate(addDays(toLocalNoon(date), dayCount));
}

/** A day that the target month lacks becomes that month's last day. */
export function addMonthsToDate(date, monthCount) {
  return toIsoDate(addMonths(toLocalNoon(date), monthCount));
}

/** The result is negative when `toDate` is before `fromDate`. */
export function countDaysBetween(fromDate, toDate) {
  return differenceInCalendarDays(toLocalNoon(toDate), toLocalNoon(fromDate));
}

/** Sort comparator for ISO dates, earliest first. */
export function compareDates(firstDate, secondDate) {
  return Number(firstDate > secondDate) - Number(firstDate < secondDate);
}

/** Returns `[{ date, items }]`, earliest first. Items of one date keep their order. */
export function groupByDate(items, getDate = item => item.date) {
  const itemsByDate = groupBy(items, getDate);
  return [...itemsByDate.keys()].sort().map(date => ({ date, items: itemsByDate.get(date) }));
}

/** Returns a new array, earliest first. It is stable, and compares only the distinct dates. */
export function sortByDate(items, getDate) {
  return [].concat(...groupByDate(items, getDate).map(group => group.items));
}

/** Formats an ISO date in one of `DATE_STYLES`. The default gives `18 Dec 2026`. */
export function formatDate(date, style = 'full') {
  return format(toLocalNoon(date), DATE_STYLES[style]);
}

export function isSameYear(firstDate, secondDate) {
  return splitDate(firstDate).year === splitDate(secondDate).year;
}
