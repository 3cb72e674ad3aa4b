import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { createStylesHook, useColors } from '../../theme/theme';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const PLOT_HEIGHT = 100;
const BAR_GAP = 4;
const BAR_RADIUS = 5;
const ZERO_BAR_HEIGHT = 1;

/** The bar extends below the plot, which clips its lower corners square. */
function Bar({ x, width, fraction, color }) {
  const height = Math.max(fraction * PLOT_HEIGHT, ZERO_BAR_HEIGHT);
  return (
    <Rect
      x={x}
      y={PLOT_HEIGHT - height}
      width={width}
      height={height + BAR_RADIUS}
      rx={Math.min(BAR_RADIUS, height)}
      fill={color}
    />
  );
}

export function GstChartColumn({ column, barWidth, isYearShown, isSelected, onSelect }) {
  const styles = useStyles();
  const colors = useColors();
  const { id, name, shortName, year, collected, paid, isComplete } = column;
  const figuresText = `collected ${collected.text}, paid ${paid.text}`;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`GST for ${name}: ${figuresText}${isComplete ? '' : ', incomplete'}`}
      onPress={() => onSelect(id)}
      style={styles.column}
    >
      <View aria-hidden style={styles.plot}>
        <Svg width={2 * barWidth + BAR_GAP} height={PLOT_HEIGHT}>
          <Bar x={0} width={barWidth} fraction={collected.fraction} color={colors.primary} />
          <Bar
            x={barWidth + BAR_GAP}
            width={barWidth}
            fraction={paid.fraction}
            color={colors.secondSeries}
          />
        </Svg>
      </View>
      <View style={[styles.label, isSelected && styles.selectedLabel]}>
        <AppText
          variant="caption"
          color={isSelected ? 'primary' : 'secondaryText'}
          maxFontSizeMultiplier={1.2}
          style={styles.labelText}
        >
          {isYearShown ? `${shortName}\n${year}` : shortName}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    column: { alignItems: 'center', flexGrow: 1, gap: spacing.xs, minWidth: sizes.touchTarget },
    plot: {
      alignItems: 'center',
      alignSelf: 'stretch',
      borderBottomColor: colors.divider,
      borderBottomWidth: 1,
      pointerEvents: 'none',
    },
    label: { borderRadius: 8, paddingHorizontal: 6, paddingVertical: 2 },
    selectedLabel: { backgroundColor: colors.primaryContainer },
    labelText: { textAlign: 'center' },
  }),
);
