import { AppError } from '../lib/app-error';
import { LINE_TYPES } from '../lib/schemas/line-fields';
import { settingsRecordSchema } from '../lib/schemas/record-schemas';
import { getLineCollection, parseCollection } from './collections';
import { createPeriodChange } from './record-changes';

const DEFAULT_SETTINGS = settingsRecordSchema.parse({});

function getRecord(records, id, recordName) {
  const record = records.find(candidate => candidate.id === id);
  if (!record) {
    const userMessage = `This ${recordName} has been deleted.`;
    throw new AppError('notFound', `no ${recordName} has id ${id}`, userMessage);
  }
  return record;
}

/** Returns `valuesById` itself when every id is kept. */
function filterIds(valuesById, isIdKept) {
  return Object.keys(valuesById).every(isIdKept)
    ? valuesById
    : Object.fromEntries(Object.entries(valuesById).filter(([id]) => isIdKept(id)));
}

function dropDeletedOwners(state) {
  return {
    ...state,
    linesByPeriodId: filterIds(state.linesByPeriodId, periodId =>
      state.periods.some(period => period.id === periodId),
    ),
    importRulesByBusinessId: filterIds(state.importRulesByBusinessId, businessId =>
      state.businesses.some(business => business.id === businessId),
    ),
  };
}

/** Returns the fields of `state` that mirror `collection`; none when it is not loaded. */
async function readStateFields(storage, state, collection) {
  const { recordType, businessId, periodId } = parseCollection(collection);
  if (recordType === 'settings') {
    const [{ id, ...settings } = {}] = await storage.getAll(collection);
    return { settings: { ...DEFAULT_SETTINGS, ...settings } };
  }
  if (recordType === 'businesses' || recordType === 'periods') {
    return { [recordType]: await storage.getAll(collection) };
  }
  if (recordType === 'importRules' && state.importRulesByBusinessId[businessId]) {
    const rules = await storage.getAll(collection);
    return { importRulesByBusinessId: { ...state.importRulesByBusinessId, [businessId]: rules } };
  }
  if (state.linesByPeriodId[periodId]) {
    const records = await storage.getAll(collection);
    const lines = { ...state.linesByPeriodId[periodId], [recordType]: records };
    return { linesByPeriodId: { ...state.linesByPeriodId, [periodId]: lines } };
  }
  return {};
}

/** Holds the state that screens render, which mirrors what `storage` has committed. */
export function createRecordStore(storage) {
  const listeners = new Set();
  const cachedLineCollections = new Set();
  const referenceCountsByPeriodId = new Map();
  let state = {
    settings: DEFAULT_SETTINGS,
    businesses: [],
    periods: [],
    linesByPeriodId: {},
    importRulesByBusinessId: {},
  };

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
    await storage.commitChanges(changes);
    await refreshState(collections);
  }

  /** When lines have been lost, also marks the period as damaged and corrects its totals. */
  async function readLines(periodId) {
    if (state.linesByPeriodId[periodId]) {
      return state.linesByPeriodId[periodId];
    }
    const period = getPeriod(periodId);
    const lines = {};
    for (const lineType of LINE_TYPES) {
      const collection = getLineCollection(lineType, period);
      cachedLineCollections.add(collection);
      lines[lineType] = await storage.getAll(collection);
    }
    const { lineCounts } = period.lineTotals;
    if (LINE_TYPES.some(lineType => lines[lineType].length !== lineCounts[lineType])) {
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
    readLines,
    readPeriodRecords,
    changeReferenceCount,
    evictUnreferencedLines,
  };
}
