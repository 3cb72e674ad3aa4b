import { formatNumber, parseDecimal } from '../../../src/lib/decimal';

test.each([
  ['45.678', 3, 45.678],
  ['45,67', 3, 45.67],
  ['0,125', 3, 0.125],
  ['9,250', 3, 9250],
  ['2.3', 2, 2.3],
  ['2.345', 2, null],
  ['60.5', 0, null],
])('parses "%s" with %i decimal places as %p', (text, decimalPlaces, expectedValue) => {
  expect(parseDecimal(text, decimalPlaces)).toBe(expectedValue);
});

test.each([
  [999, '999'],
  [9250.125, '9,250.125'],
  [1_000_000, '1,000,000'],
])('formats %p as "%s"', (value, expectedText) => {
  expect(formatNumber(value)).toBe(expectedText);
});
