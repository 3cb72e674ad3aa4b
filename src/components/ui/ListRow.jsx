import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AmountText } from './AmountText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A row of up to two lines. A right-hand part that does not fit wraps below the left-hand part.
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
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText
            variant="label"
            color={titleColor}
            numberOfLines={titleLineLimit}
            style={styles.start}
          >
            {title}
          </AppText>
          {Boolean(value) && (
            <AmountText color={valueColor} style={styles.value}>
              {value}
            </AmountText>
          )}
        </View>
        {Boolean(subtitle || subtitleBadge || caption || valueBadge) && (
          <View style={styles.line}>
            {subtitleBadge}
            {Boolean(subtitle) && (
              <AppText variant="caption" color="secondaryText" style={styles.start}>
                {subtitle}
              </AppText>
            )}
            {Boolean(caption || valueBadge) && (
              <View style={styles.end}>
                {valueBadge}
                {Boolean(caption) && (
                  <AmountText variant="caption" color="secondaryText">
                    {caption}
                  </AmountText>
                )}
              </View>
            )}
          </View>
        )}
      </View>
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
  value: { marginLeft: 'auto' },
  end: {
    alignItems: 'center',
    columnGap: 6,
    flexDirection: 'row',
    flexShrink: 1,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginLeft: 'auto',
  },
  chevron: { marginHorizontal: -spacing.xs },
});
