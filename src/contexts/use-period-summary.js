import { useMemo } from 'react';
import { summariseTotals } from '../lib/tax/summary';
import { useRecordState } from './RecordsContext';

export function useRoundSummary() {
  return useRecordState(state => state.settings.roundSummary);
}

/** Returns the summary of `period` under the rounding setting. It reads no lines. */
export function usePeriodSummary(period) {
  const roundSummary = useRoundSummary();
  return useMemo(
    () => summariseTotals(period, period.lineTotals, { roundSummary }),
    [period, roundSummary],
  );
}
