import { useBusinesses, usePeriods } from '../../contexts/RecordsContext';
import { groupBy } from '../../lib/arrays';
import { countRecords, formatRecordCounts } from '../../lib/backup/record-counts';
import { getInitials } from '../../lib/text';
import { ListRow } from '../ui/ListRow';
import { Sheet, SheetBody } from '../ui/Sheet';
import { Tile } from '../ui/Tile';

/** A choice calls `onDismiss` and then `onSelect(businessId)`. */
export function BackupBusinessSheet({ onSelect, onDismiss }) {
  const businesses = [...useBusinesses()].sort((first, second) =>
    first.name.localeCompare(second.name),
  );
  const periodsByBusinessId = groupBy(usePeriods(), period => period.businessId);

  function selectBusiness(businessId) {
    onDismiss();
    onSelect(businessId);
  }

  return (
    <Sheet title="Back up which business?" onDismiss={onDismiss}>
      <SheetBody>
        {businesses.map(({ id, name }) => (
          <ListRow
            key={id}
            aria-label={name}
            leading={<Tile text={getInitials(name)} />}
            title={name}
            subtitle={formatRecordCounts(countRecords(periodsByBusinessId.get(id) ?? []))}
            onPress={() => selectBusiness(id)}
          />
        ))}
      </SheetBody>
    </Sheet>
  );
}
