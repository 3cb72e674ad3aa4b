const MAX_BYTES_PER_CODE_UNIT = 3;
// An unbounded quantifier can overflow the backtracking stack on a run of several megabytes.
const ONE_BYTE_CODE_UNITS = /[^\u0080-\uffff]{1,4096}/g;
// A surrogate pair is two code units and four bytes.
const TWO_BYTE_CODE_UNITS = /[\u0080-\u07ff\ud800-\udfff]{1,4096}/g;

/** Returns the UTF-8 size of `text` without allocating an encoded copy of it. */
export function countUtf8Bytes(text) {
  const multiByteText = text.replace(ONE_BYTE_CODE_UNITS, '');
  const threeByteText = multiByteText.replace(TWO_BYTE_CODE_UNITS, '');
  return text.length + multiByteText.length + threeByteText.length;
}

export function isWithinByteLimit(text, maxBytes) {
  return text.length * MAX_BYTES_PER_CODE_UNIT <= maxBytes || countUtf8Bytes(text) <= maxBytes;
}
