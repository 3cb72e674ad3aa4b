import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';

/** A row of a `RowCard` with a switch. A tap on its text also toggles the switch. */
export function SwitchRow({ leading, label, hint, value, onChange, isDisabled = false }) {
  return (
    <View style={styles.row}>
      {leading}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        style={styles.texts}
      >
        <AppText variant={leading ? 'label' : 'body'}>{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )}
      </Pressable>
      {/* The native Switch ignores aria-label. */}
      <Switch
        accessibilityLabel={label}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: {
    flex: 1,
    gap: 2,
    justifyContent: 'center',
    minHeight: sizes.field,
    paddingVertical: spacing.md,
  },
});
