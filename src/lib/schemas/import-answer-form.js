import { z } from 'zod/v3';
import { businessUseSchema, createAmountSchema } from './field-schemas';

/** The schema of each type of answer that the user types. Each gives the fields of that answer. */
export const ANSWER_FORM_SCHEMAS = {
  businessUse: z.object({ businessUsePercent: businessUseSchema }),
  receiptGst: z.object({ gstCents: createAmountSchema('Enter the GST, or 0 if there was none') }),
  fees: z.object({ feeCents: createAmountSchema('Enter the fees, or 0 if there were none') }),
};
