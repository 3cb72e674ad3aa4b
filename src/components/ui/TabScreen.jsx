import { StyleSheet, View } from 'react-native';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { ScreenFrame } from './ScreenFrame';

/** A screen of the bottom tabs. Its body ends where the tab bar begins. */
export function TabScreen({ title, leading, headerActions, children }) {
  const header = (
    <View style={styles.header}>
      {leading}
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {headerActions}
    </View>
  );
  return (
    <ScreenFrame header={header}>
      <View style={styles.body}>{children}</View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 10,
    minHeight: 56,
    paddingLeft: spacing.lg,
    paddingRight: 14,
    paddingTop: spacing.xs,
  },
  title: { flex: 1 },
  body: { flex: 1, marginBottom: sizes.tabBar },
});
