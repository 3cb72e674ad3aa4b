import { findCategory } from '../../categories';
import { formatDate } from '../../dates';
import { formatNumber } from '../../decimal';
import { formatCents } from '../../money';
import { formatCount } from '../../text';

/** Formats the result of `countRows`: `212 rows · 1 Oct – 31 Dec`. */
export function describeRows({ rowCount, firstDate, lastDate }) {
  if (rowCount === 0) {
    return 'No new rows';
  }
  const dates = [...new Set([firstDate, lastDate])].map(date => formatDate(date, 'dayMonth'));
  return `${formatCount(rowCount, 'row')} · ${dates.join(' – ')}`;
}

/** Lists the non-zero counts: `1 possible duplicate · 3 skipped`. Gives `''` when all are zero. */
export function describeOmittedCounts(counts) {
  const { duplicateCount, outsidePeriodCount, alreadyImportedCount, skippedCount } = counts;
  return [
    duplicateCount > 0 && formatCount(duplicateCount, 'possible duplicate'),
    outsidePeriodCount > 0 && `${formatNumber(outsidePeriodCount)} outside this period`,
    alreadyImportedCount > 0 && `${formatNumber(alreadyImportedCount)} already imported`,
    skippedCount > 0 && `${formatNumber(skippedCount)} skipped`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns the few words that confirm `answer` in a toast. */
export function describeAnswer(answer) {
  switch (answer.type) {
    case 'category':
      return findCategory(answer.categoryId).shortName;
    case 'businessUse':
      return `${answer.businessUsePercent}% business use`;
    case 'fullGst':
      return answer.chargesFullGst ? 'Charges full GST' : 'Needs the GST on the receipt';
    case 'receiptGst':
      return `GST ${formatCents(answer.gstCents)}`;
    case 'fees':
      return answer.feeCents === 0 ? 'No fees' : `Fees ${formatCents(answer.feeCents)}`;
    case 'invoiceDate':
      return 'Invoiced in this period';
    default:
      return answer.isIncluded ? 'Included' : 'Left out';
  }
}
