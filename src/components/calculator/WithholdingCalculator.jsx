import { useWatch } from 'react-hook-form';
import { useRateTable } from '../../contexts/ServicesContext';
import { previewPay } from '../../lib/wages/pay-preview';
import { DateField } from '../forms/DateField';
import { GrossPayCard } from '../wages/GrossPayCard';
import { WithholdingOptions } from '../wages/WithholdingOptions';
import { WithholdingScopeHint } from '../wages/WithholdingScopeHint';
import { formatResult, ResultCard } from './ResultCard';
import { TableEndBanner } from './TableEndBanner';
import { useLiveValidation } from './use-live-validation';

export function WithholdingCalculator() {
  const rateTable = useRateTable();
  const preview = previewPay(useWatch(), { rateTable });
  useLiveValidation('gross');
  useLiveValidation('withheldOverride');

  return (
    <>
      <ResultCard
        title={preview.isEdited ? 'Tax you entered' : 'Tax to withhold'}
        cents={preview.withheldCents}
        stats={[
          { label: 'Before tax', value: formatResult(preview.grossCents) },
          { label: 'Take-home pay', value: formatResult(preview.takeHomeCents) },
        ]}
      />
      <TableEndBanner rates={rateTable.withholdingScales} />
      <GrossPayCard />
      <WithholdingOptions preview={preview} />
      <DateField name="date" label="Date paid" />
      <WithholdingScopeHint />
    </>
  );
}
