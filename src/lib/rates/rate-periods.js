// Each list is newest first, and each of its items has the inclusive dates `from` and `to`.
import { groupBy } from '../arrays';
import { compareDates } from '../dates';
import { formatDollars } from '../money';
import { findFuelRate } from '../tax/fuel';
import { calculateMaxCarGst } from '../tax/gst';

function groupByDates(rates) {
  return [...groupBy(rates, rate => rate.from).values()]
    .map(group => ({ from: group[0].from, to: group[0].to, rates: group }))
    .sort((first, second) => compareDates(second.from, first.from));
}

/** Rates are cents per litre. Petrol has diesel's rates, and both off-road uses share one. */
export function listFuelPeriods(rateTable) {
  const findRate = (date, category) =>
    findFuelRate({ date, category, fuelType: 'diesel' }, rateTable);
  return groupByDates(rateTable.fuelRates).map(({ from, to }) => ({
    from,
    to,
    heavyVehicleRate: findRate(from, 'heavyOnRoad'),
    otherUseRate: findRate(from, 'offRoad'),
  }));
}

/** Returns the editions of one schedule, each with its rows of `withholdingScales` as `scales`. */
export function listWithholdingEditions(rateTable, { hasStudyLoan }) {
  const scales = rateTable.withholdingScales.filter(scale => scale.hasStudyLoan === hasStudyLoan);
  return groupByDates(scales).map(({ from, to, rates }) => ({ from, to, scales: rates }));
}

export function listCarLimits(rateTable) {
  return rateTable.carLimits
    .map(limit => ({
      ...limit,
      maxGstCents: calculateMaxCarGst(limit, rateTable),
    }))
    .reverse();
}

/** Formats the whole-dollar weekly earnings that select `brackets[index]`: `$362 – $537`. */
export function formatBracketEarnings(brackets, index) {
  const lowerBound = formatDollars((brackets[index - 1]?.upTo ?? 0) * 100);
  const { upTo } = brackets[index];
  return upTo === null
    ? `${lowerBound} and over`
    : `${lowerBound} – ${formatDollars((upTo - 1) * 100)}`;
}
