import Circle from 'lucide-react-native/icons/circle';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useRateTable } from '../../contexts/ServicesContext';
import { formatDate } from '../../lib/dates';
import { formatPeriodName } from '../../lib/period-dates';
import { calculateDueDate } from '../../lib/tax/due-dates';
import { createStylesHook } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** Gives two columns on a 360-point screen at the default text size. */
const MIN_WIDTH = 158;
const SELECTED_ICON = { source: CircleCheck, color: 'primary' };
const INVALID_ICON = { source: CircleAlert, color: 'error' };

/** One quarter or month to choose. An overlapping one can be selected, so that its error shows. */
export function RangeOption({ range, isSelected, isOverlapping, hasError, isDisabled, onPress }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const dueDate = calculateDueDate(range, useRateTable());
  const name = formatPeriodName(range);
  const caption = isOverlapping ? 'Already added' : `Due ${formatDate(dueDate)}`;
  return (
    <Touchable
      role="radio"
      aria-label={`${name}, ${caption}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.option,
        { flexBasis: MIN_WIDTH * fontScale },
        (isOverlapping || isDisabled) && styles.unavailable,
        isSelected && (hasError ? styles.invalid : styles.selected),
      ]}
    >
      <View style={styles.texts}>
        <AppText variant="label" color={isOverlapping ? 'secondaryText' : 'text'}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      </View>
      {isSelected && <Icon {...(hasError ? INVALID_ICON : SELECTED_ICON)} />}
      {!isSelected && !isOverlapping && !isDisabled && <Icon source={Circle} color="outline" />}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    option: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.outline,
      borderRadius: radii.field,
      borderWidth: 1,
      flexDirection: 'row',
      flexGrow: 1,
      flexShrink: 1,
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
    },
    unavailable: { backgroundColor: colors.inset, borderColor: colors.divider },
    selected: { backgroundColor: colors.primaryContainer, borderColor: colors.primary },
    invalid: { backgroundColor: colors.errorContainer, borderColor: colors.error },
    texts: { flex: 1 },
  }),
);
