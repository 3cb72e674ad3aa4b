import { useWatch } from 'react-hook-form';
import { DateField } from '../../components/forms/DateField';
import { FigureField } from '../../components/forms/FigureField';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import { LineForm } from '../../components/lines/LineForm';
import { ResultLine } from '../../components/lines/ResultLine';
import { useLineRoute } from '../../components/lines/use-line-route';
import {
  getManualEntryHint,
  listManualEntryOptions,
} from '../../components/manual-entries/manual-entry-options';
import { RowCard } from '../../components/ui/Card';
import { useToday } from '../../contexts/ServicesContext';
import { getLabel } from '../../lib/bas-labels';
import { formatCents } from '../../lib/money';
import { clampDateToRange } from '../../lib/period-dates';
import { amountSchema, parseOrNull } from '../../lib/schemas/field-schemas';
import {
  manualEntryFormSchema,
  toManualEntryFormValues,
} from '../../lib/schemas/manual-entry-form';
import { hasMonthlyStatements } from '../../lib/tax/summary';

const DATE_HINT = 'Use a date in this period, so that it counts on this BAS.';
const MONTHLY_DATE_HINT =
  'You report withholding monthly, so add each month separately, with a date in that month.';

/** Payroll totals come in pairs, so W2 follows W1. */
function getNextFormValues(formValues) {
  return { ...formValues, label: formValues.label === 'W1' ? 'W2' : formValues.label, amount: '' };
}

export function ManualEntryFormScreen() {
  const lineRoute = useLineRoute('manualEntries');
  const { period, line, initialLine } = lineRoute;
  const today = useToday();
  const entry = line ?? initialLine;
  const { section } = getLabel(entry.label);
  const isMonthRequired = section === 'wages' && hasMonthlyStatements(period);
  const form = useSchemaForm(
    manualEntryFormSchema,
    toManualEntryFormValues({
      date: isMonthRequired ? '' : clampDateToRange(today, period),
      ...entry,
    }),
  );
  const [code, amountText] = useWatch({ control: form.control, name: ['label', 'amount'] });
  const amountCents = parseOrNull(amountSchema, amountText);
  const result = (
    <ResultLine
      code={code}
      message={`Adds to ${getLabel(code).name}`}
      value={amountCents === null ? null : formatCents(amountCents)}
    />
  );

  return (
    <LineForm
      lineRoute={lineRoute}
      form={form}
      getNextFormValues={getNextFormValues}
      firstFieldName="amount"
      result={result}
    >
      <SelectField
        name="label"
        label="BAS label"
        hint={getManualEntryHint(code)}
        options={listManualEntryOptions(section)}
      />
      <RowCard>
        <FigureField name="amount" label="Amount" nextFieldName="description" autoFocus={!line} />
      </RowCard>
      <TextField name="description" label="Description" placeholder="Optional" />
      <DateField
        name="date"
        label="Date"
        period={period}
        hint={isMonthRequired ? MONTHLY_DATE_HINT : DATE_HINT}
      />
    </LineForm>
  );
}
