import { ActivityIndicator, StyleSheet } from 'react-native';
import { TONES } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `tone` is a key of `TONES`: 'filled' for the main action and 'primary' for a secondary one. */
export function Button({ label, onPress, tone = 'filled', icon, isBusy, style }) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}

      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon source={icon} color={foreground} />}
      <AppText
        variant="button"
        color={foreground}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.button,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
