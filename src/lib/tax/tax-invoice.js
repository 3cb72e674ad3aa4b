import { calculateGstSteps, calculateInclusiveAmount } from './gst';

export const TAX_INVOICE_THRESHOLD_CENTS = 82_50;

/** Returns true when the line claims GST on a price, with its GST, above the threshold. */
export function isTaxInvoiceRequired(transaction, rateTable) {
  const { kind, refundType } = transaction;
  const { chargedCents } = calculateGstSteps(transaction, rateTable);
  const isClaim = kind === 'purchase' && !refundType && chargedCents > 0;
  return isClaim && calculateInclusiveAmount(transaction, rateTable) > TAX_INVOICE_THRESHOLD_CENTS;
}
