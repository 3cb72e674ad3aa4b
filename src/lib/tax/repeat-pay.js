import { addDaysToDate, addMonthsToDate } from '../dates';
import { getRangeForDate } from '../period-dates';

const DAYS_PER_PAY = { weekly: 7, fortnightly: 14 };

function getMonthEnd(date) {
  return getRangeForDate(date, 'monthly').endDate;
}

/** Returns the date `payCount` pays after `firstDate`. A month-end pay stays at month end. */
function addPaysToDate(firstDate, frequency, payCount) {
  if (frequency !== 'monthly') {
    return addDaysToDate(firstDate, DAYS_PER_PAY[frequency] * payCount);
  }
  const date = addMonthsToDate(firstDate, payCount);
  return firstDate === getMonthEnd(firstDate) ? getMonthEnd(date) : date;
}

/** Returns the pay dates inside `period` that follow the pay on `date`, which is not included. */
export function listRemainingPayDates({ date, frequency }, period) {
  const payDates = [];
  let payDate = addPaysToDate(date, frequency, 1);
  while (payDate <= period.endDate) {
    payDates.push(payDate);
    payDate = addPaysToDate(date, frequency, payDates.length + 1);
  }
  return payDates.filter(laterDate => laterDate >= period.startDate);
}
