import { multiplyByRatio, scaleToInteger } from '../rounding';

// A receipt that rounds the GST of each item can total slightly more than the formula.
const RECEIPT_TOLERANCE_MIN_CENTS = 5;
const RECEIPT_TOLERANCE_PER_MILLE = 5;

/** Returns the GST, in cents, of a fully taxable `amount`. */
export function calculateStandardGst({ amount, includesGst }, rateTable) {
  const gstPercent = scaleToInteger(rateTable.gstRate, 2);
  return multiplyByRatio(amount, gstPercent, includesGst ? 100 + gstPercent : 100);
}

/** Splits a fully taxable `amount` into its price without GST, its GST and its price with GST. */
export function splitGstAmount({ amount, includesGst }, rateTable) {
  const gstCents = calculateStandardGst({ amount, includesGst }, rateTable);
  const exclusiveCents = includesGst ? amount - gstCents : amount;
  return { exclusiveCents, gstCents, inclusiveCents: exclusiveCents + gstCents };
}

/** Returns true when `invoiceGstCents` exceeds the standard GST by more than rounding explains. */
export function isReceiptGstTooHigh(transaction, rateTable) {
  const standardGstCents = calculateStandardGst(transaction, rateTable);
  const toleranceCents = Math.max(
    RECEIPT_TOLERANCE_MIN_CENTS,
    multiplyByRatio(standardGstCents, RECEIPT_TOLERANCE_PER_MILLE, 1000),
  );
  return (transaction.invoiceGstCents ?? 0) > standardGstCents + toleranceCents;
}

/** Returns the row of `rateTable.carLimits` that covers `date`, or else the nearest row. */
function findCarLimit(date, { carLimits }) {
  return carLimits.find(limit => date <= limit.to) ?? carLimits[carLimits.length - 1];
}

/** Returns the most GST, in cents, that can be claimed under a row of `rateTable.carLimits`. */
export function calculateMaxCarGst({ limitCents }, rateTable) {
  return calculateStandardGst({ amount: limitCents, includesGst: true }, rateTable);
}

function calculateChargedGst(transaction, rateTable) {
  if (transaction.gstStatus !== 'taxable') {
    return 0;
  }
  return transaction.invoiceGstCents ?? calculateStandardGst(transaction, rateTable);
}

/** Returns the line's full price with its GST, in cents. */
export function calculateInclusiveAmount(transaction, rateTable) {
  const { amount, includesGst } = transaction;
  return includesGst ? amount : amount + calculateChargedGst(transaction, rateTable);
}

/**
 * Returns the GST after each step: `chargedCents` in the price, `cappedCents` after the car limit
 * and `gstCents` after private use. `carLimit` is null unless the line is a car purchase.
 */
export function calculateGstSteps(transaction, rateTable) {
  const chargedCents = calculateChargedGst(transaction, rateTable);
  if (transaction.kind === 'sale') {
    return { chargedCents, carLimit: null, cappedCents: chargedCents, gstCents: chargedCents };
  }
  const isCar = transaction.categoryId === 'carPurchase';
  const carLimit = isCar ? findCarLimit(transaction.date, rateTable) : null;
  const maxCents = isCar ? calculateMaxCarGst(carLimit, rateTable) : Infinity;
  const cappedCents = Math.min(chargedCents, maxCents);
  const gstCents = multiplyByRatio(cappedCents, transaction.businessUsePercent ?? 100, 100);
  return { chargedCents, carLimit, cappedCents, gstCents };
}

/** Returns the GST reported for the line, in cents. It is non-negative for a refund too. */
export function calculateLineGst(transaction, rateTable) {
  return calculateGstSteps(transaction, rateTable).gstCents;
}
