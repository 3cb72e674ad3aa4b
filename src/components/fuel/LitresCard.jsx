import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  AMBIGUOUS_LITRES_MESSAGE,
  listLitreInterpretations,
} from '../../lib/fuel/ambiguous-litres';
import { FUEL_TYPE_NAMES } from '../../lib/fuel/fuel-text';
import { spacing } from '../../theme/tokens';
import { toOptions } from '../forms/choice-options';
import { SegmentedFigureField } from '../forms/SegmentedFigureField';
import { RowCard } from '../ui/Card';
import { PillButton } from '../ui/Pill';

const FUEL_TYPE_CHOICE = {
  name: 'fuelType',
  label: 'Fuel type',
  options: toOptions(FUEL_TYPE_NAMES),
};

/** The litres and the fuel type. For litres such as `12,345`, it offers both interpretations. */
export function LitresCard({ autoFocus }) {
  const { setValue } = useFormContext();
  const interpretations = listLitreInterpretations(useWatch({ name: 'litres' }));
  const isAmbiguous = interpretations.length > 0;
  const setLitres = text => setValue('litres', text, { shouldDirty: true, shouldValidate: true });

  return (
    <RowCard>
      <SegmentedFigureField
        name="litres"
        label="Litres"
        hint={isAmbiguous ? AMBIGUOUS_LITRES_MESSAGE : undefined}
        unit="L"
        choice={FUEL_TYPE_CHOICE}
        autoFocus={autoFocus}
      >
        {isAmbiguous && (
          <View style={styles.interpretations}>
            {interpretations.map(text => (
              <PillButton key={text} label={`${text} L`} onPress={() => setLitres(text)} />
            ))}
          </View>
        )}
      </SegmentedFigureField>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  interpretations: { columnGap: spacing.sm, flexDirection: 'row', flexWrap: 'wrap' },
});
