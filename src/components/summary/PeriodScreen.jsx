import { useBusiness } from '../../contexts/RecordsContext';
import { formatPeriodName } from '../../lib/period-dates';
import { Screen } from '../ui/Screen';

/** A `Screen` whose subtitle names the period first, so that a long business name cannot hide it. */
export function PeriodScreen({ period, ...screenProps }) {
  const business = useBusiness(period.businessId);
  return <Screen subtitle={`${formatPeriodName(period)} · ${business.name}`} {...screenProps} />;
}
