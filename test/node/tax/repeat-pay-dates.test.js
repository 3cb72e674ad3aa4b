import { listRemainingPayDates } from '../../../src/lib/tax/repeat-pay';
import { DECEMBER_QUARTER, JUNE_QUARTER, MARCH_QUARTER } from '../../fixtures/period-ranges';

test('follows the first weekly pay of a 13-week quarter with 12 more', () => {
  expect(
    listRemainingPayDates({ date: '2026-10-02', frequency: 'weekly' }, DECEMBER_QUARTER),
  ).toHaveLength(12);
});

test.each([
  ['includes the last day', '2026-12-17', 'weekly', DECEMBER_QUARTER, ['2026-12-24', '2026-12-31']],
  [
    'counts fortnights',
    '2026-11-20',
    'fortnightly',
    DECEMBER_QUARTER,
    ['2026-12-04', '2026-12-18'],
  ],
  ['is empty after the last pay', '2026-12-25', 'weekly', DECEMBER_QUARTER, []],
  [
    'returns to the 30th after February',
    '2027-01-30',
    'monthly',
    MARCH_QUARTER,
    ['2027-02-28', '2027-03-30'],
  ],
  ['stays at month end', '2027-04-30', 'monthly', JUNE_QUARTER, ['2027-05-31', '2027-06-30']],
  [
    'omits dates before the period',
    '2026-08-15',
    'monthly',
    DECEMBER_QUARTER,
    ['2026-10-15', '2026-11-15', '2026-12-15'],
  ],
])('%s', (_, date, frequency, period, expectedDates) => {
  expect(listRemainingPayDates({ date, frequency }, period)).toEqual(expectedDates);
});
