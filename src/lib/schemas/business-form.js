import { z } from 'zod/v3';
import { formatAbn, hasAbnLength, isValidAbn, normaliseAbn } from '../abn';

const MAX_NAME_LENGTH = 80;

const abnSchema = z
  .string()
  .transform(normaliseAbn)
  .refine(abn => abn === '' || hasAbnLength(abn), 'An ABN has 11 digits')
  .refine(abn => abn === '' || isValidAbn(abn), 'This ABN isn’t valid. Check each digit.')
  .transform(abn => abn || null);

export const businessFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter the business name')
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer`),
  abn: abnSchema,
  gstBasis: z.enum(['cash', 'accrual']),
  cycle: z.enum(['quarterly', 'monthly']),
  withholdingCycle: z.enum(['quarterly', 'monthly']),
});

export function toBusinessFormValues({
  name = '',
  abn = null,
  gstBasis = 'cash',
  cycle = 'quarterly',
  withholdingCycle = 'quarterly',
} = {}) {
  return { name, abn: abn ? formatAbn(abn) : '', gstBasis, cycle, withholdingCycle };
}
