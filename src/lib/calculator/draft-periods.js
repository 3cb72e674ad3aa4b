import { groupBy } from '../arrays';
import { formatPeriodName, sortNewestFirst } from '../period-dates';
import { listQueryWords, normaliseName } from '../text';

/** Returns `{ periodId, periodName, businessName }` for each draft, by business and then newest first. */
export function listDraftPeriods(businesses, periods) {
  const drafts = sortNewestFirst(periods.filter(period => period.status === 'draft'));
  const draftsByBusinessId = groupBy(drafts, period => period.businessId);
  return businesses
    .filter(business => draftsByBusinessId.has(business.id))
    .sort((first, second) => normaliseName(first.name).localeCompare(normaliseName(second.name)))
    .flatMap(business =>
      draftsByBusinessId.get(business.id).map(period => ({
        periodId: period.id,
        periodName: formatPeriodName(period),
        businessName: business.name,
      })),
    );
}

/** Returns the `drafts` whose business and period names contain every word of `query`. */
export function searchDraftPeriods(drafts, query) {
  const words = listQueryWords(query);
  return drafts.filter(({ businessName, periodName }) => {
    const text = normaliseName(`${businessName} ${periodName}`);
    return words.every(word => text.includes(word));
  });
}
