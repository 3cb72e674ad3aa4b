import { useWatch } from 'react-hook-form';
import { useRateTable } from '../../contexts/ServicesContext';
import { previewFuelEntry } from '../../lib/fuel/fuel-preview';
import { formatFuelRate, formatLitres } from '../../lib/fuel/fuel-text';
import { FuelFields } from '../fuel/FuelFields';
import { formatResult, ResultCard } from './ResultCard';
import { TableEndBanner } from './TableEndBanner';
import { useLiveValidation } from './use-live-validation';

export function FuelCalculator() {
  const rateTable = useRateTable();
  const preview = previewFuelEntry(useWatch(), { rateTable });
  const { litres, centsPerLitre } = preview;
  useLiveValidation('litres');
  useLiveValidation('rateOverride');

  return (
    <>
      <ResultCard
        title="Fuel tax credit"
        cents={preview.creditCents}
        stats={[
          { label: 'Fuel', value: formatResult(litres, formatLitres) },
          {
            label: 'Rate',
            value: centsPerLitre === null ? 'Unavailable' : formatFuelRate(centsPerLitre),
          },
        ]}
      />
      <TableEndBanner rates={rateTable.fuelRates} />
      <FuelFields isTableMissing={preview.isTableMissing} />
    </>
  );
}
