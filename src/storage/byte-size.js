const MAX_BYTES_PER_CODE_UNIT = 3;
const ONE_BYTE_CODE_UNITS = /[^\u0080-\uffff]+/g;
// A surrogate pair is two code units and four bytes.
const TWO_BYTE_CODE_UNITS = /[\u0080-\u07ff\ud800-\udfff]+/g;

/** Returns the UTF-8 size of `text` without allocating an encoded copy of it. */
export function countUtf8Bytes(text) {
  const multiByteText = text.replace(ONE_BYTE_CODE_UNITS, '');
  const threeByteText = multiByteText.replace(TWO_BYTE_CODE_UNITS, '');
  return text.length + multiByteText.length + threeByteText.length;
}

export function isWithinByteLimit(text, maxBytes) {
  return text.length * MAX_BYTES_PER_CODE_UNIT <= maxBytes || countUtf8Bytes(text) <= maxBytes;
}
