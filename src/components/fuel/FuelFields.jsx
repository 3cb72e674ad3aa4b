import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FUEL_USES } from '../../lib/fuel/fuel-text';
import { spacing } from '../../theme/tokens';
import { DateField } from '../forms/DateField';
import { SelectField } from '../forms/SelectField';
import { DecimalField } from '../forms/TextField';
import { Hint } from '../ui/Hint';
import { LitresCard } from './LitresCard';

const FUEL_USE_OPTIONS = Object.entries(FUEL_USES).map(([value, { name }]) => ({
  value,
  label: name,
}));

/** The fields of a fuel entry. The rate is asked for only while `isTableMissing`. */
export function FuelFields({ period, isTableMissing, autoFocus }) {
  const category = useWatch({ name: 'category' });
  return (
    <>
      <LitresCard autoFocus={autoFocus} />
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
