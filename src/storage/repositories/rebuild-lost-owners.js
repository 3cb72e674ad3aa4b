import { toIsoDate } from '../../lib/dates';
import { getRangeCycle, getRangeForDate, shiftRange } from '../../lib/period-dates';
import { LINE_TYPES } from '../../lib/schemas/line-fields';
import { getLineCollection, parseCollection } from '../collections';
import { findOverlappingPeriod } from '../invariants';
import { createPeriodChange } from '../record-changes';
import { saveBusiness } from './businesses';
import { buildDraftPeriod } from './periods';

function rebuildBusiness(context, businessId) {
  const period = context.store.listPeriods(businessId).at(-1);
  return saveBusiness(context, {
    id: businessId,
    name: `Recovered business ${context.store.getState().businesses.length + 1}`,
    cycle: period ? getRangeCycle(period) : 'quarterly',
    gstBasis: period?.gstBasis ?? 'cash',
    withholdingCycle: period?.withholdingCycle,
  });
}

/** Returns the free quarter or month that contains `date`, else the nearest earlier free month. */
function findFreeRange(business, date, periods) {
  const isTaken = range => findOverlappingPeriod({ businessId: business.id, ...range }, periods);
  const cycleRange = getRangeForDate(date, business.cycle);
  let range = isTaken(cycleRange) ? getRangeForDate(date, 'monthly') : cycleRange;
  while (isTaken(range)) {
    range = shiftRange(range, -1);
  }
  return range;
}

async function rebuildPeriod({ storage, store, getNow }, id, businessId) {
  const lines = {};
  for (const lineType of LINE_TYPES) {
    const collection = getLineCollection(lineType, { id, businessId });
    lines[lineType] = await storage.getAll(collection);
    storage.evictCollection(collection);
  }
  const dates = LINE_TYPES.flatMap(lineType => lines[lineType].map(line => line.date)).sort();
  const medianDate = dates[Math.floor(dates.length / 2)] ?? toIsoDate(getNow());
  const business = store.getBusiness(businessId);
  const periods = store.listPeriods(businessId);
  const range = findFreeRange(business, medianDate, periods);
  const period = { ...buildDraftPeriod(id, business, range, periods), hasDamagedRecords: true };
  await store.commitChanges([createPeriodChange(period, lines)]);
}

/**
 * Rebuilds each business and period that a damaged page took while records that belong to it
 * survive, so those records stay reachable. An interrupted run continues at the next start-up.
 */
export async function rebuildLostOwners(context) {
  const { storage, store } = context;
  const references = [
    ...store.getState().periods.map(({ businessId }) => ({ businessId })),
    ...(await storage.listCollections()).map(parseCollection),
  ];
  const businessIds = new Set(store.getState().businesses.map(business => business.id));
  const periodIds = new Set(store.getState().periods.map(period => period.id));

  for (const { businessId, periodId } of references) {
    if (businessId && !businessIds.has(businessId)) {
      await rebuildBusiness(context, businessId);
      businessIds.add(businessId);
    }
    if (periodId && !periodIds.has(periodId)) {
      await rebuildPeriod(context, periodId, businessId);
      periodIds.add(periodId);
    }
  }
}
