import Gauge from 'lucide-react-native/icons/gauge';
import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { calculateDistancePercent, isVehicleCategory } from '../../lib/transactions/business-use';
import { spacing } from '../../theme/tokens';
import { Field, FieldRow } from '../forms/Field';
import { useFormBody } from '../forms/FormBody';
import { DecimalField, TextField } from '../forms/TextField';
import { PillButton } from '../ui/Pill';

/** Two distances that fill in the business use. They are not saved. */
function DistanceFields() {
  const { getValues, setValue } = useFormContext();

  function changeDistance(name, text) {
    setValue(name, text);
    const percent = calculateDistancePercent(...getValues(['businessDistance', 'totalDistance']));
    setValue('businessUsePercent', String(percent ?? ''), {
      shouldDirty: true,
      shouldValidate: percent !== null,
    });
  }

  return (
    <Field hint="From your logbook. The total includes the business trips.">
      <FieldRow>
        <DecimalField
          name="businessDistance"
          label="Business trips"
          suffix="km"
          nextFieldName="totalDistance"
          autoFocus
          onChangeText={text => changeDistance('businessDistance', text)}
        />
        <DecimalField
          name="totalDistance"
          label="Total driven"
          suffix="km"
          onChangeText={text => changeDistance('totalDistance', text)}
        />
      </FieldRow>
    </Field>
  );
}

export function BusinessUseField({
  categoryId,
  hint = 'Enter the full amount above. You claim only this share.',
}) {
  const { isReadOnly } = useFormBody();
  const [isDistanceOpen, setIsDistanceOpen] = useState(false);
  const canUseDistance = isVehicleCategory(categoryId) && !isReadOnly;
  return (
    <>
      <TextField
        name="businessUsePercent"
        label="Business use"
        hint={hint}
        suffix="%"
        inputMode="numeric"
        selectTextOnFocus
      />
      {canUseDistance && isDistanceOpen && <DistanceFields />}
      {canUseDistance && !isDistanceOpen && (
        <View style={styles.action}>
          <PillButton
            label="Work it out from kilometres"
            icon={Gauge}
            onPress={() => setIsDistanceOpen(true)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  action: { alignItems: 'flex-start', marginBottom: -spacing.xs, marginTop: -spacing.md },
});
