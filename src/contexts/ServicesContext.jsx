import { createContext, use, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { toIsoDate } from '../lib/dates';

const ServicesContext = createContext(null);
const RateTableContext = createContext(null);

export function ServicesProvider({ services, rateTable, children }) {
  return (
    <ServicesContext value={services}>
      <RateTableContext value={rateTable}>{children}</RateTableContext>
    </ServicesContext>
  );
}

export function useServices() {
  return use(ServicesContext);
}

export function useRateTable() {
  return use(RateTableContext);
}

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns the local ISO date, and renders again when the app resumes on a later day. */
export function useToday() {
  const { getNow } = useServices();
  return useSyncExternalStore(subscribeToAppState, () => toIsoDate(getNow()));
}
