import { formatCents, formatDollars } from '../money';
import { formatFinancialYear } from '../period-dates';
import { calculateGstSteps } from './gst';
import { listLineEffects } from './line-effects';
import { isRateEffective } from './rate-dates';

/** Returns the part of the charged GST that the line reports, such as `60% of $8.00 GST`. */
function describeReportedGst({ kind, businessUsePercent }, { cappedCents }) {
  const gstText = `${formatCents(cappedCents)} GST`;
  const hasPrivateUse = kind === 'purchase' && (businessUsePercent ?? 100) < 100;
  return hasPrivateUse ? `${businessUsePercent}% of ${gstText}` : gstText;
}

/** Returns a clause to append, or `''` when the car limit needs no mention. */
function describeCarLimit({ date }, { carLimit, chargedCents, cappedCents }) {
  if (!carLimit) {
    return '';
  }
  const year = formatFinancialYear(carLimit.from);
  const limitText = `the ${year} car limit of ${formatDollars(carLimit.limitCents)}`;
  const isCapped = cappedCents < chargedCents;
  if (isRateEffective(carLimit, date)) {
    return isCapped ? `, capped by ${limitText}` : '';
  }
  return `, ${isCapped ? 'capped by' : 'within'} ${limitText} (the nearest year in this app)`;
}

function describeTaxableLine(transaction, gstSteps, salesCents) {
  const gstText =
    describeReportedGst(transaction, gstSteps) + describeCarLimit(transaction, gstSteps);
  const isSale = transaction.kind === 'sale';
  switch (transaction.refundType) {
    case 'samePeriod':
      return isSale
        ? `Takes ${formatCents(-salesCents)} off total sales (G1), including ${gstText}`
        : `Reduces your claim by ${gstText}`;
    case 'priorPeriod':
      return isSale
        ? `You get back ${gstText} from an earlier BAS`
        : `You pay back your earlier claim of ${gstText}`;
    default:
      return isSale
        ? `You owe ${gstText}, and total sales (G1) rise by ${formatCents(salesCents)}`
        : `You can claim ${gstText}`;
  }
}

function describeUntaxedLine({ kind, gstStatus, refundType }, salesCents) {
  if (gstStatus === 'excluded') {
    return 'Not on BAS, so no label changes';
  }
  if (kind === 'purchase') {
    return `No GST to ${refundType ? 'pay back' : 'claim'}, so no label changes`;
  }
  switch (refundType) {
    case 'samePeriod':
      return `No GST. Takes ${formatCents(-salesCents)} off total sales`;
    case 'priorPeriod':
      return 'No GST to get back, so no label changes';
    default:
      return `No GST. Adds ${formatCents(salesCents)} to total sales`;
  }
}

/**
 * Says in one line what a saved or unsaved transaction does to the BAS.
 *
 * Returns `{ labelCode, cents, text }`. `labelCode` is 1A or 1B for a taxable line, G1 for a sale
 * without GST, and null when no label changes. `cents` is the signed change of that label.
 */
export function describeTransactionEffect(transaction, rateTable) {
  const gstSteps = calculateGstSteps(transaction, rateTable);
  const effects = listLineEffects('transactions', { ...transaction, gstCents: gstSteps.gstCents });
  const salesEffect = effects.find(effect => effect.labelCode === 'G1');
  const gstEffect = effects.find(effect => effect.labelCode !== 'G1');
  const { labelCode = null, cents = 0 } = gstEffect ?? salesEffect ?? {};
  const text = gstEffect
    ? describeTaxableLine(transaction, gstSteps, salesEffect?.cents)
    : describeUntaxedLine(transaction, salesEffect?.cents);
  return { labelCode, cents, text };
}

function describeChargedGst({ amount, includesGst, invoiceGstCents, needsReview }) {
  if (invoiceGstCents == null) {
    return `${formatCents(amount)} ${includesGst ? '÷ 11' : '× 10%'}`;
  }
  return needsReview && invoiceGstCents === 0
    ? 'No GST until you review this row'
    : `${formatCents(invoiceGstCents)} GST on the receipt`;
}

/** Returns the arithmetic behind a taxable line's GST: `$88.00 ÷ 11, 60% business use`. */
export function describeGstFormula(transaction, rateTable) {
  const carLimitText = describeCarLimit(transaction, calculateGstSteps(transaction, rateTable));
  const { businessUsePercent = 100 } = transaction;
  const businessUseText = businessUsePercent < 100 ? `, ${businessUsePercent}% business use` : '';
  return describeChargedGst(transaction) + carLimitText + businessUseText;
}
