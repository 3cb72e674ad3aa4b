import { z } from 'zod/v3';
import { formatCents } from '../money';
import { calculateStandardGst, isReceiptGstTooHigh } from '../tax/gst';
import { addReviewFields } from '../transactions/form-review';
import { getFieldVisibility, resetHiddenValues } from '../transactions/form-values';
import {
  amountSchema,
  businessUseSchema,
  dateSchema,
  descriptionSchema,
  optionalAmountSchema,
} from './field-schemas';
import { GST_STATUSES } from './line-fields';

const fieldsSchema = z.preprocess(
  resetHiddenValues,
  z.object({
    kind: z.enum(['sale', 'purchase']),
    amount: amountSchema,
    includesGst: z.boolean(),
    description: descriptionSchema,
    categoryId: z.string().nullable(),
    date: dateSchema,
    gstStatus: z.enum(GST_STATUSES),
    businessUsePercent: businessUseSchema,
    receiptGst: optionalAmountSchema,
    hasFullGst: z.boolean(),
    refundType: z.enum(['none', 'samePeriod', 'priorPeriod']),
    isInvoiceDateConfirmed: z.boolean(),
    wasGstUnknown: z.boolean(),
  }),
);

function isGstUnknown(values) {
  const { hasGst, asksReceiptGst } = getFieldVisibility(values);
  const isUncategorisedImport = hasGst && values.wasGstUnknown && values.categoryId === null;
  const isAnswered = values.receiptGst !== null || values.hasFullGst;
  return (asksReceiptGst || isUncategorisedImport) && !isAnswered;
}

function findReceiptProblem(values, { line, rateTable }) {
  const { amount, includesGst, receiptGst, wasGstUnknown } = values;
  const canStayUnderReview = Boolean(line) && wasGstUnknown;
  if (getFieldVisibility(values).asksReceiptGst && isGstUnknown(values) && !canStayUnderReview) {
    return 'Enter the GST on the receipt, or turn on “Whole amount has GST”';
  }
  const receipt = { amount, includesGst, invoiceGstCents: receiptGst };
  if (amount !== null && isReceiptGstTooHigh(receipt, rateTable)) {
    const maxCents = calculateStandardGst(receipt, rateTable);
    return `The GST on ${formatCents(amount)} can’t be more than ${formatCents(maxCents)}`;
  }
  return null;
}

function toTransactionInput(values, formContext) {
  const { receiptGst, refundType, hasFullGst, isInvoiceDateConfirmed, wasGstUnknown, ...rest } =
    values;
  const fields = {
    ...rest,
    invoiceGstCents: receiptGst,
    refundType: refundType === 'none' ? null : refundType,
    reviewReasons: [],
  };
  const answers = { isGstUnknown: isGstUnknown(values), isInvoiceDateConfirmed };
  return formContext.line ? addReviewFields(fields, answers, formContext) : fields;
}

/**
 * Gives the input of `saveLines`. `formContext` is `{ rateTable, period, line, periodTransactions }`,
 * where `line` is the stored line, or null for a new one, which needs only `rateTable`.
 */
export function createTransactionFormSchema(formContext) {
  return fieldsSchema
    .superRefine((values, context) => {
      const message = findReceiptProblem(values, formContext);
      if (message) {
        context.addIssue({ code: 'custom', path: ['receiptGst'], message });
      }
    })
    .transform(values => toTransactionInput(values, formContext));
}
