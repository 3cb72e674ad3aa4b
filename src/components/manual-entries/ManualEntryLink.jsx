import { RowCard } from '../ui/Card';
import { LinkRow } from '../ui/LinkRow';
import { useManualEntryAction } from './use-manual-entry-action';

/** The card at the end of a workspace `section` that adds a manual entry to a draft. */
export function ManualEntryLink({ period, section }) {
  const { label, description, icon, onPress } = useManualEntryAction(period.id, section);
  if (period.status === 'finalised') {
    return null;
  }
  return (
    <RowCard>
      <LinkRow icon={icon} tone="neutral" title={label} subtitle={description} onPress={onPress} />
    </RowCard>
  );
}
