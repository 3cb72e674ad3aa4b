// The date of a pay run or fuel entry selects its rate, so a form never guesses it.
import { isDateInRange } from '../period-dates';

/** Returns `today` when it is inside `period`, or else `''` so that the user picks the date. */
export function getInitialDate(today, period) {
  return isDateInRange(today, period) ? today : '';
}

function hasRateChange(rates, { startDate, endDate }) {
  return rates.some(
    ({ from, to }) => (from > startDate && from <= endDate) || (to >= startDate && to < endDate),
  );
}

/**
 * Returns the date at which to look up `rates`. While `date` is `''`, that is the first day of
 * `period`, or null when a row of `rates` starts or ends during `period`.
 */
export function findLookupDate(date, period, rates) {
  if (date !== '') {
    return date;
  }
  return hasRateChange(rates, period) ? null : period.startDate;
}

/** Returns the last date that a row of `rates` covers. */
export function getLastCoveredDate(rates) {
  return rates.reduce((lastDate, { to }) => (to > lastDate ? to : lastDate), '');
}
