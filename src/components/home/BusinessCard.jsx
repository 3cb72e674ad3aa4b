import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useRateTable, useToday } from '../../contexts/ServicesContext';
import { useRoundSummary } from '../../contexts/use-period-summary';
import { describeBusinessCard } from '../../lib/home/business-card-text';
import { getInitials } from '../../lib/text';
import { spacing } from '../../theme/tokens';
import { getNetAmountProps } from '../periods/net-amount-props';
import { getStatusBadge, StatusBadge } from '../periods/StatusBadge';
import { AppText } from '../ui/AppText';
import { ListRow } from '../ui/ListRow';
import { Tile } from '../ui/Tile';
import { Touchable } from '../ui/Touchable';

export function BusinessCard({ overview }) {
  const navigation = useNavigation();
  const today = useToday();
  const rateTable = useRateTable();
  const roundSummary = useRoundSummary();
  const { id: businessId, name } = overview.business;
  const { abnText, netAmount, statusLines } = describeBusinessCard(overview, {
    today,
    rateTable,
    roundSummary,
  });
  const statusTexts = statusLines.map(line => `${line.text}, ${getStatusBadge(line.period).label}`);

  return (
    <Touchable
      aria-label={[name, abnText, netAmount?.fullText, ...statusTexts].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('BusinessDetail', { businessId })}
    >
      <ListRow
        accessible={false}
        leading={<Tile text={getInitials(name)} />}
        title={name}
        titleLineLimit={2}
        subtitle={abnText}
        {...(netAmount && getNetAmountProps(netAmount))}
      />
      <Divider bold />
      <View style={styles.statusLines}>
        {statusLines.map(({ text, period }, index) => (
          <View key={index} style={styles.statusLine}>
            <AppText variant="caption" color="secondaryText" style={styles.statusText}>
              {text}
            </AppText>
            <StatusBadge period={period} />
          </View>
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  statusLines: { gap: 6, paddingHorizontal: spacing.lg, paddingVertical: 9 },
  statusLine: { alignItems: 'center', flexDirection: 'row', gap: spacing.sm },
  statusText: { flex: 1 },
});
