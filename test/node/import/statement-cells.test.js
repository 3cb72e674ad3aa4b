import { parseAmountCell } from '../../../src/lib/import/statement/amount-cell';
import { createDateParser } from '../../../src/lib/import/statement/date-cell';

test.each([
  ['-30.00', -30_00],
  ['($30.00)', -30_00],
  ['$ (30.00)', -30_00],
  ['−30.00', -30_00],
  ['30.00 DR', -30_00],
  ['30.00-', -30_00],
  ['$-30', -30_00],
  ['- $1,846.00', -1846_00],
  ['-AUD 30.00', -30_00],
  ['+14,163.87', 14163_87],
  ['30.00cr', 30_00],
  ['286.4', 286_40],
  ['1 250,50', 1250_50],
])('the amount %s is %i cents', (cell, expectedCents) => {
  expect(parseAmountCell(cell)).toBe(expectedCents);
});

test.each(['', 'n/a', '12.345', '1e3', '--5', '5-5', '-30.00 CR', 'USD 30.00', '3O.00'])(
  '"%s" is not an amount',
  cell => {
    expect(parseAmountCell(cell)).toBeNull();
  },
);

test.each([
  '05/10/2026',
  '5/10/26',
  '05.10.2026',
  '2026-10-05',
  '2026/10/5',
  '20261005',
  '05OCT2026',
  '5-Oct-26',
  'Mon, 5th October 2026',
  'October 5, 2026',
  '08:12 05-10-26',
  '5/10/2026 11:59 PM',
  '2026-10-05T00:30:00+11:00',
  '46300',
])('the date %s is 5 October 2026', cell => {
  expect(createDateParser('dayFirst')(cell)).toBe('2026-10-05');
});

test.each(['', '31/11/2026', '29/02/2027', '5 Oct', '10/13/2026', '5 Foo 2026', '05/10/202'])(
  '"%s" is not a day-first date',
  cell => {
    expect(createDateParser('dayFirst')(cell)).toBeNull();
  },
);

test.each([0, 23])('a UTC timestamp at local hour %i gives the local date', hour => {
  const timestamp = new Date(2026, 9, 1, hour, 30).toISOString();

  expect(createDateParser('dayFirst')(timestamp)).toBe('2026-10-01');
});

test('a timestamp with an overseas offset gives the local date', () => {
  const sevenHoursEarlier = new Date(new Date(2026, 9, 1, 0, 30).getTime() - 7 * 3_600_000);
  const timestamp = sevenHoursEarlier.toISOString().replace('Z', '-07:00');

  expect(createDateParser('dayFirst')(timestamp)).toBe('2026-10-01');
});
