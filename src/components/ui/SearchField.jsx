import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { createStylesHook } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField({ label, value, onChangeText, autoFocus = false, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon source={Search} color="secondaryText" size={18} />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        returnKeyType="search"
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear search"
          color="secondaryText"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    field: {
      alignItems: 'center',
      backgroundColor: colors.inset,
      borderRadius: radii.button,
      flexDirection: 'row',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      paddingLeft: spacing.md,
    },
  }),
);
