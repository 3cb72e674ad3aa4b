import { useWatch } from 'react-hook-form';
import { CYCLE_NAMES, GST_BASIS_NAMES } from '../../lib/periods/reporting-names';
import { toOptions } from '../forms/choice-options';
import { SegmentedField } from '../forms/SegmentedField';

const BASIS_OPTIONS = toOptions(GST_BASIS_NAMES);
const CYCLE_OPTIONS = toOptions(CYCLE_NAMES);
const HINT_BY_BASIS = {
  cash: 'You report GST when the money is paid. Most small businesses do.',
  accrual: 'You report GST when the invoice is issued, even if it’s unpaid.',
};

export function GstBasisField() {
  const gstBasis = useWatch({ name: 'gstBasis' });
  return (
    <SegmentedField
      name="gstBasis"
      label="GST accounting basis"
      options={BASIS_OPTIONS}
      hint={HINT_BY_BASIS[gstBasis]}
    />
  );
}

export function ReportingCycleField() {
  return (
    <SegmentedField
      name="cycle"
      label="Reporting cycle"
      options={CYCLE_OPTIONS}
      hint="How often you lodge a BAS."
    />
  );
}

export function WithholdingCycleField() {
  return (
    <SegmentedField
      name="withholdingCycle"
      label="PAYG withholding cycle"
      options={CYCLE_OPTIONS}
      hint="Monthly if you withhold more than $25,000 a year from wages."
    />
  );
}
