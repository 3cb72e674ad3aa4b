import { groupBy } from '../../lib/arrays';
import { compareDates } from '../../lib/dates';

const RECENT_PERIOD_COUNT = 4;
const RECENT_LINE_COUNT = 1000;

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
function sortNewestFirst(lines) {
  const linesByDate = groupBy(lines, line => line.date);
  const dates = [...linesByDate.keys()].sort();
  return [].concat(...dates.map(date => linesByDate.get(date))).reverse();
}

/** Returns up to `RECENT_LINE_COUNT` transactions and as many pay runs, newest first. */
export async function readRecentLines({ store }, businessId) {
  const periods = store
    .listPeriods(businessId)
    .sort((first, second) => compareDates(second.startDate, first.startDate));

  async function readLatestLines(lineType) {
    const usedPeriods = periods.filter(period => period.lineTotals.lineCounts[lineType] > 0);
    let latestLines = [];
    for (const period of usedPeriods.slice(0, RECENT_PERIOD_COUNT)) {
      if (latestLines.length < RECENT_LINE_COUNT) {
        const lines = await store.readLines(period.id);
        latestLines = latestLines.concat(sortNewestFirst(lines[lineType]));
      }
    }
    return latestLines.slice(0, RECENT_LINE_COUNT);
  }

  return {
    transactions: await readLatestLines('transactions'),
    payRuns: await readLatestLines('payRuns'),
  };
}
