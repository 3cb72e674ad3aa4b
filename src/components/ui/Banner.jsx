import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../theme/colors';
import { useColors } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A tinted notice. With `onPress` it is a button that ends in `actionLabel` or a chevron. */
export function Banner({ icon, message, tone = 'primary', actionLabel, onPress }) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const style = [styles.banner, { backgroundColor: colors[background] }];
  const content = (
    <>
      <Icon source={icon} color={foreground} size={18} />
      <View style={styles.texts}>
        <AppText variant="label" color={foreground} style={styles.message}>
          {message}
        </AppText>
        {Boolean(actionLabel) && (
          <AppText variant="amount" color={foreground} style={styles.action}>
            {actionLabel}
          </AppText>
        )}
      </View>
      {onPress && !actionLabel && <Icon source={ChevronRight} color={foreground} size={18} />}
    </>
  );
  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={actionLabel ?? message}
      accessibilityHint={actionLabel ? message : undefined}
      onPress={onPress}
      style={style}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radii.button,
    flexDirection: 'row',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  texts: {
    alignItems: 'center',
    columnGap: spacing.md,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  message: { flexBasis: '60%', flexGrow: 1, fontSize: 14, lineHeight: 19 },
  action: { flexShrink: 1, fontSize: 14 },
});
