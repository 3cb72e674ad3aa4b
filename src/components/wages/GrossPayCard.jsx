import { useWatch } from 'react-hook-form';
import { canClaimThreshold } from '../../lib/tax/payee-rules';
import { SegmentedFigureField } from '../forms/SegmentedFigureField';
import { SwitchField } from '../forms/SwitchField';
import { RowCard } from '../ui/Card';
import { FREQUENCY_OPTIONS } from './pay-run-options';

const FREQUENCY_CHOICE = { name: 'frequency', label: 'Pay frequency', options: FREQUENCY_OPTIONS };

/** The gross pay, its frequency and the tax-free threshold. */
export function GrossPayCard({ hint }) {
  const payeeType = useWatch({ name: 'payeeType' });
  return (
    <RowCard>
      <SegmentedFigureField name="gross" label="Gross pay" hint={hint} choice={FREQUENCY_CHOICE} />
      {canClaimThreshold(payeeType) && (
        <SwitchField name="taxFreeThreshold" label="Claims the tax-free threshold" />
      )}
    </RowCard>
  );
}
