import rateTable from '../../../src/data/rate-table.json';
import {
  formatBracketEarnings,
  listCarLimits,
  listFuelPeriods,
  listWithholdingEditions,
} from '../../../src/lib/rates/rate-periods';

test('the two rates of each fuel period account for every bundled fuel rate', () => {
  const fuelPeriods = listFuelPeriods(rateTable);

  const listedRates = rateTable.fuelRates.map(rate => {
    const fuelPeriod = fuelPeriods.find(({ from, to }) => from === rate.from && to === rate.to);
    return rate.category === 'heavyOnRoad' ? fuelPeriod.heavyVehicleRate : fuelPeriod.otherUseRate;
  });

  expect(listedRates).toEqual(rateTable.fuelRates.map(rate => rate.centsPerLitre));
});

test('lists study loan editions by their own dates, newest first', () => {
  const editions = listWithholdingEditions(rateTable, { hasStudyLoan: true });

  expect(editions.slice(-3).map(({ from }) => from)).toEqual([
    '2025-09-24',
    '2025-07-01',
    '2024-07-01',
  ]);
});

test('gives the ATO’s maximum GST credit for the 2025–26 car limit', () => {
  const carLimit = listCarLimits(rateTable).find(({ from }) => from === '2025-07-01');

  expect(carLimit.maxGstCents).toBe(6334_00);
});

test.each([
  [0, '$0 – $361'],
  [1, '$362 – $3,652'],
  [2, '$3,653 and over'],
])('bracket %i excludes its upper bound: %s', (index, expectedText) => {
  const brackets = [{ upTo: 362 }, { upTo: 3653 }, { upTo: null }];

  expect(formatBracketEarnings(brackets, index)).toBe(expectedText);
});
