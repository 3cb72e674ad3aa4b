import { sumBy } from '../arrays';
import { formatEntryCount, formatLineCount } from '../line-count-text';
import { formatPeriodName, isDateInRange } from '../period-dates';
import { formatList } from '../text';

/** Names everything that deleting `period` removes. */
export function describePeriodDeletion({ status, lineTotals, instalmentMethod }) {
  const contents = Object.entries(lineTotals.lineCounts)
    .filter(([, lineCount]) => lineCount > 0)
    .map(([lineType, lineCount]) => formatLineCount(lineType, lineCount));
  if (instalmentMethod !== 'none') {
    contents.push('PAYG instalment');
  }
  const periodText = status === 'finalised' ? 'finalised period' : 'draft';
  const contentText =
    contents.length > 0 ? ` with its ${formatList(contents, 'and')}` : ', which has no entries';
  return `This deletes the ${periodText}${contentText}. It can’t be undone.`;
}

/** Says how many of a period's `lines` are dated outside `range`. Returns null when none is. */
export function describeLinesOutsideRange(lines, range) {
  const outsideCount = sumBy(
    Object.values(lines),
    typedLines => typedLines.filter(line => !isDateInRange(line.date, range)).length,
  );
  if (outsideCount === 0) {
    return null;
  }
  const countText = formatEntryCount(outsideCount);
  return `${countText} would fall outside ${formatPeriodName(range)}. Entries keep their dates and still count on this BAS.`;
}
