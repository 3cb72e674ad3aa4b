import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createStylesHook } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tile } from './Tile';

/** At the default text size, the large icon pushes the buttons out of a shorter window. */
const MIN_HEIGHT_FOR_LARGE_ICON = 700;

/** Says what belongs in an empty area. `children` are the buttons that add it. */
export function EmptyState({ icon, title, message, children }) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_LARGE_ICON;
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      {isCompact ? (
        <Tile icon={icon} />
      ) : (
        <View style={styles.iconBorder}>
          <View style={styles.iconSurface}>
            <Icon source={icon} color="primary" size={38} />
          </View>
        </View>
      )}
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.5} style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondaryText" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    container: {
      alignItems: 'center',
      flexGrow: 1,
      gap: spacing.sm,
      justifyContent: 'center',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xl,
    },
    compactContainer: { paddingVertical: spacing.md },
    iconBorder: {
      backgroundColor: colors.primaryContainer,
      borderRadius: 40,
      marginBottom: spacing.md,
      padding: 18,
    },
    iconSurface: { backgroundColor: colors.surface, borderRadius: 24, padding: 20 },
    text: { maxWidth: 320, textAlign: 'center' },
    actions: { gap: spacing.sm, marginTop: spacing.sm, maxWidth: '100%', minWidth: 200 },
  }),
);
