import { Text } from 'react-native';
import { useColors } from '../../theme/theme';
import { MAX_FONT_SCALE, typography } from '../../theme/tokens';

/** `variant` is a key of `typography`, and `color` is the name of a theme colour. */
export function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color] }, style]}
      {...textProps}
    />
  );
}
