import { useEffect, useRef } from 'react';
import { useRateTable, useToday } from '../../contexts/ServicesContext';
import {
  createFuelEntryFormSchema,
  toFuelEntryFormValues,
} from '../../lib/schemas/fuel-entry-form';
import { gstCalculatorFormSchema } from '../../lib/schemas/gst-calculator-form';
import { createPaySchema, toPayRunFormValues } from '../../lib/schemas/pay-run-form';
import { useSchemaForm } from '../forms/use-schema-form';

/** The tab stays mounted for days, so the form's date follows today until the user picks another. */
function useDatedForm(schema, defaultValues) {
  const today = useToday();
  const form = useSchemaForm(schema, { ...defaultValues, date: today });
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
    transactions: useSchemaForm(gstCalculatorFormSchema, { amount: '', includesGst: true }),
    payRuns: useDatedForm(createPaySchema({ rateTable }), toPayRunFormValues({})),
    fuelEntries: useDatedForm(
      createFuelEntryFormSchema({ rateTable }),
      toFuelEntryFormValues({ category: 'heavyOnRoad' }),
    ),
  };
}
