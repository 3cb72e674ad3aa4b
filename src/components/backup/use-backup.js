import { useState } from 'react';
import { useBusinesses, useRepositories } from '../../contexts/RecordsContext';
import { useServices } from '../../contexts/ServicesContext';
import { useShare } from '../app/use-share';
import { useAction } from '../ui/use-action';
import { yieldToRenderer } from '../ui/yield-to-renderer';

const CLOSED_MESSAGE = 'Sharing closed. Check that the backup file arrived where you sent it.';
const INCOMPLETE_MESSAGE = 'Sharing closed. This backup leaves out a period that couldn’t be read.';
const FAILURE_MESSAGE = 'Couldn’t read your records, so no backup was made. Try again.';

/**
 * `startBackup(businessId)` shares one business, or everything when `businessId` is undefined.
 *
 * A backup of several files becomes `splitBackup`, `{ files, sharedFiles }`, and `shareSplitFile`
 * shares each. `lastBackupAt` changes only once the shared files hold every record.
 */
export function useBackup() {
  const { createBackupFiles, updateSettings } = useRepositories();
  const { getNow } = useServices();
  const businessCount = useBusinesses().length;
  const { shareFile } = useShare();
  const { runAction, isRunning } = useAction();
  const [splitBackup, setSplitBackup] = useState(null);

  function shareBackupFile(file, { files, sharedFiles, isFullBackup }) {
    async function recordSharedFile() {
      const nextSharedFiles = new Set([...sharedFiles, file]);
      setSplitBackup(
        files.length > 1 ? { files, sharedFiles: nextSharedFiles, isFullBackup } : null,
      );
      if (isFullBackup && nextSharedFiles.size === files.length) {
        await updateSettings({ lastBackupAt: getNow() });
      }
    }
    return shareFile(() => ({ ...file, mimeType: 'application/json' }), {
      closedMessage: file.isIncomplete ? INCOMPLETE_MESSAGE : CLOSED_MESSAGE,
      onClosed: recordSharedFile,
    });
  }

  function startBackup(businessId) {
    runAction(async () => {
      await yieldToRenderer();
      const files = await createBackupFiles({ businessId });
      const hasEveryBusiness = businessId === undefined || businessCount === 1;
      const isFullBackup = hasEveryBusiness && !files.some(file => file.isIncomplete);
      const newBackup = { files, sharedFiles: new Set(), isFullBackup };
      if (files.length === 1) {
        await shareBackupFile(files[0], newBackup);
      } else {
        setSplitBackup(newBackup);
      }
    }, FAILURE_MESSAGE);
  }

  return {
    startBackup,
    isBackingUp: isRunning,
    splitBackup,
    shareSplitFile: file => shareBackupFile(file, splitBackup),
    closeSplitBackup: () => setSplitBackup(null),
  };
}
