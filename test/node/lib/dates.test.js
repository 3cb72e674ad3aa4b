import {
  addDaysToDate,
  addMonthsToDate,
  compareDates,
  countDaysBetween,
  formatDate,
  isIsoDate,
  toIsoDate,
} from '../../../src/lib/dates';

test.each([0, 9, 23])('keeps hour %i of 1 October on 1 October', hour => {
  expect(toIsoDate(new Date(2026, 9, 1, hour, 30))).toBe('2026-10-01');
});

describe.each([
  ['the start of Sydney daylight saving', '2026-10-03', '2026-10-05'],
  ['the end of Sydney daylight saving', '2027-04-03', '2027-04-05'],
  ['the end of Los Angeles daylight saving', '2026-10-31', '2026-11-02'],
  ['a leap day', '2028-02-28', '2028-03-01'],
])('across %s', (_, fromDate, toDate) => {
  test('adds two days', () => {
    expect(addDaysToDate(fromDate, 2)).toBe(toDate);
  });

  test('counts two days', () => {
    expect(countDaysBetween(fromDate, toDate)).toBe(2);
  });
});

test('adds a month to 31 January without overflowing February', () => {
  expect(addMonthsToDate('2027-01-31', 1)).toBe('2027-02-28');
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2026-13-01', false],
  ['2026-1-1', false],
  ['01/10/2026', false],
])('validates "%s" as %p', (text, expectedResult) => {
  expect(isIsoDate(text)).toBe(expectedResult);
});

test('sorts dates earliest first', () => {
  expect(['2027-01-01', '2026-12-31'].sort(compareDates)).toEqual(['2026-12-31', '2027-01-01']);
});

test.each([
  [undefined, '2 Mar 2027'],
  ['weekday', 'Tue 2 Mar'],
  ['monthYear', 'March 2027'],
])('formats style %s as "%s"', (style, expectedText) => {
  expect(formatDate('2027-03-02', style)).toBe(expectedText);
});
