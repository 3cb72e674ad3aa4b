import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileX from 'lucide-react-native/icons/file-x';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';

/** Asks for a file, or for another after a refusal. `file` is the state from `useRestoreFile`. */
export function RestoreFilePrompt({ file, onChoose }) {
  if (file.refusal) {
    return (
      <ScrollBody>
        <EmptyState icon={FileX} title="Can’t restore this file" message={file.refusal}>
          <Button label="Choose another file" icon={FolderOpen} onPress={onChoose} />
        </EmptyState>
      </ScrollBody>
    );
  }
  const isChecking = file.name !== undefined;
  return (
    <ScrollBody>
      <EmptyState
        icon={ArchiveRestore}
        title="Choose a backup file"
        message="Its name starts with “Tallyroo-backup”. Nothing changes until you’ve seen what’s in it."
      >
        <Button
          label={isChecking ? 'Checking the file' : 'Choose file'}
          icon={FolderOpen}
          isBusy={isChecking}
          onPress={onChoose}
        />
      </EmptyState>
    </ScrollBody>
  );
}
