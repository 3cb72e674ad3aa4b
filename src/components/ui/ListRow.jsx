import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AmountText } from './AmountText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The screen's and the row's padding, and a tile. */
const RESERVED_WIDTH = 124;
// Both widths are in points at the default text size.
const MIN_TITLE_WIDTH = 96;
const VALUE_CHARACTER_WIDTH = 8.5;

function RowTexts({
  title,
  titleColor,
  titleLineLimit,
  subtitle,
  subtitleBadge,
  value,
  valueColor,
  valueBadge,
  caption,
}) {
  const { width, fontScale } = useWindowDimensions();
  const valueWidth = (value ? value.length : 0) * VALUE_CHARACTER_WIDTH;
  const isStacked =
    Boolean(value) && (MIN_TITLE_WIDTH + valueWidth) * fontScale > width - RESERVED_WIDTH;

  const titleText = (
    <AppText variant="label" color={titleColor} numberOfLines={titleLineLimit} style={styles.start}>
      {title}
    </AppText>
  );
  const subtitleText = Boolean(subtitle) && (
    <AppText variant="caption" color="secondaryText" style={styles.start}>
      {subtitle}
    </AppText>
  );
  const valueText = Boolean(value) && <AmountText color={valueColor}>{value}</AmountText>;
  const captionText = Boolean(caption) && (
    <AmountText variant="caption" color="secondaryText">
      {caption}
    </AmountText>
  );
  const hasCaptionLine = !isStacked && Boolean(caption || valueBadge);

  return (
    <View style={styles.lines}>
      <View style={styles.line}>
        {titleText}
        {!isStacked && valueText}
      </View>
      {Boolean(subtitle || subtitleBadge || hasCaptionLine) && (
        <View style={styles.line}>
          {subtitleBadge}
          {subtitleText}
          {hasCaptionLine && (
            <View style={styles.figures}>
              {valueBadge}
              {captionText}
            </View>
          )}
        </View>
      )}
      {isStacked && (
        <View style={styles.figures}>
          {valueText}
          {valueBadge}
          {captionText}
        </View>
      )}
    </View>
  );
}

/**
 * A row of two lines. When `value` leaves too little room for `title`, the right-hand texts move to
 * a third line.
 *
 *     leading   title                     value                trailing or chevron   action
 *               subtitleBadge subtitle    valueBadge caption
 *
 * `action` is a second control, outside the row's own touch target.
 */
export function ListRow({
  leading,
  title,
  titleColor,
  titleLineLimit,
  subtitle,
  subtitleBadge,
  value,
  valueColor,
  valueBadge,
  caption,
  trailing,
  hasChevron = false,
  action,
  ...containerProps
}) {
  const Container = containerProps.onPress ? Touchable : View;
  const row = (
    <Container accessible style={[styles.row, action && styles.rowWithAction]} {...containerProps}>
      {leading}
      <RowTexts
        title={title}
        titleColor={titleColor}
        titleLineLimit={titleLineLimit}
        subtitle={subtitle}
        subtitleBadge={subtitleBadge}
        value={value}
        valueColor={valueColor}
        valueBadge={valueBadge}
        caption={caption}
      />
      {trailing}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon source={ChevronRight} color="secondaryText" size={18} />
        </View>
      )}
    </Container>
  );
  if (!action) {
    return row;
  }
  return (
    <View style={styles.actionContainer}>
      {row}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  rowWithAction: { flex: 1, paddingRight: 0 },
  actionContainer: { alignItems: 'center', flexDirection: 'row' },
  lines: { flex: 1, gap: 2 },
  line: { alignItems: 'flex-start', columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
  start: { flexBasis: '45%', flexGrow: 1 },
  figures: {
    alignItems: 'center',
    columnGap: 6,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
  },
  chevron: { marginHorizontal: -spacing.xs },
});
