import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { DateField } from '../../components/forms/DateField';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import { LineForm } from '../../components/lines/LineForm';
import { useLineRoute } from '../../components/lines/use-line-route';
import { PayFields } from '../../components/wages/PayFields';
import { PayResult } from '../../components/wages/PayResult';
import { WithholdingScopeHint } from '../../components/wages/WithholdingScopeHint';
import { useRateTable, useToday } from '../../contexts/ServicesContext';
import {
  createPayRunFormSchema,
  toNextEmployeeValues,
  toPayRunFormValues,
  toPrefilledValues,
} from '../../lib/schemas/pay-run-form';
import { getInitialDate } from '../../lib/tax/lookup-date';
import { previewPay, previewStoredPay } from '../../lib/wages/pay-preview';

function pickEmployeeLabel({ employeeLabel }) {
  return { employeeLabel };
}

export function PayRunFormScreen() {
  const lineRoute = useLineRoute('payRuns');
  const { period, line, initialLine } = lineRoute;
  const rateTable = useRateTable();
  const today = useToday();
  const schema = useMemo(() => createPayRunFormSchema({ period, rateTable }), [period, rateTable]);
  const form = useSchemaForm(
    schema,
    toPayRunFormValues(line ?? { date: getInitialDate(today, period), ...initialLine }),
  );
  const formValues = useWatch({ control: form.control });
  const preview =
    line && period.status === 'finalised'
      ? previewStoredPay(line)
      : previewPay(formValues, { period, rateTable });
  // Choosing an employee must not replace a pay that was stored, duplicated or calculated.
  const hasInitialPay = form.formState.defaultValues.gross !== '';

  return (
    <LineForm
      lineRoute={lineRoute}
      form={form}
      getNextFormValues={toNextEmployeeValues}
      firstFieldName="employeeLabel"
      result={<PayResult preview={preview} />}
    >
      <PayFields
        businessId={period.businessId}
        dateField={<DateField name="date" label="Date paid" period={period} />}
        getPrefill={hasInitialPay ? pickEmployeeLabel : toPrefilledValues}
        preview={preview}
      />
      <WithholdingScopeHint />
    </LineForm>
  );
}
