import { useMemo } from 'react';
import { useBusinesses, usePeriods } from '../../contexts/RecordsContext';
import { useRateTable, useToday } from '../../contexts/ServicesContext';
import { createOverviewSelector } from '../../lib/home/business-overviews';

/** Home stays mounted under every screen, so a save recalculates only its own business. */
export function useBusinessOverviews() {
  const businesses = useBusinesses();
  const periods = usePeriods();
  const today = useToday();
  const rateTable = useRateTable();
  const selectOverviews = useMemo(
    () => createOverviewSelector({ today, rateTable }),
    [today, rateTable],
  );
  return useMemo(
    () => selectOverviews(businesses, periods),
    [selectOverviews, businesses, periods],
  );
}
