import { Animated, StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useAnimatedOffset } from './use-animated-offset';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRACK_PADDING = 3;

/** A row of a `RowCard` that is one switch, so that its whole width is the touch target. */
export function SwitchRow({ leading, label, hint, value, onChange, isDisabled = false }) {
  const styles = useStyles();
  const translateX = useAnimatedOffset(value ? THUMB_TRAVEL : 0);
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {leading}
      <View style={styles.texts}>
        <AppText variant={leading ? 'label' : 'body'}>{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )}
      </View>
      <View
        style={[styles.track, value && styles.checkedTrack, isDisabled && styles.disabledTrack]}
      >
        <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    row: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.md,
      minHeight: sizes.field,
      paddingHorizontal: spacing.lg,
    },
    texts: { flex: 1, gap: 2, paddingVertical: spacing.md },
    track: {
      backgroundColor: colors.outline,
      borderRadius: radii.pill,
      padding: TRACK_PADDING,
      width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    },
    checkedTrack: { backgroundColor: colors.primary },
    disabledTrack: { opacity: 0.5 },
    thumb: {
      backgroundColor: colors.surface,
      borderRadius: radii.pill,
      height: THUMB_SIZE,
      width: THUMB_SIZE,
    },
  }),
);
