import { formatCount, getInitials, normaliseName } from '../../../src/lib/text';

test.each([
  [0, '0 rows'],
  [1, '1 row'],
  [1200, '1,200 rows'],
])('formats a count of %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'row')).toBe(expectedText);
});

test.each([
  ['Wattle Lane Joinery', 'WL'],
  ['cabinetmaker', 'CA'],
  ['Smith & Jones', 'SJ'],
  ["Mia's Cafe", 'MC'],
  ["O'Brien", 'OB'],
  ['🦘 Tours', '🦘T'],
  ['', ''],
])('abbreviates "%s" as "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test('normalises the case and spacing of a name', () => {
  expect(normaliseName(' Mia  CHEN ')).toBe('mia chen');
});
