import fc from 'fast-check';
import { MAX_AMOUNT_CENTS } from '../../../src/lib/money';
import { dropCents, multiplyByRatio, scaleToInteger } from '../../../src/lib/rounding';

test.each([
  [14, 'halfUp', 1],
  [15, 'halfUp', 2],
  [25, 'halfUp', 3],
  [19, 'down', 1],
])('rounds a tenth of %i %s to %i', (value, roundingMode, expectedValue) => {
  expect(multiplyByRatio(value, 1, 10, roundingMode)).toBe(expectedValue);
});

test('agrees with BigInt arithmetic when the product exceeds 2^53', () => {
  const values = fc.integer({ min: MAX_AMOUNT_CENTS - 10_000_000, max: MAX_AMOUNT_CENTS });
  const factors = fc.integer({ min: 100_000, max: 1_000_000 });
  fc.assert(
    fc.property(values, factors, factors, (value, numerator, denominator) => {
      const doubledProduct = 2n * BigInt(value) * BigInt(numerator);
      const expectedValue = (doubledProduct + BigInt(denominator)) / (2n * BigInt(denominator));

      expect(multiplyByRatio(value, numerator, denominator)).toBe(Number(expectedValue));
    }),
    { seed: 1 },
  );
});

test.each([-1, 12.5, NaN, null])('refuses to multiply %p', value => {
  expect(() => multiplyByRatio(value, 1, 11)).toThrow(RangeError);
});

test('scales a decimal whose floating-point product is just below an integer', () => {
  expect(scaleToInteger(2.3, 2)).toBe(230);
});

test.each([
  [100_99, 100_00],
  [-100_99, -100_00],
])('drops the cents of %i towards zero', (cents, expectedCents) => {
  expect(dropCents(cents)).toBe(expectedCents);
});
