import { countDaysBetween } from '../dates';
import { formatCount } from '../text';

/** Formats the age of a backup as `Today`, `Yesterday` or `12 days ago`. Null for a future date. */
export function formatBackupAge(backupDate, today) {
  const dayCount = countDaysBetween(backupDate, today);
  if (dayCount < 0) {
    return null;
  }
  return ['Today', 'Yesterday'][dayCount] ?? `${formatCount(dayCount, 'day')} ago`;
}
