import { useNavigation } from '@react-navigation/native';
import { useRateTable } from '../../contexts/ServicesContext';
import { describeGroup, describeGroupGst } from '../../lib/import/review/group-text';
import { findGroupQuestion } from '../../lib/import/review/review-sections';
import { formatSignedCents } from '../../lib/money';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { PayeeGroupTile } from './PayeeGroupTile';

const BADGE_LABEL_BY_REASON = { receiptGst: 'Needs GST', fees: 'Needs fees' };

export function PayeeGroupRow({ group }) {
  const navigation = useNavigation();
  const subtitle = describeGroup(group);
  const gstText = describeGroupGst(group, useRateTable());
  const badgeLabel = BADGE_LABEL_BY_REASON[findGroupQuestion(group)?.reason];
  const value = formatSignedCents(group.totalCents);
  return (
    <ListRow
      aria-label={[group.payeeName, value, subtitle, badgeLabel, gstText]
        .filter(Boolean)
        .join(', ')}
      leading={<PayeeGroupTile group={group} />}
      title={group.payeeName}
      subtitle={subtitle}
      value={value}
      valueColor={group.direction === 'in' ? 'positive' : 'text'}
      valueBadge={badgeLabel && <Badge label={badgeLabel} tone="warning" />}
      caption={gstText}
      onPress={() => navigation.navigate('PayeeGroup', { groupKey: group.key })}
    />
  );
}
