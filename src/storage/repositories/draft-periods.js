import { getRangeForDate, shiftRange } from '../../lib/period-dates';
import { periodRecordSchema } from '../../lib/schemas/record-schemas';
import { carryForwardInstalment } from '../../lib/tax/instalments';
import { assertPeriodRange, findOverlappingPeriod, parseRecord } from '../invariants';

/**
 * Returns the range of the business's cycle that contains `date`. When `periods` has part of that
 * range, returns the latest free month that starts on or before `date`.
 */
export function findFreeRange(business, date, periods) {
  const hasOverlap = range => findOverlappingPeriod({ businessId: business.id, ...range }, periods);
  const cycleRange = getRangeForDate(date, business.cycle);
  let range = hasOverlap(cycleRange) ? getRangeForDate(date, 'monthly') : cycleRange;
  while (hasOverlap(range)) {
    range = shiftRange(range, -1);
  }
  return range;
}

/** Returns a validated draft, without `lineTotals`, that has not been stored. */
export function buildDraftPeriod(id, business, { startDate, endDate }, businessPeriods) {
  const period = parseRecord(periodRecordSchema, {
    id,
    businessId: business.id,
    startDate,
    endDate,
    status: 'draft',
    finalisedAt: null,
    gstBasis: business.gstBasis,
    withholdingCycle: business.withholdingCycle,
    ...carryForwardInstalment({ startDate, endDate }, businessPeriods),
    hasDamagedRecords: false,
    dismissedFindingIds: [],
    copiedLabels: {},
  });
  assertPeriodRange(period, businessPeriods);
  return period;
}
