import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/theme';
import { spacing } from '../../theme/tokens';

/** A screen's footer: one or two buttons of equal width, above the home indicator. */
export function ActionBar({ children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      {Children.toArray(children).map(button => (
        <View key={button.key} style={styles.slot}>
          {button}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    bar: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderTopColor: colors.divider,
      borderTopWidth: 1,
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
    },
    slot: { flex: 1 },
  }),
);
