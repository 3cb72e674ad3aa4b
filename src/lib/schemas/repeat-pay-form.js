import { z } from 'zod/v3';
import { formatPeriodName, isDateInRange } from '../period-dates';
import { isTableMissing } from '../tax/payee-rules';
import { listRemainingPayDates } from '../tax/repeat-pay';
import { planPayDates } from '../tax/repeat-pay-plan';
import { dateSchema } from './field-schemas';
import {
  createPaySchema,
  employeeLabelSchema,
  MISSING_WITHHELD_ISSUE,
  toNextEmployeeValues,
  toPrefilledValues,
} from './pay-run-form';

/** Gives the inputs of the pay runs to add. `payRuns` are those that `period` already has. */
export function createRepeatPayFormSchema({ period, payRuns, rateTable }) {
  const paySchema = createPaySchema(
    { period, rateTable },
    {
      employeeLabel: employeeLabelSchema,
      date: dateSchema.refine(
        date => isDateInRange(date, period),
        `Choose a date in ${formatPeriodName(period)}`,
      ),
      skippedDates: z.array(z.string()),
    },
  );

  return paySchema.transform((values, context) => {
    const { skippedDates, ...pay } = values;
    const plannedDates = planPayDates(values, period, payRuns);
    const inputs = plannedDates
      .filter(({ status }) => status === 'selected')
      .map(({ date }) => ({ ...pay, date }));

    if (inputs.length === 0) {
      const message = plannedDates.every(({ status }) => status === 'existing')
        ? `${pay.employeeLabel} already has a pay on each of these dates`
        : 'Tick at least one date';
      context.addIssue({ code: 'custom', path: ['skippedDates'], message });
    }
    const lacksTable = inputs.some(input => isTableMissing(input, period, rateTable));
    if (lacksTable && pay.withheldOverride === null) {
      context.addIssue(MISSING_WITHHELD_ISSUE);
    }
    return inputs;
  });
}

/** Returns the values of an empty form that keeps `date` and `frequency`. */
export function toRepeatPayFormValues({ date, frequency }) {
  return { ...toNextEmployeeValues({ date, frequency }), skippedDates: [] };
}

/** Returns the form values that continue `lastPay` from its next pay day in `period`, if it has one. */
export function toContinuedPayValues(lastPay, period) {
  const [date] = listRemainingPayDates(lastPay, period);
  const formValues = toPrefilledValues(lastPay);
  return date ? { ...formValues, date } : formValues;
}
