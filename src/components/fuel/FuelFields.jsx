import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FUEL_TYPE_NAMES, FUEL_USES } from '../../lib/fuel/fuel-text';
import { spacing } from '../../theme/tokens';
import { toOptions } from '../forms/choice-options';
import { DateField } from '../forms/DateField';
import { SegmentedFigureField } from '../forms/SegmentedFigureField';
import { SelectField } from '../forms/SelectField';
import { DecimalField } from '../forms/TextField';
import { RowCard } from '../ui/Card';
import { Hint } from '../ui/Hint';
import { LitreInterpretations } from './LitreInterpretations';

const FUEL_TYPE_CHOICE = {
  name: 'fuelType',
  label: 'Fuel type',
  options: toOptions(FUEL_TYPE_NAMES),
};
const FUEL_USE_OPTIONS = Object.entries(FUEL_USES).map(([value, { name }]) => ({
  value,
  label: name,
}));

/** The fields of a fuel entry. The rate is asked for only while `isTableMissing`. */
export function FuelFields({ period, isTableMissing, autoFocus }) {
  const category = useWatch({ name: 'category' });
  return (
    <>
      <RowCard>
        <SegmentedFigureField
          name="litres"
          label="Litres"
          unit="L"
          choice={FUEL_TYPE_CHOICE}
          autoFocus={autoFocus}
        >
          <LitreInterpretations />
        </SegmentedFigureField>
      </RowCard>
      <View style={styles.fuelUse}>
        <SelectField
          name="category"
          label="Fuel use"
          hint={FUEL_USES[category]?.hint}
          options={FUEL_USE_OPTIONS}
        />
        <Hint icon={TriangleAlert} color="warning">
          A car, ute or van on public roads earns no credit.
        </Hint>
      </View>
      <DateField name="date" label="Date bought" period={period} />
      {isTableMissing && (
        <DecimalField
          name="rateOverride"
          label="ATO rate"
          suffix="cents a litre"
          placeholder="Optional"
          hint="Tallyroo has no rate for this date. You can enter the one published at ato.gov.au."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fuelUse: { gap: spacing.xs },
});
