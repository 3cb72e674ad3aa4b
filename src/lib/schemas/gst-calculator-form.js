import { z } from 'zod/v3';
import { amountSchema } from './field-schemas';

export const gstCalculatorFormSchema = z.object({ amount: amountSchema, includesGst: z.boolean() });
