import CircleX from 'lucide-react-native/icons/circle-x';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, typography } from '../../theme/tokens';
import { fitAmountFont } from '../ui/amount-fit';
import { AppText } from '../ui/AppText';
import { AppTextInput } from '../ui/AppTextInput';
import { IconButton } from '../ui/IconButton';
import { FieldLabel, FieldMessage } from './Field';
import { useTextField } from './use-text-field';

/** The screen's and the card's padding, and the Clear button. */
const RESERVED_WIDTH = 104;

/** A form's main number in large type, as a row of a `RowCard`. It is money unless it has a `unit`. */
export function FigureField({ name, label, hint, unit, nextFieldName, autoFocus = false }) {
  const { inputProps, error } = useTextField({ name, label, inputMode: 'decimal', nextFieldName });
  const { value, readOnly, onChangeText } = inputProps;
  const inputWidth = useWindowDimensions().width - RESERVED_WIDTH;
  const { fontSize } = fitAmountFont(`$${value}`, typography.figure.fontSize, inputWidth);
  const figureProps = { maxFontSizeMultiplier: 1, style: [styles.figure, { fontSize }] };

  return (
    <View style={styles.field}>
      <FieldLabel>{label}</FieldLabel>
      <View style={styles.inputRow}>
        {!unit && (
          <AppText
            aria-hidden
            variant="figure"
            color={value ? 'text' : 'secondaryText'}
            {...figureProps}
          >
            $
          </AppText>
        )}
        <AppTextInput
          accessibilityHint={error?.message ?? hint}
          autoFocus={autoFocus}
          placeholder={unit ? '0' : '0.00'}
          {...inputProps}
          {...figureProps}
        />
        {Boolean(unit) && (
          <AppText aria-hidden variant="title" color="secondaryText" maxFontSizeMultiplier={1}>
            {unit}
          </AppText>
        )}
        {value !== '' && !readOnly && (
          <View style={styles.clearButton}>
            <IconButton
              icon={CircleX}
              label="Clear"
              color="secondaryText"
              onPress={() => onChangeText('')}
            />
          </View>
        )}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingBottom: spacing.md, paddingHorizontal: spacing.lg, paddingTop: 14 },
  inputRow: { alignItems: 'center', flexDirection: 'row' },
  figure: { fontVariant: ['tabular-nums'], fontWeight: '700' },
  clearButton: { marginRight: -spacing.md },
});
