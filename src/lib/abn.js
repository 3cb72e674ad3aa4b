const CHECKSUM_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];
const CHECKSUM_MODULUS = 89;

/** Removes the separators and the `ABN` prefix that a typed or pasted ABN may have. */
export function normaliseAbn(text) {
  return text.replace(/[\s.-]/g, '').replace(/^ABN:?/i, '');
}

export function hasAbnLength(abn) {
  return /^\d{11}$/.test(abn);
}

/** Applies the Australian Business Register's checksum to a normalised ABN. */
export function isValidAbn(abn) {
  if (!hasAbnLength(abn)) {
    return false;
  }
  const digits = [...abn].map(Number);
  digits[0] -= 1;
  const weightedSum = digits.reduce(
    (sum, digit, index) => sum + digit * CHECKSUM_WEIGHTS[index],
    0,
  );
  return digits[0] >= 0 && weightedSum % CHECKSUM_MODULUS === 0;
}

/** Formats a normalised ABN as `51 824 753 556`. */
export function formatAbn(abn) {
  return abn.replace(/^(\d{2})(\d{3})(\d{3})(\d{3})$/, '$1 $2 $3 $4');
}
