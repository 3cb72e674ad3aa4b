import { useEffect, useRef } from 'react';
import { useRateTable, useToday } from '../../contexts/ServicesContext';
import {
  createFuelEntryFormSchema,
  toFuelEntryFormValues,
} from '../../lib/schemas/fuel-entry-form';
import { gstCalculatorFormSchema } from '../../lib/schemas/gst-calculator-form';
import { createPaySchema, toPayRunFormValues } from '../../lib/schemas/pay-run-form';
import { useSchemaForm } from '../forms/use-schema-form';

// `useLiveValidation` validates while typing, so that clearing a field is not an error.
const FORM_OPTIONS = { mode: 'onSubmit', reValidateMode: 'onSubmit' };

/** The tab stays mounted for days, so the form's date follows today until the user picks another. */
function useDatedForm(schema, defaultValues) {
  const today = useToday();
  const form = useSchemaForm(schema, { ...defaultValues, date: today }, FORM_OPTIONS);
  const { getValues, setValue } = form;
  const previousTodayRef = useRef(today);
  useEffect(() => {
    if (getValues('date') === previousTodayRef.current) {
      setValue('date', today);
    }
    previousTodayRef.current = today;
  }, [today, getValues, setValue]);
  return form;
}

/** Returns each calculator's form by line type. A form keeps its values while another is shown. */
export function useCalculatorForms() {
  const rateTable = useRateTable();
  return {
    transactions: useSchemaForm(
      gstCalculatorFormSchema,
      { amount: '', includesGst: true },
      FORM_OPTIONS,
    ),
    payRuns: useDatedForm(createPaySchema({ rateTable }), toPayRunFormValues({})),
    fuelEntries: useDatedForm(
      createFuelEntryFormSchema({ rateTable }),
      toFuelEntryFormValues({ category: 'heavyOnRoad' }),
    ),
  };
}
