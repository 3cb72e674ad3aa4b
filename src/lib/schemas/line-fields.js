// The fields of stored lines. These are plain predicates because an import or a restore checks
// tens of thousands of lines, which takes zod seconds on Hermes.
import { isIsoDate } from '../dates';
import { MAX_AMOUNT_CENTS } from '../money';

export const GST_STATUSES = ['taxable', 'gstFree', 'inputTaxed', 'excluded'];
export const REVIEW_REASONS = ['category', 'receiptGst', 'fees', 'invoiceDate'];
export const MAX_DESCRIPTION_LENGTH = 120;
export const MAX_LITRES = 1_000_000;

const MAX_TEXT_LENGTH = 500;

const validDates = new Set();

function isDate(value) {
  if (!validDates.has(value) && typeof value === 'string' && isIsoDate(value)) {
    validDates.add(value);
  }
  return validDates.has(value);
}

export function isBusinessUsePercent(value) {
  return Number.isInteger(value) && value >= 1 && value <= 100;
}

const allowNull = isValid => value => value === null || isValid(value);
const allowValues = allowedValues => value => allowedValues.includes(value);
const isBoolean = value => typeof value === 'boolean';
const isString = value => typeof value === 'string';
const isText = value => typeof value === 'string' && value.length <= MAX_TEXT_LENGTH;
const isQuantity = value => Number.isFinite(value) && value >= 0;
const isCents = value => Number.isInteger(value) && value >= 0 && value <= MAX_AMOUNT_CENTS;
const isReviewReason = allowValues(REVIEW_REASONS);

function defineFields(validatorsByName) {
  const validators = { id: isText, periodId: isString, date: isDate, ...validatorsByName };
  return Object.entries(validators).map(([name, isValid]) => ({ name, isValid }));
}

const FIELDS_BY_LINE_TYPE = {
  transactions: defineFields({
    kind: allowValues(['sale', 'purchase']),
    description: isText,
    amount: isCents,
    includesGst: isBoolean,
    gstStatus: allowValues(GST_STATUSES),
    gstCents: isCents,
    categoryId: allowNull(isString),
    invoiceGstCents: allowNull(isCents),
    businessUsePercent: isBusinessUsePercent,
    refundType: allowValues([null, 'samePeriod', 'priorPeriod']),
    reviewReasons: value => Array.isArray(value) && value.every(isReviewReason),
    needsReview: isBoolean,
    importId: allowNull(isString),
    importKey: allowNull(isString),
    payeeKey: allowNull(isString),
  }),
  payRuns: defineFields({
    employeeLabel: isText,
    frequency: allowValues(['weekly', 'fortnightly', 'monthly']),
    gross: isCents,
    taxFreeThreshold: isBoolean,
    payeeType: allowValues([
      'resident',
      'foreignResident',
      'noTfnResident',
      'noTfnForeignResident',
      'other',
    ]),
    hasStudyLoan: isBoolean,
    withheldCalc: allowNull(isCents),
    withheldOverride: allowNull(isCents),
  }),
  fuelEntries: defineFields({
    category: allowValues(['heavyOnRoad', 'offRoad', 'lightOffRoad']),
    fuelType: allowValues(['diesel', 'petrol']),
    litres: value => isQuantity(value) && value <= MAX_LITRES,
    rateOverride: allowNull(isQuantity),
    rateCentsPerLitre: allowNull(isQuantity),
    creditCents: isCents,
  }),
  manualEntries: defineFields({
    label: allowValues(['1A', '1B', 'W1', 'W2', 'W3', 'W4', '5B', '7C', '7D']),
    amount: isCents,
    description: isText,
  }),
};

export const LINE_TYPES = Object.keys(FIELDS_BY_LINE_TYPE);

/** Returns the name of the first invalid field of `line`, or null when it is valid. */
export function findInvalidField(lineType, line) {
  return (
    FIELDS_BY_LINE_TYPE[lineType].find(field => !field.isValid(line[field.name]))?.name ?? null
  );
}
