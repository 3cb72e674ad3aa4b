import { compareDates, countDaysBetween, formatDate } from '../../dates';
import { isDateInRange } from '../../period-dates';
import { listEmployeePays } from './employee-pays';
import { createFinding } from './finding';

/** `minPayCount` pays establish a pattern. A quarter with a gap has only two monthly pays. */
const PAY_PATTERNS = {
  weekly: { intervalDays: 7, minPayCount: 3 },
  fortnightly: { intervalDays: 14, minPayCount: 3 },
  monthly: { intervalDays: 30, minPayCount: 2 },
};
// A holiday moves a pay by a few days, so a gap must be close to two intervals.
const GAP_MIN_INTERVALS = 1.75;
// Beside a gap, a pay this many times the other is leave paid in advance or a catch-up.
const COMBINED_PAY_MIN_RATIO = 1.5;
// With fewer pays than this for each missing one, the work is irregular.
const MIN_PAYS_PER_MISSING_PAY = 2;
// When the middle half of an employee's pays differ by this ratio, the hours are casual.
const CASUAL_PAY_MIN_RATIO = 1.25;

function hasCasualHours(pays) {
  const amounts = pays.map(pay => pay.gross).sort((first, second) => first - second);
  const quartileIndex = Math.floor(amounts.length / 4);
  return amounts.at(-1 - quartileIndex) >= amounts[quartileIndex] * CASUAL_PAY_MIN_RATIO;
}

function isCombinedPay(firstGross, secondGross) {
  return (
    Math.max(firstGross, secondGross) >= Math.min(firstGross, secondGross) * COMBINED_PAY_MIN_RATIO
  );
}

/** Returns each gap as the pair of pays around it. `pays` share an employee and a frequency. */
function listGaps(pays) {
  const { intervalDays, minPayCount } = PAY_PATTERNS[pays[0].frequency];
  const sortedPays = [...pays].sort((first, second) => compareDates(first.date, second.date));
  const countIntervals = (earlierPay, laterPay) =>
    countDaysBetween(earlierPay.date, laterPay.date) / intervalDays;

  const expectedCount = Math.round(countIntervals(sortedPays[0], sortedPays[pays.length - 1])) + 1;
  const missingCount = expectedCount - pays.length;
  const isRegular = pays.length >= Math.max(minPayCount, missingCount * MIN_PAYS_PER_MISSING_PAY);
  if (missingCount <= 0 || !isRegular || hasCasualHours(pays)) {
    return [];
  }
  return sortedPays
    .slice(1)
    .map((laterPay, index) => [sortedPays[index], laterPay])
    .filter(
      ([earlierPay, laterPay]) =>
        countIntervals(earlierPay, laterPay) >= GAP_MIN_INTERVALS &&
        !isCombinedPay(earlierPay.gross, laterPay.gross),
    );
}

function createGapFinding(gaps) {
  const { employeeLabel, frequency } = gaps[0][0];
  const gapTexts = gaps.map(gap => gap.map(pay => formatDate(pay.date, 'dayMonth')).join(' and '));
  return createFinding({
    kind: 'payGap',
    title: `A pay may be missing for ${employeeLabel}`,
    detail: `They are paid ${frequency}, but have no pay between ${gapTexts.join(', or between ')}.`,
    isAdvisory: true,
    lineType: 'payRuns',
    lines: [...new Set(gaps.flat())],
  });
}

/** Looks only between an employee's first and last pay, so starting or leaving is not a gap. */
export function checkPayGaps({ period, payRuns }) {
  return listEmployeePays(payRuns.filter(payRun => isDateInRange(payRun.date, period)))
    .filter(pays => pays.every(pay => pay.frequency === pays[0].frequency))
    .map(listGaps)
    .filter(gaps => gaps.length > 0)
    .map(createGapFinding);
}
