import { useEffect, useState } from 'react';
import { usePeriods, useRepositories } from './RecordsContext';

const NO_RECENT_LINES = [];

/**
 * Returns a business's latest lines of `lineType`, newest first. They only feed suggestions, so
 * the array is empty while loading and after a read error.
 */
export function useRecentLines(businessId, lineType) {
  const { readRecentLines } = useRepositories();
  // Every line change rewrites its period's totals, so `periods` signals when to read again.
  const periods = usePeriods();
  const [recentLines, setRecentLines] = useState(NO_RECENT_LINES);

  useEffect(() => {
    let isCurrent = true;
    readRecentLines(businessId, lineType)
      .catch(() => NO_RECENT_LINES)
      .then(lines => isCurrent && setRecentLines(lines));
    return () => {
      isCurrent = false;
    };
  }, [businessId, lineType, periods, readRecentLines]);

  return recentLines;
}
