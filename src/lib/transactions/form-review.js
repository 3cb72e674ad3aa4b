import { ANSWER_HANDLERS } from '../import/review/answers';
import { getDirection, isReportedSale } from '../import/rules/categorise';
import { REVIEW_REASONS } from '../schemas/line-fields';
import { getFeeKey } from '../import/import-keys';

/** A category can raise a new question about a bank row, such as the fees of a rideshare payout. */
function listReasonsAfterCategory(categoryId, { line, period, periodTransactions }) {
  if (!line.importKey || categoryId === null) {
    return line.reviewReasons;
  }
  const feeKey = getFeeKey(line.importKey);
  const context = {
    gstBasis: period.gstBasis,
    findFeeLine: () => periodTransactions.find(({ importKey }) => importKey === feeKey),
  };
  return ANSWER_HANDLERS.category([line], { categoryId }, context)[0].reviewReasons;
}

/**
 * Returns the edited `fields` of `context.line` with the review reasons that they leave unanswered.
 * As in an import, money out claims no GST while `isGstUnknown`.
 */
export function addReviewFields(fields, { isGstUnknown, isInvoiceDateConfirmed }, context) {
  const { categoryId, gstStatus, date } = fields;
  const reasons = listReasonsAfterCategory(categoryId, context);
  const isDateAnswered = isInvoiceDateConfirmed || date !== context.line.date;
  const isPending = {
    category: isGstUnknown && categoryId === null,
    receiptGst: isGstUnknown && categoryId !== null,
    fees: reasons.includes('fees') && isReportedSale(fields),
    invoiceDate: reasons.includes('invoiceDate') && gstStatus !== 'excluded' && !isDateAnswered,
  };
  return {
    ...fields,
    invoiceGstCents: isGstUnknown && getDirection(fields) === 'out' ? 0 : fields.invoiceGstCents,
    reviewReasons: REVIEW_REASONS.filter(reason => isPending[reason]),
  };
}
