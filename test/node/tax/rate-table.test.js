import rateTable from '../../../src/data/rate-table.json';
import { groupBy } from '../../../src/lib/arrays';
import { addDaysToDate, isIsoDate } from '../../../src/lib/dates';
import fixtureRateTable from '../../fixtures/rate-table.json';

const RATE_SERIES = [
  ['car limits', rateTable.carLimits],
  ...groupBy(rateTable.noTfnRates, rate => rate.payeeType),
  ...groupBy(rateTable.fuelRates, rate => `${rate.category} ${rate.fuelType}`),
  ...groupBy(
    rateTable.withholdingScales,
    ({ scale, hasStudyLoan }) => `scale ${scale}, study loan ${hasStudyLoan}`,
  ),
];

test.each(RATE_SERIES)('each row of %s starts the day after the previous row ends', (_, rows) => {
  const expectedStartDates = rows.slice(0, -1).map(row => addDaysToDate(row.to, 1));

  expect(rows.slice(1).map(row => row.from)).toEqual(expectedStartDates);
});

test('every row has a valid date range', () => {
  const rows = RATE_SERIES.flatMap(([, seriesRows]) => seriesRows);

  expect(rows.filter(({ from, to }) => !isIsoDate(from) || !isIsoDate(to) || from > to)).toEqual(
    [],
  );
});

test('every fuel rate period covers three categories of two fuels', () => {
  const periods = [...groupBy(rateTable.fuelRates, rate => rate.from + rate.to).values()];

  expect(periods.filter(rates => rates.length !== 6)).toEqual([]);
});

test.each(rateTable.withholdingScales)(
  'brackets of scale $scale from $from, study loan $hasStudyLoan, ascend to an open end',
  ({ brackets }) => {
    const limits = brackets.map(bracket => bracket.upTo);
    const ascendingLimits = [...new Set(limits.filter(Boolean))].sort(
      (first, second) => first - second,
    );

    expect(limits).toEqual([...ascendingLimits, null]);
  },
);

test('the test fixture has the fields of the bundled table', () => {
  expect(Object.keys(fixtureRateTable)).toEqual(Object.keys(rateTable));
});
