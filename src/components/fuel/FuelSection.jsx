import Fuel from 'lucide-react-native/icons/fuel';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo } from 'react';
import { formatLitres } from '../../lib/fuel/fuel-text';
import { sumLitres } from '../../lib/tax/fuel';
import { formatCount } from '../../lib/text';
import { LineList } from '../lines/LineList';
import { NoLinesState } from '../lines/NoLinesState';
import { useLineActions } from '../lines/use-line-actions';
import { ManualEntryLink } from '../manual-entries/ManualEntryLink';
import { useManualEntries } from '../manual-entries/use-manual-entries';
import { LabelTotalsCard } from '../periods/LabelTotalsCard';
import { Banner } from '../ui/Banner';
import { FloatingAddButton } from '../ui/FloatingAddButton';
import { FuelEntryRow } from './FuelEntryRow';

export function FuelSection({ period, lines }) {
  const { fuelEntries } = lines;
  const { labelCents, missingRateCount } = period.lineTotals;
  const { openLineForm } = useLineActions(period.id);
  const manualEntries = useManualEntries(lines, 'fuel');
  const totalLitres = useMemo(() => sumLitres(fuelEntries), [fuelEntries]);
  const isDraft = period.status === 'draft';
  const hasLines = fuelEntries.length + manualEntries.length > 0;

  function addFuelEntry() {
    const { category, fuelType } = fuelEntries[fuelEntries.length - 1] ?? {};
    openLineForm('fuelEntries', { initialLine: { category, fuelType } });
  }

  const header = (
    <>
      <LabelTotalsCard
        period={period}
        codes={labelCents['7C'] > 0 ? ['7D', '7C'] : ['7D']}
        extraStats={[{ label: 'Total fuel', value: formatLitres(totalLitres) }]}
      />
      {missingRateCount > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={`The credit leaves out ${formatCount(missingRateCount, 'entry', 'entries')} with no rate.`}
        />
      )}
    </>
  );
  const emptyState = (
    <NoLinesState
      period={period}
      icon={Fuel}
      pluralNoun="fuel entries"
      message="Registered for fuel tax credits? Add fuel used in machinery, in heavy vehicles or off public roads."
      onAdd={addFuelEntry}
    />
  );
  return (
    <>
      <LineList
        period={period}
        lineType="fuelEntries"
        lines={fuelEntries}
        RowComponent={FuelEntryRow}
        manualEntries={manualEntries}
        header={header}
        emptyState={emptyState}
        footer={<ManualEntryLink period={period} section="fuel" />}
      />
      {isDraft && hasLines && <FloatingAddButton onPress={addFuelEntry} />}
    </>
  );
}
