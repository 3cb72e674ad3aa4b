import {
  describeMissingRates,
  formatRateDates,
  getEffectiveDates,
} from '../../../src/lib/rates/rate-coverage';

const rateTable = {
  fuelRates: [
    { from: '2022-07-01', to: '2026-08-02' },
    { from: '2026-08-03', to: '2027-01-31' },
  ],
  withholdingScales: [{ from: '2020-10-13', to: '2027-06-30' }],
  carLimits: [{ from: '2021-07-01', to: '2027-06-30' }],
};

test('the effective dates are those that every series covers', () => {
  expect(getEffectiveDates(rateTable)).toEqual({ from: '2022-07-01', to: '2027-01-31' });
});

test.each(['2022-07-01', '2027-01-31'])('gives no warning on the boundary date %s', today => {
  expect(describeMissingRates(rateTable, today)).toBeNull();
});

test.each([
  ['2027-02-01', 'no fuel rates for today. Update Tallyroo'],
  ['2027-07-01', 'no fuel rates, tax tables or car limit for today. Update Tallyroo'],
  ['2022-06-30', 'no fuel rates for today. Check the date'],
])('the warning on %s says "%s"', (today, expectedText) => {
  expect(describeMissingRates(rateTable, today)).toContain(expectedText);
});

test.each([
  ['2026-07-01', '2026-08-02', '1 Jul – 2 Aug 2026'],
  ['2026-08-03', '2027-01-31', '3 Aug 2026 – 31 Jan 2027'],
])('formats %s to %s as %s', (from, to, expectedText) => {
  expect(formatRateDates({ from, to }).replace(/\s/g, ' ')).toBe(expectedText);
});

test('formatted dates can wrap only at the dash', () => {
  expect(formatRateDates({ from: '2026-08-03', to: '2027-01-31' })).toMatch(/^[^ ]+ – [^ ]+$/);
});
