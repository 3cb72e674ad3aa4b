import { useRepositories } from '../../contexts/RecordsContext';
import { listRestoreLosses } from '../../lib/backup/restore-losses';
import { assertBackupSize } from '../../storage/backup/backup-format';
import { usePickedFile } from '../app/use-picked-file';
import { yieldToRenderer } from '../ui/yield-to-renderer';

const READ_ERROR_MESSAGE =
  'The file couldn’t be read or checked. If it’s in a cloud drive, download it to your phone and try again.';

/**
 * Returns `chooseFile()` and the state of the chosen `file`: `{}` before a choice, `{ name }` while
 * it is checked, and then `{ name, refusal }` or `{ name, preview, losses }`. It restores nothing.
 */
export function useRestoreFile() {
  const { getState, previewRestore, readLines } = useRepositories();
  const { file, setFile, openPicker, refuseFile } = usePickedFile(READ_ERROR_MESSAGE);

  async function checkFile({ name, sizeBytes, readText }) {
    try {
      assertBackupSize(sizeBytes);
      setFile({ name });
      await yieldToRenderer();
      const preview = await previewRestore(await readText());
      const losses = await listRestoreLosses(preview.backup, getState().periods, readLines);
      setFile({ name, preview, losses });
    } catch (error) {
      refuseFile(name, error);
    }
  }

  return { file, chooseFile: () => openPicker(checkFile) };
}
