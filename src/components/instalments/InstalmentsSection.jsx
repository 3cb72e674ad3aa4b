import { LineList } from '../lines/LineList';
import { ManualEntryLink } from '../manual-entries/ManualEntryLink';
import { useManualEntries } from '../manual-entries/use-manual-entries';

export function InstalmentsSection({ period, lines }) {
  const manualEntries = useManualEntries(lines, 'instalments');
  return (
    <LineList
      period={period}
      manualEntries={manualEntries}
      footer={<ManualEntryLink period={period} section="instalments" />}
    />
  );
}
