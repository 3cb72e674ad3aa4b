import rateTable from '../../../src/data/rate-table.json';
import { calculateDueDate, mayHaveOnlineExtension } from '../../../src/lib/tax/due-dates';

test.each([
  ['a September quarter', '2026-07-01', '2026-09-30', '2026-10-28'],
  ['a December quarter', '2024-10-01', '2024-12-31', '2025-02-28'],
  ['a March quarter', '2027-01-01', '2027-03-31', '2027-04-28'],
  ['a June quarter', '2027-04-01', '2027-06-30', '2027-07-28'],
  ['a month', '2026-12-01', '2026-12-31', '2027-01-21'],
  ['a Sunday', '2027-01-01', '2027-01-31', '2027-02-22'],
  ['a Saturday', '2026-10-01', '2026-10-31', '2026-11-23'],
  ['Easter Monday', '2025-03-01', '2025-03-31', '2025-04-22'],
  ['a Sunday and then WA Labour Day', '2026-10-01', '2026-12-31', '2027-03-02'],
])('%s: %s to %s is due on %s', (_, startDate, endDate, expectedDate) => {
  expect(calculateDueDate({ startDate, endDate }, rateTable)).toBe(expectedDate);
});

test.each([
  ['2026-07-01', '2026-09-30', true],
  ['2026-10-01', '2026-12-31', false],
  ['2026-09-01', '2026-09-30', false],
])('%s to %s may have an online extension: %p', (startDate, endDate, expectedResult) => {
  expect(mayHaveOnlineExtension({ startDate, endDate })).toBe(expectedResult);
});
