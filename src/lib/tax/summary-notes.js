// The sentences that accompany the figures on the summary screen and in its exports.
import { formatLabelName } from '../bas-labels';
import { formatLineCount } from '../line-count-text';
import { formatPeriodName } from '../period-dates';
import { formatCount } from '../text';
import { mayHaveOnlineExtension } from './due-dates';
import { calculateInstalment } from './instalments';

/** Names each cause of incomplete figures from `period.lineTotals`. Null when there is none. */
export function describeIncompleteFigures(period) {
  const { reviewCount, missingWithholdingCount, missingRateCount } = period.lineTotals;
  const causes = [
    period.hasDamagedRecords && 'some records could not be read',
    reviewCount > 0 && `${formatCount(reviewCount, 'imported row')} to review`,
    missingWithholdingCount > 0 &&
      `tax withheld missing for ${formatLineCount('payRuns', missingWithholdingCount)}`,
    missingRateCount > 0 &&
      `rate unavailable for ${formatLineCount('fuelEntries', missingRateCount)}`,
    calculateInstalment(period).missingLabelCodes.length > 0 && 'instalment not finished',
  ].filter(Boolean);
  return causes.length > 0 ? `Incomplete: ${causes.join(', ')}.` : null;
}

/** Null unless refunds exceed sales. */
export function describeNegativeSales(summary) {
  return summary.hasNegativeSales
    ? `${formatLabelName('G1')} shows $0, because refunds are more than sales.`
    : null;
}

/** Null when the period has no extension. */
export function describeOnlineExtension(period) {
  return mayHaveOnlineExtension(period)
    ? 'Lodging online may add two weeks to the due date.'
    : null;
}

/** Null when the BAS carries all of the period's withholding. */
export function describeStatementMonths({ monthlyStatements }) {
  if (monthlyStatements.length === 0) {
    return null;
  }
  const monthNames = monthlyStatements.map(formatPeriodName).join(' and ');
  return `Wages for ${monthNames} aren’t on this BAS. Each month goes on its own instalment activity statement (IAS).`;
}

/** Formats the range of a monthly statement as `IAS for October 2026`. */
export function formatStatementName(range) {
  return `IAS for ${formatPeriodName(range)}`;
}
