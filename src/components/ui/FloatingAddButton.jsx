import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { createStylesHook } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Button } from './Button';

/** The bottom padding that lets a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.button + 2 * spacing.lg;

export function FloatingAddButton({ onPress }) {
  const styles = useStyles();
  return <Button label="Add" icon={Plus} onPress={onPress} style={styles.button} />;
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    button: {
      borderRadius: radii.pill,
      bottom: spacing.lg,
      boxShadow: `0 6px 14px ${colors.raisedShadow}`,
      paddingHorizontal: 18,
      position: 'absolute',
      right: spacing.lg,
    },
  }),
);
