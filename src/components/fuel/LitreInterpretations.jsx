import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { listLitreInterpretations } from '../../lib/fuel/ambiguous-litres';
import { spacing } from '../../theme/tokens';
import { FieldLabel } from '../forms/Field';
import { PillButton } from '../ui/Pill';

/** Offers both meanings of typed litres such as `12,345`. Renders nothing for any other text. */
export function LitreInterpretations() {
  const { setValue } = useFormContext();
  const interpretations = listLitreInterpretations(useWatch({ name: 'litres' }));
  if (interpretations.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      <FieldLabel>Do you mean</FieldLabel>
      {interpretations.map(text => (
        <PillButton
          key={text}
          label={`${text} L`}
          onPress={() => setValue('litres', text, { shouldDirty: true, shouldValidate: true })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
