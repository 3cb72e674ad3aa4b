import { Platform, StyleSheet, TextInput } from 'react-native';
import { createStylesHook, useColors } from '../../theme/theme';
import { sizes } from '../../theme/tokens';

/** A themed TextInput with no border, which fills the row that contains it. */
export function AppTextInput({ style, ...inputProps }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <TextInput
      autoComplete="off"
      autoCorrect={false}
      cursorColor={colors.primary}
      maxFontSizeMultiplier={1.6}
      placeholderTextColor={colors.secondaryText}
      // iOS tints the caret with selectionColor; Android would paint it opaque behind selected text.
      selectionColor={Platform.select({ ios: colors.primary })}
      selectionHandleColor={colors.primary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStylesHook(colors =>
  StyleSheet.create({
    input: {
      color: colors.text,
      flex: 1,
      fontSize: 16,
      minHeight: sizes.touchTarget,
      minWidth: 0,
      outlineStyle: 'solid',
      outlineWidth: 0,
      padding: 0,
    },
  }),
);
