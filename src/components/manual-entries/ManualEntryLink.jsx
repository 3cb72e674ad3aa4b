import { RowCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Tile } from '../ui/Tile';
import { useManualEntryAction } from './use-manual-entry-action';

/** The card at the end of a workspace `section` that adds a manual entry to a draft. */
export function ManualEntryLink({ period, section }) {
  const { label, description, icon, onPress } = useManualEntryAction(period.id, section);
  if (period.status === 'finalised') {
    return null;
  }
  return (
    <RowCard>
      <ListRow
        aria-label={label}
        accessibilityHint={description}
        leading={<Tile icon={icon} tone="neutral" />}
        title={label}
        subtitle={description}
        hasChevron
        onPress={onPress}
      />
    </RowCard>
  );
}
