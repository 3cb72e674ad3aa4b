import X from 'lucide-react-native/icons/x';
import { Animated, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/theme';
import { MAX_BAR_FONT_SCALE, radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { useAnimatedOffset } from './use-animated-offset';
import { useKeyboardHeight } from './use-keyboard-height';

const SLIDE_DISTANCE = 160;

function SheetPanel({ title, onDismiss, isTall, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxHeight = useWindowDimensions().height - insets.top - spacing.xl;
  const keyboardHeight = useKeyboardHeight();
  const translateY = useAnimatedOffset(0, SLIDE_DISTANCE);

  const panelStyle = {
    height: isTall ? maxHeight : undefined,
    maxHeight,
    paddingBottom: Math.max(insets.bottom, keyboardHeight) + spacing.md,
    transform: [{ translateY }],
  };
  return (
    <Animated.View role="dialog" aria-label={title} style={[styles.panel, panelStyle]}>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="heading"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </AppText>
        <IconButton icon={X} label="Close" color="secondaryText" onPress={onDismiss} />
      </View>
      {children}
    </Animated.View>
  );
}

/**
 * A bottom sheet with a `title`, shown while mounted. Its child renders a `SheetBody`.
 * `isTall` fixes the height, for a list that a search shortens.
 */
export function Sheet(panelProps) {
  const styles = useStyles();
  return (
    <Overlay onDismiss={panelProps.onDismiss} style={styles.overlay}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}

/** `children` scroll between a fixed `header` and `footer`. `isPadded` suits content other than rows. */
export function SheetBody({ header, footer, isPadded = false, children }) {
  const styles = useStyles();
  return (
    <>
      {header && <View style={styles.header}>{header}</View>}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={isPadded && styles.padded}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    overlay: { justifyContent: 'flex-end', marginBottom: 0, overflow: 'hidden' },
    panel: {
      backgroundColor: colors.surface,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
    },
    titleRow: {
      alignItems: 'center',
      flexDirection: 'row',
      paddingBottom: spacing.xs,
      paddingLeft: spacing.lg,
      paddingRight: 6,
      paddingTop: spacing.sm,
    },
    title: { flex: 1 },
    header: { gap: spacing.sm, paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
    padded: { gap: spacing.md, paddingBottom: spacing.xs, paddingHorizontal: spacing.lg },
    footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  }),
);
