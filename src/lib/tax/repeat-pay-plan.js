import { isDateInRange } from '../period-dates';
import { normaliseName } from '../text';
import { listRemainingPayDates } from './repeat-pay';

/** Returns the Set of dates on which `payRuns` pay the employee. */
export function findEmployeePayDates(employeeLabel, payRuns) {
  const name = normaliseName(employeeLabel);
  // A period has many pays and few distinct labels, so each label is normalised once.
  const labels = [...new Set(payRuns.map(payRun => payRun.employeeLabel))];
  const matchingLabels = labels.filter(label => normaliseName(label) === name);
  const employeePays = payRuns.filter(payRun => matchingLabels.includes(payRun.employeeLabel));
  return new Set(employeePays.map(payRun => payRun.date));
}

/**
 * Returns `{ date, status }` for each pay from `pay.date` to the end of `period`, or nothing when
 * `pay.date` is outside it. `status` is 'existing' where `payRuns` already pay the employee,
 * 'skipped' for one of `pay.skippedDates`, and otherwise 'selected'.
 */
export function planPayDates(pay, period, payRuns) {
  if (!isDateInRange(pay.date, period)) {
    return [];
  }
  const existingDates = findEmployeePayDates(pay.employeeLabel, payRuns);

  function getStatus(date) {
    if (existingDates.has(date)) {
      return 'existing';
    }
    return pay.skippedDates.includes(date) ? 'skipped' : 'selected';
  }

  const dates = [pay.date, ...listRemainingPayDates(pay, period)];
  return dates.map(date => ({ date, status: getStatus(date) }));
}
