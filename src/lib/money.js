import { formatNumber, parseScaledDecimal } from './decimal';

export const MAX_AMOUNT_CENTS = 999_999_999_99;

const MINUS_SIGN = '−';
const GROUPED_FIELD_AMOUNT = /^\d{1,3}(?:,\d{3})+\.\d{2}$/;
const CURRENCY_MARK = /^\s*(?:AUD\s*\$?|AU?\$|\$)|(?:AUD|\$)\s*$/gi;

/**
 * Returns cents, or null when `text` is not an amount, is negative or has a third decimal.
 * The caller checks the result against `MAX_AMOUNT_CENTS`.
 */
export function parseAmount(text) {
  return parseScaledDecimal(text.replace(CURRENCY_MARK, ''), 2);
}

function splitCents(cents) {
  const magnitude = Math.abs(cents);
  return {
    dollars: Math.floor(magnitude / 100),
    centDigits: String(magnitude % 100).padStart(2, '0'),
  };
}

/** Formats cents as `$1,250.00` or `−$1,250.00`. */
export function formatCents(cents) {
  const { dollars, centDigits } = splitCents(cents);
  return `${cents < 0 ? MINUS_SIGN : ''}$${formatNumber(dollars)}.${centDigits}`;
}

/** Formats cents as `$1,250` or `−$1,250`, dropping the cents. */
export function formatDollars(cents) {
  return `${cents <= -100 ? MINUS_SIGN : ''}$${formatNumber(splitCents(cents).dollars)}`;
}

/** Formats cents as `+$12.40` or `−$12.40`. Zero has no sign. */
export function formatSignedCents(cents) {
  return `${cents > 0 ? '+' : ''}${formatCents(cents)}`;
}

/** Formats cents as `1250.00` or `-1250.00`, for the clipboard or a file. Null gives `''`. */
export function formatPlainAmount(cents) {
  if (cents === null) {
    return '';
  }
  const { dollars, centDigits } = splitCents(cents);
  return `${cents < 0 ? '-' : ''}${dollars}.${centDigits}`;
}

/** Formats non-negative cents as `1,250.00`, for a text field. Null gives `''`. */
export function formatFieldAmount(cents) {
  return cents === null ? '' : formatCents(cents).replace('$', '');
}

/**
 * Returns the edited `text` of a field without the thousands separators of `previousText`, which
 * the edit may have misplaced. Backspacing `1,450.00` to `1,45` would otherwise read as $1.45.
 */
export function removeStaleSeparators(previousText, text) {
  return GROUPED_FIELD_AMOUNT.test(previousText) ? text.replace(/,(?=.*\.)/g, '') : text;
}
