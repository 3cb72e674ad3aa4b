import { formatLineCount } from '../../lib/line-count-text';
import { formatCount } from '../../lib/text';

export function formatFindingCount(findings) {
  return `${formatCount(findings.length, 'thing')} to check before you lodge`;
}

/** Returns `{ label, routeName, params }` of the screen on which the user fixes `finding`. */
export function getFindingLink({ id, kind, lineType, lineIds }, period) {
  const params = { periodId: period.id };
  if (kind === 'damagedRecords') {
    return { label: 'Restore a backup', routeName: 'Restore' };
  }
  if (kind === 'rowsToReview' && period.status === 'draft') {
    return { label: 'Review rows', routeName: 'ImportReview', params };
  }
  if (lineType) {
    return {
      label: `See ${formatLineCount(lineType, lineIds.length)}`,
      routeName: 'FindingLines',
      params: { ...params, findingId: id },
    };
  }
  return { label: 'Open instalment', routeName: 'InstalmentForm', params };
}
