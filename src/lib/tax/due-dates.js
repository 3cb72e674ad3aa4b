import { isWeekend } from 'date-fns/isWeekend';
import { addDaysToDate, splitDate, toLocalNoon } from '../dates';
import { getRangeCycle } from '../period-dates';

const MONTHLY_DUE_DAY = 21;
const QUARTERLY_DUE_DAY = 28;
const DECEMBER = 12;

function getStandardDueDate(range) {
  if (getRangeCycle(range) === 'monthly') {
    return addDaysToDate(range.endDate, MONTHLY_DUE_DAY);
  }
  const { year, month } = splitDate(range.endDate);
  return month === DECEMBER
    ? `${year + 1}-02-${QUARTERLY_DUE_DAY}`
    : addDaysToDate(range.endDate, QUARTERLY_DUE_DAY);
}

function isBusinessDay(date, { holidays }) {
  return !isWeekend(toLocalNoon(date)) && !holidays.includes(date);
}

/** Returns the ISO due date of a BAS period or of the month of an instalment activity statement. */
export function calculateDueDate(range, rateTable) {
  let dueDate = getStandardDueDate(range);
  while (!isBusinessDay(dueDate, rateTable)) {
    dueDate = addDaysToDate(dueDate, 1);
  }
  return dueDate;
}

/** Lodging online may add two weeks to a quarterly BAS, except for October to December. */
export function mayHaveOnlineExtension(range) {
  return getRangeCycle(range) === 'quarterly' && splitDate(range.endDate).month !== DECEMBER;
}
