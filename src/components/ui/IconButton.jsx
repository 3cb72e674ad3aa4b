import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/theme';
import { radii, sizes } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is required, because it is all that a screen reader can announce. */
export function IconButton({ icon, label, onPress, color = 'text', hasBackground = false }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={hasBackground && styles.background}>
        <Icon source={icon} color={color} size={hasBackground ? 20 : 22} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    target: {
      alignItems: 'center',
      height: sizes.touchTarget,
      justifyContent: 'center',
      width: sizes.touchTarget,
    },
    background: { backgroundColor: colors.inset, borderRadius: radii.button, padding: 10 },
  }),
);
