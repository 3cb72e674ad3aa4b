import { calculateBarFraction } from './bar-scale';
import { splitDate } from '../dates';
import { formatPeriodName, formatShortPeriodName } from '../period-dates';
import { summariseTotals } from '../tax/summary';
import { formatSummaryAmount } from '../tax/summary-rows';

const MAX_COLUMN_COUNT = 24;
const GST_LABEL_CODES = ['1A', '1B'];

/**
 * Returns the chart's columns, earliest first, from `periods`, which are newest first.
 * `collected` and `paid` are `{ text, fraction }`, on one scale.
 */
export function listGstColumns(periods, options) {
  const chartedPeriods = periods.slice(0, MAX_COLUMN_COUNT).reverse();
  const summaries = chartedPeriods.map(period =>
    summariseTotals(period, period.lineTotals, options),
  );
  const maxCents = Math.max(
    ...summaries.flatMap(({ labels }) => GST_LABEL_CODES.map(code => labels[code])),
  );
  return chartedPeriods.map((period, index) => {
    const summary = summaries[index];
    const [collected, paid] = GST_LABEL_CODES.map(code => ({
      text: formatSummaryAmount(summary.labels[code], summary),
      fraction: calculateBarFraction(summary.labels[code], maxCents),
    }));
    return {
      id: period.id,
      name: formatPeriodName(period),
      shortName: formatShortPeriodName(period),
      year: splitDate(period.endDate).year,
      collected,
      paid,
      isComplete: !GST_LABEL_CODES.some(code => summary.incompleteLabels.includes(code)),
    };
  });
}
