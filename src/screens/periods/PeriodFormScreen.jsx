import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { GstBasisField, WithholdingCycleField } from '../../components/businesses/ReportingFields';
import { FormScreen } from '../../components/forms/FormScreen';
import { useSchemaForm } from '../../components/forms/use-schema-form';
import { FinalisedBanner } from '../../components/periods/FinalisedBanner';
import { PeriodRangeFields } from '../../components/periods/PeriodRangeFields';
import { RangeChangeNotice } from '../../components/periods/RangeChangeNotice';
import { Hint } from '../../components/ui/Hint';
import { useDiscardGuard } from '../../components/ui/use-discard-guard';
import {
  useBusiness,
  useBusinessPeriods,
  usePeriod,
  useRepositories,
} from '../../contexts/RecordsContext';
import { useRateTable, useToday } from '../../contexts/ServicesContext';
import { suggestPeriodRange } from '../../lib/home/next-statement';
import { formatPeriodName, getRangeCycle, getRangeForDate } from '../../lib/period-dates';
import { createPeriodFormSchema, toPeriodFormValues } from '../../lib/schemas/period-form';

export function PeriodFormScreen({ navigation, route }) {
  const { businessId, periodId } = route.params;
  const business = useBusiness(businessId);
  const period = usePeriod(periodId);
  const periods = useBusinessPeriods(businessId);
  const calendar = { today: useToday(), rateTable: useRateTable() };
  const { createPeriod, updatePeriod } = useRepositories();

  const otherPeriods = periods.filter(({ id }) => id !== periodId);
  const [initialValues] = useState(() =>
    toPeriodFormValues(
      period ?? { ...business, ...suggestPeriodRange(business, periods, calendar) },
    ),
  );
  const form = useSchemaForm(createPeriodFormSchema(otherPeriods), initialValues);
  const leaveWithoutPrompt = useDiscardGuard(Boolean(period) && form.formState.isDirty);
  const [cycle, startDate] = useWatch({ control: form.control, name: ['cycle', 'startDate'] });
  const selectedRange = getRangeForDate(startDate, cycle);
  const isRangeChanged = cycle !== initialValues.cycle || startDate !== initialValues.startDate;

  async function saveNewPeriod(values) {
    const range = { startDate: values.startDate, endDate: values.endDate };
    const { id } = await createPeriod({ businessId, ...range });
    leaveWithoutPrompt(() => navigation.replace('Workspace', { periodId: id }));
  }

  async function saveChanges(values) {
    await updatePeriod(periodId, values);
    leaveWithoutPrompt();
  }

  return (
    <FormScreen
      title={period ? 'Edit period' : 'New period'}
      subtitle={`${formatPeriodName(selectedRange)} · ${business.name}`}
      form={form}
      onSave={period ? saveChanges : saveNewPeriod}
      saveLabel={period ? 'Save' : 'Create draft'}
      isReadOnly={period?.status === 'finalised'}
    >
      {period && <FinalisedBanner period={period} />}
      <PeriodRangeFields
        otherPeriods={otherPeriods}
        hasLengthChoice={periods.some(other => getRangeCycle(other) !== business.cycle)}
      />
      {period && (
        <>
          {isRangeChanged && <RangeChangeNotice periodId={periodId} range={selectedRange} />}
          <GstBasisField />
          {cycle === 'quarterly' && <WithholdingCycleField />}
          <Hint>These settings apply to this period only.</Hint>
        </>
      )}
    </FormScreen>
  );
}
