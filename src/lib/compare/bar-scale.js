/** Keeps a small amount visible beside a very large one. */
const MIN_BAR_FRACTION = 0.03;

/** Returns a bar's length as a fraction of the longest bar's. Zero or less has no bar. */
export function calculateBarFraction(cents, maxCents) {
  return cents > 0 ? Math.max(cents / maxCents, MIN_BAR_FRACTION) : 0;
}
