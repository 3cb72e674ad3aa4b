import { useEffect, useState } from 'react';
import { usePeriods, useRepositories } from './RecordsContext';

const NO_RECENT_LINES = { transactions: [], payRuns: [] };

/**
 * Returns a business's latest `{ transactions, payRuns }`, newest first. They only feed
 * suggestions, so both arrays are empty while loading and after a read error.
 */
export function useRecentLines(businessId) {
  const { readRecentLines } = useRepositories();
  // Every line change rewrites its period's totals, so `periods` signals when to read again.
  const periods = usePeriods();
  const [recentLines, setRecentLines] = useState(NO_RECENT_LINES);

  useEffect(() => {
    let isCurrent = true;
    readRecentLines(businessId)
      .catch(() => NO_RECENT_LINES)
      .then(lines => isCurrent && setRecentLines(lines));
    return () => {
      isCurrent = false;
    };
  }, [businessId, periods, readRecentLines]);

  return recentLines;
}
