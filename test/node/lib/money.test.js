import fc from 'fast-check';
import {
  formatCents,
  formatDollars,
  formatFieldAmount,
  formatPlainAmount,
  formatSignedCents,
  MAX_AMOUNT_CENTS,
  parseAmount,
  removeStaleSeparators,
} from '../../../src/lib/money';

test.each([
  ['110', 110_00],
  ['0', 0],
  ['19.99', 19_99],
  ['1.1', 1_10],
  ['.5', 50],
  ['12.', 12_00],
  ['1,250.00', 1250_00],
  ['1,250', 1250_00],
  ['$1 250', 1250_00],
  ['1\u00a0250,50', 1250_50],
  ['12,50', 12_50],
  ['1.250,50', 1250_50],
  [' AUD 45.10 ', 45_10],
  ['A$45', 45_00],
  ['999,999,999.99', 999_999_999_99],
])('parses "%s" as %i cents', (text, expectedCents) => {
  expect(parseAmount(text)).toBe(expectedCents);
});

test.each([
  '',
  '$',
  '.',
  'abc',
  '12a',
  '-5',
  '−5',
  '(5)',
  '1.005',
  '1e3',
  '0x10',
  '1.2.3',
  '1,25,0',
  '12 50',
])('rejects "%s" as an amount', text => {
  expect(parseAmount(text)).toBeNull();
});

test.each([formatCents, formatFieldAmount, formatPlainAmount])(
  'parses any amount written by %p',
  formatAmount => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }), cents => {
        expect(parseAmount(formatAmount(cents))).toBe(cents);
      }),
      { seed: 1 },
    );
  },
);

test.each([
  [formatCents, 1250_05, '$1,250.05'],
  [formatCents, -5, '−$0.05'],
  [formatDollars, 1250_99, '$1,250'],
  [formatDollars, -99, '$0'],
  [formatSignedCents, 12_40, '+$12.40'],
  [formatSignedCents, 0, '$0.00'],
  [formatPlainAmount, -1250_00, '-1250.00'],
  [formatPlainAmount, null, ''],
  [formatFieldAmount, 1450_00, '1,450.00'],
  [formatFieldAmount, null, ''],
])('%p formats %p as "%s"', (formatAmount, cents, expectedText) => {
  expect(formatAmount(cents)).toBe(expectedText);
});

test.each([
  ['1,450.00', '1,450.0', '1450.0'],
  ['1,450.00', '1,4500.00', '14500.00'],
  ['1,234,567.00', ',234,567.00', '234567.00'],
  ['1,450.00', '12,50', '12,50'],
  ['1,450', '1,450.', '1,450.'],
])('an edit from "%s" to "%s" leaves "%s" in the field', (previousText, text, expectedText) => {
  expect(removeStaleSeparators(previousText, text)).toBe(expectedText);
});
