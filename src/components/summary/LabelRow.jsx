import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { AmountText } from '../ui/AmountText';
import { AppText } from '../ui/AppText';
import { Badge, CodeBadge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** With less room than this at the default text size, the value moves below the name. */
const MIN_NAME_WIDTH = 112;
const ICON_SIZE = 18;

function NameAndValue({ name, value }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.content}>
      <View style={[styles.name, { flexBasis: MIN_NAME_WIDTH * fontScale }]}>{name}</View>
      <View style={styles.value}>{value}</View>
    </View>
  );
}

/**
 * A BAS label and its value, read as "1A GST on sales, $7,820". `row` is a summary row, of which
 * only `name` and `valueText` are required. With `onPress` it is a button that ends in `icon`.
 * `hasIconSpace` aligns the value of a row without `onPress` with those of buttons.
 */
export function LabelRow({
  row,
  codeTone,
  icon = ChevronRight,
  iconColor = 'secondaryText',
  stateText,
  hasIconSpace = false,
  onPress,
}) {
  const {
    code,
    name,
    explanation,
    valueText,
    direction,
    displayText = valueText,
    isIncomplete,
  } = row;
  const Container = onPress ? Touchable : View;
  const labelParts = [
    code ? `${code} ${name}` : name,
    displayText,
    isIncomplete && 'incomplete',
    stateText,
  ];
  return (
    <Container
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint={explanation}
      onPress={onPress}
      style={styles.row}
    >
      {Boolean(code) && <CodeBadge code={code} tone={codeTone} />}
      <NameAndValue
        name={
          <>
            <AppText variant="label">{name}</AppText>
            {Boolean(explanation) && (
              <AppText variant="caption" color="secondaryText">
                {explanation}
              </AppText>
            )}
          </>
        }
        value={
          <>
            <AmountText color={row.value === null ? 'secondaryText' : 'text'}>
              {valueText}
            </AmountText>
            {direction && (
              <AppText variant="caption" color="secondaryText">
                {direction}
              </AppText>
            )}
            {isIncomplete && <Badge label="Incomplete" tone="warning" />}
          </>
        }
      />
      {(onPress || hasIconSpace) && (
        <View style={styles.icon}>
          {onPress && <Icon source={icon} color={iconColor} size={ICON_SIZE} />}
        </View>
      )}
    </Container>
  );
}

/** The `subRow` of a summary row, aligned with the name and value above it. */
export function LabelSubRow({ subRow: { name, displayText } }) {
  return (
    <View accessible role="group" aria-label={`${name}, ${displayText}`} style={styles.subRow}>
      <NameAndValue
        name={
          <AppText variant="caption" color="secondaryText">
            {name}
          </AppText>
        }
        value={
          <AmountText variant="caption" color="secondaryText">
            {displayText}
          </AmountText>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  subRow: {
    flexDirection: 'row',
    paddingLeft: spacing.lg + sizes.tile + 10,
    paddingRight: spacing.lg + ICON_SIZE + 10 - spacing.xs,
    paddingVertical: spacing.sm,
  },
  content: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  name: { flexGrow: 1, maxWidth: '100%' },
  value: { alignItems: 'flex-end', gap: 2, marginLeft: 'auto', maxWidth: '100%' },
  icon: { marginRight: -spacing.xs, width: ICON_SIZE },
});
