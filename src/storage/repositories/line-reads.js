import { sortByDate } from '../../lib/dates';
import { sortNewestFirst } from '../../lib/period-dates';

const RECENT_PERIOD_COUNT = 4;
const RECENT_LINE_COUNT = 1000;

// Every line change replaces its period's record, so a cache keyed by that record is never stale.
const latestLineCaches = { transactions: new WeakMap(), payRuns: new WeakMap() };

export function readLines({ store }, periodId) {
  return store.readLines(periodId);
}

export async function loadLines({ store }, periodId) {
  const lines = await store.readLines(periodId);
  const { linesByPeriodId } = store.getState();
  if (!linesByPeriodId[periodId]) {
    store.updateState({ linesByPeriodId: { ...linesByPeriodId, [periodId]: lines } });
  }
  return lines;
}

/** Of two lines with the same date, the one that was added later comes first. */
async function readLatestLines(store, period, lineType) {
  const linesByPeriod = latestLineCaches[lineType];
  if (!linesByPeriod.has(period)) {
    const lines = await store.readStoredCollection(period, lineType);
    linesByPeriod.set(period, sortByDate(lines).slice(-RECENT_LINE_COUNT).reverse());
  }
  return linesByPeriod.get(period);
}

/** Returns up to `RECENT_LINE_COUNT` lines, newest first. `lineType` is 'transactions' or 'payRuns'. */
export async function readRecentLines({ store }, businessId, lineType) {
  const usedPeriods = sortNewestFirst(
    store.listPeriods(businessId).filter(period => period.lineTotals.lineCounts[lineType] > 0),
  );
  let recentLines = [];
  for (const period of usedPeriods.slice(0, RECENT_PERIOD_COUNT)) {
    if (recentLines.length < RECENT_LINE_COUNT) {
      recentLines = recentLines.concat(await readLatestLines(store, period, lineType));
    }
  }
  return recentLines.slice(0, RECENT_LINE_COUNT);
}
