import { formatLineCount } from '../../line-count-text';
import { formatPeriodName, isDateInRange } from '../../period-dates';
import { createFinding } from './finding';
import { listLineGroups } from './line-groups';

export function checkDatesOutsidePeriod(periodRecords) {
  const { period } = periodRecords;
  return listLineGroups(periodRecords)
    .map(group => ({
      ...group,
      lines: group.lines.filter(line => !isDateInRange(line.date, period)),
    }))
    .filter(({ lines }) => lines.length > 0)
    .map(group =>
      createFinding({
        ...group,
        kind: 'datesOutsidePeriod',
        title: `${formatLineCount(group.lineType, group.lines.length)} dated outside ${formatPeriodName(period)}`,
        detail:
          'Everything entered in this period counts here. Check that it is not on another BAS too.',
        isAdvisory: true,
        occurrenceKeys: group.lines.map(line => line.id + line.date),
      }),
    );
}
