import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../../theme/theme';

/** The background and safe areas of a screen. A `footer` pads the bottom inset itself. */
export function ScreenFrame({ header, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingBottom: footer ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingTop: insets.top,
  };
  return (
    <View style={[styles.frame, safeAreaStyle]}>
      {header}
      <View style={styles.body}>{children}</View>
      {footer}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    frame: { backgroundColor: colors.background, flex: 1 },
    body: { flex: 1 },
  }),
);
