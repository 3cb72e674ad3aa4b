import { sumBy } from '../arrays';
import { formatEntryCount } from '../line-count-text';
import { LINE_TYPES } from '../schemas/line-fields';
import { formatCount } from '../text';

export function countPeriodLines({ lineTotals }) {
  return sumBy(LINE_TYPES, lineType => lineTotals.lineCounts[lineType]);
}

export function countRecords(periods) {
  return { periodCount: periods.length, lineCount: sumBy(periods, countPeriodLines) };
}

export function formatBusinessCount(businessCount) {
  return formatCount(businessCount, 'business', 'businesses');
}

/** Formats counts as `4 periods, 1,200 entries`. */
export function formatRecordCounts({ periodCount, lineCount }) {
  return `${formatCount(periodCount, 'period')}, ${formatEntryCount(lineCount)}`;
}
