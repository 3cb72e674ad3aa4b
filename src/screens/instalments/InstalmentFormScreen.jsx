import { useWatch } from 'react-hook-form';
import { FigureField } from '../../components/forms/FigureField';
import { FormScreen } from '../../components/forms/FormScreen';
import { SegmentedField } from '../../components/forms/SegmentedField';
import { SelectField } from '../../components/forms/SelectField';
import { SwitchField } from '../../components/forms/SwitchField';
import { DecimalField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import { InstalmentMonthHint } from '../../components/instalments/InstalmentMonthHint';
import { InstalmentResult } from '../../components/instalments/InstalmentResult';
import { getLabelFieldProps } from '../../components/instalments/label-field-props';
import { VariedAmountFields } from '../../components/instalments/VariedAmountFields';
import { FinalisedBanner } from '../../components/periods/FinalisedBanner';
import { RowCard } from '../../components/ui/Card';
import { Hint } from '../../components/ui/Hint';
import { useDiscardGuard } from '../../components/ui/use-discard-guard';
import { usePeriod, useRepositories } from '../../contexts/RecordsContext';
import { formatPeriodName } from '../../lib/period-dates';
import { instalmentFormSchema, toInstalmentFormValues } from '../../lib/schemas/instalment-form';
import { VARIATION_REASONS } from '../../lib/tax/instalments';

const METHOD_OPTIONS = [
  { value: 'amount', label: 'Amount method' },
  { value: 'rate', label: 'Rate method' },
];
const HINT_BY_METHOD = {
  amount: 'Option 1 on your BAS: pay the amount the ATO set.',
  rate: 'Option 2 on your BAS: pay a percentage of your income.',
};
const REASON_OPTIONS = VARIATION_REASONS.map(({ code, name }) => ({
  value: code,
  label: `${code} · ${name}`,
}));

export function InstalmentFormScreen({ route }) {
  const period = usePeriod(route.params.periodId);
  const { updatePeriod } = useRepositories();
  const form = useSchemaForm(instalmentFormSchema, toInstalmentFormValues(period));
  const values = useWatch({ control: form.control });
  const leaveWithoutPrompt = useDiscardGuard(form.formState.isDirty);
  const { instalmentMethod, isVaried } = values;
  const isRateMethod = instalmentMethod === 'rate';
  const isReadOnly = period.status === 'finalised';
  const figureProps = getLabelFieldProps(isRateMethod ? 'T1' : 'T7');

  async function saveInstalment(fields) {
    await updatePeriod(period.id, fields);
    leaveWithoutPrompt();
  }

  return (
    <FormScreen
      title="PAYG instalment"
      subtitle={formatPeriodName(period)}
      form={form}
      isReadOnly={isReadOnly}
      onSave={saveInstalment}
      result={<InstalmentResult values={values} />}
    >
      <FinalisedBanner period={period} />
      <InstalmentMonthHint period={period} />
      <SegmentedField
        name="instalmentMethod"
        label="Method"
        isLabelHidden
        hint={HINT_BY_METHOD[instalmentMethod]}
        options={METHOD_OPTIONS}
      />
      <RowCard key={instalmentMethod}>
        <FigureField
          {...figureProps}
          nextFieldName={isRateMethod ? 'instalmentRate' : undefined}
          autoFocus={!isReadOnly && values[figureProps.name] === ''}
        />
      </RowCard>
      {isRateMethod && <DecimalField {...getLabelFieldProps('T2')} suffix="%" />}
      <RowCard>
        <SwitchField
          name="isVaried"
          label={`Vary the ${instalmentMethod}`}
          hint="Only if it’s too high or too low for this year"
        />
      </RowCard>
      {isVaried && (
        <>
          {isRateMethod ? (
            <DecimalField {...getLabelFieldProps('T3')} suffix="%" />
          ) : (
            <VariedAmountFields period={period} values={values} />
          )}
          <SelectField {...getLabelFieldProps('T4')} options={REASON_OPTIONS} />
          <Hint>The ATO can charge interest if you vary to less than 85% of your real tax.</Hint>
        </>
      )}
    </FormScreen>
  );
}
