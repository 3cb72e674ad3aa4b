// An import key is `date|amountCents|description|occurrence`. Stored lines keep it through edits,
// so changing its format would let rows that are already stored be imported again.

const FEE_KEY_SUFFIX = '|fee';
const KEY_DESCRIPTION_LENGTH = 80;

/** Returns a function that gives each row of one file its key. Identical rows count up from 1. */
export function createImportKeyGenerator() {
  const countByFingerprint = new Map();
  return ({ date, amountCents, description }) => {
    const text = description.slice(0, KEY_DESCRIPTION_LENGTH).toLowerCase();
    const fingerprint = `${date}|${amountCents}|${text}`;
    const occurrence = (countByFingerprint.get(fingerprint) ?? 0) + 1;
    countByFingerprint.set(fingerprint, occurrence);
    return `${fingerprint}|${occurrence}`;
  };
}

/** Returns the key under which import `importId` can add a row whose own key is already stored. */
export function getCopyKey(importKey, importId) {
  return `${importKey}|${importId}`;
}

/** Returns `date|amountCents` of the bank row, whatever the line has been edited to. */
export function getDateAndAmountKey(importKey) {
  return importKey.split('|', 2).join('|');
}

/** Returns the key of the line that holds the fees of the row with `importKey`. */
export function getFeeKey(importKey) {
  return importKey + FEE_KEY_SUFFIX;
}

export function isFeeKey(importKey) {
  return importKey.endsWith(FEE_KEY_SUFFIX);
}

/** Returns the import keys of `transactions` and of their fee lines. */
export function listKeysWithFees(transactions) {
  return transactions.flatMap(({ importKey }) => [importKey, getFeeKey(importKey)]);
}

export function indexByImportKey(transactions) {
  return new Map(transactions.map(transaction => [transaction.importKey, transaction]));
}
