import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useRepositories } from '../../contexts/RecordsContext';
import { useServices } from '../../contexts/ServicesContext';
import { listRestoreLosses } from '../../lib/backup/restore-losses';
import { assertBackupSize } from '../../storage/backup/backup-format';
import { useAction } from '../ui/use-action';
import { yieldToRenderer } from '../ui/yield-to-renderer';

const READ_ERROR_MESSAGE =
  'The file couldn’t be read or checked. If it’s in a cloud drive, download it to your phone and try again.';

/**
 * Returns `chooseFile()` and the state of the chosen `file`: null before a choice, `{ name }` while
 * it is checked, and then `{ name, refusal }` or `{ name, preview, losses }`. It restores nothing.
 */
export function useRestoreFile() {
  const { pickFile } = useServices();
  const { getState, previewRestore, readLines } = useRepositories();
  const { runAction } = useAction();
  const [file, setFile] = useState(null);

  async function checkFile({ name, sizeBytes, readText }) {
    try {
      assertBackupSize(sizeBytes);
      setFile({ name });
      await yieldToRenderer();
      const preview = await previewRestore(await readText());
      const losses = await listRestoreLosses(preview.backup, getState().periods, readLines);
      setFile({ name, preview, losses });
    } catch (error) {
      const refusal = error.userMessage ?? READ_ERROR_MESSAGE;
      setFile({ name, refusal });
      AccessibilityInfo.announceForAccessibility(refusal);
    }
  }

  function chooseFile() {
    runAction(async () => {
      const pickedFile = await pickFile();
      if (pickedFile) {
        await checkFile(pickedFile);
      }
    }, READ_ERROR_MESSAGE);
  }

  return { file, chooseFile };
}
