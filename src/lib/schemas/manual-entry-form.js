import { z } from 'zod/v3';
import { formatFieldAmount } from '../money';
import { amountSchema, dateSchema, descriptionSchema } from './field-schemas';

export const manualEntryFormSchema = z.object({
  label: z.string(),
  amount: amountSchema,
  description: descriptionSchema,
  date: dateSchema,
});

export function toManualEntryFormValues({ label, amount = null, description = '', date }) {
  return { label, amount: formatFieldAmount(amount), description, date };
}
