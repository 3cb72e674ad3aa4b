import { useWatch } from 'react-hook-form';
import { useRateTable } from '../../contexts/ServicesContext';
import { parseOrNull } from '../../lib/schemas/field-schemas';
import { gstCalculatorFormSchema } from '../../lib/schemas/gst-calculator-form';
import { splitGstAmount } from '../../lib/tax/gst';
import { SegmentedFigureField } from '../forms/SegmentedFigureField';
import { RowCard } from '../ui/Card';
import { Hint } from '../ui/Hint';
import { formatResult, ResultCard } from './ResultCard';
import { useLiveValidation } from './use-live-validation';

const DIRECTION_CHOICE = {
  name: 'includesGst',
  label: 'GST in the amount',
  options: [
    { value: true, label: 'Includes GST' },
    { value: false, label: 'Excludes GST' },
  ],
};
const NO_RESULT = { gstCents: null, exclusiveCents: null, inclusiveCents: null };

export function GstCalculator() {
  const rateTable = useRateTable();
  const formValues = useWatch();
  useLiveValidation('amount');
  const price = parseOrNull(gstCalculatorFormSchema, formValues);
  const result = price ? splitGstAmount(price, rateTable) : NO_RESULT;

  return (
    <>
      <ResultCard
        title="GST"
        cents={result.gstCents}
        stats={[
          { label: 'Excluding GST', value: formatResult(result.exclusiveCents) },
          { label: 'Including GST', value: formatResult(result.inclusiveCents) },
        ]}
      />
      <RowCard>
        <SegmentedFigureField name="amount" label="Amount" choice={DIRECTION_CHOICE} />
      </RowCard>
      <Hint>
        {formValues.includesGst
          ? 'GST is one eleventh of a price that includes it.'
          : 'GST adds 10% to a price that excludes it.'}
      </Hint>
    </>
  );
}
