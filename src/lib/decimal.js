/** Notations of a non-negative decimal. Each pattern captures the whole part and the fraction. */
const DECIMAL_PATTERNS = [
  /^(\d*)(?:\.(\d*))?$/, // 1250.5
  /^([1-9]\d{0,2}(?:[,\s]\d{3})+)(?:\.(\d*))?$/, // 1,250.50 and 1 250.50
  /^(\d*),(\d*)$/, // 12,50
  /^([1-9]\d{0,2}(?:[.\s]\d{3})+),(\d{1,2})$/, // 1.250,50 and 1 250,50
];

/**
 * Parses a non-negative decimal from its digits and returns it multiplied by 10^`decimalPlaces`.
 * Returns null when `text` is not a number or has more than `decimalPlaces` decimals.
 * A comma that can be a thousands separator, as in `1,250`, is one.
 */
export function parseScaledDecimal(text, decimalPlaces) {
  const trimmedText = text.trim();
  for (const pattern of DECIMAL_PATTERNS) {
    const match = pattern.exec(trimmedText);
    if (match) {
      const wholeDigits = match[1].replace(/\D/g, '');
      const fractionDigits = match[2] ?? '';
      const isValid = wholeDigits + fractionDigits !== '' && fractionDigits.length <= decimalPlaces;
      return isValid ? Number(wholeDigits + fractionDigits.padEnd(decimalPlaces, '0')) : null;
    }
  }
  return null;
}

/** Returns the number that `text` spells, or null under the rules of `parseScaledDecimal`. */
export function parseDecimal(text, decimalPlaces) {
  const scaledValue = parseScaledDecimal(text, decimalPlaces);
  return scaledValue === null ? null : scaledValue / 10 ** decimalPlaces;
}

/** Formats a non-negative number with thousands separators: 9250.5 gives `9,250.5`. */
export function formatNumber(value) {
  const [wholeDigits, fractionDigits] = String(value).split('.');
  const groupedDigits = wholeDigits.replace(/\B(?=(\d{3})+$)/g, ',');
  return fractionDigits ? `${groupedDigits}.${fractionDigits}` : groupedDigits;
}
