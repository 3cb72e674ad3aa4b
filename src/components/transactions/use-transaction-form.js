import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useRecordState } from '../../contexts/RecordsContext';
import { useRateTable, useToday } from '../../contexts/ServicesContext';
import { clampDateToRange } from '../../lib/period-dates';
import { createTransactionFormSchema } from '../../lib/schemas/transaction-form';
import { toTransactionFormValues } from '../../lib/transactions/form-values';
import { useSchemaForm } from '../forms/use-schema-form';

/** Returns the `form`, its current `values`, their `parseResult`, and a function that sets several. */
export function useTransactionForm({ period, line, initialLine }) {
  const rateTable = useRateTable();
  const today = useToday();
  const periodTransactions = useRecordState(
    state => state.linesByPeriodId[period.id]?.transactions,
  );
  const schema = useMemo(
    () => createTransactionFormSchema({ rateTable, period, line, periodTransactions }),
    [rateTable, period, line, periodTransactions],
  );
  const form = useSchemaForm(
    schema,
    toTransactionFormValues({ date: clampDateToRange(today, period), ...(line ?? initialLine) }),
  );
  const values = useWatch({ control: form.control });

  function applyChanges(changes) {
    Object.entries(changes).forEach(([name, value]) =>
      form.setValue(name, value, { shouldDirty: true }),
    );
    form.clearErrors(Object.keys(changes));
  }

  return { form, values, parseResult: schema.safeParse(values), applyChanges };
}
