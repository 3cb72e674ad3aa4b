import { listFindings } from './list-findings';

const cacheByLines = new WeakMap();

/** Omits the period fields that no check reads and that change while the user lodges. */
function buildCacheKey({ period, previousPeriod }) {
  const { copiedLabels, dismissedFindingIds, status, finalisedAt, ...checkedFields } = period;
  return JSON.stringify([checkedFields, previousPeriod]);
}

/** Returns the result of `loadFindings` for the same input, or null when the checks must run. */
export function getCachedFindings(input) {
  const entry = cacheByLines.get(input.lines);
  return entry?.key === buildCacheKey(input) ? entry.findings : null;
}

/** Returns all findings, dismissed or not. The checks run only when their input has changed. */
export function loadFindings(input) {
  const { period, lines, previousPeriod } = input;
  if (!getCachedFindings(input)) {
    const findings = listFindings({ periodRecords: { period, ...lines }, previousPeriod });
    cacheByLines.set(lines, { key: buildCacheKey(input), findings });
  }
  return cacheByLines.get(lines).findings;
}
