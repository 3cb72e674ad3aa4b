import { useRepositories } from '../../contexts/RecordsContext';
import { formatBusinessCount } from '../../lib/backup/record-counts';
import { formatCount } from '../../lib/text';
import { Button } from '../ui/Button';
import { useDialogs } from '../ui/DialogProvider';
import { showToast } from '../ui/toasts';
import { useAction } from '../ui/use-action';
import { yieldToRenderer } from '../ui/yield-to-renderer';

const FAILURE_MESSAGE =
  'Couldn’t restore, so nothing was changed. Check that your phone has free space, then try again.';

function createReplacePrompt(replacedBusinesses, losses) {
  const businessText =
    replacedBusinesses.length === 1
      ? replacedBusinesses[0].replaces.name
      : formatBusinessCount(replacedBusinesses.length);
  const lossText =
    losses.length > 0 ? `You’ll lose changes to ${formatCount(losses.length, 'period')}. ` : '';
  return {
    title: `Replace ${businessText}?`,
    message: `${lossText}The backup’s details, entries and import rules replace those on this phone. It can’t be undone.`,
    confirmLabel: 'Replace',
    isDestructive: true,
  };
}

/** Restores `preview`, after a confirmation when it replaces a business. */
export function RestoreButton({ preview, losses, onRestored }) {
  const { restoreBackup } = useRepositories();
  const { requestConfirmation } = useDialogs();
  const { runAction, isRunning } = useAction();

  async function applyBackup() {
    await yieldToRenderer();
    await restoreBackup(preview);
    showToast(`Restored ${formatBusinessCount(preview.businesses.length)}`);
    onRestored();
  }

  async function confirmRestore() {
    const replacedBusinesses = preview.businesses.filter(business => business.replaces);
    const isConfirmed =
      replacedBusinesses.length === 0 ||
      (await requestConfirmation(createReplacePrompt(replacedBusinesses, losses)));
    if (isConfirmed) {
      runAction(applyBackup, FAILURE_MESSAGE);
    }
  }

  return (
    <Button
      label={isRunning ? 'Restoring' : 'Restore'}
      tone={losses.length > 0 ? 'filledError' : 'filled'}
      isBusy={isRunning}
      onPress={isRunning ? undefined : confirmRestore}
    />
  );
}
