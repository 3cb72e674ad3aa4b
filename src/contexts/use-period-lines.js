import { useEffect, useState } from 'react';
import { useRecordState, useRepositories } from './RecordsContext';

/** Holds a period's lines in memory while mounted. `lines` is undefined until they have loaded. */
export function usePeriodLines(periodId) {
  const { loadLines, releaseLines } = useRepositories();
  const lines = useRecordState(state => state.linesByPeriodId[periodId]);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [failedAttemptIndex, setFailedAttemptIndex] = useState(null);

  useEffect(() => {
    loadLines(periodId).catch(() => setFailedAttemptIndex(attemptIndex));
    return () => {
      releaseLines(periodId);
    };
  }, [periodId, attemptIndex, loadLines, releaseLines]);

  return {
    lines,
    hasFailed: failedAttemptIndex === attemptIndex,
    retryLoad: () => setAttemptIndex(attemptIndex + 1),
  };
}
