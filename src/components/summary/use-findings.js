import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useBusinessPeriods } from '../../contexts/RecordsContext';
import { getCachedFindings, loadFindings } from '../../lib/tax/checks/findings-cache';
import { omitDismissedFindings } from '../../lib/tax/checks/list-findings';
import { findPreviousInstalmentPeriod } from '../../lib/tax/instalments';

/**
 * Returns the undismissed `findings`, null until the checks have run, and `dismissedCount`. The
 * checks run after the screen has painted, and only while it is focused. `lines` may be undefined.
 */
export function useFindings(period, lines) {
  const isFocused = useIsFocused();
  const businessPeriods = useBusinessPeriods(period.businessId);
  const previousPeriod = findPreviousInstalmentPeriod(period, businessPeriods);
  const [allFindings, setAllFindings] = useState(() =>
    getCachedFindings({ period, lines, previousPeriod }),
  );

  useEffect(() => {
    if (!lines || !isFocused) {
      return undefined;
    }
    const timer = setTimeout(
      () => setAllFindings(loadFindings({ period, lines, previousPeriod })),
      0,
    );
    return () => clearTimeout(timer);
  }, [period, lines, previousPeriod, isFocused]);

  return useMemo(() => {
    const findings = allFindings && omitDismissedFindings(allFindings, period);
    return { findings, dismissedCount: findings ? allFindings.length - findings.length : 0 };
  }, [allFindings, period]);
}
