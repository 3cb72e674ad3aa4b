import { getRangeForDate, shiftRange } from '../../src/lib/period-dates';

/**
 * Returns `count` consecutive demo periods, earliest first, all finalised but the latest.
 * `buildContent({ range, seed, isLatest })` returns `{ lines, changes, isFinalised }`, where
 * `changes` holds fields for `updatePeriod` and only `lines` is required.
 */
export function buildPeriods({ cycle, count, lastDate = '2026-12-31' }, buildContent) {
  const latestRange = getRangeForDate(lastDate, cycle);
  return Array.from({ length: count }, (_, index) => {
    const range = shiftRange(latestRange, index + 1 - count);
    const isLatest = index === count - 1;
    return { range, isFinalised: !isLatest, ...buildContent({ range, seed: index + 1, isLatest }) };
  });
}
