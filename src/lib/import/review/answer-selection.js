import { isClaimablePurchase, isReportedSale } from '../rules/categorise';

/** Returns those that await `reason` or, when none does, all of them, to correct an answer. */
export function preferPending(transactions, reason) {
  const pending = transactions.filter(({ reviewReasons }) => reviewReasons.includes(reason));
  return pending.length > 0 ? pending : transactions;
}

/** Returns those of `transactions` that share an answer of type `receiptGst`. */
export function selectReceiptPurchases(transactions) {
  return preferPending(transactions.filter(isClaimablePurchase), 'receiptGst');
}

/** Returns those of `transactions` that share an answer of type `fees`. */
export function selectFeeSales(transactions) {
  return preferPending(transactions.filter(isReportedSale), 'fees');
}

/** Whether no purchase awaits its receipt, and at least one has GST of a full eleventh. */
export function hasFullGst(transactions) {
  return selectReceiptPurchases(transactions).some(
    ({ invoiceGstCents, reviewReasons }) =>
      invoiceGstCents === null && !reviewReasons.includes('receiptGst'),
  );
}
