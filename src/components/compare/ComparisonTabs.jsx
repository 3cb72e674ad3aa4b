import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useToday } from '../../contexts/ServicesContext';
import { selectDefaultPeriodIds } from '../../lib/compare/label-comparison';
import { formatPeriodName } from '../../lib/period-dates';
import { FieldRow } from '../forms/Field';
import { FormBody } from '../forms/FormBody';
import { SelectField } from '../forms/SelectField';
import { SectionTabs } from '../ui/SectionTabs';
import { FinancialYearList } from './FinancialYearList';
import { LabelComparison } from './LabelComparison';
import { SpendingComparison } from './SpendingComparison';

const TABS = [
  { value: 'labels', label: 'BAS labels' },
  { value: 'spending', label: 'Spending' },
  { value: 'years', label: 'Year totals' },
];

/**
 * `periods` are newest first and not empty.
 * With one period, `emptyState` replaces the comparison of labels.
 */
export function ComparisonTabs({ periods, emptyState }) {
  const [tab, setTab] = useState('labels');
  const today = useToday();
  const form = useForm({ defaultValues: selectDefaultPeriodIds(periods, today) });
  const { fromId, toId } = useWatch({ control: form.control });
  const selectedPeriods = useMemo(
    () => [fromId, toId].flatMap(periodId => periods.filter(({ id }) => id === periodId)),
    [periods, fromId, toId],
  );
  const hasPair = periods.length > 1;
  const [fromPeriod, toPeriod] = selectedPeriods;
  const options = periods.map(period => ({ value: period.id, label: formatPeriodName(period) }));

  function swapIfEqual() {
    if (form.getValues('fromId') === form.getValues('toId')) {
      form.reset({ fromId: toId, toId: fromId });
    }
  }

  const labelComparison = hasPair ? (
    <LabelComparison fromPeriod={fromPeriod} toPeriod={toPeriod} />
  ) : (
    emptyState
  );
  return (
    <>
      <SectionTabs tabs={TABS} value={tab} onChange={setTab} />
      {tab === 'years' ? (
        <FinancialYearList periods={periods} />
      ) : (
        <FormBody key={tab} form={form}>
          {hasPair && (
            <FieldRow>
              <SelectField
                name="fromId"
                label="First period"
                options={options}
                onChange={swapIfEqual}
              />
              <SelectField
                name="toId"
                label="Second period"
                options={options}
                onChange={swapIfEqual}
              />
            </FieldRow>
          )}
          {tab === 'labels' ? labelComparison : <SpendingComparison periods={selectedPeriods} />}
        </FormBody>
      )}
    </>
  );
}
