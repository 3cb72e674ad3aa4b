import { useRateTable } from '../../contexts/ServicesContext';
import { formatDate } from '../../lib/dates';
import { formatCents } from '../../lib/money';
import { describeContribution } from '../../lib/tax/describe-contribution';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

/** What one line adds to a label, with its formula. */
export function ContributionRow({ contribution, onPress }) {
  const { title, detail } = describeContribution(contribution, useRateTable());
  const { line, cents } = contribution;
  return (
    <ListRow
      title={title}
      titleLineLimit={2}
      subtitle={detail}
      value={formatCents(cents)}
      valueBadge={line.needsReview && <Badge label="To review" tone="warning" />}
      caption={formatDate(line.date, 'dayMonth')}
      onPress={onPress}
    />
  );
}
