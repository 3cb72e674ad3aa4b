import { LineList } from '../lines/LineList';
import { ManualEntryLink } from '../manual-entries/ManualEntryLink';
import { useManualEntries } from '../manual-entries/use-manual-entries';
import { LabelTotalsCard } from '../periods/LabelTotalsCard';
import { InstalmentDetails } from './InstalmentDetails';
import { NoInstalment } from './NoInstalment';

export function InstalmentsSection({ period, lines }) {
  const manualEntries = useManualEntries(lines, 'instalments');
  const header = (
    <>
      <LabelTotalsCard period={period} codes={manualEntries.length > 0 ? ['5A', '5B'] : ['5A']} />
      {period.instalmentMethod === 'none' ? (
        <NoInstalment period={period} />
      ) : (
        <InstalmentDetails period={period} />
      )}
    </>
  );
  return (
    <LineList
      period={period}
      manualEntries={manualEntries}
      header={header}
      footer={<ManualEntryLink period={period} section="instalments" />}
    />
  );
}
