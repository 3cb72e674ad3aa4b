import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../contexts/ServicesContext';
import { areRangesOverlapping, isDateInRange } from '../../lib/period-dates';
import {
  listFinancialYearOptions,
  listFinancialYearRanges,
  moveToFinancialYear,
} from '../../lib/periods/financial-years';
import { toOptions } from '../forms/choice-options';
import { Field, FieldMessage } from '../forms/Field';
import { SegmentedField } from '../forms/SegmentedField';
import { SelectField } from '../forms/SelectField';
import { useChoiceField } from '../forms/use-choice-field';
import { RangeOption } from './RangeOption';

const LENGTH_NAMES = { quarterly: 'Quarter', monthly: 'Month' };
const LENGTH_OPTIONS = toOptions(LENGTH_NAMES);

/** The financial year and its quarters or months. Each change is checked against `otherPeriods`. */
export function PeriodRangeFields({ otherPeriods, hasLengthChoice }) {
  const { trigger, formState } = useFormContext();
  const today = useToday();
  const cycle = useWatch({ name: 'cycle' });
  const validateRange = () => trigger('startDate');
  const {
    fieldRef,
    value: startDate,
    selectValue,
    error,
    isReadOnly,
  } = useChoiceField({ name: 'startDate', onChange: validateRange });
  const label = LENGTH_NAMES[cycle];

  return (
    <>
      {hasLengthChoice && (
        <SegmentedField
          name="cycle"
          label="Period length"
          options={LENGTH_OPTIONS}
          onChange={validateRange}
        />
      )}
      <SelectField
        name="financialYear"
        label="Financial year"
        options={listFinancialYearOptions(today, formState.defaultValues.startDate)}
        onChange={year => selectValue(moveToFinancialYear(startDate, Number(year)))}
      />
      <Field label={label}>
        <View role="radiogroup" aria-label={label} style={styles.options}>
          {listFinancialYearRanges(startDate, cycle).map(range => (
            <RangeOption
              key={range.startDate}
              range={range}
              isSelected={isDateInRange(startDate, range)}
              isOverlapping={otherPeriods.some(period => areRangesOverlapping(period, range))}
              hasError={Boolean(error)}
              isDisabled={isReadOnly}
              onPress={() => selectValue(range.startDate)}
            />
          ))}
        </View>
        {/* Twelve months can be taller than the screen, so Save scrolls to the message itself. */}
        <View ref={fieldRef} collapsable={false}>
          <FieldMessage
            error={error}
            hint={isReadOnly ? null : 'Choose the dates shown at the top of your BAS.'}
          />
        </View>
      </Field>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
