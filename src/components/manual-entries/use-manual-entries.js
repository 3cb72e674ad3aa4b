import { useMemo } from 'react';
import { getLabel } from '../../lib/bas-labels';

/** Returns the manual entries whose label belongs to the workspace `section`. */
export function useManualEntries({ manualEntries }, section) {
  return useMemo(
    () => manualEntries.filter(entry => getLabel(entry.label).section === section),
    [manualEntries, section],
  );
}
