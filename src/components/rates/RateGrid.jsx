import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, spacing, typography } from '../../theme/tokens';
import { fitAmountFont } from '../ui/amount-fit';
import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { RowCard } from '../ui/Card';
import { CurrentBadge } from './CurrentBadge';

function GridRow({ label, values, isCurrent, valueTitles, columnWidth, maxValueScale }) {
  const valueTexts = values.map((value, index) => `${valueTitles[index]} ${value}`);
  return (
    <View
      accessible
      role="group"
      aria-label={[label, isCurrent && 'current', ...valueTexts].filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={styles.labelCell}>
        <AppText
          variant={isCurrent ? 'label' : 'body'}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </AppText>
        {isCurrent && <CurrentBadge />}
      </View>
      {values.map((value, index) => (
        <AmountText
          key={valueTitles[index]}
          variant={isCurrent ? 'amount' : 'label'}
          maxFontSizeMultiplier={maxValueScale}
          style={[styles.valueCell, { width: columnWidth }]}
        >
          {value}
        </AmountText>
      ))}
    </View>
  );
}

/**
 * A table in a card. `titles` names the label column and then each value column, which is
 * `columnWidth` points wide. Each of `rows` is `{ label, values, isCurrent }`.
 */
export function RateGrid({ titles, rows, columnWidth }) {
  const [longestValue] = rows
    .flatMap(row => row.values)
    .sort((first, second) => second.length - first.length);
  const { maxFontSizeMultiplier } = fitAmountFont(
    longestValue,
    typography.amount.fontSize,
    columnWidth,
  );
  return (
    <RowCard>
      <View aria-hidden style={[styles.row, styles.header]}>
        {titles.map((title, index) => (
          <AppText
            key={title}
            variant="badge"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={index === 0 ? styles.labelCell : [styles.valueCell, { width: columnWidth }]}
          >
            {title}
          </AppText>
        ))}
      </View>
      {rows.map(row => (
        <GridRow
          key={row.label}
          {...row}
          valueTitles={titles.slice(1)}
          columnWidth={columnWidth}
          maxValueScale={maxFontSizeMultiplier}
        />
      ))}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  header: { alignItems: 'flex-end' },
  labelCell: { alignItems: 'flex-start', flex: 1, gap: spacing.xs },
  label: { fontSize: 14 },
  valueCell: { textAlign: 'right' },
});
