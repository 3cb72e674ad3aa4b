import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A caption after an icon. */
export function Hint({ icon = Info, color = 'secondaryText', children }) {
  return (
    <View style={styles.hint}>
      <View style={styles.icon}>
        <Icon source={icon} color={color} size={16} />
      </View>
      <AppText variant="caption" color={color} style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 1 },
  text: { flex: 1 },
});
