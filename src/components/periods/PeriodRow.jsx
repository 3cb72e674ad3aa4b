import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { StyleSheet, View } from 'react-native';
import { useRateTable, useToday } from '../../contexts/ServicesContext';
import { usePeriodSummary } from '../../contexts/use-period-summary';
import { formatDate } from '../../lib/dates';
import { describeDueDate } from '../../lib/periods/due-date-text';
import { describeNetAmount } from '../../lib/periods/net-amount-text';
import {
  formatPeriodName,
  formatShortPeriodName,
  getQuarterNumber,
  getRangeCycle,
} from '../../lib/period-dates';
import { calculateDueDate } from '../../lib/tax/due-dates';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Tile } from '../ui/Tile';
import { getNetAmountProps } from './net-amount-props';
import { getStatusBadge, StatusBadge } from './StatusBadge';

function getTileText(period) {
  return getRangeCycle(period) === 'monthly'
    ? formatShortPeriodName(period)
    : `Q${getQuarterNumber(period.startDate)}`;
}

export function PeriodRow({ period, onOpenMenu }) {
  const navigation = useNavigation();
  const today = useToday();
  const dueDate = calculateDueDate(period, useRateTable());
  const netAmount = describeNetAmount(usePeriodSummary(period));
  const name = formatPeriodName(period);
  const statusText = getStatusBadge(period).label;
  return (
    <ListRow
      aria-label={[name, statusText, netAmount.fullText, describeDueDate(dueDate, today)].join(
        ', ',
      )}
      leading={<Tile text={getTileText(period)} />}
      title={name}
      subtitleBadge={
        <View style={styles.status}>
          <StatusBadge period={period} />
          <AppText
            variant="caption"
            color="secondaryText"
          >{`Due ${formatDate(dueDate, 'dayMonth')}`}</AppText>
        </View>
      }
      {...getNetAmountProps(netAmount)}
      onPress={() => navigation.navigate('Workspace', { periodId: period.id })}
      action={
        <IconButton
          icon={EllipsisVertical}
          label={`Options for ${name}`}
          color="secondaryText"
          onPress={() => onOpenMenu(period)}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  status: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexBasis: '45%',
    flexDirection: 'row',
    flexGrow: 1,
    flexWrap: 'wrap',
    rowGap: 2,
  },
});
