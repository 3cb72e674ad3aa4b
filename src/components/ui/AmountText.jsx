import { StyleSheet } from 'react-native';
import { typography } from '../../theme/tokens';
import { fitAmountFont } from './amount-fit';
import { AppText } from './AppText';

/** The width of a list row's text on a 320-point screen. */
const ROW_TEXT_WIDTH = 170;

/** A figure in tabular numerals that never grows past `maxWidth` points. `children` is a string. */
export function AmountText({
  variant = 'amount',
  maxWidth = ROW_TEXT_WIDTH,
  style,
  children,
  ...textProps
}) {
  const { fontSize, maxFontSizeMultiplier } = fitAmountFont(
    children,
    typography[variant].fontSize,
    maxWidth,
  );
  return (
    <AppText
      variant={variant}
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles.amount, { fontSize }, style]}
      {...textProps}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'] },
});
