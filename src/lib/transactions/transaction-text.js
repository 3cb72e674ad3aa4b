import { findCategory } from '../categories';

export const KIND_NAMES = { sale: 'Sale', purchase: 'Purchase' };

export const GST_STATUS_NAMES = {
  taxable: 'Taxable',
  gstFree: 'GST-free',
  inputTaxed: 'Input-taxed',
  excluded: 'Not on BAS',
};

/** Returns the description or, when it is empty, the name of the category or kind. */
export function getTransactionTitle({ description, categoryId, kind }) {
  return description || (findCategory(categoryId)?.name ?? KIND_NAMES[kind]);
}

function formatKind({ kind, refundType }) {
  switch (refundType) {
    case 'samePeriod':
      return `${KIND_NAMES[kind]} refund`;
    case 'priorPeriod':
      return `Refund of earlier ${kind}`;
    default:
      return KIND_NAMES[kind];
  }
}

/** Formats the kind and GST treatment: `Purchase · Taxable · incl. GST`. */
export function formatTransactionType(transaction) {
  const { gstStatus, includesGst } = transaction;
  const text = `${formatKind(transaction)} · ${GST_STATUS_NAMES[gstStatus]}`;
  return gstStatus === 'taxable' ? `${text} · ${includesGst ? 'incl.' : 'excl.'} GST` : text;
}

/** Returns a suffix such as ` · 60% business`, or `''` when there is no private use. */
export function formatBusinessUse({ businessUsePercent }) {
  return businessUsePercent < 100 ? ` · ${businessUsePercent}% business` : '';
}
