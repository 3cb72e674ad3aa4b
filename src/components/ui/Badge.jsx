import { StyleSheet, View } from 'react-native';
import { TONES } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';

/** A short status such as Draft or Edited. */
export function Badge({ label, tone = 'primary', textVariant = 'badge', style }) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      <AppText
        variant={textVariant}
        color={foreground}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

/** A short code such as G1, as wide as a tile so that rows align. */
export function CodeBadge({ code, tone }) {
  return <Badge label={code} tone={tone} textVariant="caption" style={styles.code} />;
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.badge, paddingHorizontal: spacing.sm, paddingVertical: 2 },
  label: { fontWeight: '700', textAlign: 'center' },
  code: {
    borderRadius: 8,
    minWidth: sizes.tile,
    paddingHorizontal: spacing.xs,
    paddingVertical: 5,
  },
});
