import { AppError } from '../lib/app-error';
import { LINE_TYPES } from '../lib/schemas/line-fields';
import { getLineCollection, parseCollection } from './collections';
import { matchesLineTotals } from './matches-line-totals';
import { createPeriodChange } from './record-changes';
import { dropDeletedOwners, filterIds, INITIAL_STATE, readStateFields } from './record-state';
import { listReplicaChanges } from './replicas';

function getRecord(records, id, recordName) {
  const record = records.find(candidate => candidate.id === id);
  if (!record) {
    const userMessage = `This ${recordName} has been deleted.`;
    throw new AppError('notFound', `no ${recordName} has id ${id}`, userMessage);
  }
  return record;
}

/** Holds the state that screens render, which mirrors what `storage` has committed. */
export function createRecordStore(storage) {
  const listeners = new Set();
  const cachedLineCollections = new Set();
  const referenceCountsByPeriodId = new Map();
  let state = INITIAL_STATE;

  const getPeriod = periodId => getRecord(state.periods, periodId, 'period');
  const isPeriodReferenced = periodId => referenceCountsByPeriodId.get(periodId) > 0;

  function updateState(fields) {
    state = { ...state, ...fields };
    listeners.forEach(listener => listener());
  }

  function subscribeToState(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  async function refreshState(collections) {
    let nextState = state;
    for (const collection of collections) {
      nextState = { ...nextState, ...(await readStateFields(storage, nextState, collection)) };
    }
    updateState(dropDeletedOwners(nextState));
  }

  /** A committed collection is in the storage cache, so refreshing the state cannot fail. */
  async function commitChanges(changes) {
    const collections = [...new Set(changes.map(change => change.collection))];
    collections
      .filter(collection => parseCollection(collection).periodId)
      .forEach(collection => cachedLineCollections.add(collection));
    await storage.commitChanges([...changes, ...listReplicaChanges(changes, state)]);
    await refreshState(collections);
  }

  function readStoredCollection(period, lineType) {
    const collection = getLineCollection(lineType, period);
    cachedLineCollections.add(collection);
    return storage.getAll(collection);
  }

  async function readStoredLines(period) {
    const lines = {};
    for (const lineType of LINE_TYPES) {
      lines[lineType] = await readStoredCollection(period, lineType);
    }
    return lines;
  }

  /** When lines are lost or altered, also marks the period as damaged and corrects its totals. */
  async function readLines(periodId) {
    if (state.linesByPeriodId[periodId]) {
      return state.linesByPeriodId[periodId];
    }
    const period = getPeriod(periodId);
    const lines = await readStoredLines(period);
    if (!matchesLineTotals(period, lines)) {
      await commitChanges([createPeriodChange({ ...period, hasDamagedRecords: true }, lines)]);
    }
    return lines;
  }

  async function readPeriodRecords(periodId) {
    const lines = await readLines(periodId);
    return { period: getPeriod(periodId), ...lines };
  }

  function changeReferenceCount(periodId, difference) {
    const referenceCount = (referenceCountsByPeriodId.get(periodId) ?? 0) + difference;
    referenceCountsByPeriodId.set(periodId, Math.max(referenceCount, 0));
  }

  function evictUnreferencedLines() {
    cachedLineCollections.forEach(collection => {
      if (!isPeriodReferenced(parseCollection(collection).periodId)) {
        storage.evictCollection(collection);
        cachedLineCollections.delete(collection);
      }
    });
    const linesByPeriodId = filterIds(state.linesByPeriodId, isPeriodReferenced);
    if (linesByPeriodId !== state.linesByPeriodId) {
      updateState({ linesByPeriodId });
    }
  }

  return {
    getState: () => state,
    getBusiness: businessId => getRecord(state.businesses, businessId, 'business'),
    getPeriod,
    listPeriods: businessId => state.periods.filter(period => period.businessId === businessId),
    subscribeToState,
    updateState,
    refreshState,
    commitChanges,
    readStoredCollection,
    readStoredLines,
    readLines,
    readPeriodRecords,
    changeReferenceCount,
    evictUnreferencedLines,
  };
}
