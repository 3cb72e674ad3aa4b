import FileCheck from 'lucide-react-native/icons/file-check';
import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { useRepositories } from '../../contexts/RecordsContext';
import { usePeriodLines } from '../../contexts/use-period-lines';
import { describeRows } from '../../lib/import/plan/import-text';
import { listStoredImports } from '../../lib/import/plan/stored-imports';
import { formatPeriodName } from '../../lib/period-dates';
import { formatCount } from '../../lib/text';
import { useDialogs } from '../ui/DialogProvider';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { RowSection } from '../ui/RowSection';
import { Tile } from '../ui/Tile';
import { showUndoToast } from '../ui/toasts';
import { useAction } from '../ui/use-action';

/** The imports that `period` holds, each with a button to remove it. Renders nothing without any. */
export function StoredImports({ period }) {
  const { deleteLines } = useRepositories();
  const { requestConfirmation } = useDialogs();
  const { runAction } = useAction();
  const { lines } = usePeriodLines(period.id);
  const storedImports = useMemo(() => listStoredImports(lines?.transactions ?? []), [lines]);

  async function confirmRemoval({ lineIds }) {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this import?',
      message: `This deletes ${formatCount(lineIds.length, 'transaction')} from ${formatPeriodName(period)}, including any you’ve edited since. Your import rules stay.`,
      confirmLabel: 'Remove import',
      isDestructive: true,
    });
    if (isConfirmed) {
      const { undoChange } = await deleteLines(period.id, 'transactions', lineIds);
      showUndoToast('Import removed', undoChange);
    }
  }

  if (storedImports.length === 0) {
    return null;
  }
  return (
    <RowSection title="Already imported">
      {storedImports.map(storedImport => (
        <ListRow
          key={storedImport.id}
          leading={<Tile icon={FileCheck} tone="positive" />}
          title={describeRows(storedImport)}
          subtitle={
            storedImport.reviewCount > 0
              ? `${formatCount(storedImport.reviewCount, 'row')} to review`
              : 'Nothing to review'
          }
          action={
            <IconButton
              icon={Trash}
              label={`Remove import of ${describeRows(storedImport)}`}
              color="error"
              onPress={() => runAction(() => confirmRemoval(storedImport))}
            />
          }
        />
      ))}
    </RowSection>
  );
}
