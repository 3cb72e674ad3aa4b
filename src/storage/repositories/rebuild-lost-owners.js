import { toIsoDate } from '../../lib/dates';
import { getRangeCycle } from '../../lib/period-dates';
import { LINE_TYPES } from '../../lib/schemas/line-fields';
import { parseCollection } from '../collections';
import { addLineTotals } from '../record-changes';
import { buildDraftPeriod, findFreeRange } from './draft-periods';

function rebuildBusiness({ store, getNow }, id, businessNumber) {
  const period = store.listPeriods(id).pop();
  return {
    id,
    name: `Recovered business ${businessNumber}`,
    abn: null,
    gstBasis: period?.gstBasis ?? 'cash',
    cycle: period ? getRangeCycle(period) : 'quarterly',
    withholdingCycle: period?.withholdingCycle ?? 'quarterly',
    createdAt: getNow(),
  };
}

async function rebuildPeriod({ store, getNow }, id, business, periods) {
  const lines = await store.readStoredLines({ id, businessId: business.id });
  store.evictUnreferencedLines();
  const dates = LINE_TYPES.flatMap(lineType => lines[lineType].map(line => line.date)).sort();
  const medianDate = dates[Math.floor(dates.length / 2)] ?? toIsoDate(getNow());
  const draft = buildDraftPeriod(id, business, findFreeRange(business, medianDate, periods), []);
  return addLineTotals({ period: { ...draft, hasDamagedRecords: true }, ...lines });
}

/**
 * Rebuilds each business and period that was on a damaged page and still owns stored records, so
 * that those records stay reachable.
 */
export async function rebuildLostOwners(context) {
  const { businesses, periods } = context.store.getState();
  const businessesById = new Map(businesses.map(business => [business.id, business]));
  const periodsById = new Map(periods.map(period => [period.id, period]));
  const references = [
    ...periods.map(({ businessId }) => ({ businessId })),
    ...(await context.storage.listCollections()).map(parseCollection),
  ];

  for (const { businessId, periodId } of references) {
    if (businessId && !businessesById.has(businessId)) {
      businessesById.set(businessId, rebuildBusiness(context, businessId, businessesById.size + 1));
    }
    if (periodId && !periodsById.has(periodId)) {
      const business = businessesById.get(businessId);
      const knownPeriods = [...periodsById.values()];
      periodsById.set(periodId, await rebuildPeriod(context, periodId, business, knownPeriods));
    }
  }

  if (businessesById.size > businesses.length || periodsById.size > periods.length) {
    await context.store.commitChanges([
      { collection: 'businesses', records: [...businessesById.values()] },
      { collection: 'periods', records: [...periodsById.values()] },
    ]);
  }
}
