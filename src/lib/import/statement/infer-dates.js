import { filterByTitleRole } from './column-profiles';
import { createDateParser } from './date-cell';

const MIN_FILLED_RATIO = 0.5;
const MAX_PLAUSIBLE_YEAR_COUNT = 2;

function listDates({ filledCells }, dateOrder) {
  return filledCells.map(createDateParser(dateOrder)).filter(Boolean);
}

function countYears(dates) {
  return new Set(dates.map(date => date.slice(0, 4))).size;
}

/** Dates are day first unless the title or a day above 12 says otherwise. */
function inferDateOrder(profile) {
  const dayFirstDates = listDates(profile, 'dayFirst');
  const monthFirstCount = listDates(profile, 'monthFirst').length;
  if (/^[^y]*mm\W?dd/i.test(profile.title)) {
    return { dateOrder: 'monthFirst', isAmbiguous: false };
  }
  if (monthFirstCount > dayFirstDates.length) {
    // A single month-first date may be a typing mistake in a day-first file.
    return { dateOrder: 'monthFirst', isAmbiguous: monthFirstCount === dayFirstDates.length + 1 };
  }
  // Read day first, 26-10-05 and 26-10-12 are seven years apart.
  const yearCount = countYears(dayFirstDates);
  const isAmbiguous = countYears(listDates(profile, 'yearFirst')) < yearCount;
  const isYearFirst = isAmbiguous && yearCount > MAX_PLAUSIBLE_YEAR_COUNT;
  return { dateOrder: isYearFirst ? 'yearFirst' : 'dayFirst', isAmbiguous };
}

/** Returns the equally likely date columns. The transaction date outranks a posting date. */
function listDateCandidates(profiles) {
  const allDateProfiles = profiles.filter(({ contentType }) => contentType === 'date');
  const maxDateCount = Math.max(...allDateProfiles.map(({ filledCells }) => filledCells.length));
  const dateProfiles = allDateProfiles.filter(
    ({ filledCells }) => filledCells.length >= maxDateCount * MIN_FILLED_RATIO,
  );
  const candidates = [
    filterByTitleRole(dateProfiles, ['date']),
    filterByTitleRole(dateProfiles, ['postingDate']),
    dateProfiles.filter(({ titleRole }) => titleRole !== 'identifier'),
    filterByTitleRole(profiles, ['date']),
  ].find(list => list.length > 0);
  return candidates?.filter(({ titleRank }) => titleRank === candidates[0].titleRank) ?? [];
}

/** Returns { index, dateOrder, ambiguities }. `index` is undefined when no column has dates. */
export function inferDateColumn(profiles) {
  const [profile, ...otherProfiles] = listDateCandidates(profiles);
  if (!profile) {
    return { dateOrder: 'dayFirst', ambiguities: [] };
  }
  const { dateOrder, isAmbiguous } = inferDateOrder(profile);
  const ambiguities = isAmbiguous ? ['dateOrder'] : [];
  const joinDates = candidate => listDates(candidate, dateOrder).join();
  if (otherProfiles.some(otherProfile => joinDates(otherProfile) !== joinDates(profile))) {
    ambiguities.push('dateColumn');
  }
  return { index: profile.index, dateOrder, ambiguities };
}
