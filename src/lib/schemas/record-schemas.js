// The shapes of stored records. Saving and restoring share them, so whatever is saved restores.
import { z } from 'zod/v3';
import { isIsoDate } from '../dates';
import { MAX_AMOUNT_CENTS } from '../money';
import { VARIATION_REASONS } from '../tax/instalments';

export const MAX_BUSINESS_NAME_LENGTH = 80;
const MAX_TIMESTAMP_MS = 8.64e15;

/** A business or period id is used in storage keys and as a property name. */
const ownerIdSchema = z
  .string()
  .regex(/^[\w.-]{1,100}$/)
  .refine(id => !(id in Object.prototype));
export const cycleSchema = z.enum(['quarterly', 'monthly']);
export const gstBasisSchema = z.enum(['cash', 'accrual']);
const optionalCentsSchema = z.number().int().min(0).max(MAX_AMOUNT_CENTS).nullable();
const optionalPercentSchema = z.number().min(0).max(100).nullable();

export const timestampSchema = z.number().min(0).max(MAX_TIMESTAMP_MS);

export const settingsRecordSchema = z.object({
  disclaimerAccepted: z.boolean().default(false),
  roundSummary: z.boolean().default(true),
  lastBackupAt: timestampSchema.nullable().default(null),
});

export const businessRecordSchema = z.object({
  id: ownerIdSchema,
  name: z.string().min(1).max(MAX_BUSINESS_NAME_LENGTH),
  abn: z
    .string()
    .regex(/^\d{11}$/)
    .nullable()
    .default(null),
  gstBasis: gstBasisSchema,
  cycle: cycleSchema,
  withholdingCycle: cycleSchema.default('quarterly'),
  createdAt: timestampSchema,
});

/** `lineTotals` is derived from the lines, and is never accepted as input. */
export const periodRecordSchema = z.object({
  id: ownerIdSchema,
  businessId: ownerIdSchema,
  startDate: z.string().refine(isIsoDate),
  endDate: z.string().refine(isIsoDate),
  status: z.enum(['draft', 'finalised']),
  finalisedAt: timestampSchema.nullable(),
  gstBasis: gstBasisSchema,
  withholdingCycle: cycleSchema,
  instalmentMethod: z.enum(['amount', 'rate', 'none']),
  notionalAmount: optionalCentsSchema,
  estimatedAnnualTax: optionalCentsSchema,
  instalmentsSoFar: optionalCentsSchema,
  variedAmount: optionalCentsSchema,
  instalmentIncome: optionalCentsSchema,
  instalmentRate: optionalPercentSchema,
  variedRate: optionalPercentSchema,
  variationReason: z.enum(VARIATION_REASONS.map(reason => reason.code)).nullable(),
  isInstalmentCarriedForward: z.boolean(),
  hasDamagedRecords: z.boolean(),
  dismissedFindingIds: z.array(z.string()),
  copiedLabels: z.record(z.string()),
});

export const importRuleRecordSchema = z.object({
  id: z.string().min(1),
  businessId: ownerIdSchema,
  payeeKey: z.string(),
  payeeName: z.string(),
  direction: z.enum(['in', 'out']),
  categoryId: z.string().min(1),
  businessUsePercent: z.number().int().min(1).max(100).default(100),
  chargesFullGst: z.boolean().default(false),
});
