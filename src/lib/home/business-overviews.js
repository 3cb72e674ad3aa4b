import { normaliseAbn } from '../abn';
import { areArraysEqual, groupBy } from '../arrays';
import { sortNewestFirst } from '../period-dates';
import { normaliseName, removeApostrophes } from '../text';
import { compareStatements, findNextStatement } from './next-statement';

function toSearchText(text) {
  return removeApostrophes(normaliseName(text));
}

function buildOverview(business, periods, calendar) {
  const [latestPeriod = null, ...earlierPeriods] = sortNewestFirst(periods);
  const nextStatement = findNextStatement(business, periods, calendar);
  return {
    id: business.id,
    business,
    periods,
    searchName: toSearchText(business.name),
    latestPeriod,
    previousPeriod: earlierPeriods[0] ?? null,
    nextStatement,
    otherDrafts: earlierPeriods.filter(
      period => period.status === 'draft' && period !== nextStatement.period,
    ),
  };
}

function compareOverviews(first, second) {
  return (
    compareStatements(first.nextStatement, second.nextStatement) ||
    Number(first.searchName > second.searchName) - Number(first.searchName < second.searchName)
  );
}

/**
 * Returns `selectOverviews(businesses, periods)`, which lists one overview for each business, most
 * urgent first. An overview keeps its identity until its business or one of its periods changes.
 */
export function createOverviewSelector(calendar) {
  const overviewsByBusiness = new WeakMap();

  function getOverview(business, periods = []) {
    const overview = overviewsByBusiness.get(business);
    if (!overview || !areArraysEqual(overview.periods, periods)) {
      overviewsByBusiness.set(business, buildOverview(business, periods, calendar));
    }
    return overviewsByBusiness.get(business);
  }

  return function selectOverviews(businesses, periods) {
    const periodsByBusinessId = groupBy(periods, period => period.businessId);
    return businesses
      .map(business => getOverview(business, periodsByBusinessId.get(business.id)))
      .sort(compareOverviews);
  };
}

/** Keeps the overviews whose name has every word of `query`, or whose ABN has its digits. */
export function searchOverviews(overviews, query) {
  const words = toSearchText(query).split(' ');
  const abnDigits = normaliseAbn(query);
  return overviews.filter(
    ({ business, searchName }) =>
      words.every(word => searchName.includes(word)) ||
      (abnDigits !== '' && business.abn?.includes(abnDigits)),
  );
}
