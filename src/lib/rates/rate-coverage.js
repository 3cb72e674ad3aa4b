import { formatDate, isSameYear } from '../dates';
import { isRateEffective } from '../tax/rate-dates';
import { formatList, preventLineBreaks } from '../text';

const DATED_SERIES = [
  { field: 'fuelRates', name: 'fuel rates' },
  { field: 'withholdingScales', name: 'tax tables' },
  { field: 'carLimits', name: 'car limit' },
];

function sortDates(rates, field) {
  return rates.map(rate => rate[field]).sort();
}

/** Returns the first and last date that any of `rates` covers, as `{ from, to }`. */
export function getSeriesDates(rates) {
  return { from: sortDates(rates, 'from')[0], to: sortDates(rates, 'to').at(-1) };
}

/** Returns the dates that every dated series covers, as `{ from, to }`. */
export function getEffectiveDates(rateTable) {
  const seriesDates = DATED_SERIES.map(({ field }) => getSeriesDates(rateTable[field]));
  return { from: sortDates(seriesDates, 'from').at(-1), to: sortDates(seriesDates, 'to')[0] };
}

/** Formats dates as `3 Aug 2026 – 31 Jan 2027`, or `1 Jul – 2 Aug 2026` within one year. */
export function formatRateDates({ from, to }) {
  return [formatDate(from, isSameYear(from, to) ? 'dayMonth' : 'full'), formatDate(to)]
    .map(preventLineBreaks)
    .join(' – ');
}

/** Returns a warning that names each series with no rate for `today`, or null when all have one. */
export function describeMissingRates(rateTable, today) {
  const names = DATED_SERIES.filter(
    ({ field }) => !rateTable[field].some(rate => isRateEffective(rate, today)),
  ).map(({ name }) => name);
  if (names.length === 0) {
    return null;
  }
  const advice =
    today < getEffectiveDates(rateTable).from
      ? 'Check the date on your phone.'
      : 'Update Tallyroo to get the latest.';
  return `This version has no ${formatList(names, 'or')} for today. ${advice}`;
}
