// The values of the transaction form. Amounts and the percentage are text. `hasFullGst` is the
// user's answer that the whole amount has GST. `wasGstUnknown` marks values that were loaded from
// an imported row whose GST awaits review.
import { findCategory } from '../categories';
import { categoriseRow, getDirection } from '../import/rules/categorise';
import { formatFieldAmount } from '../money';

const NEW_TRANSACTION = {
  kind: 'sale',
  amount: null,
  includesGst: true,
  description: '',
  categoryId: null,
  gstStatus: 'taxable',
  businessUsePercent: 100,
  invoiceGstCents: null,
  refundType: null,
  reviewReasons: [],
};
const KIND_BY_DIRECTION = { income: 'sale', expense: 'purchase' };
export const FULL_BUSINESS_USE = '100';

/** Returns true when the line's GST is the import's placeholder and not the user's answer. */
export function isGstUnderReview({ reviewReasons }) {
  return reviewReasons.includes('category') || reviewReasons.includes('receiptGst');
}

/** `fields` has a `date` and any other fields of a transaction. */
export function toTransactionFormValues(fields) {
  const transaction = { ...NEW_TRANSACTION, ...fields };
  const { invoiceGstCents } = transaction;
  const category = findCategory(transaction.categoryId);
  const wasGstUnknown = isGstUnderReview(transaction);
  return {
    kind: transaction.kind,
    amount: formatFieldAmount(transaction.amount),
    includesGst: transaction.includesGst,
    description: transaction.description,
    categoryId: category?.id ?? null,
    date: transaction.date,
    gstStatus: transaction.gstStatus,
    businessUsePercent: String(transaction.businessUsePercent),
    businessDistance: '',
    totalDistance: '',
    receiptGst: wasGstUnknown ? '' : formatFieldAmount(invoiceGstCents),
    hasFullGst: Boolean(category?.needsReceiptGst) && !wasGstUnknown && invoiceGstCents === null,
    refundType: transaction.refundType ?? 'none',
    isInvoiceDateConfirmed: false,
    wasGstUnknown,
  };
}

/** Returns the values after "Save, add another": the same settings, without what one receipt says. */
export function getNextTransactionValues(values) {
  const { kind, includesGst, categoryId, date, gstStatus, businessUsePercent } = values;
  const emptyValues = toTransactionFormValues({ date });
  return { ...emptyValues, kind, includesGst, categoryId, gstStatus, businessUsePercent };
}

/** Says which optional fields apply (`has…`), and which of those the form shows unprompted (`asks…`). */
export function getFieldVisibility({ kind, gstStatus, categoryId, wasGstUnknown }) {
  const category = findCategory(categoryId);
  const hasGst = gstStatus === 'taxable';
  const isClaim = hasGst && kind === 'purchase';
  return {
    hasGst,
    hasBusinessUse: isClaim,
    asksBusinessUse: isClaim && Boolean(category?.asksBusinessUse),
    asksReceiptGst: isClaim && (category?.needsReceiptGst ?? wasGstUnknown),
  };
}

/** Returns `values` with the default in each field that the form does not show. */
export function resetHiddenValues(values) {
  const { hasGst, hasBusinessUse, asksReceiptGst } = getFieldVisibility(values);
  const hasFullGst = asksReceiptGst && values.hasFullGst;
  return {
    ...values,
    includesGst: hasGst ? values.includesGst : true,
    businessUsePercent: hasBusinessUse ? values.businessUsePercent : FULL_BUSINESS_USE,
    receiptGst: hasGst && !hasFullGst ? values.receiptGst : '',
    hasFullGst,
  };
}

function getBusinessUseFor(category, values, recentTransactions) {
  if (category?.asksBusinessUse) {
    const latestLine = recentTransactions.find(
      ({ categoryId, needsReview }) => categoryId === category.id && !needsReview,
    );
    return latestLine ? String(latestLine.businessUsePercent) : values.businessUsePercent;
  }
  const wasSetForCategory = findCategory(values.categoryId)?.asksBusinessUse;
  return wasSetForCategory ? FULL_BUSINESS_USE : values.businessUsePercent;
}

/** The direction of a bank row is a fact, so a category of the other kind makes it a refund. */
function getKindChanges(category, values, line) {
  const kind = KIND_BY_DIRECTION[category?.direction] ?? values.kind;
  if (kind === values.kind || !line?.importKey) {
    return { kind };
  }
  const fields = categoriseRow({ direction: getDirection(line) }, { categoryId: category.id });
  return { kind, refundType: fields.refundType ?? 'none' };
}

/** Returns the values that choosing `category`, or null for none, changes. `line` is the stored line. */
export function getChangesForCategory(category, values, { line, recentTransactions = [] } = {}) {
  return {
    ...getKindChanges(category, values, line),
    categoryId: category?.id ?? null,
    gstStatus: category?.gstStatus ?? 'taxable',
    businessUsePercent: getBusinessUseFor(category, values, recentTransactions),
    hasFullGst: false,
  };
}

/** Returns the changes that drop a category which does not suit `values.kind`. */
export function getChangesForKind(values) {
  const categoryKind = KIND_BY_DIRECTION[findCategory(values.categoryId)?.direction];
  return categoryKind && categoryKind !== values.kind ? getChangesForCategory(null, values) : {};
}

/** Returns the values to copy from an earlier `transaction`. Its receipt's GST is not one of them. */
export function getChangesForSuggestion(transaction) {
  const { kind, includesGst, description, categoryId, gstStatus, businessUsePercent } =
    toTransactionFormValues(transaction);
  return {
    kind,
    includesGst,
    description,
    categoryId,
    gstStatus,
    businessUsePercent,
    hasFullGst: false,
  };
}
