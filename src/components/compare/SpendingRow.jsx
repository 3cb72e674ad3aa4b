import { StyleSheet, View } from 'react-native';
import { formatCents } from '../../lib/money';
import { useColors } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { CategoryTile } from '../categories/CategoryTile';
import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';

/** The longest bar leaves the rest of its line for the amount. */
const MAX_BAR_PERCENT = 60;

/** One row of `mergeSpending`. `series` has the `{ label, color }` of each of its bars. */
export function SpendingRow({ row: { categoryId, name, bars }, series }) {
  const colors = useColors();
  const barTexts = bars.map((bar, index) => `${series[index].label} ${formatCents(bar.cents)}`);
  return (
    <View accessible role="group" aria-label={[name, ...barTexts].join(', ')} style={styles.row}>
      <CategoryTile categoryId={categoryId} />
      <View style={styles.content}>
        <AppText variant="label">{name}</AppText>
        {series.map(({ color }, index) => {
          const { cents, fraction } = bars[index];
          const width = `${fraction * MAX_BAR_PERCENT}%`;
          return (
            <View key={color} style={styles.barLine}>
              <View style={[styles.bar, { backgroundColor: colors[color], width }]} />
              <AmountText variant="caption" color="secondaryText">
                {formatCents(cents)}
              </AmountText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  content: { flex: 1 },
  barLine: { alignItems: 'center', columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  bar: { borderRadius: 3, height: 10, minWidth: 2 },
});
