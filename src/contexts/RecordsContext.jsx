import { createContext, use, useMemo, useState, useSyncExternalStore } from 'react';
import { sortNewestFirst } from '../lib/period-dates';
import { createRepositories } from '../storage/create-repositories';
import { useRateTable, useServices } from './ServicesContext';
import { useRetainedValue } from './use-retained-value';

const RecordsContext = createContext(null);

export function RecordsProvider({ onCorruptDocument, children }) {
  const { keyValueStore, getNow, createId } = useServices();
  const rateTable = useRateTable();
  const [repositories] = useState(() =>
    createRepositories({ keyValueStore, rateTable, getNow, createId, onCorruptDocument }),
  );
  return <RecordsContext value={repositories}>{children}</RecordsContext>;
}

export function useRepositories() {
  return use(RecordsContext);
}

/** `selectValue(state)` must return a part of the state, not a new object. */
export function useRecordState(selectValue) {
  const { subscribeToState, getState } = useRepositories();
  return useSyncExternalStore(subscribeToState, () => selectValue(getState()));
}

export function useSettings() {
  return useRecordState(state => state.settings);
}

export function useBusinesses() {
  return useRecordState(state => state.businesses);
}

export function usePeriods() {
  return useRecordState(state => state.periods);
}

function useRetainedRecord(selectRecord) {
  return useRetainedValue(useRecordState(selectRecord));
}

/** Returns undefined when no business has had `businessId` since the caller mounted. */
export function useBusiness(businessId) {
  return useRetainedRecord(state => state.businesses.find(({ id }) => id === businessId));
}

/** Returns undefined when no period has had `periodId` since the caller mounted. */
export function usePeriod(periodId) {
  return useRetainedRecord(state => state.periods.find(({ id }) => id === periodId));
}

/** Returns the periods of a business, newest first. */
export function useBusinessPeriods(businessId) {
  const periods = usePeriods();
  return useMemo(
    () => sortNewestFirst(periods.filter(period => period.businessId === businessId)),
    [periods, businessId],
  );
}
