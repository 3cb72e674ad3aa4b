import { formatBackupAge } from '../../../src/lib/backup/backup-age';

test.each([
  ['2027-01-08', 'Today'],
  ['2027-01-07', 'Yesterday'],
  ['2026-12-27', '12 days ago'],
  ['2027-01-09', null],
])('on 2027-01-08 the age of a backup from %s is %s', (backupDate, expectedText) => {
  expect(formatBackupAge(backupDate, '2027-01-08')).toBe(expectedText);
});
