// An effect is the signed amount that a line adds to one label. The visitors pass each effect to
// `onEffect(labelCode, cents)`, so that summing a period allocates nothing per line.
import { clampDateToRange } from '../period-dates';
import { getWithheldCents } from './withholding';

export const WITHHOLDING_LABEL_CODES = ['W1', 'W2', 'W3', 'W4'];

/** Returns the signed cents that a transaction adds to G1, or null when it does not affect G1. */
export function getSalesCents({ kind, gstStatus, refundType, amount, includesGst, gstCents }) {
  if (kind !== 'sale' || gstStatus === 'excluded' || refundType === 'priorPeriod') {
    return null;
  }
  // A sale's gstCents is all the GST charged, so a mixed invoice adds its own GST and not 10%.
  const inclusiveCents = includesGst ? amount : amount + gstCents;
  return refundType === 'samePeriod' ? 0 - inclusiveCents : inclusiveCents;
}

/** Returns '1A' or '1B'. A refund of an earlier period's line goes to the opposite label. */
export function getGstLabelCode({ kind, refundType }) {
  if (refundType === 'priorPeriod') {
    return kind === 'sale' ? '1B' : '1A';
  }
  return kind === 'sale' ? '1A' : '1B';
}

function visitTransactionEffects(transaction, onEffect) {
  const salesCents = getSalesCents(transaction);
  if (salesCents !== null) {
    onEffect('G1', salesCents);
  }
  if (transaction.gstStatus === 'taxable') {
    const { gstCents, refundType } = transaction;
    onEffect(getGstLabelCode(transaction), refundType === 'samePeriod' ? 0 - gstCents : gstCents);
  }
}

function visitPayRunEffects(payRun, onEffect) {
  onEffect('W1', payRun.gross);
  onEffect('W2', getWithheldCents(payRun) ?? 0);
}

function visitFuelEntryEffects(fuelEntry, onEffect) {
  onEffect('7D', fuelEntry.creditCents);
}

function visitManualEntryEffects(manualEntry, onEffect) {
  onEffect(manualEntry.label, manualEntry.amount);
}

export const EFFECT_VISITORS = {
  transactions: visitTransactionEffects,
  payRuns: visitPayRunEffects,
  fuelEntries: visitFuelEntryEffects,
  manualEntries: visitManualEntryEffects,
};

/** Returns `[{ labelCode, cents }]` for a line that has its derived fields. */
export function listLineEffects(lineType, line) {
  const effects = [];
  EFFECT_VISITORS[lineType](line, (labelCode, cents) => effects.push({ labelCode, cents }));
  return effects;
}

/** Returns the `YYYY-MM` that reports a W amount: the month of `period` nearest to `date`. */
export function getWithholdingMonth(date, period) {
  return clampDateToRange(date, period).slice(0, 7);
}
