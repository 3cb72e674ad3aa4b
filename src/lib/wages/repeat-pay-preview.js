import { sumBy } from '../arrays';
import { findEmployeePayDates, planPayDates } from '../tax/repeat-pay-plan';
import { previewPay } from './pay-preview';

function sumPays(pays) {
  if (pays.length === 0 || pays.some(pay => pay.withheldCents === null)) {
    return null;
  }
  return {
    grossCents: sumBy(pays, pay => pay.grossCents),
    withheldCents: sumBy(pays, pay => pay.withheldCents),
  };
}

function countOtherDates(formValues, plannedDates, payRuns) {
  if (plannedDates.length === 0) {
    return 0;
  }
  const isPlanned = date => plannedDates.some(plannedDate => plannedDate.date === date);
  const existingDates = [...findEmployeePayDates(formValues.employeeLabel, payRuns)];
  return existingDates.filter(date => date > formValues.date && !isPlanned(date)).length;
}

/**
 * Returns the result of the Repeat a pay form while it is typed. `totals` is null until every
 * selected pay is known. `otherDateCount` counts the employee's later pays that are off the
 * schedule, such as one that a holiday moved.
 */
export function previewRepeatedPay(formValues, { period, payRuns, rateTable }) {
  const plannedDates = planPayDates(formValues, period, payRuns).map(({ date, status }) => {
    const { grossCents, withheldCents } = previewPay({ ...formValues, date }, { rateTable });
    return { date, status, grossCents, withheldCents };
  });
  const pays = plannedDates.filter(({ status }) => status === 'selected');
  return {
    plannedDates,
    payCount: pays.length,
    totals: sumPays(pays),
    otherDateCount: countOtherDates(formValues, plannedDates, payRuns),
  };
}
