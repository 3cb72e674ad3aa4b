import { LineList } from '../lines/LineList';
import { ManualEntryLink } from '../manual-entries/ManualEntryLink';
import { useManualEntries } from '../manual-entries/use-manual-entries';

export function WagesSection({ period, lines }) {
  const manualEntries = useManualEntries(lines, 'wages');
  return (
    <LineList
      period={period}
      manualEntries={manualEntries}
      footer={<ManualEntryLink period={period} section="wages" />}
    />
  );
}
