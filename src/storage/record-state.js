import { settingsRecordSchema } from '../lib/schemas/record-schemas';
import { parseCollection } from './collections';

const DEFAULT_SETTINGS = settingsRecordSchema.parse({});

export const INITIAL_STATE = {
  settings: DEFAULT_SETTINGS,
  businesses: [],
  periods: [],
  linesByPeriodId: {},
  importRulesByBusinessId: {},
};

/** Returns `valuesById` itself when every id is kept. */
export function filterIds(valuesById, isIdKept) {
  return Object.keys(valuesById).every(isIdKept)
    ? valuesById
    : Object.fromEntries(Object.entries(valuesById).filter(([id]) => isIdKept(id)));
}

export function dropDeletedOwners(state) {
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
export async function readStateFields(storage, state, collection) {
  const { recordType, businessId, periodId } = parseCollection(collection);
  if (recordType === 'settings') {
    const [{ id, ...settings } = {}] = await storage.getAll(collection);
    return { settings: { ...DEFAULT_SETTINGS, ...settings } };
  }
  if (collection === 'businesses' || collection === 'periods') {
    return { [collection]: await storage.getAll(collection) };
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
