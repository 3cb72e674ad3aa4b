import { StyleSheet, View } from 'react-native';
import { TONES } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CHIP_COLORS = { foreground: 'text', background: 'inset' };
const SELECTED_CHIP_COLORS = { foreground: 'background', background: 'text' };

function Pill({ label, icon, foreground, background, ...pressableProps }) {
  const colors = useColors();
  return (
    <Touchable aria-label={label} style={styles.target} {...pressableProps}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon source={icon} color={foreground} size={16} />}
        <AppText
          variant="label"
          color={foreground}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** A compact action for a header or beside a heading. */
export function PillButton({ tone = 'primary', ...pillProps }) {
  return <Pill {...TONES[tone]} {...pillProps} />;
}

/** A quick choice. With `isSelected` set, it is one option of a single-choice group. */
export function Chip({ isSelected, ...pillProps }) {
  const radioProps = isSelected === undefined ? {} : { role: 'radio', 'aria-checked': isSelected };
  return (
    <Pill {...(isSelected ? SELECTED_CHIP_COLORS : CHIP_COLORS)} {...radioProps} {...pillProps} />
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', minHeight: sizes.touchTarget },
  pill: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    minHeight: 34,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  label: { flexShrink: 1, fontSize: 14 },
});
