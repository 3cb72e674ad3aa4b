import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** A single choice among two or three `options`, each `{ value, label }`. */
export function SegmentedControl({ label, options, value, onChange, isDisabled = false }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, options.length === 2 && styles.half]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="label"
                color={isSelected ? 'primary' : 'secondaryText'}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    track: {
      backgroundColor: colors.inset,
      borderRadius: radii.button,
      flexDirection: 'row',
      paddingHorizontal: 2,
    },
    target: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: sizes.touchTarget,
      paddingHorizontal: 2,
      paddingVertical: spacing.xs,
    },
    half: { flexBasis: 0 },
    segment: { borderRadius: 9, flexGrow: 1, justifyContent: 'center', padding: 2 },
    selectedSegment: {
      backgroundColor: colors.surface,
      boxShadow: `0 1px 3px 1px ${colors.cardShadow}`,
    },
    label: { fontSize: 14, textAlign: 'center' },
  }),
);
