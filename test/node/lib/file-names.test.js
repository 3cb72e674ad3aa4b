import { buildFileName } from '../../../src/lib/file-names';

test.each([
  ['punctuation', 'Mia’s Café & Bar', 'BAS-Mias-Café-Bar.pdf'],
  ['path separators', '../a\\b', 'BAS-a-b.pdf'],
  ['no usable character', '🦘', 'BAS.pdf'],
  ['80 characters', 'a'.repeat(80), `BAS-${'a'.repeat(40)}.pdf`],
])('builds a safe file name from a part with %s', (_, part, expectedName) => {
  expect(buildFileName(['BAS', part], 'pdf')).toBe(expectedName);
});
