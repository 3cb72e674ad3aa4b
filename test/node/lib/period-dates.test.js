import {
  areRangesOverlapping,
  clampDateToRange,
  formatFinancialYear,
  formatPeriodName,
  getQuarterNumber,
  getRangeForDate,
  isQuarterEnd,
  listMonthRanges,
  shiftRange,
} from '../../../src/lib/period-dates';
import { DECEMBER, DECEMBER_QUARTER, JANUARY } from '../../fixtures/period-ranges';

test.each([
  ['2026-10-01', 'quarterly', DECEMBER_QUARTER],
  ['2026-12-31', 'quarterly', DECEMBER_QUARTER],
  ['2028-02-10', 'monthly', { startDate: '2028-02-01', endDate: '2028-02-29' }],
])('finds the range of %s on a %s cycle', (date, cycle, expectedRange) => {
  expect(getRangeForDate(date, cycle)).toEqual(expectedRange);
});

test('shifts a month into the next year', () => {
  expect(shiftRange(DECEMBER, 1)).toEqual(JANUARY);
});

test('shifts a quarter backwards', () => {
  expect(shiftRange(DECEMBER_QUARTER, -1)).toEqual({
    startDate: '2026-07-01',
    endDate: '2026-09-30',
  });
});

test('lists the three months of a quarter', () => {
  expect(listMonthRanges(DECEMBER_QUARTER).map(range => range.endDate)).toEqual([
    '2026-10-31',
    '2026-11-30',
    '2026-12-31',
  ]);
});

test.each([
  [DECEMBER, true],
  [JANUARY, false],
])('compares %j with October to December for overlap', (range, expectedResult) => {
  expect(areRangesOverlapping(DECEMBER_QUARTER, range)).toBe(expectedResult);
});

test.each([
  ['2026-09-30', '2026-10-01'],
  ['2026-11-16', '2026-11-16'],
  ['2027-01-08', '2026-12-31'],
])('clamps %s to %s', (date, expectedDate) => {
  expect(clampDateToRange(date, DECEMBER_QUARTER)).toBe(expectedDate);
});

test.each([
  ['2026-06-30', '2025–26'],
  ['2026-07-01', '2026–27'],
])('puts %s in financial year %s', (date, expectedText) => {
  expect(formatFinancialYear(date)).toBe(expectedText);
});

test.each([
  ['2026-07-01', 1],
  ['2026-12-31', 2],
  ['2027-01-01', 3],
  ['2027-06-30', 4],
])('puts %s in quarter %i', (date, expectedNumber) => {
  expect(getQuarterNumber(date)).toBe(expectedNumber);
});

test.each([
  ['2026-12-31', true],
  ['2026-11-30', false],
])('tests whether %s ends a quarter', (date, expectedResult) => {
  expect(isQuarterEnd(date)).toBe(expectedResult);
});

test.each([
  [DECEMBER_QUARTER, 'Oct–Dec 2026'],
  [DECEMBER, 'December 2026'],
])('names %j "%s"', (range, expectedName) => {
  expect(formatPeriodName(range)).toBe(expectedName);
});
