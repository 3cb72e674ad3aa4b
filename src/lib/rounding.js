/**
 * Returns `value × numerator ÷ denominator` as an integer, without floating-point error.
 *
 * @param {number} value Non-negative safe integer.
 * @param {number} numerator Non-negative integer.
 * @param {number} denominator Positive integer. `numerator × denominator` must be a safe integer.
 * @param {'halfUp' | 'down'} [roundingMode]
 */
export function multiplyByRatio(value, numerator, denominator, roundingMode = 'halfUp') {
  if (!Number.isSafeInteger(value) || value < 0) {
    throw new RangeError(`value must be a non-negative safe integer, received ${value}`);
  }
  // Dividing before multiplying keeps every intermediate value below 2^53.
  const valueRemainder = value % denominator;
  const scaledRemainder = valueRemainder * numerator;
  const remainder = scaledRemainder % denominator;
  const quotient =
    ((value - valueRemainder) / denominator) * numerator +
    (scaledRemainder - remainder) / denominator;
  return roundingMode === 'halfUp' && remainder * 2 >= denominator ? quotient + 1 : quotient;
}

/** Returns a decimal with at most `decimalPlaces` decimals as an integer: (50.3, 1) gives 503. */
export function scaleToInteger(decimal, decimalPlaces) {
  return Math.round(decimal * 10 ** decimalPlaces);
}

/** Returns `cents` truncated towards zero to whole dollars, still in cents. */
export function dropCents(cents) {
  return cents - (cents % 100);
}
