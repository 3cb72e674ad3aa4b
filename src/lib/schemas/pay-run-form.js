import { z } from 'zod/v3';
import { formatFieldAmount } from '../money';
import { applyPayeeRules, isTableMissing } from '../tax/payee-rules';
import { createAmountSchema, dateSchema, optionalAmountSchema } from './field-schemas';

const MAX_EMPLOYEE_LABEL_LENGTH = 80;

export const MISSING_WITHHELD_ISSUE = {
  code: 'custom',
  path: ['withheldOverride'],
  message: 'Enter the tax you withheld, or 0 if there was none',
};
const EXCESS_WITHHELD_ISSUE = {
  code: 'custom',
  path: ['withheldOverride'],
  message: 'Tax withheld can’t be more than the gross pay',
};

const PAY_FIELDS = {
  frequency: z.string(),
  gross: createAmountSchema('Enter the pay before tax'),
  taxFreeThreshold: z.boolean(),
  date: dateSchema,
  payeeType: z.string(),
  hasStudyLoan: z.boolean(),
  withheldOverride: optionalAmountSchema,
};

export const employeeLabelSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name or role')
  .max(MAX_EMPLOYEE_LABEL_LENGTH, `Use ${MAX_EMPLOYEE_LABEL_LENGTH} characters or fewer`);

/** The fields that decide withholding, plus `extraFields`. A form with no empty date needs no `period`. */
export function createPaySchema({ period, rateTable }, extraFields = {}) {
  function checkWithheld(pay, context) {
    if (pay.withheldOverride === null && isTableMissing(pay, period, rateTable)) {
      context.addIssue(MISSING_WITHHELD_ISSUE);
    }
    if (pay.gross !== null && pay.withheldOverride > pay.gross) {
      context.addIssue(EXCESS_WITHHELD_ISSUE);
    }
  }
  const paySchema = z.object({ ...PAY_FIELDS, ...extraFields }).superRefine(checkWithheld);
  return z.preprocess(applyPayeeRules, paySchema);
}

export function createPayRunFormSchema({ period, rateTable }) {
  return createPaySchema({ period, rateTable }, { employeeLabel: employeeLabelSchema });
}

export function toPayRunFormValues({
  employeeLabel = '',
  frequency = 'weekly',
  gross = null,
  taxFreeThreshold = true,
  payeeType = 'resident',
  hasStudyLoan = false,
  withheldOverride = null,
  date,
}) {
  return {
    employeeLabel,
    frequency,
    gross: formatFieldAmount(gross),
    taxFreeThreshold,
    payeeType,
    hasStudyLoan,
    withheldOverride: formatFieldAmount(withheldOverride),
    date,
  };
}

/** Returns the form values that an employee's last pay prefills. Its override was for that pay only. */
export function toPrefilledValues(lastPay) {
  const { date, ...formValues } = toPayRunFormValues({ ...lastPay, withheldOverride: null });
  return formValues;
}

/** Returns the form values for the next employee of the same pay day. */
export function toNextEmployeeValues({ date, frequency }) {
  return toPayRunFormValues({ date, frequency });
}
