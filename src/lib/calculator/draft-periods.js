import { groupBy } from '../arrays';
import { compareDates } from '../dates';
import { formatPeriodName } from '../period-dates';
import { normaliseName } from '../text';

/** Returns `{ periodId, periodName, businessName }` for each draft, by business and then newest first. */
export function listDraftPeriods(businesses, periods) {
  const drafts = periods
    .filter(period => period.status === 'draft')
    .sort((first, second) => compareDates(second.startDate, first.startDate));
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
  const words = normaliseName(query).split(' ');
  return drafts.filter(({ businessName, periodName }) => {
    const text = normaliseName(`${businessName} ${periodName}`);
    return words.every(word => text.includes(word));
  });
}
