import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, spacing } from '../../theme/tokens';
import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { CodeBadge } from '../ui/Badge';
import { RowSection } from '../ui/RowSection';

const CHARACTER_WIDTH = 9;
const MIN_COLUMN_WIDTH = 80;
/** The screen's and the row's padding, and the gap between the columns. */
const RESERVED_WIDTH = 4 * spacing.lg + spacing.sm;

/** Every column fits the longest value. Columns too wide for a label's line wrap below it. */
function useColumnWidth(sections) {
  const { width, fontScale } = useWindowDimensions();
  const textLengths = sections
    .flatMap(section => section.rows)
    .flatMap(row => [row.fromText.length, row.toText.length]);
  const contentWidth = Math.max(MIN_COLUMN_WIDTH, CHARACTER_WIDTH * Math.max(...textLengths));
  return Math.min(contentWidth * fontScale, (width - RESERVED_WIDTH) / 2);
}

function HeadingRow({ periodNames, columnWidth }) {
  return (
    <View aria-hidden style={[styles.row, styles.headingRow]}>
      <View style={styles.columns}>
        {periodNames.map((name, index) => (
          <AppText
            key={index}
            variant="badge"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={[styles.heading, { width: columnWidth }]}
          >
            {name}
          </AppText>
        ))}
      </View>
    </View>
  );
}

function ComparisonRow({ row, periodNames: [fromName, toName], columnWidth }) {
  const { code, name, fromText, toText, changeText, isIncomplete } = row;
  const columnStyle = [styles.column, { width: columnWidth }];
  const spokenParts = [
    `${code} ${name}`,
    `${fromName} ${fromText}`,
    `${toName} ${toText}`,
    changeText,
    isIncomplete && 'incomplete',
  ];
  return (
    <View
      accessible
      role="group"
      aria-label={spokenParts.filter(Boolean).join(', ')}
      style={styles.row}
    >
      <View style={styles.label}>
        <CodeBadge code={code} tone={isIncomplete ? 'warning' : 'primary'} />
        <View style={styles.labelTexts}>
          <AppText variant="captionStrong">{name}</AppText>
          {isIncomplete && (
            <AppText variant="caption" color="warning">
              Incomplete
            </AppText>
          )}
        </View>
      </View>
      <View style={styles.columns}>
        <View style={columnStyle}>
          <AmountText variant="body" color="secondaryText" maxWidth={columnWidth}>
            {fromText}
          </AmountText>
        </View>
        <View style={columnStyle}>
          <AmountText maxWidth={columnWidth}>{toText}</AmountText>
          {changeText !== null && (
            <AmountText variant="caption" color="secondaryText" maxWidth={columnWidth}>
              {changeText}
            </AmountText>
          )}
        </View>
      </View>
    </View>
  );
}

/** Draws the result of `listComparisonSections` under the two `periodNames`. */
export function ComparisonTable({ sections, periodNames }) {
  const columnWidth = useColumnWidth(sections);
  return sections.map(({ id, title, rows }) => (
    <RowSection key={id} title={title}>
      <HeadingRow periodNames={periodNames} columnWidth={columnWidth} />
      {rows.map(row => (
        <ComparisonRow
          key={row.code}
          row={row}
          periodNames={periodNames}
          columnWidth={columnWidth}
        />
      ))}
    </RowSection>
  ));
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  headingRow: { paddingVertical: spacing.sm },
  heading: { textAlign: 'right' },
  label: { alignItems: 'center', flexBasis: 120, flexDirection: 'row', flexGrow: 1, gap: 10 },
  labelTexts: { flex: 1 },
  columns: { alignItems: 'baseline', flexDirection: 'row', gap: spacing.sm, marginLeft: 'auto' },
  column: { alignItems: 'flex-end' },
});
