import Trash from 'lucide-react-native/icons/trash';
import { useRepositories } from '../../contexts/RecordsContext';
import { useServices } from '../../contexts/ServicesContext';
import {
  countRecords,
  formatBusinessCount,
  formatRecordCounts,
} from '../../lib/backup/record-counts';
import { Button } from '../ui/Button';
import { useDialogs } from '../ui/DialogProvider';
import { showToast } from '../ui/toasts';
import { useAction } from '../ui/use-action';

function describeDeletion({ businesses, periods }) {
  const businessText =
    businesses.length === 1 ? businesses[0].name : formatBusinessCount(businesses.length);
  const recordText =
    businesses.length > 0
      ? `${businessText} (${formatRecordCounts(countRecords(periods))}), your import rules, `
      : '';
  return `This deletes ${recordText}your settings and any damaged records. It can’t be undone.\n\nBackups you saved elsewhere are kept.`;
}

export function DeleteAllButton({ onDeleted }) {
  const { getState, deleteAllData } = useRepositories();
  const { deleteCachedFiles } = useServices();
  const { requestConfirmation } = useDialogs();
  const { runAction, isRunning } = useAction();

  async function deleteData() {
    // Files are deleted first, so that a failure of either step leaves the records intact.
    await deleteCachedFiles();
    await deleteAllData();
    // One toast shows at a time, so this also removes a pending Undo.
    showToast('All data deleted');
    onDeleted();
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: 'Delete all data?',
      message: describeDeletion(getState()),
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (isConfirmed) {
      runAction(deleteData, 'Couldn’t delete your data. Your records are still here. Try again.');
    }
  }

  return (
    <Button
      label="Delete all data"
      icon={Trash}
      tone="error"
      isBusy={isRunning}
      onPress={confirmDeletion}
    />
  );
}
