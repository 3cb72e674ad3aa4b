// A statement is `{ type, range, periodRange, period, dueDate, priority }`. `type` is 'bas' or 'ias'.
// `range` is what it reports on and `periodRange` is the BAS period that holds its lines.
// `period` is null until that period has been created.
import { addDaysToDate, compareDates } from '../dates';
import { areRangesOverlapping, getRangeForDate, shiftRange } from '../period-dates';
import { calculateDueDate } from '../tax/due-dates';
import { listStatementRanges } from '../tax/summary';

/** A statement stays first for as long as the online lodgment extension could apply. */
const GRACE_DAY_COUNT = 14;

const PRIORITY = { due: 0, pastGrace: 1, notEnded: 2, finalised: 3 };

function isPastGrace(dueDate, today) {
  return dueDate < today && addDaysToDate(dueDate, GRACE_DAY_COUNT) < today;
}

function getPriority({ range, period, dueDate }, today) {
  if (period?.status === 'finalised') {
    return PRIORITY.finalised;
  }
  if (range.endDate >= today) {
    return PRIORITY.notEnded;
  }
  return isPastGrace(dueDate, today) ? PRIORITY.pastGrace : PRIORITY.due;
}

function getLastEndedRange(cycle, today) {
  return shiftRange(getRangeForDate(today, cycle), -1);
}

function isRangeTaken(range, periods) {
  return periods.some(period => areRangesOverlapping(period, range));
}

/**
 * Returns the range most likely to be prepared next among those that overlap none of `periods`.
 * A business with no earlier period is assumed to have lodged a long-passed BAS some other way.
 */
export function suggestPeriodRange(business, periods, { today, rateTable }) {
  const lastEndedRange = getLastEndedRange(business.cycle, today);
  const hasEarlierPeriod = periods.some(period => period.endDate < lastEndedRange.startDate);
  const isSkipped =
    !hasEarlierPeriod && isPastGrace(calculateDueDate(lastEndedRange, rateTable), today);

  let suggestedRange = isSkipped ? shiftRange(lastEndedRange, 1) : lastEndedRange;
  while (isRangeTaken(suggestedRange, periods)) {
    suggestedRange = shiftRange(suggestedRange, 1);
  }
  return suggestedRange;
}

function listStatements({ startDate, endDate, withholdingCycle }, period, { today, rateTable }) {
  const periodRange = { startDate, endDate };
  const iasRanges = listStatementRanges({ ...periodRange, withholdingCycle });

  function buildStatement(type, range) {
    const dueDate = calculateDueDate(range, rateTable);
    const priority = getPriority({ range, period, dueDate }, today);
    return { type, range, periodRange, period, dueDate, priority };
  }

  return [
    ...iasRanges.map(range => buildStatement('ias', range)),
    buildStatement('bas', periodRange),
  ];
}

/** Sort comparator, most urgent first. At the same due date, a started period comes first. */
export function compareStatements(first, second) {
  return (
    first.priority - second.priority ||
    compareDates(first.dueDate, second.dueDate) ||
    Number(first.period === null) - Number(second.period === null)
  );
}

/** Returns true when the statement's range has ended and its period is not finalised. */
export function isStatementPending({ priority }) {
  return priority <= PRIORITY.pastGrace;
}

function listRecentStatements(business, periods, calendar) {
  const { cycle, withholdingCycle } = business;
  const earliestEndDate = getLastEndedRange('quarterly', calendar.today).startDate;
  const recentPeriods = periods.filter(period => period.endDate >= earliestEndDate);
  // The current quarter's first IAS can be due before the suggested range's BAS.
  const unstartedRanges = [
    suggestPeriodRange(business, periods, calendar),
    getRangeForDate(calendar.today, cycle),
  ].filter(range => !isRangeTaken(range, periods));
  return [
    ...recentPeriods.flatMap(period => listStatements(period, period, calendar)),
    ...unstartedRanges.flatMap(range =>
      listStatements({ ...range, withholdingCycle }, null, calendar),
    ),
  ];
}

/** Returns the most urgent statement of `business`. `calendar` is `{ today, rateTable }`. */
export function findNextStatement(business, periods, calendar) {
  const { today } = calendar;
  const lastEndedRange = getLastEndedRange(business.cycle, today);

  function isCandidate({ type, range, dueDate, priority }) {
    // Nothing records that an IAS or a finalised BAS was lodged, so each expires on its due date.
    if (type === 'ias' || priority === PRIORITY.finalised) {
      return dueDate >= today;
    }
    return priority !== PRIORITY.pastGrace || range.endDate >= lastEndedRange.endDate;
  }

  function isActive(statement) {
    const { period } = statement;
    return isStatementPending(statement) || (period !== null && period.startDate <= today);
  }

  const candidates = listRecentStatements(business, periods, calendar)
    .filter(isCandidate)
    .sort(compareStatements);
  return candidates.find(isActive) ?? candidates[0];
}
