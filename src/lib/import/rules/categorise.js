import { findCategory } from '../../categories';
import { REVIEW_REASONS } from '../../schemas/line-fields';

/** Returns 'in' or 'out': the way that the money moved in the bank account. */
export function getDirection({ kind, refundType }) {
  return (kind === 'sale') === !refundType ? 'in' : 'out';
}

export function isReportedSale({ kind, refundType, gstStatus }) {
  return kind === 'sale' && !refundType && gstStatus !== 'excluded';
}

export function isClaimablePurchase({ kind, gstStatus, categoryId }) {
  return kind === 'purchase' && gstStatus === 'taxable' && categoryId !== null;
}

/** `feeCategoryId` is that of the row's suggestion, and is null unless the payer is a platform. */
export function mayBeNetOfFees(transaction, feeCategoryId) {
  const isFromPlatform = feeCategoryId !== null || transaction.categoryId === 'rideshareFares';
  return isFromPlatform && isReportedSale(transaction);
}

function getKind(category, direction) {
  if (category === null || category.direction === 'both') {
    return direction === 'in' ? 'sale' : 'purchase';
  }
  return category.direction === 'income' ? 'sale' : 'purchase';
}

/**
 * Returns the tax fields and `reviewReasons` that a choice of category gives a bank row.
 *
 * While its GST is unknown, money out claims none and money in counts one eleventh. That holds for
 * a supplier's refund too, which takes the full GST off the claim until the receipt says less.
 */
export function categoriseRow(
  { direction, feeCategoryId, hasKnownFees, needsInvoiceDate },
  { categoryId = null, businessUsePercent = 100, chargesFullGst = false } = {},
) {
  const category = findCategory(categoryId);
  const kind = getKind(category, direction);
  const needsReceiptGst = category !== null && category.needsReceiptGst && !chargesFullGst;
  const isGstUnknown = category === null || needsReceiptGst;
  const fields = {
    kind,
    refundType: (kind === 'sale') === (direction === 'in') ? null : 'samePeriod',
    categoryId: category?.id ?? null,
    gstStatus: category?.gstStatus ?? 'taxable',
    invoiceGstCents: isGstUnknown && direction === 'out' ? 0 : null,
    businessUsePercent: kind === 'purchase' ? businessUsePercent : 100,
  };
  const isPending = {
    category: category === null,
    receiptGst: needsReceiptGst,
    fees: !hasKnownFees && mayBeNetOfFees(fields, feeCategoryId),
    invoiceDate: needsInvoiceDate && fields.gstStatus !== 'excluded',
  };
  fields.reviewReasons = REVIEW_REASONS.filter(reason => isPending[reason]);
  return fields;
}
