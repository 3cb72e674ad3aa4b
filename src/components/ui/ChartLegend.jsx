import { StyleSheet, View } from 'react-native';
import { useColors } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { AmountText } from './AmountText';
import { AppText } from './AppText';

/** The width inside a card on a 320-point screen. */
const MAX_VALUE_WIDTH = 250;

/** Each of `series` is `{ label, value, color }`, where `color` is the name of a theme colour. */
export function ChartLegend({ series }) {
  const colors = useColors();
  return (
    <View style={styles.legend}>
      {series.map(({ label, value, color }) => (
        <View
          key={color}
          accessible
          role="group"
          aria-label={`${label}, ${value}`}
          style={styles.series}
        >
          <View style={styles.labelRow}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <AppText variant="caption" color="secondaryText">
              {label}
            </AppText>
          </View>
          <AmountText variant="heading" maxWidth={MAX_VALUE_WIDTH}>
            {value}
          </AmountText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { columnGap: spacing.xl, flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  series: { minWidth: 96 },
  labelRow: { alignItems: 'center', flexDirection: 'row', gap: 6 },
  swatch: { borderRadius: 3, height: 9, width: 9 },
});
