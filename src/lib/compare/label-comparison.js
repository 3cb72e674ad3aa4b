import { BAS_LABELS, groupBySection } from '../bas-labels';
import { scaleToInteger } from '../rounding';
import { buildSummaryRow, formatSummaryAmount, listSummaryRows } from '../tax/summary-rows';

function describeChange(fromRow, toRow, summary) {
  if (fromRow.value === null || toRow.value === null || toRow.valueType === 'reasonCode') {
    return null;
  }
  const change = toRow.value - fromRow.value;
  if (change === 0) {
    return 'No change';
  }
  const magnitudeText =
    toRow.valueType === 'percent'
      ? `${scaleToInteger(Math.abs(change), 2) / 100} points`
      : formatSummaryAmount(Math.abs(change), summary);
  return `${change > 0 ? '+' : '−'}${magnitudeText}`;
}

function compareLabel({ code, name, section }, from, to) {
  const fromRow = buildSummaryRow(code, from.period, from.summary);
  const toRow = buildSummaryRow(code, to.period, to.summary);
  return {
    code,
    name,
    section,
    fromText: fromRow.displayText,
    toText: toRow.displayText,
    changeText: describeChange(fromRow, toRow, to.summary),
    isIncomplete: fromRow.isIncomplete || toRow.isIncomplete,
  };
}

/**
 * Returns `[{ id, title, rows }]` for the GST labels and any other that either side uses. `from` and
 * `to` are `{ period, summary }`. Label 9 has no sign, so `describeNetChange` compares it instead.
 * A row's `changeText` is null when its values cannot be subtracted.
 */
export function listComparisonSections(from, to) {
  const usedCodes = [from, to]
    .flatMap(({ period, summary }) => listSummaryRows(period, summary))
    .filter(row => row.code !== '9' && (row.isInUse || row.isIncomplete))
    .map(row => row.code);
  const labels = BAS_LABELS.filter(
    ({ code, section }) => section === 'gst' || usedCodes.includes(code),
  );
  return groupBySection(labels.map(label => compareLabel(label, from, to)));
}

function describeNetDirection(fromCents, toCents) {
  if (fromCents === toCents) {
    return 'no change';
  }
  const isIncrease = toCents > fromCents;
  if (fromCents >= 0 && toCents >= 0) {
    return isIncrease ? 'more to pay' : 'less to pay';
  }
  if (fromCents <= 0 && toCents <= 0) {
    return isIncrease ? 'less refunded' : 'more refunded';
  }
  return isIncrease ? 'higher, now payable' : 'lower, now a refund';
}

/** Returns the parts of `$1,482 more to pay`. */
export function describeNetChange(fromSummary, toSummary) {
  return {
    amountText: formatSummaryAmount(Math.abs(toSummary.netCents - fromSummary.netCents), toSummary),
    direction: describeNetDirection(fromSummary.netCents, toSummary.netCents),
  };
}

/**
 * Returns the `{ fromId, toId }` to compare among `periods`, which are newest first. A period in
 * progress has only part of its lines, so the two newest ended periods have priority.
 */
export function selectDefaultPeriodIds(periods, today) {
  const endedPeriods = periods.filter(period => period.endDate < today);
  const [toPeriod, fromPeriod] = endedPeriods.length > 1 ? endedPeriods : periods;
  return { fromId: fromPeriod?.id, toId: toPeriod.id };
}
