import { z } from 'zod/v3';
import { formatAbn, hasAbnLength, isValidAbn, normaliseAbn } from '../abn';
import { cycleSchema, gstBasisSchema, MAX_BUSINESS_NAME_LENGTH } from './record-schemas';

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
    .max(MAX_BUSINESS_NAME_LENGTH, `Use ${MAX_BUSINESS_NAME_LENGTH} characters or fewer`),
  abn: abnSchema,
  gstBasis: gstBasisSchema,
  cycle: cycleSchema,
  withholdingCycle: cycleSchema,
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
