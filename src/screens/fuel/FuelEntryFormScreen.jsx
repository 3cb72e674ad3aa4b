import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import { FuelFields } from '../../components/fuel/FuelFields';
import { FuelResult } from '../../components/fuel/FuelResult';
import { LineForm } from '../../components/lines/LineForm';
import { useLineRoute } from '../../components/lines/use-line-route';
import { Hint } from '../../components/ui/Hint';
import { useRateTable, useToday } from '../../contexts/ServicesContext';
import { previewFuelEntry, previewStoredFuelEntry } from '../../lib/fuel/fuel-preview';
import {
  createFuelEntryFormSchema,
  toFuelEntryFormValues,
} from '../../lib/schemas/fuel-entry-form';
import { getInitialDate } from '../../lib/tax/lookup-date';

function getNextFormValues(formValues) {
  return { ...formValues, litres: '' };
}

export function FuelEntryFormScreen() {
  const lineRoute = useLineRoute('fuelEntries');
  const { period, line, initialLine } = lineRoute;
  const rateTable = useRateTable();
  const today = useToday();
  const entry = line ?? { date: getInitialDate(today, period), ...initialLine };
  const schema = useMemo(
    () => createFuelEntryFormSchema({ period, rateTable }),
    [period, rateTable],
  );
  const form = useSchemaForm(schema, toFuelEntryFormValues(entry));
  const formValues = useWatch({ control: form.control });
  const preview =
    line && period.status === 'finalised'
      ? previewStoredFuelEntry(line)
      : previewFuelEntry(formValues, { period, rateTable });

  return (
    <LineForm
      lineRoute={lineRoute}
      form={form}
      getNextFormValues={getNextFormValues}
      firstFieldName="litres"
      result={<FuelResult preview={preview} />}
    >
      <FuelFields
        period={period}
        isTableMissing={preview.isTableMissing}
        autoFocus={entry.litres === undefined}
      />
      <Hint>To claim this fuel’s GST, also add it as a purchase.</Hint>
    </LineForm>
  );
}
