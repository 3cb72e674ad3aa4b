import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import { showUndoToast } from '../../components/ui/toasts';
import { useDiscardGuard } from '../../components/ui/use-discard-guard';
import { PayDatesField } from '../../components/wages/PayDatesField';
import { PayFields } from '../../components/wages/PayFields';
import { RepeatPayResult } from '../../components/wages/RepeatPayResult';
import { WithholdingScopeHint } from '../../components/wages/WithholdingScopeHint';
import { usePeriod, useRepositories } from '../../contexts/RecordsContext';
import { useRateTable } from '../../contexts/ServicesContext';
import { usePeriodLines } from '../../contexts/use-period-lines';
import { formatPeriodName } from '../../lib/period-dates';
import {
  createRepeatPayFormSchema,
  toContinuedPayValues,
  toRepeatPayFormValues,
} from '../../lib/schemas/repeat-pay-form';
import { formatCount } from '../../lib/text';
import { previewPay } from '../../lib/wages/pay-preview';
import { previewRepeatedPay } from '../../lib/wages/repeat-pay-preview';

/** The screen that opens this one must hold the period's lines. */
export function RepeatPayScreen({ route }) {
  const { periodId } = route.params;
  const period = usePeriod(periodId);
  const { payRuns } = usePeriodLines(periodId).lines;
  const rateTable = useRateTable();
  const { saveLines } = useRepositories();
  const [formKey, setFormKey] = useState(0);
  const schema = useMemo(
    () => createRepeatPayFormSchema({ period, payRuns, rateTable }),
    [period, payRuns, rateTable],
  );
  const form = useSchemaForm(schema, toRepeatPayFormValues({ date: '' }));
  const leaveWithoutPrompt = useDiscardGuard(form.formState.isDirty);
  const formValues = useWatch({ control: form.control });
  const preview = previewRepeatedPay(formValues, { period, payRuns, rateTable });
  const firstDayRange = { startDate: period.startDate, endDate: period.startDate };

  async function savePays(inputs) {
    const { undoChange } = await saveLines(periodId, 'payRuns', inputs);
    const payCountText = formatCount(inputs.length, 'pay');
    showUndoToast(`Added ${payCountText} for ${inputs[0].employeeLabel}`, undoChange);
  }

  async function saveAndClose(inputs) {
    await savePays(inputs);
    leaveWithoutPrompt();
  }

  async function saveAndReset(inputs) {
    await savePays(inputs);
    form.reset(toRepeatPayFormValues(form.getValues()));
    // Remounting returns to the top. Focusing a field would open the keyboard over Undo.
    setFormKey(formKey + 1);
  }

  return (
    <FormScreen
      key={formKey}
      title="Repeat a pay"
      subtitle={formatPeriodName(period)}
      form={form}
      saveLabel={preview.payCount > 0 ? `Save ${formatCount(preview.payCount, 'pay')}` : 'Save'}
      onSave={saveAndClose}
      secondarySave={{ label: 'Save, add another', onSave: saveAndReset }}
      result={<RepeatPayResult preview={preview} />}
    >
      <PayFields
        businessId={period.businessId}
        dateField={<DateField name="date" label="First pay date" period={firstDayRange} />}
        getPrefill={lastPay => toContinuedPayValues(lastPay, period)}
        preview={previewPay(formValues, { period, rateTable })}
      />
      <PayDatesField preview={preview} />
      <WithholdingScopeHint />
    </FormScreen>
  );
}
