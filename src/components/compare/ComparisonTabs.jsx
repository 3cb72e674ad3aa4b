import { useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useToday } from '../../contexts/ServicesContext';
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

/** A period in progress has only part of its lines, so the two newest ended periods come first. */
function getDefaultSelection(periods, today) {
  const endedPeriods = periods.filter(period => period.endDate < today);
  const [toPeriod, fromPeriod] = endedPeriods.length > 1 ? endedPeriods : periods;
  return { fromId: fromPeriod?.id, toId: toPeriod.id };
}

/**
 * `periods` are newest first and not empty.
 * With one period, `emptyState` replaces the comparison of labels.
 */
export function ComparisonTabs({ periods, emptyState }) {
  const [tab, setTab] = useState('labels');
  const today = useToday();
  const form = useForm({ defaultValues: getDefaultSelection(periods, today) });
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
