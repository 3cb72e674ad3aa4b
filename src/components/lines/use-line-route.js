import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { usePeriod, useRepositories } from '../../contexts/RecordsContext';

/**
 * Reads the params of a line's form. `line` is the stored line as it was when the form opened, or
 * null for a new one; `initialLine` then has any fields to prefill. The screen that opens a stored
 * line must hold the period's lines.
 */
export function useLineRoute(lineType) {
  const { periodId, lineId, initialLine = {} } = useRoute().params;
  const period = usePeriod(periodId);
  const { getState } = useRepositories();
  const [line] = useState(() =>
    lineId ? getState().linesByPeriodId[periodId][lineType].find(({ id }) => id === lineId) : null,
  );
  return { lineType, period, line, initialLine };
}
