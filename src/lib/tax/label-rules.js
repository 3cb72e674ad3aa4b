import { sumBy } from '../arrays';
import { dropCents } from '../rounding';

/** The labels that each total adds up. */
export const COMPONENT_CODES = {
  W5: ['W2', 'W4', 'W3'],
  4: ['W2', 'W4', 'W3'],
  '8A': ['1A', '4', '5A', '7C'],
  '8B': ['1B', '5B', '7D'],
};

export function sumComponents(totalCode, labels) {
  return sumBy(COMPONENT_CODES[totalCode], code => labels[code]);
}

/** A negative result is a refund. */
export function calculateNetCents(labels) {
  return labels['8A'] - labels['8B'];
}

/** Returns the function that turns a label's exact cents into its reported cents. */
export function getLabelRounder(roundSummary) {
  return roundSummary ? dropCents : cents => cents;
}

/** Returns how many cents a label's signed sum is below zero, or 0 when it is not negative. */
export function getDeficit(cents) {
  return Math.max(-cents, 0);
}
