import { toIsoDate } from '../../lib/dates';
import { getRangeCycle } from '../../lib/period-dates';
import { LINE_TYPES } from '../../lib/schemas/line-fields';
import { getReplicaCollection, parseCollection } from '../collections';
import { addLineTotals } from '../record-changes';
import { REPLICATED_COLLECTIONS } from '../replicas';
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

/** The period is marked as damaged because no line count remains to check its lines against. */
async function addRecoveredTotals({ store }, period) {
  const lines = await store.readStoredLines(period);
  store.evictUnreferencedLines();
  return addLineTotals({ period: { ...period, hasDamagedRecords: true }, ...lines });
}

function listMissingRecords(records, otherRecords) {
  const ids = new Set(records.map(record => record.id));
  return otherRecords.filter(record => !ids.has(record.id));
}

/** Copies each business and period that its collection or its replica lacks from the other. */
export async function synchroniseReplicas(context) {
  const { storage, store } = context;
  const changes = [];
  for (const collection of REPLICATED_COLLECTIONS) {
    const records = store.getState()[collection];
    const replicaRecords = await storage.getAll(getReplicaCollection(collection));
    const recoveredRecords = [];
    for (const record of listMissingRecords(records, replicaRecords)) {
      recoveredRecords.push(
        collection === 'periods' ? await addRecoveredTotals(context, record) : record,
      );
    }
    changes.push(
      { collection, records: recoveredRecords },
      {
        collection: getReplicaCollection(collection),
        records: listMissingRecords(replicaRecords, records),
      },
    );
  }
  if (changes.some(change => change.records.length > 0)) {
    await store.commitChanges(changes);
  }
}

async function rebuildPeriod(context, id, business, periods) {
  const { store, getNow } = context;
  const lines = await store.readStoredLines({ id, businessId: business.id });
  const dates = LINE_TYPES.flatMap(lineType => lines[lineType].map(line => line.date)).sort();
  const medianDate = dates[Math.floor(dates.length / 2)] ?? toIsoDate(getNow());
  const draft = buildDraftPeriod(id, business, findFreeRange(business, medianDate, periods), []);
  return addRecoveredTotals(context, draft);
}

/**
 * Rebuilds each business and period that has lost both its copies and still owns stored records,
 * so that those records stay reachable.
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
