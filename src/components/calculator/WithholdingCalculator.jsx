import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useFormContext, useWatch } from 'react-hook-form';
import { useRateTable } from '../../contexts/ServicesContext';
import { previewPay } from '../../lib/wages/pay-preview';
import { DateField } from '../forms/DateField';
import { Banner } from '../ui/Banner';
import { GrossPayCard } from '../wages/GrossPayCard';
import { WithholdingOptions } from '../wages/WithholdingOptions';
import { WithholdingScopeHint } from '../wages/WithholdingScopeHint';
import { formatResult, ResultCard } from './ResultCard';
import { TableEndBanner } from './TableEndBanner';
import { useLiveValidation } from './use-live-validation';

function getResultTitle({ isEdited, isWithheldAboveGross }) {
  if (isWithheldAboveGross) {
    return 'Tax is more than the pay';
  }
  return isEdited ? 'Tax you entered' : 'Tax to withhold';
}

export function WithholdingCalculator() {
  const rateTable = useRateTable();
  const { setValue } = useFormContext();
  const preview = previewPay(useWatch(), { rateTable });
  useLiveValidation('gross');
  useLiveValidation('withheldOverride');

  return (
    <>
      <ResultCard
        title={getResultTitle(preview)}
        cents={preview.withheldCents}
        stats={[
          { label: 'Before tax', value: formatResult(preview.grossCents) },
          { label: 'Take-home pay', value: formatResult(preview.takeHomeCents) },
        ]}
      />
      <TableEndBanner rates={rateTable.withholdingScales} />
      <GrossPayCard />
      {preview.isWithheldAboveGross && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message="The tax you entered is too high."
          actionLabel="Clear it"
          onPress={() => setValue('withheldOverride', '')}
        />
      )}
      <WithholdingOptions preview={preview} />
      <DateField name="date" label="Date paid" />
      <WithholdingScopeHint />
    </>
  );
}
