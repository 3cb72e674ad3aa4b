import rateTable from '../../../src/data/rate-table.json';
import { addDaysToDate } from '../../../src/lib/dates';
import { calculateFuelCredit, findFuelRate } from '../../../src/lib/tax/fuel';
import fixtureRateTable from '../../fixtures/rate-table.json';

/** Published cents per litre: first day, heavy vehicles on public roads, all other uses. */
const PUBLISHED_RATES = [
  ['2022-07-01', 0, 22.1],
  ['2022-08-01', 0, 23],
  ['2022-09-29', 18.8, 46],
  ['2023-02-01', 20.5, 47.7],
  ['2023-07-01', 18.9, 47.7],
  ['2023-08-01', 20, 48.8],
  ['2024-02-05', 20.8, 49.6],
  ['2024-07-01', 19.1, 49.6],
  ['2024-08-05', 20.1, 50.6],
  ['2025-02-03', 20.3, 50.8],
  ['2025-07-01', 18.4, 50.8],
  ['2025-08-04', 19.2, 51.6],
  ['2026-02-02', 20.2, 52.6],
  ['2026-04-01', 20.6, 20.6],
  ['2026-07-01', 20.2, 36.6],
  ['2026-08-03', 21.3, 53.7],
];

function findDieselRates(date) {
  return ['heavyOnRoad', 'offRoad'].map(category =>
    findFuelRate({ date, category, fuelType: 'diesel' }, rateTable),
  );
}

test.each(PUBLISHED_RATES)('uses the new rates on %s', (date, ...expectedRates) => {
  expect(findDieselRates(date)).toEqual(expectedRates);
});

test.each(
  PUBLISHED_RATES.map(([date], index) => [
    date,
    PUBLISHED_RATES[index - 1]?.slice(1) ?? [null, null],
  ]),
)('uses the old rates on the day before %s', (date, expectedRates) => {
  expect(findDieselRates(addDaysToDate(date, -1))).toEqual(expectedRates);
});

test.each([
  ['2027-01-31', 53.7],
  ['2027-02-01', null],
])('finds light off-road petrol on %s only until the table ends', (date, expectedRate) => {
  expect(
    findFuelRate({ date, category: 'lightOffRoad', fuelType: 'petrol' }, fixtureRateTable),
  ).toBe(expectedRate);
});

test.each([
  [100, 53.7, 53_70],
  [325, 50.3, 163_48],
  [45.678, 21.3, 9_73],
  [100, 0, 0],
  [100, null, 0],
  [1_000_000, 53.7, 537_000_00],
])('%p litres at %p cents earns %i cents', (litres, centsPerLitre, expectedCents) => {
  expect(calculateFuelCredit(litres, centsPerLitre)).toBe(expectedCents);
});
