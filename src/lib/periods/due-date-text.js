// The app cannot know what was lodged, so no text here calls a statement late or overdue.
import { countDaysBetween, formatDate, isSameYear } from '../dates';
import { formatCount } from '../text';

/** Gives `Due Thu 21 Jan` or `Due date was 28 Oct 2026`. The year of `today` is omitted. */
export function describeDueDate(dueDate, today) {
  return dueDate < today
    ? `Due date was ${formatShortDueDate(dueDate, today)}`
    : `Due ${formatDate(dueDate, isSameYear(dueDate, today) ? 'weekday' : 'weekdayFull')}`;
}

/** Gives `21 Jan`, or `28 Oct 2026` outside the year of `today`. */
export function formatShortDueDate(dueDate, today) {
  return formatDate(dueDate, isSameYear(dueDate, today) ? 'dayMonth' : 'full');
}

/** Gives `In 13 days`, `Tomorrow`, `Today` or `Date has passed`. */
export function describeTimeUntilDue(dueDate, today) {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) {
    return 'Date has passed';
  }
  return ['Today', 'Tomorrow'][dayCount] ?? `In ${formatCount(dayCount, 'day')}`;
}
