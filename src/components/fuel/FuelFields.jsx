import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { DateField } from '../forms/DateField';
import { SegmentedFigureField } from '../forms/SegmentedFigureField';
import { SelectField } from '../forms/SelectField';
import { DecimalField } from '../forms/TextField';
import { RowCard } from '../ui/Card';
import { Hint } from '../ui/Hint';
import { findFuelUseOption, FUEL_TYPE_OPTIONS, FUEL_USE_OPTIONS } from './fuel-options';

const FUEL_TYPE_CHOICE = { name: 'fuelType', label: 'Fuel type', options: FUEL_TYPE_OPTIONS };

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
        />
      </RowCard>
      <View style={styles.fuelUse}>
        <SelectField
          name="category"
          label="Fuel use"
          hint={findFuelUseOption(category)?.hint}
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
