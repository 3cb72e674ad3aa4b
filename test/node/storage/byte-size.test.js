import { countUtf8Bytes } from '../../../src/storage/byte-size';

test.each([
  ['a', 12_000_000],
  ['é', 24_000_000],
  ['€', 36_000_000],
])('counts the bytes of 12 million "%s" characters', (character, expectedByteCount) => {
  expect(countUtf8Bytes(character.repeat(12_000_000))).toBe(expectedByteCount);
});
