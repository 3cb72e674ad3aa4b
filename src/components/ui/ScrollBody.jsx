import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens';

/** The scrolling, padded body of a screen that has no text field and no long list. */
export function ScrollBody({ children }) {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingBottom: 2 * spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
