import { z } from 'zod/v3';
import { findCategory } from '../categories';
import { businessUseSchema } from './field-schemas';

/** Returns which of a rule's other fields have an effect under `categoryId`. */
export function getRuleFieldVisibility(categoryId) {
  const category = findCategory(categoryId);
  return {
    hasBusinessUse: category?.direction === 'expense' && category.gstStatus === 'taxable',
    hasFullGst: Boolean(category?.needsReceiptGst),
  };
}

function resetHiddenValues({ categoryId, businessUsePercent, chargesFullGst }) {
  const { hasBusinessUse, hasFullGst } = getRuleFieldVisibility(categoryId);
  return {
    categoryId,
    businessUsePercent: hasBusinessUse ? businessUsePercent : '100',
    chargesFullGst: hasFullGst && chargesFullGst,
  };
}

export const importRuleFormSchema = z.preprocess(
  resetHiddenValues,
  z.object({
    categoryId: z.string(),
    businessUsePercent: businessUseSchema,
    chargesFullGst: z.boolean(),
  }),
);
